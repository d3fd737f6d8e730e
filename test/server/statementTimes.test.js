import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createApprovedDriver, createCity } from '../support/drivers.js';
import { parseStatement, postEntry } from '../support/money.js';
import { startSharedTestServer } from '../support/testServer.js';

const server = await startSharedTestServer();

async function createDriverIn(timeZone) {
  return createApprovedDriver(server, { city: await createCity(server, { timeZone }) });
}

function postEntryAt(time, driver, fields) {
  server.clock.setTime(time);
  return postEntry(server, driver, fields);
}

async function getStatementRows(driver, params) {
  return parseStatement(await driver.api.get('/earnings/statement', { params }));
}

test('entries show the city’s time on both sides of a daylight-saving change', async () => {
  const driver = await createDriverIn('Europe/Madrid');
  await postEntryAt('2027-03-28T00:59:59Z', driver, { amount: 100 });
  await postEntryAt('2027-03-28T01:00:00Z', driver, { amount: 100 });
  await postEntryAt('2027-03-28T21:59:00Z', driver, { amount: 100 });

  const entryRows = (await getStatementRows(driver)).slice(1, -1);

  assert.deepEqual(
    entryRows.map((row) => row.date),
    ['2027-03-28 01:59', '2027-03-28 03:00', '2027-03-28 23:59'],
  );
});
