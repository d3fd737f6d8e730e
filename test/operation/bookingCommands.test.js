import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertProperties } from '../support/assertProperties.js';
import { createCity } from '../support/drivers.js';
import { startSharedTestServer } from '../support/testServer.js';
import { bookTrip } from '../support/trips.js';
import { runDispatch } from './support/commandLine.js';

const server = await startSharedTestServer();

async function bookInMadrid(options) {
  const city = await createCity(server, { timeZone: 'Europe/Madrid' });
  return runDispatch(
    server,
    `--json trips book --reference ${city} --city ${city} --passenger-name Ana ${options}
      --pickup 40.41,-3.7 --pickup-address Sol --drop 40.47,-3.56 --drop-address Barajas`,
  );
}

test('`trips book` takes the pickup time on the city’s clocks', async () => {
  const { stdout } = await bookInMadrid('--pickup-at "2027-07-01 06:30" --passenger-count 3');

  const { trip } = JSON.parse(stdout);
  assertProperties(trip, { pickupAt: '2027-07-01T04:30:00.000Z', passengerCount: 3 });
});

test('`trips book` refuses a pickup time that the clocks repeat', async () => {
  const { stderr } = await bookInMadrid('--pickup-at "2027-10-31 02:30"');

  assert.match(stderr, /skip or repeat/);
});

test('`trips edit` moves a stop and removes the note', async () => {
  const { id } = await bookTrip(server, { city: await createCity(server), note: 'Side door' });

  const { stdout } = await runDispatch(
    server,
    `--json trips edit ${id} --drop -34.83,-56.02 --note ""`,
  );

  assertProperties(JSON.parse(stdout).trip, { dropLat: -34.83, dropLng: -56.02, note: null });
});
