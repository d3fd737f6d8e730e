import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runDispatch } from '../operation/support/commandLine.js';
import { createCity } from '../support/drivers.js';
import { createPayableDriver, requestPayout, setPayoutState } from '../support/money.js';
import { startSharedTestServer } from '../support/testServer.js';
import { bookTrip } from '../support/trips.js';

const server = await startSharedTestServer();

// The last minute of 13 January in Montevideo, when it is the 14th in Tokyo and in UTC.
server.clock.advance(new Date('2027-01-14T02:59:00Z') - server.clock.now());
const montevideoTrip = await bookTrip(server, { city: await createCity(server) });
const tokyo = await createCity(server, { timeZone: 'Asia/Tokyo' });
const tokyoTrip = await bookTrip(server, { city: tokyo });
const payout = await requestPayout(await createPayableDriver(server));
await setPayoutState(server, payout, 'paid');

async function listIds(listName, params) {
  const page = await server.dispatchApi.get(`/dispatch/${listName}`, { params });
  return page[listName].map(({ id }) => id);
}

test('trips are filtered by the days of their own city', async () => {
  assert.deepEqual(await listIds('trips', { to: '2027-01-13' }), [montevideoTrip.id]);
  assert.deepEqual(await listIds('trips', { from: '2027-01-14' }), [tokyoTrip.id]);
});

test('payouts are filtered by the days of their driver’s city', async () => {
  assert.deepEqual(await listIds('payouts', { from: '2027-01-13', to: '2027-01-13' }), [payout.id]);
  assert.deepEqual(await listIds('payouts', { from: '2027-01-14', to: '2027-01-14' }), []);
});

test('a range that ends before it starts is refused', async () => {
  const range = { from: '2027-01-14', to: '2027-01-13' };

  await assert.rejects(listIds('trips', range), { code: 'invalid_input' });
});

test('`trips list` takes the dates', async () => {
  const { stdout } = await runDispatch(
    server,
    '--json trips list --from 2027-01-14 --to 2027-01-14',
  );

  assert.deepEqual(
    JSON.parse(stdout).trips.map(({ id }) => id),
    [tokyoTrip.id],
  );
});

test('`payouts list` with a date lists every state', async () => {
  const { stdout } = await runDispatch(server, 'payouts list --from 2027-01-01');

  assert.ok(stdout.includes(payout.id), stdout);
});
