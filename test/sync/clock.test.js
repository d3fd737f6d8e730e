import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS, MINUTE_MS, SECOND_MS, toEpochMs } from '@flagfall/rules/time.js';
import { listFlagReasons } from '../support/flags.js';
import { startSharedTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';
import { createOnlinePhone, createStartedPhone, offerTrip } from './support/phones.js';

const server = await startSharedTestServer();
const HALF_TRIP = { distanceM: 5000, durationMs: 10 * MINUTE_MS };

function getCountdownMs({ state, session }) {
  return toEpochMs(state.offer.expiresAt) - session.clock.now();
}

/** Drives the standard trip without signal. Returns the fares on the phone and on the server. */
async function getFares({ phone, getServerView }, interruptDrive) {
  phone.network.setSignal(false);
  await phone.driveEast(HALF_TRIP);
  await interruptDrive();
  await phone.driveEast(HALF_TRIP);
  await phone.actions.completeTrip();
  const shownFare = phone.state.trip.finalFare;
  await phone.synchronize();
  return [shownFare, (await getServerView()).trip.finalFare];
}

for (const errorMin of [10, -10]) {
  const clockErrorMs = errorMin * MINUTE_MS;

  test(`a clock that is off by ${errorMin} minutes counts an offer down from 20 s`, async (t) => {
    const { phone } = await createOnlinePhone(t, server, { clockErrorMs });

    await offerTrip(phone);

    assert.equal(getCountdownMs(phone), 20 * SECOND_MS);
  });

  test(`a clock that is off by ${errorMin} minutes keeps the fare across a restart`, async (t) => {
    const ride = await createStartedPhone(t, server, { clockErrorMs });

    assert.deepEqual(await getFares(ride, () => ride.phone.restartApp()), [21_000, 21_000]);
  });

  test(`a clock that is changed by ${errorMin} minutes in mid-trip keeps the fare`, async (t) => {
    const ride = await createStartedPhone(t, server);
    const changeClock = () => (ride.phone.device.clockErrorMs = clockErrorMs);

    assert.deepEqual(await getFares(ride, changeClock), [21_000, 21_000]);
  });
}

test('a clock that is set back while the app is not running keeps the fare', async (t) => {
  const ride = await createStartedPhone(t, server);

  const fares = await getFares(ride, () => {
    ride.phone.killApp();
    ride.phone.device.clockErrorMs = -60 * MINUTE_MS;
    return ride.phone.launchApp();
  });

  assert.deepEqual(fares, [21_000, 21_000]);
});

test('a forward change too small to tell from sleep is corrected after a heartbeat', async (t) => {
  const { phone } = await createOnlinePhone(t, server);

  phone.device.clockErrorMs = 45 * SECOND_MS;
  phone.network.deliverHeartbeat();
  await waitUntil(() => phone.session.clock.now() === server.clock.now().getTime());

  await offerTrip(phone);
  assert.equal(getCountdownMs(phone), 20 * SECOND_MS);
});

test('a fix in satellite time keeps its time on a phone whose clock is wrong', async (t) => {
  const { phone } = await createOnlinePhone(t, server, { clockErrorMs: 10 * MINUTE_MS });
  const timestamp = server.clock.now().getTime() - 2 * SECOND_MS;

  await phone.runtime.receiveFixes([{ ...phone.position, timestamp }]);

  assert.equal(phone.state.position.timeMs, timestamp);
});

function relaunchApp(phone, deviceChanges) {
  phone.killApp();
  Object.assign(phone.device, deviceChanges);
  return phone.launchApp();
}

for (const [name, clockErrorMs] of [
  ['15 minutes', 15 * MINUTE_MS],
  ['984 days', 984 * DAY_MS],
]) {
  test(`satellite time corrects a jump of ${name} while the app is not running`, async (t) => {
    const ride = await createStartedPhone(t, server, { receiverErrorMs: 0 });

    const fares = await getFares(ride, () => relaunchApp(ride.phone, { clockErrorMs }));

    assert.deepEqual(fares, [21_000, 21_000]);
    assert.deepEqual(await listFlagReasons(server, ride.trip), []);
  });

  test(`without satellite time, a jump of ${name} is flagged however late it syncs`, async (t) => {
    const { phone, trip } = await createStartedPhone(t, server);
    phone.network.setSignal(false);
    await phone.driveEast(HALF_TRIP);
    await relaunchApp(phone, { clockErrorMs });
    await phone.driveEast(HALF_TRIP);
    await phone.restartApp();
    await phone.actions.completeTrip();
    server.clock.advance(30 * MINUTE_MS);

    await phone.synchronize();

    assert.ok((await listFlagReasons(server, trip)).includes('uncertain_time'));
  });
}

test('five minutes of deep sleep without signal are flagged', async (t) => {
  const ride = await createStartedPhone(t, server);

  await getFares(ride, () => {
    server.clock.advance(5 * MINUTE_MS);
    ride.phone.device.deepSleepMs = 5 * MINUTE_MS;
  });

  assert.deepEqual(await listFlagReasons(server, ride.trip), ['estimated_fare', 'uncertain_time']);
});

test('a pause of the app is not flagged if the clock proves right', async (t) => {
  const ride = await createStartedPhone(t, server);

  await getFares(ride, () => {
    ride.phone.killApp();
    server.clock.advance(2 * MINUTE_MS);
    return ride.phone.launchApp();
  });

  assert.deepEqual(await listFlagReasons(server, ride.trip), []);
});

test('live fixes dated 1,024 weeks back give pings on the server’s clock', async (t) => {
  const { phone } = await createOnlinePhone(t, server, { receiverErrorMs: -1024 * 7 * DAY_MS });

  server.clock.advance(5 * SECOND_MS);
  await phone.deliverCurrentFix();

  assert.equal(phone.listSentPings().at(-1)?.recordedAt, server.clock.now().toISOString());
});
