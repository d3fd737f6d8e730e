import { getPickup } from '@flagfall/rules/geo.js';
import { performAction } from '../../support/trips.js';

/** Takes an assigned ride through its stages without moving the clock. Resolves to the trip. */
export async function finishRide(server, ride) {
  await performAction(server, ride, 'arrive', getPickup(ride.trip));
  await performAction(server, ride, 'start', { pin: ride.trip.pin });
  return performAction(server, ride, 'complete');
}

export function cancelRide(server, { trip }) {
  return server.dispatchApi.post(`/dispatch/trips/${trip.id}/cancel`, {});
}

export function sendPassengerMessage(server, { trip }, body) {
  return server.dispatchApi.post(`/dispatch/trips/${trip.id}/messages`, { body });
}

export function signInAgain(server, { profile }) {
  const credentials = { identifier: profile.email, password: profile.password };
  return server.publicApi.post('/sessions', credentials);
}
