import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SECOND_MS } from '@flagfall/rules/time.js';
import { assertProperties } from '../support/assertProperties.js';
import { startSharedTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';
import { createAssignedPhone } from './support/phones.js';

const BODIES = ['On my way', 'In traffic', 'Arrived'];

const server = await startSharedTestServer();

function sendPassengerMessage(trip, body) {
  return server.dispatchApi.post(`/dispatch/trips/${trip.id}/messages`, { body });
}

async function listServerBodies(trip) {
  const { messages } = await server.dispatchApi.get(`/dispatch/trips/${trip.id}/messages`);
  return messages.map((message) => message.body);
}

function waitForDelivery(phone) {
  return phone.waitForState(({ messages }) =>
    messages.every(({ delivery }) => delivery === 'sent'),
  );
}

test('a retry after a lost acknowledgement leaves one message', async (t) => {
  const { phone, trip } = await createAssignedPhone(t, server);
  const lostTypes = new Set(['message.ack']);
  phone.network.isFrameLost = (type) => lostTypes.delete(type);
  phone.session.chat.sendMessage('On my way');
  await waitUntil(() => lostTypes.size === 0);

  phone.session.chat.sendUnsentMessages();

  await phone.waitForState((state) => state.messages[0].delivery === 'sent');
  assert.deepEqual([phone.state.messages.length, await listServerBodies(trip)], [1, ['On my way']]);
});

test('a message that is unacknowledged when the connection drops fails', async (t) => {
  const { phone } = await createAssignedPhone(t, server);
  phone.session.chat.sendMessage('On my way');
  assert.equal(phone.state.messages[0].delivery, 'sending');

  phone.network.setSignal(false);

  assert.equal(phone.state.messages[0].delivery, 'failed');
});

test('a message typed without signal survives a restart as failed', async (t) => {
  const { phone } = await createAssignedPhone(t, server);
  phone.network.setSignal(false);
  phone.session.chat.sendMessage('Arrived');
  await waitUntil(() => [...phone.device.storage.values].join().includes('"failed"'));

  await phone.restartApp();

  assertProperties(phone.state.messages[0], { body: 'Arrived', delivery: 'failed' });
});

test('a message missed without signal appears in the order in which it was sent', async (t) => {
  const { phone, trip } = await createAssignedPhone(t, server);
  phone.network.setSignal(false);
  await sendPassengerMessage(trip, 'Where are you?');
  server.clock.advance(SECOND_MS);
  phone.session.chat.sendMessage('Arrived');

  await phone.synchronize();

  assert.deepEqual(
    phone.state.messages.map((message) => message.body),
    ['Where are you?', 'Arrived'],
  );
});

test('a read message stays read after a refresh', async (t) => {
  const { phone, trip } = await createAssignedPhone(t, server);
  await sendPassengerMessage(trip, 'Blue door');
  await phone.waitForState((state) => state.unreadMessageCount === 1);

  phone.session.chat.markMessagesRead();
  await phone.synchronize();

  assert.equal(phone.state.unreadMessageCount, 0);
});

test('messages written without signal go by themselves, in order', async (t) => {
  const { phone, trip } = await createAssignedPhone(t, server);
  phone.network.setSignal(false);
  BODIES.forEach(phone.session.chat.sendMessage);

  await phone.synchronize();

  await waitForDelivery(phone);
  assert.deepEqual(await listServerBodies(trip), BODIES);
});

test('a message does not overtake an earlier one whose frame was lost', async (t) => {
  const { phone, trip } = await createAssignedPhone(t, server);
  const lostTypes = new Set(['message.send']);
  phone.network.isFrameLost = (type) => lostTypes.delete(type);

  BODIES.forEach(phone.session.chat.sendMessage);

  await waitForDelivery(phone);
  assert.deepEqual(await listServerBodies(trip), BODIES);
});

test('a passenger’s message missed just before the trip ends is shown', async (t) => {
  const { phone, trip } = await createAssignedPhone(t, server);
  phone.network.setSignal(false);
  await sendPassengerMessage(trip, 'Sorry, I found another ride');
  await server.dispatchApi.post(`/dispatch/trips/${trip.id}/cancel`);

  await phone.synchronize();

  assertProperties(phone.state.messages[0], { body: 'Sorry, I found another ride' });
});

test('the draft survives a restart', async (t) => {
  const { phone } = await createAssignedPhone(t, server);
  phone.session.chat.setDraft('I’m by the');
  await phone.synchronize();

  await phone.restartApp();

  assert.equal(phone.state.messageDraft, 'I’m by the');
});
