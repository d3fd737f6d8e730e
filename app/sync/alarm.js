import { actionSchema } from '@flagfall/rules/schemas/tripActions.js';
import { MINUTE_MS, SECOND_MS, toEpochMs, toIsoString } from '@flagfall/rules/time.js';

const STORAGE_KEY = 'alarm';
const RETRY_DELAY_MS = 3 * SECOND_MS;
const ACKNOWLEDGED_LIFETIME_MS = 60 * MINUTE_MS;

/**
 * Keeps the driver's latest alarm in the store as {body, receivedAt, acknowledgedAt}; both times
 * come from the server. It bypasses the outbox, so no queued, held or stalled entry delays it, and
 * it raises no alert or notice, which a passenger could hear or see.
 */
export async function loadAlarm(environment, { outbox }) {
  const { api, clock, events, platform, reportError, signal, storage, store } = environment;
  const getAlarm = () => store.getState().alarm;
  let retryTimer;
  events.on('stopped', () => clearTimeout(retryTimer));

  function saveAlarm(alarm) {
    store.setState({ alarm });
    return storage.writeWithEviction(STORAGE_KEY, () => alarm, outbox.takeEvictableKey);
  }

  /** Sends the alarm. A repeat raises nothing, and tells whether dispatch has seen it. Never rejects. */
  async function syncAlarm() {
    const alarm = getAlarm();
    if (signal.aborted || !alarm || alarm.acknowledgedAt) return;
    const { body } = alarm;
    try {
      const { receivedAt, acknowledgedAt } = (await api.post('/sos', body)).alarm;
      // Requests may overlap, so that a stalled one does not delay the next.
      const isOutdated = getAlarm()?.body !== body || getAlarm().acknowledgedAt;
      if (!signal.aborted && !isOutdated) await saveAlarm({ body, receivedAt, acknowledgedAt });
    } catch (error) {
      reportError(error, 'request');
      clearTimeout(retryTimer);
      if (!signal.aborted) retryTimer = setTimeout(syncAlarm, RETRY_DELAY_MS);
    }
  }

  function removeExpiredAlarm() {
    const acknowledgedAt = getAlarm()?.acknowledgedAt;
    if (!acknowledgedAt) return;
    if (clock.now() - toEpochMs(acknowledgedAt) < ACKNOWLEDGED_LIFETIME_MS) return;
    store.setState({ alarm: null });
    storage.removeValue(STORAGE_KEY).catch((error) => reportError(error, 'storage'));
  }

  const storedAlarm = await storage.readValue(STORAGE_KEY);
  // The server would refuse a damaged one for ever, and no new one could replace it.
  if (actionSchema.safeParse(storedAlarm?.body).success) store.setState({ alarm: storedAlarm });
  removeExpiredAlarm();
  events.on('connected', syncAlarm);
  events.on('state.changed', syncAlarm);
  events.on('refreshed', removeExpiredAlarm);

  return {
    syncAlarm,

    /** `position` is {lat, lng} or null. Resolves once the alarm is stored. An unsent one is retried. */
    async raiseAlarm(position) {
      const previousAlarm = getAlarm();
      const body =
        previousAlarm && !previousAlarm.receivedAt
          ? previousAlarm.body
          : { actionId: platform.createId(), at: toIsoString(clock.now()), ...position };
      const pendingWrite = saveAlarm({ body, receivedAt: null, acknowledgedAt: null });
      syncAlarm();
      await pendingWrite;
    },
  };
}
