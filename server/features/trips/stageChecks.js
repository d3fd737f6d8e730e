import { getDistanceM, getPickup } from '@flagfall/rules/geo.js';
import { isAtDropOff } from '@flagfall/rules/meter.js';
import { MAX_FIX_AGE_MS, parseAccurateFixes } from '@flagfall/rules/pings.js';
import { ARRIVAL_RADIUS_M, isAtPickup } from '@flagfall/rules/stages.js';
import { addMs, MINUTE_MS, SECOND_MS, toEpochMs } from '@flagfall/rules/time.js';
import { applyTripAction, describeAction, findRefusalCode } from '@flagfall/rules/tripActions.js';
import { flagTrip } from '../flags/flags.js';
import { findDriverPosition, listPings } from '../pings/queries.js';
import { hasRefusedMeterStart } from './actionQueries.js';

const TIME_TOLERANCE_MS = MINUTE_MS;
const ARRIVAL_WINDOW_MS = 30 * SECOND_MS;
const POSITION_TOLERANCE_M = 100;
const APPROACH_SPEED_MPS = 15;

async function listAccurateFixes(db, driverId, from, to) {
  return parseAccurateFixes(await listPings(db, driverId, from, to));
}

/** Returns {lat, lng} of the newest stored ping that was a good fix at `time`, if there is one. */
async function findPositionAt(db, driverId, time) {
  const fix = (await listAccurateFixes(db, driverId, addMs(time, -MAX_FIX_AGE_MS), time)).at(-1);
  return fix && { lat: fix.lat, lng: fix.lng };
}

/** Like `findRefusalCode`, with the stored position for an action that uses it. */
export async function findActionRefusalCode(db, trip, action) {
  const { usesStoredPosition } = describeAction(action);
  const position = usesStoredPosition && (await findPositionAt(db, trip.driverId, action.at));
  return findRefusalCode(trip, { ...action, ...position });
}

/** Returns whether there are accurate pings around Arrived, and all are far from the pickup. */
export async function isArrivalContradicted(db, trip) {
  const from = addMs(trip.arrivedAt, -ARRIVAL_WINDOW_MS);
  const to = addMs(trip.arrivedAt, ARRIVAL_WINDOW_MS);
  const fixes = await listAccurateFixes(db, trip.driverId, from, to);

  function isOutOfReach(fix) {
    const intervalS = Math.abs(fix.timeMs - toEpochMs(trip.arrivedAt)) / SECOND_MS;
    const reachM = ARRIVAL_RADIUS_M + POSITION_TOLERANCE_M + APPROACH_SPEED_MPS * intervalS;
    return getDistanceM(fix, getPickup(trip)) > reachM;
  }

  return !trip.isPickupUnknown && fixes.length > 0 && fixes.every(isOutOfReach);
}

/**
 * Returns the driver's stored position if it is from well after `time`. A phone sends actions and
 * pings in order, so an action that arrives with such a `time` was dated back.
 */
export async function findLaterPosition(db, driverId, time) {
  const position = await findDriverPosition(db, driverId);
  const isLater = position && toEpochMs(position.recordedAt) - toEpochMs(time) > TIME_TOLERANCE_MS;
  return isLater ? position : null;
}

/** Dating back is legitimate for a Complete at the time of reaching the drop-off. */
async function isBackdated(db, trip, action) {
  const position = await findLaterPosition(db, trip.driverId, action.at);
  // A refused PIN holds back a trip's actions, but not its pings.
  if (!position || (await hasRefusedMeterStart(db, trip.id, action.at))) return false;
  if (describeAction(action).startsMeter) {
    return isAtPickup(applyTripAction(trip, action), position);
  }
  const endPosition = await findPositionAt(db, trip.driverId, action.at);
  return Boolean(endPosition) && !isAtDropOff(trip, endPosition);
}

/** Flags an action that starts or stops the meter at a doubtful time. `claimedAt` is its unclamped `at`. */
export async function reviewActionTime(tx, trip, action) {
  const isInFuture = toEpochMs(action.claimedAt) - tx.now > TIME_TOLERANCE_MS;
  if (action.isTimeUncertain || isInFuture) {
    await flagTrip(tx, trip, 'uncertain_time');
  } else if (await isBackdated(tx.db, trip, action)) {
    await flagTrip(tx, trip, 'stage_mismatch');
  }
}
