import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SECOND_MS } from '@flagfall/rules/time.js';
import { createRoadRoute } from '../support/guidedRoutes.js';
import { startSharedTestServer } from '../support/testServer.js';
import { offsetPosition, ORIGIN } from '../support/tracks.js';
import { getDispatchView } from '../support/trips.js';
import { waitUntil } from '../support/waitUntil.js';
import { createOnlinePhone, offerTrip } from './support/phones.js';

const BOOKED_CORNERS = [
  { eastM: 500, modifier: 'left', name: 'Durazno' },
  { eastM: 500, northM: 900 },
];
const DETOUR_CORNERS = [{ eastM: 700, modifier: 'left', name: 'Minas' }, BOOKED_CORNERS[1]];
const DROP_OFF = offsetPosition(ORIGIN, BOOKED_CORNERS[1]);
const BOOKING = { dropLat: DROP_OFF.lat, dropLng: DROP_OFF.lng };
const FIRST_TURN = 'In 100 metres: Turn left onto Durazno.';

// The pickup is at ORIGIN, where the car starts. Only a moving car sends its heading.
const server = await startSharedTestServer({
  router: {
    findRoute(from, to, { heading } = {}) {
      if (to.lng === ORIGIN.lng) return createRoadRoute([{ eastM: 0 }], from);
      return createRoadRoute(heading === 90 ? DETOUR_CORNERS : BOOKED_CORNERS, from);
    },
  },
});

async function acceptRide(t) {
  const { phone } = await createOnlinePhone(t, server);
  const trip = await offerTrip(phone, BOOKING);
  await phone.waitForState(({ routes }) => Object.keys(routes).length === 2);
  phone.session.offers.acceptOffer(phone.state.offer.id);
  await phone.waitForState((state) => state.trip);
  await phone.synchronize();
  phone.device.spokenTexts.length = 0;
  return { phone, trip, spokenTexts: phone.device.spokenTexts };
}

async function startRide(t, { hasSignal = true } = {}) {
  const ride = await acceptRide(t);
  const { phone, trip, spokenTexts } = ride;
  phone.network.setSignal(hasSignal);
  await phone.waitForState(({ connection }) => (connection === 'connected') === hasSignal);
  await phone.actions.arriveAtPickup();
  await phone.actions.startTrip(trip.pin);
  spokenTexts.length = 0;
  return ride;
}

async function driveEastThrough(phone, distancesM) {
  for (const eastM of distancesM) {
    server.clock.advance(5 * SECOND_MS);
    phone.position = { ...offsetPosition(ORIGIN, { eastM }), heading: 90, speedKmh: 36 };
    await phone.deliverCurrentFix();
  }
}

function receiveTripChanges(phone, changes) {
  const { trip } = phone.state;
  phone.session.events.emit('trip.updated', { ...trip, ...changes, version: trip.version + 1 });
}

async function sendPassengerMessage({ phone, trip }, body) {
  await server.dispatchApi.post(`/dispatch/trips/${trip.id}/messages`, { body });
  await phone.waitForState((state) => state.unreadMessageCount === 1);
}

test('an offer’s fare and pickup distance are spoken', async (t) => {
  const { phone } = await createOnlinePhone(t, server);
  await driveEastThrough(phone, [200, 300, 400]);

  await offerTrip(phone, BOOKING);

  assert.equal(
    await waitUntil(() => phone.device.spokenTexts[0]),
    'New ride. The fare is 73. The pickup is 400 metres away.',
  );
});

test('offers and trips carry no steps', async (t) => {
  const { phone } = await acceptRide(t);

  assert.equal(phone.state.trip.route.steps, undefined);
});

test('turns are spoken without signal since Accept, even after a restart', async (t) => {
  const { phone, spokenTexts } = await startRide(t, { hasSignal: false });
  await phone.restartApp();

  await driveEastThrough(phone, [200, 300, 400, 450]);

  assert.deepEqual(spokenTexts, [FIRST_TURN]);
});

test('a missed turn brings a new route from the car’s heading', async (t) => {
  const { phone, spokenTexts } = await startRide(t);

  await driveEastThrough(phone, [200, 400, 540, 590]);

  await waitUntil(() => spokenTexts.length === 3);
  assert.deepEqual(spokenTexts.slice(1), [
    'Finding a new route.',
    'In 110 metres: Turn left onto Minas.',
  ]);
});

