import { getDropOff, getPickup } from '../geo.js';
import { hasSimilarRepeat } from './freezes.js';
import { getHop, toPoint } from './hops.js';
import { isMoving } from './quality.js';
import { findStandstillIndex } from './standstill.js';

const MIN_DROP_OFF_RADIUS_M = 100;
const MAX_DROP_OFF_RADIUS_M = 500;
const MAX_ALIGHTING_S = 50;

/** A destination that the driver typed has no position. */
export function hasDropOff(trip) {
  return typeof trip.dropLat === 'number';
}

export function getDropOffDistanceM(trip, position) {
  return hasDropOff(trip)
    ? getHop(toPoint(position), toPoint(getDropOff(trip))).distanceM
    : Infinity;
}

/** On a short trip the radius is half of the way, so that it does not include the pickup. */
export function isAtDropOff(trip, position) {
  const halfwayM = getDropOffDistanceM(trip, getPickup(trip)) / 2;
  const radiusM = Math.min(Math.max(halfwayM, MIN_DROP_OFF_RADIUS_M), MAX_DROP_OFF_RADIUS_M);
  return getDropOffDistanceM(trip, position) <= radiusM;
}

/** Returns whether the final repeat, from `repeatedFix` on, is unlike this receiver's stops. */
function isUnlikeStop(fixes, repeatedFix) {
  const isLasting = getHop(repeatedFix, fixes.at(-1)).durationS > MAX_ALIGHTING_S;
  if (!isLasting && !isMoving(repeatedFix)) return false;
  return !hasSimilarRepeat(fixes.slice(0, findStandstillIndex(fixes)), repeatedFix);
}

/**
 * Drops a final standstill that is a frozen position: the driver says that the car is at the
 * drop-off, and the standstill is elsewhere. `pickupFixes` are those before Start, and
 * `hasFinalJump` says that fixes after the last of `fixes` failed a motion check.
 */
export function dropFrozenEnd(trip, fixes, { pickupFixes, hasFinalJump }) {
  const lastFix = fixes.at(-1);
  const repeatedIndex = findStandstillIndex(fixes, 0);
  const isSuspect = hasFinalJump || isUnlikeStop(pickupFixes.concat(fixes), fixes[repeatedIndex]);
  const trustedFixes = isSuspect ? fixes.slice(0, repeatedIndex + 1) : fixes;
  // Without a drop-off, the driver is not asked.
  if (!hasDropOff(trip)) return trustedFixes;

  if (!trip.isAtDropOff || getDropOffDistanceM(trip, lastFix) <= MIN_DROP_OFF_RADIUS_M) {
    return fixes;
  }
  // Passengers often get out a little short, so only exact repeats are suspect there.
  return isAtDropOff(trip, lastFix) ? trustedFixes : fixes.slice(0, findStandstillIndex(fixes) + 1);
}
