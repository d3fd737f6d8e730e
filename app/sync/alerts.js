import { isAlertEnabled } from '@flagfall/rules/alerts.js';
import { t } from '@flagfall/rules/i18n/translate.js';
import { formatMoney } from '@flagfall/rules/money.js';
import { getFirstName } from '@flagfall/rules/names.js';
import { isTripActive } from '@flagfall/rules/stages.js';
import { toEpochMs } from '@flagfall/rules/time.js';

/**
 * Dispatch's answers, changes and messages wait until the driver can look away from the road. After
 * a silent alarm they do not, because the passenger could read them.
 */
function needsPersistentNotice({ kind, refId }, { trip, alarm }) {
  return kind === 'trip_update' && isTripActive(trip) && (!refId || refId === trip.id) && !alarm;
}

/**
 * Raises one alert per id for offers, messages and notifications, as the driver's settings allow.
 * An alert is {id, kind, title, body, refId}.
 */
export function startAlerts({ store, clock, events, platform, showNotice }) {
  const { alerts, appState } = platform;
  const alertedIds = new Set();
  // System notifications that would read as news of the next trip.
  const tripNotificationIds = [];
  // The ringing offer, until it has a notification.
  let unnotifiedOffer = null;

  function claimAlert(alert) {
    const { driver } = store.getState();
    const isFirst = !alertedIds.has(alert.id);
    alertedIds.add(alert.id);
    return isFirst && Boolean(driver) && isAlertEnabled(driver.alertSettings, alert);
  }

  function raiseAlert(alert) {
    if (!claimAlert(alert)) return;
    const isAboutCurrentTrip = alert.refId === store.getState().trip?.id;
    const isOnTripScreen =
      isAboutCurrentTrip && (alert.kind === 'message' || alert.topic === 'cancellation');
    if (appState.isActive()) {
      alerts.vibrate();
      if (isOnTripScreen) return;
      const isPersistent = needsPersistentNotice(alert, store.getState());
      showNotice(`${alert.title}. ${alert.body}`, 'neutral', { isPersistent });
    } else {
      alerts.showNotification(alert);
      if (isAboutCurrentTrip) tripNotificationIds.push(alert.id);
    }
  }

  function handleNotification(notification) {
    const { kind, topic, refId } = notification;
    const { trip } = store.getState();
    const isOutdated = topic === 'cancellation' && isTripActive(trip) && trip.id !== refId;
    if (kind !== 'offer' && !isOutdated) raiseAlert(notification);
  }

  function cancelTripNotifications() {
    for (const id of tripNotificationIds.splice(0)) alerts.cancelNotification(id);
  }

  function showOfferNotification(offer) {
    alerts.showNotification({
      id: offer.id,
      kind: 'offer',
      refId: offer.id,
      title: t('alerts.newOffer', { fare: formatMoney(offer.estFare, store.getState().city) }),
      body: offer.pickupAddress,
      timeoutMs: toEpochMs(offer.expiresAt) - clock.now(),
    });
  }

  function ringForOffer(offer) {
    if (!claimAlert({ id: offer.id, kind: 'offer' })) return;
    if (appState.isActive()) unnotifiedOffer = offer;
    else showOfferNotification(offer);
    // Silent mode mutes a notification, but not the app's own sound.
    alerts.startRinging();
  }

  function stopRinging() {
    unnotifiedOffer = null;
    alerts.stopRinging();
  }

  function handleOfferChange(offer, previousOffer) {
    if (previousOffer) {
      stopRinging();
      alerts.cancelNotification(previousOffer.id);
    }
    if (offer) ringForOffer(offer);
  }

  // The alert settings arrive with the driver, which can be after the first offer.
  store.subscribe((state) => state.driver && state.offer, handleOfferChange);
  store.subscribe((state) => state.trip?.id, cancelTripNotifications);
  events.on('notification.new', handleNotification);
  events.on('missedNotification', handleNotification);
  events.on('passengerMessage', ({ id, tripId, body }) => {
    const { trip } = store.getState();
    if (trip?.id !== tripId) return;
    raiseAlert({
      id,
      kind: 'message',
      refId: tripId,
      title: getFirstName(trip.passengerName),
      body,
    });
  });
  const unsubscribeFromAppState = appState.subscribe((isActive) => {
    if (isActive || !unnotifiedOffer) return;
    showOfferNotification(unnotifiedOffer);
    unnotifiedOffer = null;
  });
  events.on('stopped', () => {
    unsubscribeFromAppState();
    stopRinging();
    alerts.cancelAllNotifications();
  });
}
