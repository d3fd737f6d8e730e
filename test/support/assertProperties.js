import assert from 'node:assert/strict';

/** Asserts that `actual` has the properties of `expected`, and ignores its others. */
export function assertProperties(actual, expected, message) {
  const entries = Object.keys(expected).map((key) => [key, actual?.[key]]);
  assert.deepEqual(Object.fromEntries(entries), expected, message);
}
