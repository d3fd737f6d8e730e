import { getFirstName } from '@flagfall/rules/names.js';
import { Refusal, requireFound } from '@flagfall/rules/refusals.js';
import { isDrivenCancellation, isTripActive } from '@flagfall/rules/stages.js';
import { min } from 'date-fns/min';
import { publishEvent } from '../../infrastructure/events/events.js';
import { addToRatingTotals } from '../drivers/queries.js';
import { flagTrip } from '../flags/flags.js';
import { listTripFlags } from '../flags/queries.js';
import { notifyDriver } from '../notifications/notifications.js';
import { listTripOffers } from '../offers/queries.js';
import { findDriverPosition, listPings } from '../pings/queries.js';
import { completeDrivenCancellation } from './corrections.js';
import {
  changeLatestTrip,
  changeTrip,
  isTripAnonymized,
  requireStatus,
} from './dispatchChanges.js';
import { meterAndReviewTrip } from './metering.js';
import { findTrip } from './queries.js';
import { cancelTrip, saveTransition } from './transitions.js';

// Each action returns the trip unchanged when it is repeated.

async function completeTrip(tx, trip, at) {
  const meteredTrip = await meterAndReviewTrip(tx, trip, { type: 'complete', at });
  const completedTrip = await saveTransition(tx, trip, meteredTrip);
  await notifyDriver(tx, trip.driverId, {
    kind: 'trip_update',
    refId: trip.id,
    template: 'tripCompleted',
  });
  return completedTrip;
}

export async function getTripForDispatch({ db }, tripId) {
  const trip = requireFound(await findTrip(db, tripId));
  const [offers, flags, driverPosition] = await Promise.all([
    listTripOffers(db, tripId),
    listTripFlags(db, tripId),
    isTripActive(trip) ? findDriverPosition(db, trip.driverId) : null,
  ]);
  return { trip, offers, flags, driverPosition };
}

export function cancelBooking(context, tripId, cancellation) {
  return changeLatestTrip(context, tripId, (tx, trip) => {
    if (trip.status === 'cancelled') return trip;
    requireStatus(trip, ['requested', 'assigned', 'arrived']);
    return cancelTrip(tx, trip, cancellation);
  });
}

/** A trip that dispatch ends is billed up to this time, so that silent hours cost nothing. */
async function getLastPingTime(tx, trip) {
  const pings = await listPings(tx.db, trip.driverId, trip.startedAt, tx.now);
  return pings.at(-1)?.recordedAt ?? trip.startedAt;
}

export function completeTripForDispatch(context, tripId, { at }) {
  return changeTrip(context, tripId, async (tx, trip) => {
    if (trip.status === 'completed') return trip;
    if (isDrivenCancellation(trip)) return completeDrivenCancellation(tx, trip);
    requireStatus(trip, ['in_progress']);
    return completeTrip(tx, trip, min([tx.now, at ?? (await getLastPingTime(tx, trip))]));
  });
}

export async function endTripForRestrictedDriver(tx, trip) {
  if (trip.status !== 'in_progress') {
    await cancelTrip(tx, trip, { cancelledBy: 'dispatch', reason: 'driver_restricted' });
    return;
  }
  await completeTrip(tx, trip, min([tx.now, await getLastPingTime(tx, trip)]));
  // A restricted driver never sees the summary, so the cash may go uncollected.
  if (trip.paymentMethod === 'cash') await flagTrip(tx, trip, 'unpaid');
}

export function recordRating(context, tripId, rating) {
  return changeTrip(context, tripId, async (tx, trip) => {
    if (trip.ratingByPassenger === rating) return trip;
    requireStatus(trip, ['completed']);
    if (isTripAnonymized(trip)) throw new Refusal('account_deleted');
    await addToRatingTotals(tx.db, trip.driverId, {
      sumDelta: rating - (trip.ratingByPassenger ?? 0),
      countDelta: trip.ratingByPassenger ? 0 : 1,
    });
    await notifyDriver(tx, trip.driverId, {
      kind: 'trip_update',
      topic: 'rating',
      refId: trip.id,
      template: 'tripRated',
      values: { name: getFirstName(trip.passengerName), rating, dropAddress: trip.dropAddress },
    });
    publishEvent(tx, trip.driverId, 'state.changed');
    return saveTransition(tx, trip, { ...trip, ratingByPassenger: rating });
  });
}
