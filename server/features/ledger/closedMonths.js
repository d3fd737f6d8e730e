// A month closes at midnight in the city, and its reports never change afterwards.
import { isDeepStrictEqual } from 'node:util';
import { isTripEnded } from '@flagfall/rules/stages.js';
import { MINUTE_MS, toEpochMs } from '@flagfall/rules/time.js';
import sql from 'sql-template-tag';
import { getLocalDayStart, toLocalDate } from '../cities/calendar.js';
import { findCity } from '../cities/queries.js';

const UTC_OFFSET_STEP_MS = 15 * MINUTE_MS;

async function getOpenMonthStart({ db, now }, cityId) {
  const city = await findCity(db, cityId);
  return getLocalDayStart(`${toLocalDate(now, city).slice(0, 7)}-01`, city);
}

export async function isInClosedMonth(tx, cityId, time) {
  // No zone has a midnight within a quarter hour of UTC, so a recent time needs no query.
  const quarterStartMs = Math.floor(tx.now / UTC_OFFSET_STEP_MS) * UTC_OFFSET_STEP_MS;
  if (toEpochMs(time) >= quarterStartMs) return false;
  return new Date(time) < (await getOpenMonthStart(tx, cityId));
}

/** Returns `trip`, with `lateBookedAt` if it is being completed as of a closed month. */
export async function markLateBooking(tx, previousTrip, trip) {
  if (previousTrip.completedAt || !trip.completedAt) return trip;
  const isLate = await isInClosedMonth(tx, trip.city, trip.completedAt);
  return isLate ? { ...trip, lateBookedAt: tx.now } : trip;
}

/** Returns what a statement reads from an ended trip, and a late action or payment can change. */
function pickStatementDetails({ pickupAddress, dropAddress, paymentState }) {
  return { pickupAddress, dropAddress, paymentState };
}

/** Stores the details of `previousTrip` on its entries in closed months, if `trip` changes them. */
export async function freezeTripDetails(tx, previousTrip, trip) {
  const details = pickStatementDetails(previousTrip);
  if (!isTripEnded(previousTrip) || isDeepStrictEqual(details, pickStatementDetails(trip))) return;
  if (!(await isInClosedMonth(tx, trip.city, previousTrip.endedAt))) return;
  await tx.db.execute(sql`
    update earning_entries set frozen_trip_details = ${details}
    where trip_id = ${trip.id} and frozen_trip_details is null
      and created_at < ${await getOpenMonthStart(tx, trip.city)}`);
}
