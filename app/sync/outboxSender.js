import { Refusal } from '@flagfall/rules/refusals.js';
import { createCoalescedRunner } from './coalescedRunner.js';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;
const MAX_UNEXPECTED_ERRORS = 3;

/**
 * Sends the outbox's entries one at a time, and retries transient failures indefinitely.
 * Each `on` callback receives an outcome, {response} or {refusal}. `onActionSettled` must remove or
 * hold its entry.
 */
export function createOutboxSender(
  { outbox, events, pingSender, sendAction, reportError, signal },
  { getActionBody, onActionSettled, onPingsSettled },
) {
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  let retryTimer;
  let unexpectedErrorCount = 0;
  events.on('stopped', () => clearTimeout(retryTimer));

  async function getOutcome(request) {
    try {
      return { response: await request };
    } catch (refusal) {
      // After a 401 the entry waits for this driver's next sign-in.
      if (refusal.isTransient || refusal.status === 401) throw refusal;
      return { refusal };
    }
  }

  function isActionWaiting() {
    return outbox.listActionEntries().length > 0;
  }

  async function sendEntry(entry) {
    if (entry.action) {
      const body = await getActionBody(entry.action);
      const outcome = await getOutcome(sendAction({ ...entry.action, body }));
      if (!signal.aborted) await onActionSettled(entry, outcome);
      return;
    }
    // More pings may be appended to the entry while the request is in flight.
    const sentCount = entry.pings.length;
    const pings = entry.pings.slice(entry.sentCount);
    const outcome = await getOutcome(pingSender.sendPings(pings, { isUrgent: isActionWaiting() }));
    if (signal.aborted) return;
    await outbox.setSentCount(entry, sentCount);
    await onPingsSettled(outcome);
  }

  /** An entry that keeps failing for a cause other than the network would block the rest for ever. */
  async function handleUnexpectedError(error, entry) {
    reportError(error, 'outbox');
    unexpectedErrorCount = entry === outbox.getNextEntry() ? unexpectedErrorCount + 1 : 0;
    if (unexpectedErrorCount < MAX_UNEXPECTED_ERRORS) return;
    unexpectedErrorCount = 0;
    await outbox.quarantineEntry(entry);
  }

  async function sendEntries() {
    clearTimeout(retryTimer);
    let entry;
    try {
      while (!signal.aborted && (entry = outbox.getNextEntry())) {
        const holdMs = isActionWaiting() ? 0 : pingSender.getRemainingHoldMs();
        if (holdMs > 0) {
          retryTimer = setTimeout(flushOutbox, holdMs);
          return;
        }
        await sendEntry(entry);
        unexpectedErrorCount = 0;
        retryDelayMs = MIN_RETRY_DELAY_MS;
      }
    } catch (error) {
      if (!(error instanceof Refusal)) await handleUnexpectedError(error, entry);
      if (!signal.aborted) retryTimer = setTimeout(flushOutbox, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  }

  /** Resolves once everything sendable is sent, or a request has failed. Never rejects. */
  const flushOutbox = createCoalescedRunner(sendEntries);
  return { flushOutbox };
}
