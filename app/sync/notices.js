import { t } from '@flagfall/rules/i18n/translate.js';
import { isTripActive } from '@flagfall/rules/stages.js';

/** Confirms a queued report with `sentMessage`, unless there is no signal to send it. */
export function showReportNotice({ store, showNotice }, sentMessage) {
  const isDisconnected = store.getState().connection === 'disconnected';
  showNotice(isDisconnected ? t('alerts.trip.reportQueued') : sentMessage, 'neutral');
}

/** Ends a notice that would read as news of the next ride or shift, and announces a last ride's end. */
export function startNotices({ store, showNotice, dismissNotice }) {
  let lastActiveTripId = store.getState().trip?.id;
  let wasLastRide = false;

  // A trip that returns after a refused action is not new, and keeps the refusal's notice.
  function handleTripChange(trip) {
    if (!isTripActive(trip) || trip.id === lastActiveTripId) return;
    lastActiveTripId = trip.id;
    dismissNotice();
  }

  function announceLastRide({ trip, shift }, previousState) {
    if (previousState.shift) wasLastRide = previousState.shift.isLastRide;
    if (!wasLastRide || shift || trip) return;
    wasLastRide = false;
    showNotice(t('alerts.lastRide.ended'), 'neutral');
  }

  const dismissOnNewId = (id) => id && dismissNotice();
  store.subscribe((state) => state.offer?.id, dismissOnNewId);
  store.subscribe((state) => state.shift?.id, dismissOnNewId);
  store.subscribe((state) => state.trip, handleTripChange);
  store.subscribe(announceLastRide);
}
