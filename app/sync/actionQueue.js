import { t } from '@flagfall/rules/i18n/translate.js';
import { measureTrack } from '@flagfall/rules/meter.js';
import { isBeforeStart, isTripActive } from '@flagfall/rules/stages.js';
import { toIsoString } from '@flagfall/rules/time.js';
import { describeAction } from '@flagfall/rules/tripActions.js';
import { PIN_REFUSAL_CODES } from './actionSender.js';
import { createOutboxSender } from './outboxSender.js';

const MIN_UNBILLED_DISTANCE_KM = 0.15;

/** Queues actions, and applies the server's answers to the outbox and the driver's state. */
export function createActionQueue(
  environment,
  { outbox, driverState, refreshState, pingSender, sendAction },
) {
  const { clock, events, platform, showNotice } = environment;

  function createTripAction(type, tripId, fields) {
    const body = { actionId: platform.createId(), at: toIsoString(clock.now()), ...fields };
    return { type, tripId, body };
  }

  async function removeSentPings() {
    const { driver, trip } = driverState.getSnapshot();
    // Until the first snapshot after a sign-in, any trip may turn out to be the current one.
    if (driver) await outbox.removeSentPings({ exceptTripId: isTripActive(trip) ? trip.id : null });
  }

  function isMeterStopQueued(tripId) {
    return outbox
      .listActionEntries()
      .some(({ action }) => action.tripId === tripId && describeAction(action).stopsMeter);
  }

  /** The server stores the track of a cancelled trip only once it knows when the driving ended. */
  async function stopMeterOfCancelledTrip(tripId) {
    if (!isMeterStopQueued(tripId)) await outbox.addAction(createTripAction('abandon', tripId));
  }

  /** Dispatch completed the trip while the phone had no signal, and may have missed some driving. */
  async function stopMeterOfCompletedTrip({ id: tripId, completedAt }) {
    const { trip: knownTrip } = driverState.getSnapshot();
    const isMeterRunning = knownTrip?.id === tripId && knownTrip.status === 'in_progress';
    if (!isMeterRunning || isMeterStopQueued(tripId)) return;
    const laterPings = outbox.getTrack(tripId).filter(({ recordedAt }) => recordedAt > completedAt);
    if (measureTrack(laterPings).distanceKm < MIN_UNBILLED_DISTANCE_KM) return;
    const at = laterPings.at(-1).recordedAt;
    await outbox.addAction(createTripAction('complete', tripId, { at }));
    flushOutbox();
  }

  async function applyResponse(entry, { trip, shift }) {
    // The snapshot is saved first, so that a crash in between cannot undo the action on screen.
    await (trip
      ? driverState.receiveTrip(trip)
      : driverState.updateSnapshot({ shift: shift?.endedAt ? null : shift }));
    await outbox.removeEntry(entry);
    events.emit('actionSettled', { actionId: entry.action.body.actionId });
  }

  async function reportRefusal(action, refusal) {
    const { tripId } = action;
    const { startsMeter, endsTrip } = describeAction(action);
    showNotice(refusal.message);
    if (startsMeter && refusal.code === 'trip_cancelled') {
      await stopMeterOfCancelledTrip(tripId);
    }
    // The driver has dismissed an ending that did not happen, and must see the real one.
    if (endsTrip && driverState.getSnapshot().dismissedTripId === tripId) {
      await driverState.updateSnapshot({ dismissedTripId: null });
    }
  }

  async function applyRefusal(entry, refusal) {
    const { tripId, body } = entry.action;
    const { pinLockedUntil } = refusal.details;
    const isAwaitedByDriver = entry.pinState === 'checking';
    // The meter is already running, so the start keeps its time and waits for the right PIN.
    const isHeld = PIN_REFUSAL_CODES.includes(refusal.code) && !isAwaitedByDriver;
    if (!isAwaitedByDriver && !isHeld) await reportRefusal(entry.action, refusal);

    const writes = [
      pinLockedUntil && driverState.setPinLock(tripId, pinLockedUntil),
      isHeld ? outbox.updateEntry(entry, { pinState: 'refused' }) : outbox.removeEntry(entry),
    ];
    // Emitted before anything is awaited, or the driver's wait could time out and miss the refusal.
    events.emit('actionSettled', { actionId: body.actionId, refusal });
    await Promise.all(writes);
    await refreshState();
  }

  const { flushOutbox } = createOutboxSender(
    { ...environment, outbox, pingSender, sendAction },
    {
      /** Withdraws `isTimeUncertain` if the server's time shows that the clock was right. */
      async getActionBody({ body }) {
        if (!body.isTimeUncertain) return body;
        if (clock.isUncertain()) await refreshState();
        return { ...body, isTimeUncertain: !clock.isConfirmed(body.at) };
      },

      async onActionSettled(entry, { response, refusal }) {
        await (refusal ? applyRefusal(entry, refusal) : applyResponse(entry, response));
        await removeSentPings();
      },

      async onPingsSettled({ response, refusal }) {
        await removeSentPings();
        const isOffline = refusal || response.onlineState === 'offline';
        if (isOffline && driverState.getSnapshot().shift) refreshState();
      },
    },
  );

  /** A refused start is obsolete once its trip has moved on without it. */
  async function releaseHeldActions() {
    const { trip } = driverState.getSnapshot();
    const entry = outbox.findEntryByPinState('refused');
    const isCurrentTrip = entry && entry.action.tripId === trip?.id;
    if (entry && !(isCurrentTrip && isBeforeStart(trip))) {
      if (isCurrentTrip && trip.status === 'cancelled') await stopMeterOfCancelledTrip(trip.id);
      await outbox.removeEntry(entry);
    }
    flushOutbox();
  }

  events.on('connected', flushOutbox);
  events.on('completedTripReceived', stopMeterOfCompletedTrip);
  events.on('refreshed', releaseHeldActions);

  return {
    createTripAction,
    flushOutbox,

    /** Saves {type, tripId, body}, shows its effect, and sends it in the background. */
    async queueAction(action, pinState) {
      const isSaved = await outbox.addAction(action, pinState);
      if (!isSaved) {
        showNotice(t('alerts.storage.full'));
      }
      flushOutbox();
    },
  };
}
