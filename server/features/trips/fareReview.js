import { toRoundedKm } from '@flagfall/rules/geo.js';
import { needsDropOffAnswer, needsEstimateReview } from '@flagfall/rules/meter.js';
import { getCashDue } from '@flagfall/rules/stages.js';
import { HOUR_MS, toEpochMs } from '@flagfall/rules/time.js';
import { getDropOffDistanceM, isAtDropOff } from '@flagfall/rules/track/dropOff.js';
import { buildTripTrack } from '@flagfall/rules/track/tripTrack.js';
import { findCityCurrency } from '../cities/queries.js';
import { flagTrip } from '../flags/flags.js';
import { isArrivalContradicted } from './stageChecks.js';

const MAX_AVERAGE_SPEED_KMH = 150;
// Keeps GPS noise on a trip of a few seconds from counting as speed.
const DISTANCE_TOLERANCE_KM = 1;

function isFareHigh({ finalFare, estFare, rates }) {
  return finalFare > Math.max(2 * estFare, estFare + rates.minimum);
}

function isDistanceImplausible(distanceKm, from, to) {
  const hours = (toEpochMs(to) - toEpochMs(from)) / HOUR_MS;
  return distanceKm > MAX_AVERAGE_SPEED_KMH * hours + DISTANCE_TOLERANCE_KM;
}

function isSpeedImplausible({ distanceKm, startedAt, completedAt }) {
  return isDistanceImplausible(distanceKm, startedAt, completedAt);
}

function isDropOffUnreachable(trip, pings) {
  const { path, lastFix } = buildTripTrack(trip, pings, trip.completedAt);
  if (path.some((position) => isAtDropOff(trip, position))) return false;
  const remainingKm = toRoundedKm(getDropOffDistanceM(trip, lastFix));
  return isDistanceImplausible(remainingKm, lastFix.timeMs, trip.completedAt);
}

/**
 * The passenger pays a fixed fare in full however short the ride was. So GPS must confirm its end,
 * or else the driver, whose answer counts unless the pings rule it out.
 */
function isFixedFareEndedEarly(trip, pings) {
  if (!trip.fixedFare) return false;
  if (trip.isAtDropOff) return isDropOffUnreachable(trip, pings);
  return trip.isEndedEarly || needsDropOffAnswer(trip, pings, trip.completedAt);
}

const CHECKS_BY_FLAG_REASON = {
  estimated_fare: (trip, pings) =>
    trip.isEstimated &&
    !trip.fixedFare &&
    needsEstimateReview(trip, pings, trip.completedAt, trip.finalFare),
  early_end: isFixedFareEndedEarly,
  high_fare: isFareHigh,
  implausible_speed: isSpeedImplausible,
  mocked_location: (trip, pings) => pings.some((ping) => ping.isMocked),
};

async function flagDifference(tx, trip, reason, { shownAmount, bookedAmount }) {
  if (shownAmount === undefined || shownAmount === bookedAmount) return;
  const currency = await findCityCurrency(tx.db, trip.city);
  await flagTrip(tx, trip, reason, { values: { shownAmount, bookedAmount, currency } });
}

export function reviewShownAmount(tx, trip, { shownAmount }) {
  return flagDifference(tx, trip, 'amount_mismatch', { shownAmount, bookedAmount: trip.amountDue });
}

export function reviewShownCash(tx, trip, { shownAmount }) {
  return flagDifference(tx, trip, 'cash_mismatch', { shownAmount, bookedAmount: getCashDue(trip) });
}

/** Flags whatever is unusual about a trip that has just been metered from `pings`. */
export async function reviewFare(tx, trip, pings, action) {
  for (const [reason, isUnusual] of Object.entries(CHECKS_BY_FLAG_REASON)) {
    if (isUnusual(trip, pings)) await flagTrip(tx, trip, reason);
  }
  if (await isArrivalContradicted(tx.db, trip)) await flagTrip(tx, trip, 'stage_mismatch');
  await reviewShownAmount(tx, trip, action);
}
