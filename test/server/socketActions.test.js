import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { assertProperties } from '../support/assertProperties.js';
import { createOnlineDriver } from '../support/drivers.js';
import { startSharedTestServer } from '../support/testServer.js';
import {
  createArrivedRide,
  createStartedRide,
  driveStandardTrack,
  getDispatchView,
  getWrongPin,
  performAction,
} from '../support/trips.js';

const server = await startSharedTestServer();

/** Returns the frame's data. */
function sendAction({ driver, trip }, type, fields) {
  const body = { actionId: randomUUID(), at: server.clock.now(), ...fields };
  const data = { id: randomUUID(), type, tripId: trip.id, body };
  driver.socket.sendFrame('trip.action', data);
  return data;
}

async function createDrivenRide() {
  const ride = await createStartedRide(server);
  await driveStandardTrack(server, ride);
  return ride;
}

test('an action on the socket is acknowledged with the trip as HTTP serves it', async () => {
  const ride = await createDrivenRide();

  const { id } = sendAction(ride, 'complete');

  const ack = await ride.driver.socket.takeFrame('trip.ack');
  const { trip } = await ride.driver.api.get(`/trips/${ride.trip.id}`);
  assertProperties(trip, { status: 'completed', finalFare: 21_000 });
  assert.deepEqual(ack, { id, trip });
});

test('an acknowledged trip is not sent again as an event', async () => {
  const ride = await createDrivenRide();
  const { socket } = ride.driver;
  sendAction(ride, 'complete');
  await socket.takeFrame('trip.ack');

  await performAction(server, ride, 'collect-cash');

  const firstEvent = await socket.takeFrame('trip.updated', ({ status }) => status === 'completed');
  assert.equal(firstEvent.paymentState, 'cash_collected');
});

test('a completion that arrives on the socket and over HTTP at once is booked once', async () => {
  const ride = await createDrivenRide();

  const { body } = sendAction(ride, 'complete');
  const trip = await performAction(server, ride, 'complete', body);

  assert.deepEqual((await ride.driver.socket.takeFrame('trip.ack')).trip, trip);
  assert.equal((await ride.driver.api.get('/me')).driver.balance, -4200);
});

test('a wrong PIN on the socket costs one try, although HTTP repeats it', async () => {
  const ride = await createArrivedRide(server);
  const { body } = sendAction(ride, 'start', { pin: getWrongPin(ride.trip) });
  await ride.driver.socket.takeFrame('error');

  await assert.rejects(performAction(server, ride, 'start', body), { code: 'wrong_pin' });

  assert.equal((await getDispatchView(server, ride.trip)).trip.wrongPinCount, 1);
});

test('an action on another driver’s trip is refused under its frame’s id', async () => {
  const { trip } = await createStartedRide(server);
  const driver = await createOnlineDriver(server);

  const { id } = sendAction({ driver, trip }, 'complete');

  assertProperties(await driver.socket.takeFrame('error'), { id, code: 'not_found' });
});

for (const [fault, type, fields] of [
  ['an unknown type', 'constructor', {}],
  ['an invalid body', 'complete', { at: 'yesterday' }],
]) {
  test(`an action with ${fault} is refused as invalid input`, async () => {
    const ride = await createStartedRide(server);

    const { id } = sendAction(ride, type, fields);

    assertProperties(await ride.driver.socket.takeFrame('error'), { id, code: 'invalid_input' });
  });
}
