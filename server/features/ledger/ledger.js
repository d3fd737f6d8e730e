import { createFieldRefusal, requireFound } from '@flagfall/rules/refusals.js';
import { findCityCurrency } from '../cities/queries.js';
import { lockDriver } from '../drivers/queries.js';
import { notifyDriver } from '../notifications/notifications.js';
import { findEntryByReference, insertEntries } from './queries.js';

async function notifyOfEntry(tx, driver, { type, amount, note }) {
  await notifyDriver(tx, driver.id, {
    kind: 'payout',
    template: 'entryPosted',
    values: { type, amount, currency: await findCityCurrency(tx.db, driver.city), note },
  });
}

/** Posts a bonus or an adjustment once per driver and `reference`. */
export function postEntry(context, driverId, input) {
  const { reference, type, amount } = input;
  return context.runTransaction(async (tx) => {
    const driver = requireFound(await lockDriver(tx.db, driverId));
    const existingEntry = await findEntryByReference(tx.db, driverId, reference);
    if (existingEntry) {
      if (existingEntry.type === type && existingEntry.amount === amount) return existingEntry;
      throw createFieldRefusal('reference_reused', 'reference');
    }
    // A note may name the driver, and an anonymised account is not erased again.
    const note = driver.anonymizedAt ? null : input.note;
    await insertEntries(tx.db, { driverId, reference, note, createdAt: tx.now }, [
      { type, amount },
    ]);
    if (!driver.anonymizedAt) await notifyOfEntry(tx, driver, input);
    return findEntryByReference(tx.db, driverId, reference);
  });
}
