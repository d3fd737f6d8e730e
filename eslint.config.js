import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import globals from 'globals';
import { requireTranslations } from './dev/lint/translationConfig.js';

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

// Each directory may import only from those before it.
const SERVER_LAYERS = [
  'infrastructure',
  'features/cities',
  'features/drivers',
  'features/sessions',
  'features/notifications',
  'features/documents',
  'features/pings',
  'features/flags',
  'features/ledger',
  'features/offers',
  'features/shifts',
  'features/trips',
  'features/matching',
  'features/bookings',
  'features/chat',
  'features/alarms',
  'features/fleet',
  'features/accounts',
  'features/payouts',
  'features/earnings',
  'features/performance',
  'features/profiles',
  'features/privacy',
  'api',
  'cli',
];

// The directories are read from disk, so that one missing from SERVER_LAYERS can import nothing.
const serverLayerZones = ['infrastructure', 'api', 'cli']
  .concat(
    readdirSync(new URL('server/features', import.meta.url)).map((name) => `features/${name}`),
  )
  .map((layer) => ({
    target: `server/${layer}`,
    from: 'server',
    except: [
      'node_modules',
      layer,
      ...SERVER_LAYERS.slice(0, Math.max(0, SERVER_LAYERS.indexOf(layer))),
    ],
    message: `server/${layer} may import only from the directories before it in SERVER_LAYERS.`,
  }));

const TRANSLATED_FILES = ['app/**'];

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
      'import/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal'], 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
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
  {
    files: ['server/**'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: serverLayerZones },
      ],
    },
  },
  // Playwright names a fixture's callback `use`, and requires a destructured first parameter.
  {
    files: ['test/browser/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
  requireTranslations(TRANSLATED_FILES),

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
