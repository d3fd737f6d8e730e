import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { MINUTE_MS } from '@flagfall/rules/time.js';
import sql from 'sql-template-tag';
import { startSharedTestServer } from '../support/testServer.js';
import { createArrivedRide, getDispatchView, performAction } from '../support/trips.js';

const server = await startSharedTestServer();
const PIN = '0042';
const WRONG_PIN = '4200';

function setPin(trip, pin) {
  return server.db.execute(sql`update trips set pin = ${pin} where id = ${trip.id}`);
}

async function createRideWithPin() {
  const ride = await createArrivedRide(server);
  await setPin(ride.trip, PIN);
  const startTrip = (pin, fields) => performAction(server, ride, 'start', { pin, ...fields });
  return { ...ride, startTrip };
}

test('the PIN 0042 starts the trip after two wrong ones', async () => {
  const { startTrip } = await createRideWithPin();

  for (const attemptsLeft of [2, 1]) {
    await assert.rejects(startTrip(WRONG_PIN), { status: 403, details: { attemptsLeft } });
  }

  assert.equal((await startTrip(PIN)).status, 'in_progress');
});

test('three wrong PINs lock Start for 60 s, even for the right one', async () => {
  const { startTrip } = await createRideWithPin();
  for (const code of ['wrong_pin', 'wrong_pin', 'pin_locked']) {
    await assert.rejects(startTrip(WRONG_PIN), { code });
  }

  server.clock.advance(MINUTE_MS - 1);
  await assert.rejects(startTrip(PIN), { code: 'pin_locked' });
  server.clock.advance(1);
  assert.equal((await startTrip(PIN)).status, 'in_progress');
});

test('concurrent wrong PINs get no more than three tries', async () => {
  const { startTrip } = await createRideWithPin();

  const results = await Promise.allSettled(Array.from({ length: 8 }, () => startTrip(WRONG_PIN)));

  assert.equal(results.filter(({ reason }) => reason.code === 'pin_locked').length, 6);
});

test('a repeated action id costs no PIN try', async () => {
  const { trip, startTrip } = await createRideWithPin();
  const actionId = randomUUID();

  for (let count = 0; count < 4; count++) {
    await assert.rejects(startTrip(WRONG_PIN, { actionId }), { code: 'wrong_pin' });
  }

  assert.equal((await getDispatchView(server, trip)).trip.wrongPinCount, 1);
});

test('a PIN that is not four digits costs no try', async () => {
  const { trip, startTrip } = await createRideWithPin();

  for (const pin of [42, '42', '00042']) await assert.rejects(startTrip(pin), { status: 400 });

  assert.equal((await getDispatchView(server, trip)).trip.wrongPinCount, 0);
});

test('a PIN may be typed with spaces', async () => {
  const { startTrip } = await createRideWithPin();

  assert.equal((await startTrip(' 00 42 ')).status, 'in_progress');
});

test('a trip cannot be abandoned before a PIN was tried', async () => {
  const ride = await createRideWithPin();

  await assert.rejects(performAction(server, ride, 'abandon'), { code: 'wrong_stage' });
});

test('nothing that the phone receives holds the PIN or depends on it', async () => {
  const { driver, trip, offer } = await createRideWithPin();
  const paths = ['/me', '/notifications', `/trips/${trip.id}`, `/offers/${offer.id}`];
  const getResponses = () => Promise.all(paths.map((path) => driver.api.get(path)));
  const tripFrame = await driver.socket.takeFrame('trip.updated');
  const responses = await getResponses();

  await setPin(trip, WRONG_PIN);

  assert.deepEqual(await getResponses(), responses);
  assert.doesNotMatch(JSON.stringify([responses, offer, tripFrame]), /"(pin|0042)"/);
});
