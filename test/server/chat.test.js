import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { assertProperties } from '../support/assertProperties.js';
import { createOnlineDriver } from '../support/drivers.js';
import { startSharedTestServer } from '../support/testServer.js';
import { createAssignedRide, createStartedRide, performAction } from '../support/trips.js';

const server = await startSharedTestServer();

function sendDriverMessage({ driver, trip }, body, id = randomUUID()) {
  driver.socket.sendFrame('message.send', { id, tripId: trip.id, body });
  return id;
}

function sendPassengerMessage({ trip }, body) {
  return server.dispatchApi.post(`/dispatch/trips/${trip.id}/messages`, { body });
}

async function listBodies({ driver, trip }) {
  const { messages } = await driver.api.get(`/trips/${trip.id}/messages`);
  return messages.map((message) => message.body);
}

test('messages pass both ways, and are listed in order', async () => {
  const ride = await createAssignedRide(server);

  const id = sendDriverMessage(ride, ' On my way ');
  assertProperties(await ride.driver.socket.takeFrame('message.ack'), { id, delivery: 'sent' });
  await sendPassengerMessage(ride, 'Gracias 🙏');
  assert.equal((await ride.driver.socket.takeFrame('message.new')).sender, 'passenger');

  assert.deepEqual(await listBodies(ride), ['On my way', 'Gracias 🙏']);
});

test('a repeated message is acknowledged and stored once, even after the trip', async () => {
  const ride = await createStartedRide(server);
  const id = sendDriverMessage(ride, 'Arrived');
  const acknowledgement = await ride.driver.socket.takeFrame('message.ack');
  await performAction(server, ride, 'complete');

  sendDriverMessage(ride, 'Arrived', id);

  assert.deepEqual(await ride.driver.socket.takeFrame('message.ack'), acknowledgement);
  assert.deepEqual(await listBodies(ride), ['Arrived']);
});

test('a message holds 1 to 500 characters', async () => {
  const ride = await createAssignedRide(server);

  for (const body of [' \n', 'x'.repeat(501)]) {
    const id = sendDriverMessage(ride, body);
    assertProperties(await ride.driver.socket.takeFrame('error'), { id, code: 'invalid_input' });
  }
  sendDriverMessage(ride, 'ನ'.repeat(500));

  assert.equal((await ride.driver.socket.takeFrame('message.ack')).body.length, 500);
});

for (const [type, createRide] of [
  ['complete', createStartedRide],
  ['cancel', createAssignedRide],
]) {
  test(`the chat is read-only after ${type}`, async () => {
    const ride = await createRide(server);
    await sendPassengerMessage(ride, 'Blue door');
    await performAction(server, ride, type, { reason: 'Flat tyre' });

    sendDriverMessage(ride, 'Too late');

    assert.equal((await ride.driver.socket.takeFrame('error')).code, 'chat_closed');
    await assert.rejects(sendPassengerMessage(ride, 'Too late'), { code: 'chat_closed' });
    assert.deepEqual(await listBodies(ride), ['Blue door']);
  });
}

test('another driver can neither read nor write the chat', async () => {
  const { trip } = await createAssignedRide(server);
  const driver = await createOnlineDriver(server);

  sendDriverMessage({ driver, trip }, 'Hello');

  assert.equal((await driver.socket.takeFrame('error')).code, 'not_found');
  await assert.rejects(listBodies({ driver, trip }), { code: 'not_found' });
});
