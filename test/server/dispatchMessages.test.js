import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { registerDriver } from '../support/drivers.js';
import { startSharedTestServer } from '../support/testServer.js';
import { createAssignedRide } from '../support/trips.js';

const BODY = 'A bag is in your boot.';

const server = await startSharedTestServer();

function sendMessage(driver, fields) {
  const path = `/dispatch/drivers/${driver.id}/notifications`;
  return server.dispatchApi.post(path, { body: BODY, ...fields });
}

test('a message that is repeated with its id reaches the inbox once', async () => {
  const driver = await registerDriver(server);
  const id = randomUUID();

  await Promise.all([sendMessage(driver, { id }), sendMessage(driver, { id })]);

  const { notifications } = await driver.api.get('/notifications');
  assert.equal(notifications.filter(({ body }) => body === BODY).length, 1);
});

test('an id that is reused for another driver is refused', async () => {
  const id = randomUUID();
  await sendMessage(await registerDriver(server), { id });

  const repeat = sendMessage(await registerDriver(server), { id });

  await assert.rejects(repeat, { code: 'reference_reused' });
});

test('a message cannot refer to another driver’s trip', async () => {
  const { trip } = await createAssignedRide(server);

  const request = sendMessage(await registerDriver(server), { tripId: trip.id });

  await assert.rejects(request, { code: 'invalid_input' });
});
