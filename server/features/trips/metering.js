import { priceTrip } from '@flagfall/rules/fare.js';
import { toCoordinate } from '@flagfall/rules/geo.js';
import { applyTripAction } from '@flagfall/rules/tripActions.js';
import { simplify } from '@turf/simplify';
import { listPings } from '../pings/queries.js';
import { findLatestMeterStart } from './actionQueries.js';

// About 5 m.
const TRACK_TOLERANCE_DEGREES = 0.00005;

function toSimplifiedTrack(path) {
  const coordinates = path.map(toCoordinate);
  if (coordinates.length < 3) return coordinates;
  const line = { type: 'LineString', coordinates };
  return simplify(line, { tolerance: TRACK_TOLERANCE_DEGREES, mutate: true }).coordinates;
}

/** Returns `trip` after an `action` that stops its meter, priced from the stored pings. */
export async function applyMeteredAction(db, trip, action) {
  const pings = await listPings(db, trip.driverId, trip.startedAt, action.at);
  const { path, ...meteredTrip } = applyTripAction(trip, action, pings);
  return { ...meteredTrip, track: toSimplifiedTrack(path) };
}

/** Adds the track and the fare to a trip that was driven although its start was refused. */
export async function meterUnstartedTrip(db, trip, endedAt) {
  const startAction = await findLatestMeterStart(db, trip.id);
  if (!startAction) return trip;
  const startedAt = startAction.performedAt;
  const pings = await listPings(db, trip.driverId, startedAt, endedAt);
  const { fare, path, ...measurement } = priceTrip({ ...trip, startedAt }, pings, endedAt);
  return { ...trip, ...measurement, meteredFare: fare, track: toSimplifiedTrack(path) };
}
