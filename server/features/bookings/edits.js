import { getMovedDropOffChanges } from '@flagfall/rules/destinations.js';
import { getTripFare } from '@flagfall/rules/fare.js';
import { getPickup } from '@flagfall/rules/geo.js';
import { getMovedPickupChanges } from '@flagfall/rules/pickups.js';
import { createFieldRefusal, requireFound } from '@flagfall/rules/refusals.js';
import { matchTrip } from '../matching/matching.js';
import { notifyDriver } from '../notifications/notifications.js';
import { withdrawTripOffers } from '../offers/closing.js';
import { changeTrip, requireStatus } from '../trips/dispatchChanges.js';
import { findTrip } from '../trips/queries.js';
import { saveTransition } from '../trips/transitions.js';
import { getBookingRoute } from './bookings.js';
import { stopsSchema } from './schemas.js';

const STATUSES_BEFORE_START = ['requested', 'assigned', 'arrived'];

function compareTrips(trip, editedTrip) {
  const isChanged = (...names) => names.some((name) => trip[name] !== editedTrip[name]);
  return {
    isPickupMoved: isChanged('pickupLat', 'pickupLng'),
    isDropOffMoved: isChanged('dropLat', 'dropLng'),
    isPickupChanged: isChanged('pickupLat', 'pickupLng', 'pickupAddress'),
    isDropOffChanged: isChanged('dropLat', 'dropLng', 'dropAddress'),
    isNoteChanged: isChanged('note'),
  };
}

function getCheckedRoute(context, stops) {
  const [issue] = stopsSchema.safeParse(stops).error?.issues ?? [];
  if (issue) throw createFieldRefusal('invalid_input', issue.path[0], issue.message);
  return getBookingRoute(context, stops);
}

/** One edit is one alert, because the phone shows only the latest. */
function getEditValues(trip, editedTrip) {
  const { isPickupChanged, isDropOffChanged, isNoteChanged } = compareTrips(trip, editedTrip);
  const isFixedFareDropped = trip.fixedFare !== editedTrip.fixedFare;
  return {
    pickup: isPickupChanged ? { address: editedTrip.pickupAddress } : null,
    dropOff: isDropOffChanged ? { address: editedTrip.dropAddress, isFixedFareDropped } : null,
    note: isNoteChanged ? { text: editedTrip.note } : null,
  };
}

/** Returns the `previousRoutes` of `trip` once its route has been replaced. */
function appendPreviousRoute(trip) {
  const { driverId, previousRoutes, pickupLat, pickupLng, dropLat, dropLng, route } = trip;
  if (!driverId || !route) return previousRoutes;
  return [...previousRoutes, { pickupLat, pickupLng, dropLat, dropLng, route }];
}

async function saveEdit(tx, trip, editedTrip) {
  const { isPickupMoved, isDropOffMoved } = compareTrips(trip, editedTrip);
  const changedTrip = {
    ...editedTrip,
    ...(isPickupMoved && getMovedPickupChanges(trip, getPickup(editedTrip))),
    ...(isDropOffMoved && getMovedDropOffChanges(trip, tx.now)),
  };
  const isRerouted = isPickupMoved || isDropOffMoved;
  if (isRerouted) {
    changedTrip.estFare = getTripFare(changedTrip, changedTrip.route);
    changedTrip.previousRoutes = appendPreviousRoute(trip);
  }
  const savedTrip = await saveTransition(tx, trip, changedTrip);

  if (trip.driverId) {
    await notifyDriver(tx, trip.driverId, {
      kind: 'trip_update',
      refId: trip.id,
      template: 'tripEdited',
      values: getEditValues(trip, savedTrip),
    });
  } else if (isRerouted) {
    // Nobody may accept one ride and get another.
    await withdrawTripOffers(tx, trip.id);
    await matchTrip(tx, savedTrip);
  }
  return savedTrip;
}

/** Changes a trip's stops or note. A repeated edit returns the trip unchanged. */
export async function editTrip(context, tripId, input) {
  const { route, ...fields } = input;
  const trip = requireFound(await findTrip(context.db, tripId));
  const editedTrip = { ...trip, ...fields };
  const changes = compareTrips(trip, editedTrip);
  if (!Object.values(changes).includes(true)) return trip;
  requireStatus(trip, [
    ...STATUSES_BEFORE_START,
    ...(changes.isPickupChanged ? [] : ['in_progress']),
  ]);
  if (changes.isPickupMoved || changes.isDropOffMoved) {
    editedTrip.route = await getCheckedRoute(context, { ...editedTrip, route });
  }

  // The router is called without the lock, so the edit starts again if the trip changed meanwhile.
  const savedTrip = await changeTrip(context, tripId, (tx, { version }) =>
    version === trip.version ? saveEdit(tx, trip, editedTrip) : null,
  );
  return savedTrip ?? editTrip(context, tripId, input);
}
