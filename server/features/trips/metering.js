import { priceTrip } from '@flagfall/rules/fare.js';
import { toCoordinate } from '@flagfall/rules/geo.js';
import { getTrackStartTime } from '@flagfall/rules/meter.js';
import { applyTripAction } from '@flagfall/rules/tripActions.js';
import { simplify } from '@turf/simplify';
import { listPings } from '../pings/queries.js';
import { findLatestMeterStart } from './actionQueries.js';
import { reviewFare } from './fareReview.js';

// About 5 m.
const TRACK_TOLERANCE_DEGREES = 0.00005;

function toSimplifiedTrack(path) {
  const coordinates = path.map(toCoordinate);
  if (coordinates.length < 3) return coordinates;
  const line = { type: 'LineString', coordinates };
  return simplify(line, { tolerance: TRACK_TOLERANCE_DEGREES, mutate: true }).coordinates;
}

function listMeterPings(db, trip, endedAt) {
  return listPings(db, trip.driverId, getTrackStartTime(trip), endedAt);
}

function applyActionWithTrack(trip, action, pings) {
  const { path, ...meteredTrip } = applyTripAction(trip, action, pings);
  return { ...meteredTrip, track: toSimplifiedTrack(path) };
}

/** Returns `trip` after an `action` that stops its meter, priced from the stored pings. */
export async function applyMeteredAction(db, trip, action) {
  return applyActionWithTrack(trip, action, await listMeterPings(db, trip, action.at));
}

/** Like `applyMeteredAction`, for a fare that will be booked: an unusual one is also flagged. */
export async function meterAndReviewTrip(tx, trip, action) {
  const pings = await listMeterPings(tx.db, trip, action.at);
  const meteredTrip = applyActionWithTrack(trip, action, pings);
  await reviewFare(tx, meteredTrip, pings, action);
  return meteredTrip;
}

/** Adds the track and the fare to a trip that was driven although its start was refused. */
export async function meterUnstartedTrip(db, trip, { at, isAtDropOff }) {
  const startAction = await findLatestMeterStart(db, trip.id);
  if (!startAction) return trip;
  const startedAt = startAction.performedAt;
  const drivenTrip = { ...trip, startedAt, isAtDropOff, isPickupUnknown: !trip.arrivedAt };
  const pings = await listMeterPings(db, drivenTrip, at);
  const { fare, path, ...measurement } = priceTrip(drivenTrip, pings, at);
  return { ...trip, ...measurement, meteredFare: fare, track: toSimplifiedTrack(path) };
}
