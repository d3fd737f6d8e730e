import CheapRuler from 'cheap-ruler';

// A position is {lat, lng}. A coordinate is GeoJSON's [lng, lat].

export const KMH_PER_MPS = 3.6;

export function toCoordinate({ lat, lng }) {
  return [lng, lat];
}

export function toPosition([lng, lat]) {
  return { lat, lng };
}

export function createRuler(lat) {
  return new CheapRuler(lat, 'meters');
}

export function getDistanceM(from, to) {
  return createRuler((from.lat + to.lat) / 2).distance(toCoordinate(from), toCoordinate(to));
}

export function getPathLengthM(coordinates) {
  return createRuler(coordinates[0][1]).lineDistance(coordinates);
}

/** Returns the angle from one heading to another in [-180, 180), positive to the right. */
export function getTurnAngle(fromHeading, toHeading) {
  return ((toHeading - fromHeading + 900) % 360) - 180;
}

/** Converts metres to kilometres, rounded to the billing precision of 0.01 km. */
export function toRoundedKm(distanceM) {
  return Math.round(distanceM / 10) / 100;
}

export function getBounds(coordinates) {
  const lngs = coordinates.map(([lng]) => lng);
  const lats = coordinates.map(([, lat]) => lat);
  return {
    southWest: [Math.min(...lngs), Math.min(...lats)],
    northEast: [Math.max(...lngs), Math.max(...lats)],
  };
}

export function getPickup(trip) {
  return { lat: trip.pickupLat, lng: trip.pickupLng };
}

export function getDropOff(trip) {
  return { lat: trip.dropLat, lng: trip.dropLng };
}
