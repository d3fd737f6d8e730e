import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NO_SHOW_REASON } from '@flagfall/rules/stages.js';
import { MINUTE_MS } from '@flagfall/rules/time.js';
import { startSharedTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';
import {
  createArrivedPhone,
  createAssignedPhone,
  createOnlinePhone,
  createStartedPhone,
  offerTrip,
} from './support/phones.js';

const server = await startSharedTestServer();

function getShownNotice(phone) {
  return phone.runtime.store.getState().notice?.message ?? null;
}

/** Calls dispatch's `action` on `trip`, and waits until the phone has its notification. */
async function postDispatchAction(phone, trip, action, body) {
  const received = new Promise((resolve) => phone.session.events.on('notification.new', resolve));
  await server.dispatchApi.post(`/dispatch/trips/${trip.id}/${action}`, body);
  return received;
}

async function acceptNextTrip(phone) {
  const trip = await offerTrip(phone);
  phone.session.offers.acceptOffer(phone.state.offer.id);
  await phone.waitForState((state) => state.trip?.id === trip.id);
}

test('"Trip cancelled" does not stand on the next trip', async (t) => {
  const { phone, trip } = await createAssignedPhone(t, server);
  await postDispatchAction(phone, trip, 'cancel', { cancelledBy: 'passenger' });

  await acceptNextTrip(phone);

  assert.equal(getShownNotice(phone), null);
});

test('the system notification of a cancellation is removed when the next trip starts', async (t) => {
  const { phone, trip } = await createAssignedPhone(t, server, { isForeground: false });
  const { id } = await postDispatchAction(phone, trip, 'cancel');

  await acceptNextTrip(phone);

  const { alertCalls } = phone.device;
  assert.ok(alertCalls.some((call) => call.name === 'cancelNotification' && call.argument === id));
});

test('a cancellation that is delivered late raises no alert on the next trip', async (t) => {
  const { phone, trip } = await createAssignedPhone(t, server);
  phone.network.isFrameLost = (type) => type === 'notification.new';
  await server.dispatchApi.post(`/dispatch/trips/${trip.id}/cancel`);
  await acceptNextTrip(phone);
  const { notifications } = await phone.session.api.get('/notifications');

  const cancellation = notifications.find(({ topic }) => topic === 'cancellation');
  phone.session.events.emit('notification.new', cancellation);

  assert.equal(getShownNotice(phone), null);
});

test('"Ride no longer available" does not stand on the next offer', async (t) => {
  const { phone } = await createOnlinePhone(t, server);
  const trip = await offerTrip(phone);
  await server.dispatchApi.post(`/dispatch/trips/${trip.id}/cancel`);
  await phone.waitForState((state) => !state.offer);
  assert.equal(getShownNotice(phone), 'Ride no longer available');

  await offerTrip(phone);

  assert.equal(getShownNotice(phone), null);
});

test('the driver’s own cancellation is confirmed', async (t) => {
  const { phone } = await createAssignedPhone(t, server);

  await phone.actions.cancelTrip('vehicle_problem');

  assert.equal(getShownNotice(phone), 'You cancelled the trip.');
});

test('a no-show is confirmed as not counting against the driver', async (t) => {
  const { phone } = await createArrivedPhone(t, server);
  server.clock.advance(6 * MINUTE_MS);
  await phone.deliverCurrentFix();

  await phone.actions.cancelTrip(NO_SHOW_REASON);

  assert.equal(getShownNotice(phone), 'No-show recorded. It doesn’t count against you.');
});

test('leaving the last ride’s summary says that the shift has ended', async (t) => {
  const { phone } = await createStartedPhone(t, server);
  await phone.actions.setLastRide(true);
  await phone.actions.completeTrip();
  await phone.actions.confirmCash();

  await phone.actions.dismissTrip();

  assert.equal(getShownNotice(phone), 'That was your last ride. You’re offline now.');
});

test('"You’re offline" does not stand on the next shift', async (t) => {
  const { phone } = await createOnlinePhone(t, server);
  await phone.actions.goOffline();
  phone.runtime.showNotice('You’re offline.', 'neutral');

  await phone.actions.goOnline();

  assert.equal(getShownNotice(phone), null);
});

test('dispatch’s change to a trip does not stand on the trip’s summary', async (t) => {
  const { phone, trip } = await createAssignedPhone(t, server);
  await server.dispatchApi.patch(`/dispatch/trips/${trip.id}`, { note: 'Use gate 2' });
  await waitUntil(() => getShownNotice(phone));

  await postDispatchAction(phone, trip, 'cancel', { cancelledBy: 'passenger' });
  await phone.waitForState((state) => state.trip.status === 'cancelled');

  assert.equal(getShownNotice(phone), null);
});

test('news of an earlier trip does not persist on the current trip', async (t) => {
  const { phone, trip } = await createStartedPhone(t, server);
  await postDispatchAction(phone, trip, 'complete');
  await phone.actions.confirmCash();
  await acceptNextTrip(phone);

  await server.dispatchApi.patch(`/dispatch/trips/${trip.id}/bill`, { tip: 2000 });
  await waitUntil(() => getShownNotice(phone));

  assert.equal(phone.runtime.store.getState().notice.isPersistent, false);
});

test('a report made with signal is confirmed as sent', async (t) => {
  const { phone, trip } = await createAssignedPhone(t, server);

  await phone.actions.reportProblem(trip.id, 'The street is closed');

  assert.equal(getShownNotice(phone), 'Reported. Dispatch will answer in your inbox.');
});

for (const [reportName, sendReport] of Object.entries({
  'a problem': ({ phone, trip }) => phone.actions.reportProblem(trip.id, 'The street is closed'),
  'an unpaid fare': ({ phone }) => phone.actions.reportUnpaid(),
})) {
  test(`${reportName} reported without signal is confirmed as saved, not as sent`, async (t) => {
    const { phone, trip } = await createStartedPhone(t, server);
    phone.network.setSignal(false);
    await phone.waitForState((state) => state.connection === 'disconnected');
    await phone.actions.completeTrip();

    await sendReport({ phone, trip });

    assert.equal(getShownNotice(phone), 'Saved. Dispatch will get it when your signal is back.');
  });
}

test('dispatch’s message does not persist after a silent alarm', async (t) => {
  const { phone, driver } = await createStartedPhone(t, server);
  await phone.session.alarm.raiseAlarm(phone.position);

  await server.dispatchApi.post(`/dispatch/drivers/${driver.id}/notifications`, {
    body: 'Call us',
  });
  await waitUntil(() => getShownNotice(phone));

  assert.equal(phone.runtime.store.getState().notice.isPersistent, false);
});

test('dispatch’s completion of the trip is announced on its summary', async (t) => {
  const { phone, trip } = await createStartedPhone(t, server);

  await postDispatchAction(phone, trip, 'complete');
  await phone.waitForState((state) => state.trip.status === 'completed');

  assert.match(getShownNotice(phone), /dispatch/i);
});
