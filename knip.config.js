module.exports = {
  entry: [
    'bench/processes/*.mjs',
    'dev/preview/main.js',
    '*.test.{js,jsx}',
    '{dev,simulation,src}/**/*.test.{js,jsx}',
    'simulation/worker.mjs',
    'e2e/**/*.spec.js',
  ],
  project: ['*.{js,jsx,mjs}', '{bench,dev,e2e,scripts,simulation,src}/**/*.{js,jsx,mjs,cjs}'],
  // The server is a separate package with its own check.
  ignore: ['server/**'],
  // The generator exports every OpenAPI component, whether or not the app uses it.
  ignoreIssues: { 'src/api/generated/**': ['exports'] },
};
