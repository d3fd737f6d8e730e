import { randomUUID } from 'node:crypto';
import {
  createRuler,
  getDistanceM,
  getPickup,
  toCoordinate,
  toPosition,
} from '@flagfall/rules/geo.js';
import { CITY_ID } from '../seed/network.js';
import { getStreetData } from '../streets/streetData.js';
import { findNearest, snapToStreet, streetRouter } from '../streets/streetRouter.js';

const PASSENGER_NAMES = [
  'Martín Sosa',
  'Sofía Cabrera',
  'Joaquín Díaz',
  'Florencia Vidal',
  'Andrés Olivera',
  'Paula Méndez',
];
const MAX_ADDRESS_ATTEMPTS = 50_000;
// Inside the arrival radius, so that a phone on a desk can run every stage.
const OFFSET_PICKUP_DISTANCE_M = 100;
const OFFSET_RIDE_DISTANCE_M = 800;

export function pickRandom(items, random = Math.random) {
  return items[Math.floor(random() * items.length)];
}

/** Picks a real address that a road joins to `origin`, within a straight-line distance range. */
function pickStop(origin, [minDistanceM, maxDistanceM], random) {
  const { addresses, districts } = getStreetData();
  for (let attempt = 0; attempt < MAX_ADDRESS_ATTEMPTS; attempt++) {
    const { name, coordinate } = pickRandom(addresses, random);
    const distanceM = getDistanceM(origin, toPosition(coordinate));
    if (distanceM < minDistanceM || distanceM > maxDistanceM) continue;
    const position = snapToStreet(toPosition(coordinate));
    const route = position && streetRouter.findRoute(origin, position);
    if (!route || route.distanceM > 2 * maxDistanceM) continue;
    const district = findNearest(districts, coordinate, (item) => item.coordinate).item;
    return { ...position, address: `${name}, ${district.name}` };
  }
  throw new Error(`No reachable address ${minDistanceM} to ${maxDistanceM} m from the origin`);
}

function toBooking(pickup, dropOff, { paymentMethod, random }) {
  return {
    reference: `dev-${randomUUID()}`,
    city: CITY_ID,
    passengerName: pickRandom(PASSENGER_NAMES, random),
    passengerPhone: '+59899000000',
    pickupAddress: pickup.address,
    pickupLat: pickup.lat,
    pickupLng: pickup.lng,
    dropAddress: dropOff.address,
    dropLat: dropOff.lat,
    dropLng: dropOff.lng,
    paymentMethod,
  };
}

/** Returns the body of `POST /dispatch/trips` for a ride near `origin`. */
export function createBooking(
  origin,
  { paymentMethod, rideDistanceRangeM = [700, 1000], random = Math.random },
) {
  const pickup = pickStop(origin, [260, 380], random);
  const dropOff = pickStop(pickup, rideDistanceRangeM, random);
  return toBooking(pickup, dropOff, { paymentMethod, random });
}

/** Returns the body of `PATCH /dispatch/trips/:id` that moves `stop`, 'pickup' or 'drop'. */
export function createStopEdit(trip, stop) {
  const distanceRangeM = stop === 'pickup' ? [300, 450] : [1200, 1600];
  const { address, lat, lng } = pickStop(getPickup(trip), distanceRangeM);
  return { [`${stop}Address`]: address, [`${stop}Lat`]: lat, [`${stop}Lng`]: lng };
}

/** Like `createBooking`, for an `origin` anywhere: the stops are offsets, not real addresses. */
export function createOffsetBooking(origin, { paymentMethod }) {
  const ruler = createRuler(origin.lat);
  const pickup = ruler.offset(toCoordinate(origin), 0, OFFSET_PICKUP_DISTANCE_M);
  const dropOff = ruler.offset(pickup, OFFSET_RIDE_DISTANCE_M, 0);
  return toBooking(
    { ...toPosition(pickup), address: `${OFFSET_PICKUP_DISTANCE_M} m north of you` },
    { ...toPosition(dropOff), address: `${OFFSET_RIDE_DISTANCE_M} m east of the pickup` },
    { paymentMethod },
  );
}
