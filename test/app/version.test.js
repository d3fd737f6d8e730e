import assert from 'node:assert/strict';
import { createRequire } from 'node:module';
import { test } from 'node:test';
import { APP_VERSION } from '@flagfall/app/constants/version.js';

test('the version that the app sends is the version of its package', () => {
  assert.equal(APP_VERSION, createRequire(import.meta.url)('@flagfall/app/package.json').version);
});
