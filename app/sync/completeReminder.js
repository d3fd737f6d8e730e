import { findOverdueDropOffTime } from '@flagfall/rules/dropOffVisits.js';
import { t } from '@flagfall/rules/i18n/translate.js';

const CHECK_INTERVAL_MS = 15_000;

/** Alerts a driver who stands at the drop-off, or leaves it, with the meter running. */
export function startCompleteReminder({ store, clock, events, platform }) {
  const { alerts, appState } = platform;
  let notificationId = null;

  function checkTrack() {
    const { trip, track } = store.getState();
    const isMeterRunning = trip?.status === 'in_progress';
    const overdueDropOffAt = isMeterRunning
      ? findOverdueDropOffTime(trip, track, clock.now())
      : null;
    if (overdueDropOffAt !== store.getState().overdueDropOffAt) {
      store.setState({ overdueDropOffAt });
    }
  }

  function remindDriver() {
    if (appState.isActive()) return alerts.vibrate();
    const tripId = store.getState().trip.id;
    notificationId = `complete-${tripId}`;
    alerts.showNotification({
      id: notificationId,
      kind: 'trip_update',
      refId: tripId,
      title: t('alerts.completeReminder.title'),
      body: t('alerts.completeReminder.body'),
    });
  }

  function cancelReminder() {
    if (notificationId) alerts.cancelNotification(notificationId);
    notificationId = null;
  }

  store.subscribe(
    (state) => Boolean(state.overdueDropOffAt),
    (isOverdue) => (isOverdue ? remindDriver() : cancelReminder()),
  );
  store.subscribe((state) => state.track, checkTrack);
  // The track stops growing in a car park without GPS.
  const timer = setInterval(checkTrack, CHECK_INTERVAL_MS);
  events.on('stopped', () => clearInterval(timer));
}
