import { getPickup } from '@flagfall/rules/geo.js';
import { isGoodFix, parsePing } from '@flagfall/rules/pings.js';
import { requireFound } from '@flagfall/rules/refusals.js';
import { findDriver } from '../drivers/queries.js';
import { findDriverPosition } from '../pings/queries.js';
import { findTrip } from '../trips/queries.js';
import { getRoute } from '../trips/routing.js';

async function estimateMinutesAway(context, trip) {
  if (trip.status === 'arrived') return 0;
  if (trip.status !== 'assigned') return null;
  const position = await findDriverPosition(context.db, trip.driverId);
  if (!position || !isGoodFix(parsePing(position), context.clock.now())) return null;
  return (await getRoute(context, position, getPickup(trip))).durationMin;
}

/** Returns null until a driver has accepted the trip. */
export async function findTripCar(context, tripId) {
  const { db } = context;
  const trip = requireFound(await findTrip(db, tripId));
  if (!trip.driverId) return null;
  const [driver, minutesAway] = await Promise.all([
    findDriver(db, trip.driverId),
    estimateMinutesAway(context, trip),
  ]);
  return {
    driverId: driver.id,
    driverName: driver.fullName,
    driverPhone: driver.phone,
    vehicle: trip.vehicle,
    minutesAway,
  };
}
