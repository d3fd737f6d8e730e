import { calculateCommission } from '@flagfall/rules/fare.js';
import { formatMoney } from '@flagfall/rules/money.js';
import { createFieldRefusal, requireFound } from '@flagfall/rules/refusals.js';
import { findCity } from '../cities/queries.js';
import { lockDriver } from '../drivers/queries.js';
import { notifyDriver } from '../notifications/notifications.js';
import { findEntryByReference, insertEntries } from './queries.js';

export function postTripEntries({ db }, trip) {
  const { id: tripId, driverId, finalFare, paymentMethod, completedAt } = trip;
  const lines = [
    { type: 'fare', amount: finalFare },
    { type: 'commission', amount: -calculateCommission(finalFare) },
  ];
  // The driver already holds a cash fare, so only its commission moves the balance.
  if (paymentMethod === 'cash') lines.push({ type: 'cash_kept', amount: -finalFare });
  return insertEntries(db, { driverId, tripId, createdAt: completedAt }, lines);
}

async function notifyOfEntry(tx, driver, { type, amount, note }) {
  const formattedAmount = formatMoney(amount, await findCity(tx.db, driver.city));
  await notifyDriver(tx, driver.id, {
    kind: 'payout',
    title: type === 'bonus' ? `${formattedAmount} bonus` : `Balance adjusted by ${formattedAmount}`,
    body: note ?? 'See your balance for the details.',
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