test('a new route leaves the booked route as it was', async (t) => {
  const { phone, trip } = await startRide(t);

  await driveEastThrough(phone, [200, 400, 540, 590]);

  await phone.waitForState(({ guidance }) => guidance.plan.turns[0].name === 'Minas');
  assert.deepEqual((await getDispatchView(server, trip)).trip.route, trip.route);
});

test('a detour without signal is reported once, and rerouted when signal returns', async (t) => {
  const { phone, spokenTexts } = await startRide(t, { hasSignal: false });
  await driveEastThrough(phone, [200, 400, 540, 570, 600]);
  assert.deepEqual(spokenTexts.slice(1), [
    'You’re off the route, and there’s no signal to find a new one.',
  ]);

  await phone.synchronize();
  await driveEastThrough(phone, [620]);

  await phone.waitForState(({ guidance }) => guidance.plan.turns[0].name === 'Minas');
});

test('an inaccurate fix does not take the car off the route', async (t) => {
  const { phone } = await startRide(t);
  phone.position = { ...offsetPosition(ORIGIN, { northM: -9000 }), accuracyM: 4600 };

  for (const delayS of [5, 5]) {
    server.clock.advance(delayS * SECOND_MS);
    await phone.deliverCurrentFix();
  }

  assert.equal(phone.state.guidance.progress.isOffRoute, false);
});

test('a drop-off that moves gets a route of its own', async (t) => {
  const { phone } = await startRide(t);
  await phone.synchronize();
  const previousRoute = phone.state.guidance.plan.route;

  receiveTripChanges(phone, { dropLat: DROP_OFF.lat + 0.01, route: null });

  await phone.waitForState(({ guidance }) => guidance);
  assert.notEqual(phone.state.guidance.plan.route, previousRoute);
});

test('a destination without coordinates ends the guidance', async (t) => {
  const { phone, spokenTexts } = await startRide(t);
  await phone.synchronize();

  receiveTripChanges(phone, { dropLat: null, dropLng: null, route: null });

  await driveEastThrough(phone, [200, 400]);
  assert.deepEqual([phone.state.guidance, spokenTexts], [null, []]);
});

test('a muted voice stays muted after a restart', async (t) => {
  const { phone, spokenTexts } = await startRide(t);
  await phone.session.guidance.updateSettings({ isVoiceOn: false });
  await phone.restartApp();

  await driveEastThrough(phone, [200, 400]);

  assert.deepEqual(spokenTexts, []);
});

test('turns are not spoken after the stop was handed to another app', async (t) => {
  const { phone, spokenTexts } = await startRide(t);
  phone.session.guidance.setNavigatingElsewhere(true);

  await driveEastThrough(phone, [200, 400]);

  assert.deepEqual(spokenTexts, []);
});

test('turns are not spoken from behind another app', async (t) => {
  const { phone, spokenTexts } = await startRide(t);
  phone.setForeground(false);

  await driveEastThrough(phone, [200, 400]);

  assert.deepEqual(spokenTexts, []);
});

test('turns are spoken again on the leg after the one that another app navigated', async (t) => {
  const { phone, trip, spokenTexts } = await acceptRide(t);
  phone.session.guidance.setNavigatingElsewhere(true);
  await phone.actions.arriveAtPickup();
  await phone.actions.startTrip(trip.pin);

  await driveEastThrough(phone, [200, 400]);

  assert.deepEqual(spokenTexts, [FIRST_TURN]);
});

test('a passenger’s message is read out before pickup, also while another app navigates', async (t) => {
  const ride = await acceptRide(t);
  ride.phone.session.guidance.setNavigatingElsewhere(true);

  await sendPassengerMessage(ride, 'By the kiosk');

  assert.deepEqual(ride.spokenTexts, ['Martín says: By the kiosk']);
});

test('a message is not read out with the passenger on board', async (t) => {
  const ride = await startRide(t);

  await sendPassengerMessage(ride, 'Left my scarf');

  assert.deepEqual(ride.spokenTexts, []);
});

test('the passenger’s cancellation is spoken', async (t) => {
  const { phone, trip, spokenTexts } = await acceptRide(t);

  await server.dispatchApi.post(`/dispatch/trips/${trip.id}/cancel`, { cancelledBy: 'passenger' });

  await phone.waitForState((state) => state.trip.status === 'cancelled');
  assert.deepEqual(spokenTexts, ['Martín cancelled the trip.']);
});
