import { t } from '@flagfall/rules/i18n/translate.js';
import { toMinorUnits } from '@flagfall/rules/money.js';
import { getFirstName } from '@flagfall/rules/names.js';
import { describeTurn, roundTurnDistanceM } from './turns.js';

// What the voice says. Units are spelt out, since speech engines read "m" and "$" as they please.

const MAX_IMMEDIATE_DISTANCE_M = 25;
// A longer message would hold up the next turn for more than a few seconds.
const MAX_SPOKEN_MESSAGE_LENGTH = 120;

function phraseDistance(distanceM) {
  if (distanceM < 1000) return t('speech.metres', { count: Math.round(distanceM) });
  return t('speech.kilometres', { count: Math.round(distanceM / 100) / 10 });
}

export function phraseAnnouncement({ kind, turn, distanceM }) {
  if (kind === 'stretch') return t('speech.stretch', { distance: phraseDistance(distanceM) });
  const instruction = describeTurn(turn);
  if (kind === 'following') return t('speech.followingTurn', { instruction });
  if (distanceM <= MAX_IMMEDIATE_DISTANCE_M) return `${instruction}.`;
  return t('speech.nextTurn', {
    distance: phraseDistance(roundTurnDistanceM(distanceM)),
    instruction,
  });
}

export function phraseDetour(isConnected) {
  return isConnected ? t('speech.rerouting') : t('speech.offRoute');
}

export function phraseOffer({ estFare }, pickupRoute, city) {
  const fare = estFare / toMinorUnits(1, city);
  const distance = phraseDistance(pickupRoute.distanceKm * 1000);
  return t('speech.offer', { fare, distance });
}

export function phraseMessage({ passengerName }, { body }) {
  const name = getFirstName(passengerName);
  if (body.length > MAX_SPOKEN_MESSAGE_LENGTH) return t('speech.longMessage', { name });
  return t('speech.message', { name, body });
}

export function phraseCancellation({ cancelledBy, passengerName }) {
  return cancelledBy === 'passenger'
    ? t('speech.cancelledByPassenger', { name: getFirstName(passengerName) })
    : t('speech.cancelledByDispatch');
}
