import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CITY } from '@flagfall/dev/seed/network.js';
import { assertProperties } from '../support/assertProperties.js';
import { createCity } from '../support/drivers.js';
import { startSharedTestServer } from '../support/testServer.js';
import { runDispatch } from './support/commandLine.js';

const server = await startSharedTestServer();

async function runJsonCommand(commandLine) {
  const { exitCode, stdout, stderr } = await runDispatch(server, `--json ${commandLine}`);
  assert.equal(exitCode, 0, stderr);
  return JSON.parse(stdout);
}

test('`cities set` sets every option', async () => {
  const { city } = await runJsonCommand(`cities set ${await createCity(server)}
    --wait-per-min 2.50 --free-wait-min 3 --cancellation-fee 40 --max-extras 300
    --tariffs "Night; days=5,6; from=22:00; to=6:00; per-km=15" --commission-percent 12.5
    --minimum-payout 100 --fare-step 0.50 --rematch-on-cancel --search-radius-km 12
    --match-timeout-min 5`);

  const rates = { ...CITY.rates, perKm: 1500 };
  assertProperties(city, {
    fees: { waitPerMin: 250, freeWaitMin: 3, cancellation: 4000, maxExtras: 30_000 },
    tariffs: [{ name: 'Night', days: [5, 6], from: '22:00', to: '06:00', rates }],
    commissionPercent: 12.5,
    minimumPayout: 10_000,
    fareStep: 50,
    rematchOnCancel: true,
    searchRadiusKm: 12,
    matchTimeoutMin: 5,
  });
});

test('`cities set` prints the options and tariffs that it kept', async () => {
  const tariffs = [{ name: 'Sunday', days: [7], rates: CITY.rates }];
  const cityId = await createCity(server, { tariffs, rematchOnCancel: true });

  const { stdout } = await runDispatch(server, `cities set ${cityId} --max-extras 10`);

  assert.match(stdout, /Rematch on cancel +yes/);
  assert.match(stdout, /Sunday +50\.00 UYU/);
});

test('`cities set` names a tariff’s unknown key', async () => {
  const command = `cities set ${await createCity(server)} --tariffs "Night; until=06:00"`;

  assert.match((await runDispatch(server, command)).stderr, /got "until=06:00"/);
});

test('`cities set` refuses a tariff that has only separators', async () => {
  const command = `cities set ${await createCity(server)} --tariffs ";"`;

  assert.match((await runDispatch(server, command)).stderr, /must begin with its name/);
});

test('`trips book` converts a fixed fare to minor units', async () => {
  const { trip } = await runJsonCommand(`trips book --reference fixed-1
    --city ${await createCity(server)} --passenger-name Ana --pickup=-34.90,-56.18
    --pickup-address A --drop=-34.91,-56.15 --drop-address B --fixed-fare 300.50`);

  assert.equal(trip.fixedFare, 30_050);
});
