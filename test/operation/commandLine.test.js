import assert from 'node:assert/strict';
import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { CITY } from '@flagfall/dev/seed/network.js';
import { assertProperties } from '../support/assertProperties.js';
import { createApprovedDriver, createCity, registerDriver } from '../support/drivers.js';
import { BANK_ACCOUNT, createPayableDriver, postEntry, requestPayout } from '../support/money.js';
import { startSharedTestServer } from '../support/testServer.js';
import {
  bookTrip,
  createAssignedRide,
  createCompletedRide,
  createStartedRide,
  getDispatchView,
  performAction,
} from '../support/trips.js';
import { runDispatch } from './support/commandLine.js';

const server = await startSharedTestServer();

async function runCommand(commandLine, environment) {
  const { exitCode, stdout, stderr } = await runDispatch(server, commandLine, environment);
  assert.equal(exitCode, 0, stderr);
  return stdout;
}

async function getCity(cityId) {
  return (await server.publicApi.get('/cities')).cities.find(({ id }) => id === cityId);
}

async function createFlag(note) {
  const ride = await createAssignedRide(server);
  await performAction(server, ride, 'report-problem', { note });
  return (await getDispatchView(server, ride.trip)).flags[0];
}

test('`cities set` converts rates by the currency’s decimals', async () => {
  await runCommand(`cities set kuwait --name "Kuwait City" --country kw --time-zone Asia/Kuwait
    --currency kwd --base 1 --per-km 0.125 --per-min 0.05 --minimum 1.005`);

  const { rates } = await getCity('kuwait');
  assert.deepEqual(rates, { base: 1000, perKm: 125, perMin: 50, minimum: 1005 });
});

test('`cities set` keeps the values that are not given', async () => {
  const city = await getCity(await createCity(server));

  await runCommand(`cities set ${city.id} --per-km 13.50`);

  assert.deepEqual(await getCity(city.id), { ...city, rates: { ...CITY.rates, perKm: 1350 } });
});

test('`documents save` writes private copies under the caller’s directory', async (context) => {
  const directory = await mkdtemp(path.join(tmpdir(), 'flagfall-'));
  context.after(() => rm(directory, { recursive: true }));
  const driver = await registerDriver(server);
  const [{ id, type, fileUrl }] = (await driver.api.get('/me')).documents;

  await runCommand(`documents save ${driver.id} review`, { INIT_CWD: directory });

  const filePath = path.join(directory, 'review', `${type}-${id}.jpeg`);
  const expectedContent = await driver.api.get(fileUrl, { responseType: 'arraybuffer' });
  assert.deepEqual(await readFile(filePath), expectedContent);
  assert.equal((await stat(filePath)).mode & 0o777, 0o600);
});

test('`drivers delete` records a deletion request', async () => {
  const driver = await registerDriver(server);

  assert.match(await runCommand(`drivers delete ${driver.id}`), /Status +deletion_requested/);
});

test('an applicant is approved with the ids that the commands print', async () => {
  const { api, profile } = await registerDriver(server);

  const list = await runCommand(`drivers list --status pending_review --city ${profile.city}`);
  const [driverId] = list.match(/^\S+(?= +Ana Torres)/m);
  const details = await runCommand(`drivers show ${driverId}`);
  const documentIds = details.match(/^\S+(?= +\w+ +submitted)/gm);
  await Promise.all(documentIds.map((id) => runCommand(`documents approve ${id}`)));
  await runCommand(`drivers approve ${driverId}`);

  assert.equal((await api.get('/me')).driver.status, 'approved');
});

test('`documents reject` gives the driver the reason', async () => {
  const { api } = await registerDriver(server);
  const [{ id }] = (await api.get('/me')).documents;

  await runCommand(`documents reject ${id} --reason "Too dark"`);

  const document = (await api.get('/me')).documents.find((other) => other.id === id);
  assertProperties(document, { state: 'rejected', rejectReason: 'Too dark' });
});

