import assert from 'node:assert/strict';
import { test } from 'node:test';
import { APP_VERSION_HEADER } from '@flagfall/rules/protocol.js';
import { createApprovedDriver, sendPosition } from '../support/drivers.js';
import { startSharedTestServer } from '../support/testServer.js';
import { openTestSocket } from '../support/testSocket.js';
import { ORIGIN } from '../support/tracks.js';
import { createCompletedRide, getDispatchView } from '../support/trips.js';

const server = await startSharedTestServer({ settings: { minAppVersion: '9.2.0' } });

/** Resolves to the response's body. Without `version` it sends no header, as 1.0.0 does. */
async function goOnline({ token }, version) {
  const headers = { Authorization: `Bearer ${token}` };
  if (version) headers[APP_VERSION_HEADER] = version;
  return (await fetch(`${server.url}/shifts`, { method: 'POST', headers })).json();
}

for (const version of ['9.2.0', '9.10.0', '10.0.0']) {
  test(`version ${version} meets a minimum of 9.2.0`, async () => {
    assert.ok((await goOnline(await createApprovedDriver(server), version)).shift);
  });
}

for (const version of ['9.1.10', undefined]) {
  test(`version ${version} is asked to update before going online`, async () => {
    const { error } = await goOnline(await createApprovedDriver(server), version);

    assert.equal(error.code, 'update_required');
  });
}

test('a malformed version is refused by name', async () => {
  const { error } = await goOnline(await createApprovedDriver(server), 'latest');

  assert.deepEqual(Object.keys(error.fields), ['flagfall-app-version']);
});

test('an app below the minimum finishes its trip', async () => {
  const driver = await createApprovedDriver(server);
  await goOnline(driver, '9.2.0');
  await sendPosition(server, driver, ORIGIN);
  const socket = await openTestSocket(server.url, driver.token);

  const { trip } = await createCompletedRide(server, { driver: { ...driver, socket } });

  assert.equal((await getDispatchView(server, trip)).trip.finalFare, 21_000);
});
