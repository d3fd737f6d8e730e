import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { ALL_CALLS } from '@flagfall/dev/fake/faults.js';
import { PAYOUT_DURATION_MS } from '@flagfall/dev/fake/script.js';
import { LOGINS } from '@flagfall/dev/seed/network.js';
import { OFFER_DURATION_MS } from '@flagfall/rules/stages.js';
import { HOUR_MS } from '@flagfall/rules/time.js';
import { sendPosition } from '../support/drivers.js';
import { goOnlineOnFake, signInToFake, startTestFake } from '../support/testFake.js';
import {
  createArrivedRide,
  createCompletedRide,
  createOfferedRide,
  performAction,
} from '../support/trips.js';
import { waitUntil } from '../support/waitUntil.js';

test('each test login has its status on the fake', async (testContext) => {
  const fake = await startTestFake(testContext);
  const expectedStatuses = {
    experienced: 'approved',
    newcomer: 'approved',
    pending: 'pending_review',
    rejected: 'rejected',
    suspended: 'suspended',
  };

  for (const [name, login] of Object.entries(LOGINS)) {
    const { api } = await signInToFake(fake, login);
    assert.equal((await api.get('/me')).driver.status, expectedStatuses[name]);
  }
});

test('the fake refuses input that the real schema refuses', async (testContext) => {
  const { api } = await signInToFake(await startTestFake(testContext));

  await assert.rejects(api.get('/trips/7'), { code: 'invalid_input' });
  await assert.rejects(api.get('/performance?days=9'), { code: 'invalid_input' });
  await assert.rejects(api.patch('/me', { dailyGoal: -1 }), { code: 'invalid_input' });
});

test('the pages of canned entries add up to the balance', async (testContext) => {
  const { api } = await signInToFake(await startTestFake(testContext));
  let total = 0;
  let cursor;

  do {
    const { entries, nextCursor } = await api.get('/earnings/entries', { params: { cursor } });
    for (const { amount } of entries) total += amount;
    cursor = nextCursor;
  } while (cursor);

  assert.equal(total, (await api.get('/earnings')).balance);
});

test('a cash trip of 10 km in 20 min books a fare of 210 and a commission of 42 on the fake', async (testContext) => {
  const fake = await startTestFake(testContext);
  const driver = await goOnlineOnFake(fake, LOGINS.newcomer);

  await createCompletedRide(fake, { driver });

  const { balance, totals } = await driver.api.get('/earnings?period=month');
  assert.deepEqual(
    [totals.fares, totals.commission, totals.earnings, balance],
    [21_000, 4200, 16_800, -4200],
  );
});

test('three wrong PINs lock Start on the fake', async (testContext) => {
  const fake = await startTestFake(testContext);
  const ride = await createArrivedRide(fake, { driver: await goOnlineOnFake(fake) });
  const startTrip = (pin) => performAction(fake, ride, 'start', { pin });

  for (const code of ['wrong_pin', 'wrong_pin', 'pin_locked']) {
    await assert.rejects(startTrip(ride.trip.pin === '0000' ? '1111' : '0000'), { code });
  }
  await assert.rejects(startTrip(ride.trip.pin), { code: 'pin_locked' });
});

test('the script offers a ride, steers the car and answers as the passenger', async (testContext) => {
  const fake = await startTestFake(testContext);
  const driver = await goOnlineOnFake(fake);
  const { sendFrame, takeFrame } = driver.socket;
  await sendPosition(fake, driver, fake.car.getFix());

  fake.dispatcher.start();
  const { id: offerId, tripId } = await takeFrame('offer.new');
  sendFrame('offer.accept', { offerId });
  sendFrame('message.send', { id: randomUUID(), tripId, body: 'On my way' });

  assert.equal((await takeFrame('message.new')).sender, 'passenger');
  await waitUntil(() => fake.car.getFix().speedKmh > 0);
});

test('the script expires an unanswered offer', async (testContext) => {
  const fake = await startTestFake(testContext);
  const { driver, offer } = await createOfferedRide(fake, { driver: await goOnlineOnFake(fake) });

  fake.clock.advance(OFFER_DURATION_MS);

  const { id, reason } = await driver.socket.takeFrame('offer.expired');
  assert.deepEqual({ id, reason }, { id: offer.id, reason: 'expired' });
});

test('the script settles a payout', async (testContext) => {
  const fake = await startTestFake(testContext);
  const { api, socket } = await goOnlineOnFake(fake);
  const { payout } = await api.post('/payouts', { actionId: randomUUID() });

  fake.clock.advance(PAYOUT_DURATION_MS);

  await socket.takeFrame('notification.new', ({ refId }) => refId === payout.id);
  assert.equal((await api.get('/payouts')).payouts[0].state, 'paid');
});

test('an error set for one call spares the others and changes nothing', async (testContext) => {
  const fake = await startTestFake(testContext);
  const { api } = await signInToFake(fake);

  fake.faults.setFault('POST /shifts', { errorCode: 'unavailable' });

  await assert.rejects(api.post('/shifts'), { status: 503, code: 'unavailable' });
  assert.equal((await api.get('/me')).shift, null);
});

test('a call’s own fault takes precedence over the one for all calls', async (testContext) => {
  const fake = await startTestFake(testContext);
  const { api } = await signInToFake(fake);

  fake.faults.setFault(ALL_CALLS, { errorCode: 'internal_error' });
  fake.faults.setFault('GET /trips', { delayMs: 10, errorCode: 'rate_limited' });

  await assert.rejects(api.get('/earnings'), { code: 'internal_error' });
  await assert.rejects(api.get('/trips'), { code: 'rate_limited' });
});

test('a delayed call stays pending until its delay is removed', async (testContext) => {
  const fake = await startTestFake(testContext);
  const { api } = await signInToFake(fake);
  fake.faults.setFault('POST /shifts', { delayMs: HOUR_MS });

  const request = api.post('/shifts');
  await api.get('/earnings');
  assert.equal((await api.get('/me')).shift, null);
  fake.faults.clearFaults();

  assert.ok((await request).shift);
});

test('an error set for a frame answers with an error frame', async (testContext) => {
  const fake = await startTestFake(testContext);
  const { driver, offer } = await createOfferedRide(fake, { driver: await goOnlineOnFake(fake) });
  fake.faults.setFault('offer.accept', { errorCode: 'unavailable' });

  driver.socket.sendFrame('offer.accept', { offerId: offer.id });

  const { code, offerId } = await driver.socket.takeFrame('error');
  assert.deepEqual({ code, offerId }, { code: 'unavailable', offerId: offer.id });
});

test('a fault for an unknown call is refused', async (testContext) => {
  const { faults } = await startTestFake(testContext);

  assert.throws(() => faults.setFault('GET /trip', { delayMs: 10 }), { code: 'invalid_input' });
});
