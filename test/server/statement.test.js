import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@flagfall/rules/time.js';
import { createApprovedDriver, createCity } from '../support/drivers.js';
import { parseStatement, postEntry } from '../support/money.js';
import { startSharedTestServer } from '../support/testServer.js';
import { createCompletedRide, performAction } from '../support/trips.js';

const server = await startSharedTestServer();

async function downloadStatement(driver) {
  return (await driver.api.get('/earnings/statement', { responseType: 'arraybuffer' })).toString();
}

async function getStatementRows(driver) {
  return parseStatement(await downloadStatement(driver));
}

test('addresses that start like a formula stay text', async () => {
  const booking = { pickupAddress: '=SUM(A1:A9)', dropAddress: '-2+3 Main Street' };
  const { driver } = await createCompletedRide(server, booking);

  const [, { pickup, dropOff }] = await getStatementRows(driver);

  assert.deepEqual([pickup, dropOff], ["'=SUM(A1:A9)", "'-2+3 Main Street"]);
});

test('no formula starts after a semicolon, where some spreadsheets split a line', async () => {
  const booking = { pickupAddress: 'Main St;=1+2;x', dropAddress: 'Gate 2; @SUM(A1)' };
  const { driver } = await createCompletedRide(server, booking);

  const [, { pickup, dropOff }] = await getStatementRows(driver);

  assert.deepEqual([pickup, dropOff], ["Main St;'=1+2;x", "Gate 2;' @SUM(A1)"]);
});

test('a control character is not written', async () => {
  const { driver } = await createCompletedRide(server, { pickupAddress: '\u001b=1+2\u001b[2J' });

  const [, { pickup }] = await getStatementRows(driver);

  assert.equal(pickup, "'=1+2 [2J");
});

test('negative amounts and balances stay numbers', async () => {
  const ride = await createCompletedRide(server, { paymentMethod: 'cash' });
  await performAction(server, ride, 'collect-cash');

  const rows = await getStatementRows(ride.driver);

  assert.deepEqual(
    rows.map(({ description, amount, balance }) => [description, amount, balance]),
    [
      ['Opening balance', '', '0.00'],
      ['Trip fare', '210.00', '210.00'],
      ['Commission, 20%', '-42.00', '168.00'],
      ['Cash you kept', '-210.00', '-42.00'],
      ['Closing balance', '', '-42.00'],
    ],
  );
});

test('a fare that was reported unpaid is not described as cash kept', async () => {
  const ride = await createCompletedRide(server, { paymentMethod: 'cash' });
  await performAction(server, ride, 'report-unpaid');

  const rows = await getStatementRows(ride.driver);

  assert.equal(rows.find((row) => row.amount === '-210.00').description, 'Cash not collected');
});

test('a note with commas, quotes and accents is quoted, in UTF-8 with a byte order mark', async () => {
  const driver = await createApprovedDriver(server);
  await postEntry(server, driver, { amount: 100, note: 'Año nuevo, "extra"' });

  assert.match(await downloadStatement(driver), /^\ufeffDate,.*,"Año nuevo, ""extra""",1\.00,/s);
});

for (const [currency, expectedAmount] of Object.entries({ JPY: '12345', KWD: '12.345' })) {
  test(`12345 minor units of ${currency} are written as ${expectedAmount}`, async () => {
    const city = await createCity(server, { currency });
    const driver = await createApprovedDriver(server, { city });
    await postEntry(server, driver, { amount: 12_345 });

    assert.equal((await getStatementRows(driver))[1].amount, expectedAmount);
  });
}

test('a period without entries opens and closes with the earlier balance', async () => {
  const driver = await createApprovedDriver(server);
  await postEntry(server, driver, { amount: 7550 });
  server.clock.advance(DAY_MS);

  const rows = await getStatementRows(driver);

  assert.deepEqual(
    rows.map((row) => row.balance),
    ['75.50', '75.50'],
  );
});
