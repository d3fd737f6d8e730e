import { t } from '@flagfall/rules/i18n/translate.js';
import { Refusal } from '@flagfall/rules/refusals.js';
import { toEpochMs } from '@flagfall/rules/time.js';

/** Holds the pending offer, and the driver's response until the server has confirmed it. */
export function createOffers({ store, clock, events, showNotice, signal }, { socket }) {
  let response = null;
  let expiryTimer;
  const closedOfferIds = new Set();
  const getOffer = () => store.getState().offer;
  const getRemainingMs = (offer) => toEpochMs(offer.expiresAt) - clock.now();
  events.on('stopped', () => clearTimeout(expiryTimer));

  /** Closes an offer permanently: the server may send it twice. */
  function closeOffer(offerId, { isUnavailable = false } = {}) {
    closedOfferIds.add(offerId);
    if (getOffer()?.id !== offerId) return;
    clearTimeout(expiryTimer);
    store.setState({ offer: null, isAcceptingOffer: false });
    if (isUnavailable) showNotice(new Refusal('ride_unavailable').message);
  }

  function sendResponse(type, offerId) {
    response = { type, offerId };
    socket.sendFrame(type, { offerId });
  }

  function expireOffer(offerId) {
    // An accept that is still in flight may yet win, and then its trip opens.
    if (store.getState().isAcceptingOffer) showNotice(t('alerts.offerUnconfirmed'));
    closeOffer(offerId);
  }

  function receiveOffer(offer) {
    // The offer is still pending, so the response was lost with its connection.
    if (response?.offerId === offer.id) sendResponse(response.type, offer.id);

    const remainingMs = getRemainingMs(offer);
    if (signal.aborted || closedOfferIds.has(offer.id) || remainingMs <= 0) return;
    clearTimeout(expiryTimer);
    expiryTimer = setTimeout(() => expireOffer(offer.id), remainingMs);
    if (getOffer()?.id !== offer.id) store.setState({ offer, isAcceptingOffer: false });
  }

  events.on('offer.new', receiveOffer);
  events.on('offer.expired', ({ id, reason }) => {
    closeOffer(id, { isUnavailable: reason === 'withdrawn' || store.getState().isAcceptingOffer });
  });
  events.on('trip.updated', (trip) => {
    if (trip.id === getOffer()?.tripId) closeOffer(getOffer().id);
  });
  events.on('error', ({ offerId, code, message }) => {
    if (!offerId || offerId !== getOffer()?.id) return;
    response = null;
    if (code === 'ride_unavailable') return closeOffer(offerId, { isUnavailable: true });
    store.setState({ isAcceptingOffer: false });
    showNotice(message);
  });

  return {
    getOffer,

    /** Takes the pending offer and the current trip of a `GET /me`; either may be null. */
    reconcileOffer(offer, trip) {
      const shownOffer = getOffer();
      if (shownOffer && shownOffer.id !== offer?.id) {
        const isAwaited = store.getState().isAcceptingOffer || getRemainingMs(shownOffer) > 0;
        closeOffer(shownOffer.id, { isUnavailable: isAwaited && trip?.id !== shownOffer.tripId });
      }
      if (offer) receiveOffer(offer);
    },

    acceptOffer(offerId) {
      const { offer, connection, isAcceptingOffer } = store.getState();
      if (offer?.id !== offerId || connection !== 'connected' || isAcceptingOffer) return;
      store.setState({ isAcceptingOffer: true });
      sendResponse('offer.accept', offerId);
    },

    declineOffer(offerId) {
      sendResponse('offer.decline', offerId);
      closeOffer(offerId);
    },
  };
}
