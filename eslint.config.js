const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const importSort = require('eslint-plugin-simple-import-sort');
const globals = require('globals');

const TEST_FILES = ['**/*.test.*'];
const DEV_IMPORTS = {
  group: ['**/dev/**', '@tests/*'],
  message: 'Production code imports nothing from dev/ or tests/.',
};
const APP_IMPORTS = {
  group: ['@/*', '**/src/**', 'react', 'react-*', 'expo', 'expo-*'],
  message: 'Only the phone app imports src/, React Native or Expo.',
};
const PAGE_IMPORTS = {
  group: ['**/web/**', 'preact', 'preact/*'],
  message: 'Only the participant page imports web/ or Preact.',
};

function restrictImports(files, ...patterns) {
  return { files, ignores: TEST_FILES, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'server/', 'test-results/', 'core/api/generated.ts']),
  expoConfig,
  {
    plugins: { 'simple-import-sort': importSort },
    rules: {
      'simple-import-sort/imports': 'error',
      // TypeScript reports unresolved imports, and knows Vite's virtual modules.
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  // Playwright requires a fixture to destructure its first parameter, even if it uses no other fixture.
  {
    files: ['e2e/**/*.ts'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  // Preact's attribute names differ from React's. TypeScript checks them.
  { files: ['web/**/*.tsx'], rules: { 'react/no-unknown-property': 'off' } },
  restrictImports(['index.ts', 'src/**'], DEV_IMPORTS, PAGE_IMPORTS),
  restrictImports(['web/**/*.{ts,tsx}'], DEV_IMPORTS, APP_IMPORTS),
  restrictImports(['core/**/*.ts'], DEV_IMPORTS, APP_IMPORTS, PAGE_IMPORTS),
  {
    files: ['core/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        'globalThis',
        ...Object.keys({ ...globals.browser, ...globals.node }),
      ],
    },
  },
]);
