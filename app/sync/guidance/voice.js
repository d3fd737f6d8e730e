import { isBeforeStart, isTripActive, NO_SHOW_REASON } from '@flagfall/rules/stages.js';
import {
  phraseAnnouncement,
  phraseCancellation,
  phraseDetour,
  phraseMessage,
  phraseOffer,
} from '../../format/speech.js';
import { selectOfferPickupRoute } from './legs.js';

// How long an offer waits for its road distance, which is the one that its sheet will show.
const OFFER_ROUTE_TIMEOUT_MS = 1500;

export function selectIsVoiceSilenced({ navigationSettings, isNavigatingElsewhere }) {
  return !navigationSettings.isVoiceOn || isNavigatingElsewhere;
}

/** Speaks turns, offers, messages and cancellations, unless the voice or that alert is off. */
export function startVoice({ store, events, platform, signal }) {
  const { speech, appState } = platform;
  let unspokenOffer = null;
  let offerTimer;

  function speak(text) {
    if (!signal.aborted && store.getState().navigationSettings.isVoiceOn) speech.speak(text);
  }

  function speakAlert(kind, text) {
    if (store.getState().driver?.alertSettings[kind]) speak(text);
  }

  // Behind another app, that app is probably the one navigating.
  function speakDirections(text) {
    if (appState.isActive() && !store.getState().isNavigatingElsewhere) speak(text);
  }

  function speakOffer() {
    const offer = unspokenOffer;
    if (!offer) return;
    unspokenOffer = null;
    const state = store.getState();
    speakAlert('offer', phraseOffer(offer, selectOfferPickupRoute(state, offer), state.city));
  }

  function handleOfferChange(offer, previousOffer) {
    clearTimeout(offerTimer);
    if (previousOffer) speech.stop();
    unspokenOffer = offer;
    if (offer) offerTimer = setTimeout(speakOffer, OFFER_ROUTE_TIMEOUT_MS);
  }

  function handleTripChange(trip, previousTrip) {
    if (!isTripActive(previousTrip) || isTripActive(trip)) return;
    speech.stop();
    const isCancelledByDriver =
      trip?.cancelledBy === 'driver' || trip?.cancelReason === NO_SHOW_REASON;
    if (trip?.status === 'cancelled' && !isCancelledByDriver) {
      speakAlert('trip_update', phraseCancellation(trip));
    }
  }

  function handleDetour() {
    const { guidance, connection } = store.getState();
    const isConnected = connection === 'connected';
    // A route that the car was never on is replaced without an announcement.
    const shouldAnnounce = guidance.progress.matchedAtMs > 0 || !isConnected;
    if (shouldAnnounce && guidance.plan.turns.length > 0) {
      speakDirections(phraseDetour(isConnected));
    }
  }

  const selectOpenOffer = ({ city, trip, offer }) => (city && !isTripActive(trip) ? offer : null);
  store.subscribe(selectOpenOffer, handleOfferChange);
  store.subscribe((state) => state.trip, handleTripChange);
  store.subscribe(
    (state) => state.guidance?.progress.isOffRoute,
    (isOffRoute) => isOffRoute && handleDetour(),
  );
  store.subscribe(selectIsVoiceSilenced, (isSilenced) => isSilenced && speech.stop());
  events.on('routeSettled', ({ stop }) => stop === 'pickup' && speakOffer());
  events.on('announcementsDue', (announcements) =>
    speakDirections(announcements.map(phraseAnnouncement).join(' ')),
  );
  events.on('passengerMessage', (message) => {
    const { trip } = store.getState();
    const isAwaited = trip?.id === message.tripId && isBeforeStart(trip);
    if (isAwaited) speakAlert('message', phraseMessage(trip, message));
  });
  events.on('stopped', () => {
    clearTimeout(offerTimer);
    speech.stop();
  });
}
