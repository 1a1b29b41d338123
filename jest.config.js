const NODE_TEST_DIRECTORIES = '{api,auth,database,domain,sync}';

// These packages publish JSX, Flow or ES modules only.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@dr.pogodin/react-native-fs',
  '@op-engineering/op-sqlite',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  'nanoid',
  'standard-navigation',
  'uuid',
];

const sharedConfig = {
  modulePathIgnorePatterns: ['<rootDir>/(android|ios|server|build)/'],
  transform: { '^.+\\.(js|jsx|mjs)$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
};

module.exports = {
  // The first render of a screen test also transforms React Native when Jest's cache is cold.
  testTimeout: 120_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: [
        `<rootDir>/src/${NODE_TEST_DIRECTORIES}/**/*.test.js`,
        '<rootDir>/dev/{fakes,demo}/**/*.test.js',
      ],
    },
    {
      ...sharedConfig,
      displayName: 'contract',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/dev/contract/*.test.js'],
    },
    {
      ...sharedConfig,
      displayName: 'recovery',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/simulation/*.test.js'],
    },
    {
      ...sharedConfig,
      displayName: 'app',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver.js',
      setupFiles: [
        'react-native-gesture-handler/jestSetup.js',
        '<rootDir>/dev/testing/jestSetup.js',
      ],
      testMatch: [
        '<rootDir>/*.test.{js,jsx}',
        '<rootDir>/{src,dev}/**/*.test.jsx',
        '<rootDir>/src/**/*.test.js',
        `!**/src/${NODE_TEST_DIRECTORIES}/**/*.test.js`,
      ],
    },
  ],
};
