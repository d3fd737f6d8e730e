// A phone without signal goes on driving to a drop-off that dispatch has moved. The trip therefore
// keeps `previousDropOffs`, each with its route, its fares and the time `replacedAt`.
import { t } from './i18n/translate.js';
import { isAtDropOff, needsDropOffAnswer } from './meter.js';
import { parseAccurateFixes } from './pings.js';
import { getRestoredRoute } from './previousRoutes.js';
import { toEpochMs, toIsoString } from './time.js';
import { hasDropOff } from './track/dropOff.js';

export { hasDropOff };

/** Returns the drop-off that the trip had at `time`, if dispatch has replaced it since. */
function findDropOffAt(trip, time) {
  return trip.previousDropOffs?.find(({ replacedAt }) => toEpochMs(replacedAt) > toEpochMs(time));
}

function pickDropOff({ dropAddress, dropLat, dropLng, route, estFare, fixedFare }) {
  return { dropAddress, dropLat, dropLng, route, estFare, fixedFare };
}

/** Returns the further changes to `trip` when dispatch moves its drop-off at `time`. */
export function getMovedDropOffChanges(trip, time) {
  if (!trip.driverId) return { fixedFare: null };
  const dropOff = { ...pickDropOff(trip), replacedAt: toIsoString(time) };
  return { fixedFare: null, previousDropOffs: [...trip.previousDropOffs, dropOff] };
}

/** A destination that the driver typed before dispatch's edit does not undo that edit. */
export function getTypedDestinationChanges(trip, { at, address }) {
  const typed = {
    dropAddress: address,
    dropLat: null,
    dropLng: null,
    route: null,
    fixedFare: null,
  };
  const replacedDropOff = findDropOffAt(trip, at);
  if (!replacedDropOff) return typed;
  const previousDropOffs = trip.previousDropOffs.map((dropOff) =>
    dropOff === replacedDropOff ? { ...dropOff, ...typed } : dropOff,
  );
  return { previousDropOffs };
}

function findReachedDropOff(trip, pings, endedAt) {
  const lastFix = parseAccurateFixes(pings).findLast((fix) => fix.timeMs <= toEpochMs(endedAt));
  if (!lastFix || !hasDropOff(trip) || isAtDropOff(trip, lastFix)) return undefined;
  return trip.previousDropOffs.findLast((dropOff) => isAtDropOff({ ...trip, ...dropOff }, lastFix));
}

/** A trip that ended before dispatch's edit, or at the drop-off that it replaced, gets that back. */
export function getRestoredDropOff(trip, pings, { at, isAtDropOff: isConfirmed }) {
  if (!trip.previousDropOffs?.length) return {};
  const dropOff = findDropOffAt(trip, at) ?? (!isConfirmed && findReachedDropOff(trip, pings, at));
  if (!dropOff) return {};
  // Its own route may begin at a pickup that the trip no longer has.
  const hasPickupMoved = trip.previousPickups.length > 0;
  return {
    ...pickDropOff(dropOff),
    ...(hasPickupMoved && getRestoredRoute({ ...trip, ...dropOff })),
  };
}

/** Returns whether a trip, with its measurement, is known not to have reached its drop-off. */
export function hasEndedEarly(trip, pings, endedAt) {
  if (!hasDropOff(trip)) return false;
  if (trip.isAtDropOff !== null) return !trip.isAtDropOff;
  if (trip.path.findLast((position) => isAtDropOff(trip, position))) return false;
  return !(trip.isEstimated && needsDropOffAnswer(trip, pings, endedAt));
}

export function describeDropOff({ dropAddress, isEndedEarly }) {
  return isEndedEarly && dropAddress
    ? t('ride.destination.endedEarly', { address: dropAddress })
    : dropAddress;
}
