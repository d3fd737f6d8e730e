import { getFirstName } from '@flagfall/rules/contacts.js';
import { formatMoney } from '@flagfall/rules/money.js';
import { toEpochMs } from '@flagfall/rules/time.js';

/**
 * Raises one alert per id for offers, messages and notifications, as the driver's settings allow.
 * An alert is {id, kind, title, body, refId}.
 */
export function startAlerts({ store, clock, events, platform, showNotice, signal }) {
  const { alerts, appState } = platform;
  const alertedIds = new Set();
  let ringingOffer = null;

  function claimAlert({ id, kind }) {
    const isFirst = !alertedIds.has(id);
    alertedIds.add(id);
    return isFirst && Boolean(store.getState().driver?.alertSettings[kind]);
  }

  function raiseAlert(alert) {
    if (!claimAlert(alert)) return;
    if (!appState.isActive()) return alerts.showNotification(alert);
    alerts.vibrate();
    if (alert.kind !== 'message') showNotice(`${alert.title}. ${alert.body}`, 'neutral');
  }

  function showOfferNotification(offer) {
    alerts.showNotification({
      id: offer.id,
      kind: 'offer',
      refId: offer.id,
      title: `New ride · ${formatMoney(offer.estFare, store.getState().city)}`,
      body: offer.pickupAddress,
      timeoutMs: toEpochMs(offer.expiresAt) - clock.now(),
    });
  }

  function ringForOffer(offer) {
    if (!claimAlert({ id: offer.id, kind: 'offer' })) return;
    if (!appState.isActive()) return showOfferNotification(offer);
    ringingOffer = offer;
    alerts.startRinging();
  }

  function stopRinging() {
    ringingOffer = null;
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
  for (const type of ['notification.new', 'missedNotification']) {
    events.on(type, (notification) => notification.kind !== 'offer' && raiseAlert(notification));
  }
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
  // The app's own sound is paused in the background, so a notification takes over.
  const unsubscribeFromAppState = appState.subscribe((isActive) => {
    if (isActive || !ringingOffer) return;
    showOfferNotification(ringingOffer);
    stopRinging();
  });
  signal.addEventListener('abort', () => {
    unsubscribeFromAppState();
    stopRinging();
    alerts.cancelAllNotifications();
  });
}
