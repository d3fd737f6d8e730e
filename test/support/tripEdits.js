import { offsetPosition, ORIGIN } from './tracks.js';

// Each function resolves to dispatch's view of the edited trip. `offset` is from ORIGIN.

export async function editTrip(server, trip, fields) {
  return (await server.dispatchApi.patch(`/dispatch/trips/${trip.id}`, fields)).trip;
}

export function movePickup(server, trip, offset = { northM: 1000 }) {
  const { lat: pickupLat, lng: pickupLng } = offsetPosition(ORIGIN, offset);
  return editTrip(server, trip, { pickupAddress: 'Colonia 900', pickupLat, pickupLng });
}

export function moveDropOff(server, trip, offset = { eastM: 20_000 }) {
  const { lat: dropLat, lng: dropLng } = offsetPosition(ORIGIN, offset);
  return editTrip(server, trip, { dropAddress: 'Carrasco Airport', dropLat, dropLng });
}
