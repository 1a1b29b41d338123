import js from '@eslint/js';
import globals from 'globals';

export default [
  js.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      'no-console': 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(\\.\\./)+(dev|e2e|bench)/|^(\\.\\./){3,}',
              message: 'The server imports nothing outside server/.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['src/server.js', 'src/migrate.js'],
    rules: { 'no-console': 'off' },
  },
];
