import { billDrivenTrip, sumBill } from '@flagfall/rules/bill.js';
import { priceTrip } from '@flagfall/rules/fare.js';
import { toCoordinate } from '@flagfall/rules/geo.js';
import { getTrackStartTime } from '@flagfall/rules/meter.js';
import { applyTripAction } from '@flagfall/rules/tripActions.js';
import { simplify } from '@turf/simplify';
import { min } from 'date-fns/min';
import { listPings } from '../pings/queries.js';
import { findLatestArrival, findLatestMeterStart } from './actionQueries.js';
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

/** Returns the {arrivedAt, startedAt} of a trip whose start was refused, or null without one. */
export async function findRefusedStartTimes(db, trip) {
  const startAction = await findLatestMeterStart(db, trip.id);
  if (!startAction) return null;
  const startedAt = startAction.performedAt;
  const arrivedAt = trip.arrivedAt ?? (await findLatestArrival(db, trip.id))?.performedAt;
  return { arrivedAt: min([arrivedAt ?? startedAt, startedAt]), startedAt };
}

/** Adds the track and the fare to a trip that was driven although its start was refused. */
export async function meterUnstartedTrip(db, trip, { at, isAtDropOff }) {
  const times = await findRefusedStartTimes(db, trip);
  if (!times) return trip;
  const { startedAt } = times;
  const drivenTrip = { ...trip, startedAt, isAtDropOff, isPickupUnknown: !trip.arrivedAt };
  const pings = await listMeterPings(db, drivenTrip, at);
  const { fare, path, ...measurement } = priceTrip(drivenTrip, pings, at);
  const meteredTrip = { ...trip, ...measurement, meteredFare: fare };
  const meteredAmountDue = sumBill(billDrivenTrip({ ...meteredTrip, ...times }));
  return { ...meteredTrip, meteredAmountDue, track: toSimplifiedTrack(path) };
}
