import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startSharedTestServer } from '../support/testServer.js';
import { getWrongPin } from '../support/trips.js';
import { FAULTS } from './support/faultyNetwork.js';
import { createArrivedPhone, createStartedPhone } from './support/phones.js';

const server = await startSharedTestServer();

/** `listHttpActions` names the trip actions that the phone has posted since the trip started. */
async function createWatchedRide(t) {
  const ride = await createStartedPhone(t, server);
  const { mock: postMock } = t.mock.method(ride.phone.session.api, 'post');
  const listHttpActions = () =>
    postMock.calls.flatMap(
      ({ arguments: [path] }) => /^\/trips\/.+\/(?!route)(.+)/.exec(path)?.[1] ?? [],
    );
  return { ...ride, listHttpActions };
}

async function completeTrip(phone) {
  await phone.actions.completeTrip();
  await phone.session.actionQueue.flushOutbox();
}

test('a connected phone completes a trip without an HTTP request', async (t) => {
  const { phone, getServerView, listHttpActions } = await createWatchedRide(t);

  await completeTrip(phone);

  assert.equal((await getServerView()).trip.status, 'completed');
  assert.deepEqual([phone.state.queuedActionCount, listHttpActions()], [0, []]);
});

for (const lostType of ['trip.action', 'trip.ack']) {
  test(`an action whose ${lostType} frame is lost is sent again over HTTP`, async (t) => {
    const { phone, getServerView, listHttpActions } = await createWatchedRide(t);
    phone.network.isFrameLost = (type) => type === lostType;

    await completeTrip(phone);

    assert.equal((await getServerView()).trip.status, 'completed');
    assert.deepEqual([phone.state.queuedActionCount, listHttpActions()], [0, ['complete']]);
  });
}

test('an action that gets an error frame is sent again over HTTP', async (t) => {
  const { phone, listHttpActions } = await createWatchedRide(t);
  phone.network.failNextRequest('/complete', FAULTS.serverError);

  await completeTrip(phone);

  assert.deepEqual([phone.state.queuedActionCount, listHttpActions()], [0, ['complete']]);
});

test('a wrong PIN is refused from the socket’s answer alone', async (t) => {
  const { phone, trip } = await createArrivedPhone(t, server);

  await assert.rejects(phone.actions.startTrip(getWrongPin(trip)), { code: 'wrong_pin' });

  assert.equal(phone.network.requests.filter(({ path }) => path.endsWith('/start')).length, 1);
});

test('after one unanswered frame, the next action does not wait for the silent socket', async (t) => {
  const { phone, listHttpActions } = await createWatchedRide(t);
  phone.network.isFrameLost = () => true;
  await completeTrip(phone);
  const { mock: sendMock } = t.mock.method(phone.session.socket, 'sendFrame');

  await phone.actions.confirmCash();
  await phone.session.actionQueue.flushOutbox();

  assert.deepEqual([sendMock.callCount(), listHttpActions()], [0, ['complete', 'collect-cash']]);
});
