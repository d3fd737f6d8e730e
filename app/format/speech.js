import { getFirstName } from '@flagfall/rules/contacts.js';
import { toMinorUnits } from '@flagfall/rules/money.js';
import { describeTurn, roundTurnDistanceM } from './turns.js';

// What the voice says. Units are spelt out, since speech engines read "m" and "$" as they please.

const MAX_IMMEDIATE_DISTANCE_M = 25;
// A longer message would hold up the next turn for more than a few seconds.
const MAX_SPOKEN_MESSAGE_LENGTH = 120;

function phraseDistance(distanceM) {
  if (distanceM < 1000) return `${Math.round(distanceM)} metres`;
  const distanceKm = Math.round(distanceM / 100) / 10;
  return distanceKm === 1 ? '1 kilometre' : `${distanceKm} kilometres`;
}

export function phraseAnnouncement({ kind, turn, distanceM }) {
  if (kind === 'stretch') return `Continue for ${phraseDistance(distanceM)}.`;
  const instruction = describeTurn(turn);
  if (kind === 'following') return `Then: ${instruction}.`;
  if (distanceM <= MAX_IMMEDIATE_DISTANCE_M) return `${instruction}.`;
  return `In ${phraseDistance(roundTurnDistanceM(distanceM))}: ${instruction}.`;
}

export function phraseDetour(isConnected) {
  return isConnected
    ? 'Finding a new route.'
    : 'You’re off the route, and there’s no signal to find a new one.';
}

export function phraseOffer({ estFare }, pickupRoute, city) {
  const fare = estFare / toMinorUnits(1, city);
  const distance = phraseDistance(pickupRoute.distanceKm * 1000);
  return `New ride. The fare is ${fare}. The pickup is ${distance} away.`;
}

export function phraseMessage({ passengerName }, { body }) {
  const name = getFirstName(passengerName);
  if (body.length > MAX_SPOKEN_MESSAGE_LENGTH) return `${name} sent you a long message.`;
  return `${name} says: ${body}`;
}

export function phraseCancellation({ cancelledBy, passengerName }) {
  return cancelledBy === 'passenger'
    ? `${getFirstName(passengerName)} cancelled the trip.`
    : 'Dispatch cancelled the trip.';
}
