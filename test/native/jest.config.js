import { fileURLToPath } from 'node:url';
import { JEST_WORKER_COUNT } from '../concurrency.js';

// These packages ship ES modules, Flow or JSX, so Babel must transform them.
const UNCOMPILED_PACKAGE_PREFIXES = [
  '@expo',
  '@react-native',
  '@react-navigation',
  '@rnmapbox',
  'expo',
  'react-error-boundary',
  'react-native',
  'standard-navigation',
  'cheap-ruler',
];

function createProject(platform) {
  const babelOptions = {
    presets: ['babel-preset-expo'],
    caller: { name: 'metro', bundler: 'jest', platform },
  };
  return {
    preset: `jest-expo/${platform}`,
    rootDir: fileURLToPath(new URL('../..', import.meta.url)),
    roots: ['<rootDir>/test/native'],
    resolver: 'react-native-worklets/jest/resolver',
    // The `es6` entry is exported only to `import`, and Jest loads modules with `require`.
    moduleNameMapper: { '^libphonenumber-js/mobile/es6$': 'libphonenumber-js/mobile' },
    transform: { '\\.[jt]sx?$': ['babel-jest', babelOptions] },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGE_PREFIXES.join('|')})`],
    setupFilesAfterEnv: ['<rootDir>/test/native/support/setup.js'],
    fakeTimers: { enableGlobally: true, now: Date.parse('2027-01-13T15:00:00Z') },
  };
}

export default {
  projects: ['android', 'ios'].map(createProject),
  maxWorkers: JEST_WORKER_COUNT,
  testTimeout: 60_000,
};
