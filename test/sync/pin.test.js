import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMs, MINUTE_MS } from '@flagfall/rules/time.js';
import { assertProperties } from '../support/assertProperties.js';
import { startSharedTestServer } from '../support/testServer.js';
import { getWrongPin } from '../support/trips.js';
import { FAULTS } from './support/faultyNetwork.js';
import { createArrivedPhone } from './support/phones.js';

const server = await startSharedTestServer();

/** Drives the standard trip without signal on a wrong PIN, and synchronizes five minutes later. */
async function createRefusedRide(t) {
  const ride = await createArrivedPhone(t, server);
  const { phone, trip } = ride;
  phone.network.setSignal(false);
  await phone.actions.startTrip(getWrongPin(trip));
  await phone.driveEast();
  await phone.actions.completeTrip();
  await phone.actions.confirmCash();
  await phone.actions.dismissTrip();
  server.clock.advance(5 * MINUTE_MS);
  await phone.synchronize();
  return ride;
}

test('with signal, a wrong PIN is reported even while GET /me stalls', async (t) => {
  const { phone, trip } = await createArrivedPhone(t, server);
  phone.network.failNextRequest('/me', () => new Promise(() => {}));

  await assert.rejects(phone.actions.startTrip(getWrongPin(trip)), { code: 'wrong_pin' });

  assert.deepEqual([phone.state.trip.status, phone.state.queuedActionCount], ['arrived', 0]);
});

test('the PIN lock survives a restart although only the refusal reported it', async (t) => {
  const { phone, trip } = await createArrivedPhone(t, server);
  phone.network.isFrameLost = (type) => type === 'trip.updated';
  phone.network.pickFault = (path) => path === '/me' && FAULTS.droppedRequest;
  for (const code of ['wrong_pin', 'wrong_pin', 'pin_locked']) {
    await assert.rejects(phone.actions.startTrip(getWrongPin(trip)), { code });
  }
  await phone.session.actionQueue.flushOutbox();

  phone.network.setSignal(false);
  await phone.restartApp();

  assert.equal(phone.state.trip.pinLockedUntil, addMs(server.clock.now(), MINUTE_MS).toISOString());
});

test('a refused PIN brings its trip back, also after a restart, and costs one try', async (t) => {
  const { phone, getServerView } = await createRefusedRide(t);

  await phone.restartApp();
  await phone.synchronize();

  assert.deepEqual([phone.state.pinState, phone.state.trip.finalFare], ['refused', 21_000]);
  assertProperties((await getServerView()).trip, { status: 'arrived', wrongPinCount: 1 });
});

test('the corrected PIN releases the later actions with their own times', async (t) => {
  const { phone, trip, getServerView } = await createRefusedRide(t);
  const { startedAt, completedAt } = phone.state.trip;

  await phone.actions.correctPin(trip.pin);
  await phone.synchronize();

  assertProperties((await getServerView()).trip, {
    startedAt,
    completedAt,
    finalFare: 21_000,
    paymentState: 'cash_collected',
  });
  assertProperties(phone.state, { pinState: null, queuedActionCount: 0 });
});

test('the PIN prompt stays open throughout a second wrong PIN', async (t) => {
  const { phone, trip } = await createRefusedRide(t);
  const onPromptChange = t.mock.fn();
  phone.session.store.subscribe((state) => Boolean(state.pinState), onPromptChange);
  phone.network.failNextRequest('/start', (forward) => phone.session.refreshState().then(forward));

  await assert.rejects(phone.actions.correctPin(getWrongPin(trip)), { code: 'wrong_pin' });

  assert.equal(onPromptChange.mock.callCount(), 0);
});

test('abandoning a refused PIN frees the driver and sends the metered trip to review', async (t) => {
  const { phone, getServerView } = await createRefusedRide(t);

  await phone.actions.abandonTrip();
  await phone.synchronize();

  const { trip, flags } = await getServerView();
  assertProperties(trip, { status: 'cancelled', cancelledBy: 'dispatch', meteredFare: 21_000 });
  assert.deepEqual(
    flags.map((flag) => flag.reason),
    ['pin_unavailable'],
  );
  assert.deepEqual([phone.state.driver.onlineState, phone.state.queuedActionCount], ['online', 0]);
});

test('a trip that is abandoned without signal is metered on its whole track', async (t) => {
  const { phone, trip, getServerView } = await createArrivedPhone(t, server);
  phone.network.setSignal(false);
  await phone.actions.startTrip(getWrongPin(trip));
  await phone.synchronize();
  phone.network.setSignal(false);
  await phone.driveEast();
  await phone.actions.completeTrip();

  await phone.actions.abandonTrip();
  await phone.synchronize();

  assert.equal((await getServerView()).trip.meteredFare, 21_000);
});

test('an abandoned trip keeps the destination that the driver typed', async (t) => {
  const { phone, trip, getServerView } = await createArrivedPhone(t, server, {
    booking: { fixedFare: 15_000 },
  });
  phone.network.setSignal(false);
  await phone.actions.startTrip(getWrongPin(trip));
  await phone.actions.changeDestination('Tres Cruces');
  await phone.driveEast();
  await phone.actions.completeTrip();
  await phone.synchronize();

  await phone.actions.abandonTrip();
  await phone.synchronize();

  assertProperties((await getServerView()).trip, {
    dropAddress: 'Tres Cruces',
    meteredFare: 21_000,
  });
});

test('dispatch sees that cash was collected on an abandoned trip', async (t) => {
  const { phone, getServerView } = await createRefusedRide(t);

  await phone.actions.abandonTrip();
  await phone.synchronize();

  assert.equal((await getServerView()).trip.paymentState, 'cash_collected');
});

test('a problem report is not held back by a refused PIN', async (t) => {
  const { phone, trip, getServerView } = await createRefusedRide(t);

  await phone.actions.reportProblem(trip.id, 'The passenger left.');
  await phone.synchronize();

  assert.equal((await getServerView()).flags[0].note, 'The passenger left.');
});

test('a cancellation by dispatch releases the actions that a refused PIN holds', async (t) => {
  const { phone, trip } = await createRefusedRide(t);

  await server.dispatchApi.post(`/dispatch/trips/${trip.id}/cancel`);

  await phone.waitForState((state) => state.queuedActionCount === 0 && state.trip?.meteredFare);
  assertProperties(phone.state.trip, { status: 'cancelled', meteredFare: 21_000 });
});
