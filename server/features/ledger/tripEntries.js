import { isDeepStrictEqual } from 'node:util';
import { getEntryTotals, listMissingEntries } from '@flagfall/rules/entries.js';
import { isTripEnded } from '@flagfall/rules/stages.js';
import { max } from 'date-fns/max';
import { isInClosedMonth } from './closedMonths.js';
import { insertEntries, listTripEntries } from './queries.js';

function getEntryCause(previousTrip, trip) {
  if (trip.status !== previousTrip.status) return null;
  if (trip.corrections.length > previousTrip.corrections.length) return 'correction';
  // A queued action has changed a cancellation's own bill.
  if (trip.amountDue !== previousTrip.amountDue) return null;
  return trip.isReportedUnpaid ? 'unpaid' : 'payment';
}

async function getEntryTime(tx, trip, isFirstBill) {
  if (isFirstBill && !(await isInClosedMonth(tx, trip.city, trip.endedAt))) return trip.endedAt;
  // The phone's clock may date a trip's end a few seconds after `now`.
  return max([tx.now, trip.endedAt]);
}

/**
 * Posts the difference between the bill of a locked `trip` and its entries. It does so only when
 * the bill has changed: 1.0.0 left unpaid fares credited, and a rating must not reverse them.
 */
export async function postTripEntries(tx, previousTrip, trip, note) {
  const { db } = tx;
  if (isDeepStrictEqual(getEntryTotals(previousTrip), getEntryTotals(trip))) return;
  const isFirstBill = !isTripEnded(previousTrip);
  const entries = listMissingEntries(trip, isFirstBill ? [] : await listTripEntries(db, trip.id));
  if (entries.length === 0) return;

  const createdAt = await getEntryTime(tx, trip, isFirstBill);
  const cause = getEntryCause(previousTrip, trip);
  const { id: tripId, driverId } = trip;
  await insertEntries(db, { driverId, tripId, cause, note, createdAt }, entries);
}