test('`trips book` takes negative coordinates as lat,lng', async () => {
  const output = await runCommand(`trips book --json --reference phone-1
    --city ${await createCity(server)} --passenger-name Martín --pickup -34.9035,-56.188
    --pickup-address Centro --drop "-34.92, -56.16" --drop-address Pocitos`);

  const expectedStops = {
    pickupLat: -34.9035,
    pickupLng: -56.188,
    dropLat: -34.92,
    dropLng: -56.16,
  };
  assertProperties(JSON.parse(output).trip, expectedStops);
});

test('`trips show` prints the PIN and the offers', async () => {
  const { trip, driver } = await createAssignedRide(server);

  const output = await runCommand(`trips show ${trip.id}`);

  assert.match(output, new RegExp(`^PIN +${trip.pin}$`, 'm'));
  assert.match(output, new RegExp(`^${driver.id} .+ accepted$`, 'm'));
});

test('`trips cancel` records who cancelled', async () => {
  const trip = await bookTrip(server, { city: await createCity(server) });

  await runCommand(`trips cancel ${trip.id} --by passenger`);

  assert.equal((await getDispatchView(server, trip)).trip.cancelledBy, 'passenger');
});

test('`trips complete` prints the fare in major units', async () => {
  const { trip } = await createStartedRide(server);

  assert.match(await runCommand(`trips complete ${trip.id}`), /^Fare +60\.00 UYU$/m);
});

test('`flags list` prints a driver’s note without its control characters', async () => {
  const { id } = await createFlag('Toll\nnot \u001b[1mpaid');

  assert.match(await runCommand('flags list'), new RegExp(`${id} +problem +Toll not +\\[1mpaid`));
});

test('`flags answer` closes the flag', async () => {
  const { id, tripId } = await createFlag('Toll not paid');

  await runCommand(`flags answer ${id} "Refunded today"`);

  assert.equal((await getDispatchView(server, { id: tripId })).flags[0].answer, 'Refunded today');
});

test('`trips bill` sets amounts that are typed in major units', async () => {
  const { trip } = await createCompletedRide(server);

  const output = await runCommand(
    `trips bill ${trip.id} --final-fare 150 --extras toll=42 parking=7.50 --note Detour`,
  );

  assert.match(output, /^Amount due +199\.50 UYU$/m);
});

test('`trips write-off` returns the commission', async () => {
  const { driver, trip } = await createCompletedRide(server);

  await runCommand(`trips write-off ${trip.id}`);

  assert.equal((await driver.api.get('/earnings')).balance, 0);
});

test('`trips record-payment` credits a late payment that the network received', async () => {
  const ride = await createCompletedRide(server);
  await performAction(server, ride, 'report-unpaid');

  await runCommand(`trips record-payment ${ride.trip.id} --received-by network`);

  assert.equal((await ride.driver.api.get('/earnings')).balance, 16_800);
});

test('`entries post` takes a negative amount in major units', async () => {
  const { id, api } = await createApprovedDriver(server);

  await runCommand(`entries post ${id} --reference fix-1 --type adjustment --amount -42.5`);

  assert.equal((await api.get('/earnings')).balance, -4250);
});

test('a list follows its pages up to --limit, and reports that more rows exist', async () => {
  const driver = await createApprovedDriver(server);
  for (let amount = 1; amount <= 103; amount++) await postEntry(server, driver, { amount });

  const { stdout, stderr } = await runDispatch(server, `entries list ${driver.id} --limit 102`);

  assert.equal(new Set(stdout.match(/[\d.]+ UYU/g)).size, 102);
  assert.match(stderr, /Raise --limit/);
});

test('`payouts list` prints the amount and the complete account', async () => {
  const { id } = await requestPayout(await createPayableDriver(server, 60050));

  const output = await runCommand('payouts list');

  assert.match(
    output,
    new RegExp(`^${id} .+ 600\\.50 UYU +Ana Torres +bank +${BANK_ACCOUNT.accountRef}`, 'm'),
  );
});

test('`payouts set` settles a payout', async () => {
  const driver = await createPayableDriver(server);
  const { id } = await requestPayout(driver);

  await runCommand(`payouts set ${id} paid --provider-ref TX-77`);

  const [payout] = (await driver.api.get('/payouts')).payouts;
  assertProperties(payout, { state: 'paid', providerRef: 'TX-77' });
});
