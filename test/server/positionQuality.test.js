import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMs, MINUTE_MS, SECOND_MS } from '@flagfall/rules/time.js';
import { assertProperties } from '../support/assertProperties.js';
import { createCity, createOnlineDriver, sendPosition } from '../support/drivers.js';
import { createDriversAtDistances, listOfferedDriverIds } from '../support/offers.js';
import { runPeriodicTasks } from '../support/periodicTasks.js';
import { startSharedTestServer } from '../support/testServer.js';
import { offsetPosition, ORIGIN } from '../support/tracks.js';
import { bookTrip, createStartedRide, getDispatchView } from '../support/trips.js';

const server = await startSharedTestServer();

for (const accuracyM of [4600, -1]) {
  test(`matching ignores a fix of accuracy ${accuracyM} beside the pickup`, async () => {
    const { city, drivers } = await createDriversAtDistances(server, [4000, 900]);
    server.clock.advance(SECOND_MS);
    await sendPosition(server, drivers[0], { ...ORIGIN, accuracyM });

    const trip = await bookTrip(server, { city });

    assert.deepEqual(await listOfferedDriverIds(server, trip), [drivers[1].id]);
  });
}

test('the position is the newest accurate ping of a request', async () => {
  const { driver, trip } = await createStartedRide(server);
  const position = offsetPosition(ORIGIN, { eastM: 50 });
  server.clock.advance(10 * SECOND_MS);

  await driver.api.post('/pings', {
    pings: [
      { ...position, accuracyM: 5, recordedAt: addMs(server.clock.now(), -5 * SECOND_MS) },
      { ...ORIGIN, accuracyM: 4600, recordedAt: server.clock.now() },
    ],
  });

  assertProperties((await getDispatchView(server, trip)).driverPosition, position);
});

test('a driver who sends only inaccurate pings is not taken offline as silent', async () => {
  const driver = await createOnlineDriver(server);
  server.clock.advance(9 * MINUTE_MS);
  await sendPosition(server, driver, { ...ORIGIN, accuracyM: 4600 });
  server.clock.advance(2 * MINUTE_MS);

  await runPeriodicTasks(server);

  assert.equal((await driver.api.get('/me')).driver.onlineState, 'online');
});

test('a ping keeps its isMocked mark', async () => {
  const { driver, trip } = await createStartedRide(server);

  await sendPosition(server, driver, { ...ORIGIN, isMocked: true });

  const { pings } = await driver.api.get(`/trips/${trip.id}/pings`);
  assert.equal(pings.at(-1).isMocked, true);
});

for (const sign of [1, -1]) {
  test(`a pickup at ${sign * 179.998}° gets the nearest driver, across the 180th meridian`, async () => {
    const city = await createCity(server);
    const lat = -16.8;
    const [nearDriver] = await Promise.all(
      [-179.998, 179.993].map((lng) =>
        createOnlineDriver(server, { city, position: { lat, lng: sign * lng } }),
      ),
    );

    const trip = await bookTrip(server, {
      city,
      pickupLat: lat,
      pickupLng: sign * 179.998,
      dropLat: lat,
      dropLng: sign * 179.95,
    });

    assert.deepEqual(await listOfferedDriverIds(server, trip), [nearDriver.id]);
  });
}
