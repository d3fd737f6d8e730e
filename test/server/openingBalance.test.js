import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addMs, DAY_MS, HOUR_MS } from '@flagfall/rules/time.js';
import { getBalanceAt, insertEntries } from '@flagfall/server/features/ledger/queries.js';
import fc from 'fast-check';
import { createApprovedDriver } from '../support/drivers.js';
import { startSharedTestServer } from '../support/testServer.js';

const server = await startSharedTestServer();

// Totals are kept by UTC month, so the times cluster around those boundaries.
const TIMES = ['2026-11-01', '2026-12-01', '2027-01-01'].flatMap((monthStart) =>
  [-3 * HOUR_MS, -1, 0, 1, 3 * HOUR_MS, 10 * DAY_MS].map((offsetMs) => addMs(monthStart, offsetMs)),
);
const entryArbitrary = fc.record({
  createdAt: fc.constantFrom(...TIMES),
  amount: fc.integer({ min: -50_000, max: 50_000 }).filter((amount) => amount !== 0),
});

async function createDriverWithEntries(entries) {
  const driver = await createApprovedDriver(server);
  for (const { createdAt, amount } of entries) {
    const columns = { driverId: driver.id, reference: randomUUID(), createdAt };
    await insertEntries(server.db, columns, [{ type: 'adjustment', amount }]);
  }
  return driver;
}

function sumEntriesBefore(entries, time) {
  return entries
    .filter(({ createdAt }) => createdAt < time)
    .reduce((sum, { amount }) => sum + amount, 0);
}

test('a past balance is the sum of the earlier entries, whatever their order of booking', async () => {
  const property = fc.asyncProperty(
    fc.array(entryArbitrary, { minLength: 10 }),
    async (entries) => {
      const driver = await createDriverWithEntries(entries);

      for (const time of TIMES) {
        assert.equal(
          await getBalanceAt(server.db, driver.id, time),
          sumEntriesBefore(entries, time),
        );
      }
    },
  );

  await fc.assert(property, { numRuns: 10 });
});
