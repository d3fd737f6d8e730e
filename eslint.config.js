import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import globals from 'globals';

const NOT_SHIPPED = {
  regex: '(^|/)(dev|test|bench)/|^@flagfall/dev',
  message: 'Shipped code cannot import from dev/, test/ or bench/.',
};
const SERVER = {
  regex: '(^|/)server/',
  message: 'Only the server, dev/, test/ and bench/ can import server code.',
};
const APP = {
  regex: '(^|/)app/',
  message: 'Only the app, dev/, test/ and bench/ can import app code.',
};
const UI_LIBRARIES = {
  regex: '^(@?react|@?expo|@tanstack/react)',
  message: 'This code must run without React and native modules.',
};
const NATIVE_MODULES = {
  regex: '(^|/)device/|^expo-(?!font|status-bar)|^@(notifee|rnmapbox|react-native-)',
  message: 'Reach native modules through the platform object, which the entry point passes in.',
};

function forbidImports(files, patterns, ignores = []) {
  return {
    files,
    ignores,
    rules: { 'no-restricted-imports': ['error', { patterns: [NOT_SHIPPED, ...patterns] }] },
  };
}

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/android/', '**/ios/', 'test-results/']),
  js.configs.recommended,
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      // With no type checker, these two catch misspelt imports.
      'import/named': 'error',
      'import/no-unresolved': ['error', { ignore: ['^\\./vendor/'] }],
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
      curly: ['error', 'multi-line'],
    },
  },
  {
    files: ['server/**', 'dev/**', 'test/**', 'bench/**'],
    languageOptions: { globals: globals.node },
  },
  // Playwright names a fixture's callback `use`, and requires a destructured first parameter.
  {
    files: ['test/browser/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },

  // A later entry replaces an earlier one for the files that both match.
  forbidImports(
    ['rules/**'],
    [APP, SERVER, UI_LIBRARIES, { regex: '^node:', message: 'rules/ also runs on the phone.' }],
  ),
  forbidImports(['server/**'], [APP]),
  forbidImports(['app/**'], [SERVER]),
  forbidImports(['app/**'], [SERVER, NATIVE_MODULES], ['app/index.js', 'app/device/**']),
  forbidImports(['app/sync/**'], [SERVER, NATIVE_MODULES, UI_LIBRARIES]),
]);
