import { billDrivenTrip, sumBill } from '@flagfall/rules/bill.js';
import { getRestoredDropOff, getTypedDestinationChanges } from '@flagfall/rules/destinations.js';
import { priceTrip } from '@flagfall/rules/fare.js';
import { toCoordinate } from '@flagfall/rules/geo.js';
import { getTrackStartTime } from '@flagfall/rules/meter.js';
import { getDrivenPickup } from '@flagfall/rules/pickups.js';
import { applyTripAction } from '@flagfall/rules/tripActions.js';
import { simplify } from '@turf/simplify';
import { min } from 'date-fns/min';
import { listPings } from '../pings/queries.js';
import { findLatestArrival, findLatestDestination, findLatestMeterStart } from './actionQueries.js';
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

/** Returns `trip` with the stops that its Start and a typed destination would have given it. */
async function applyDrivenStops(db, trip, pings, startedAt) {
  const startedTrip = { ...trip, ...getDrivenPickup(trip, pings, startedAt) };
  const destination = await findLatestDestination(db, trip.id);
  if (!destination?.address) return startedTrip;
  const { performedAt: at, address } = destination;
  return { ...startedTrip, ...getTypedDestinationChanges(startedTrip, { at, address }) };
}

/** Adds the stops, the track and the fare to a trip that was driven although its start was refused. */
export async function meterUnstartedTrip(db, storedTrip, action) {
  const times = await findRefusedStartTimes(db, storedTrip);
  if (!times) return storedTrip;
  const { startedAt } = times;
  const { at, isAtDropOff } = action;
  const pings = await listMeterPings(db, { ...storedTrip, startedAt }, at);
  const startedTrip = await applyDrivenStops(db, storedTrip, pings, startedAt);
  const trip = { ...startedTrip, ...getRestoredDropOff(startedTrip, pings, action) };
  const drivenTrip = { ...trip, startedAt, isAtDropOff, isPickupUnknown: !trip.arrivedAt };
  const { fare, path, ...measurement } = priceTrip(drivenTrip, pings, at);
  const meteredTrip = { ...trip, ...measurement, meteredFare: fare };
  const meteredAmountDue = sumBill(billDrivenTrip({ ...meteredTrip, ...times }));
  return { ...meteredTrip, meteredAmountDue, track: toSimplifiedTrack(path) };
}
