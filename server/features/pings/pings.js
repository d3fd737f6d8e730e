import { parsePing } from '@flagfall/rules/pings.js';
import { Refusal } from '@flagfall/rules/refusals.js';
import { HOUR_MS, toEpochMs } from '@flagfall/rules/time.js';

// Keeps a ping with an absurd time from outliving the retention period.
const MAX_FUTURE_MS = HOUR_MS;

/**
 * Stores the valid pings, and resolves after the commit. An invalid ping is dropped alone.
 * `transport` is 'http' or 'socket'.
 */
export async function recordPings(context, { tokenHash, transport }, input) {
  const { clock, pingBatcher, pingThrottle } = context;
  const { isUrgent } = input;
  const maxTimeMs = clock.now().getTime() + MAX_FUTURE_MS;
  const pings = input.pings.map(parsePing).filter((ping) => ping && ping.timeMs <= maxTimeMs);
  const sender = await pingBatcher.storeRequest({ tokenHash, pings, transport, isUrgent });
  if (!sender) throw new Refusal('signed_out');

  const { onlineState, trackingEndedAt } = sender;
  const endMs = trackingEndedAt ? toEpochMs(trackingEndedAt) : Infinity;
  const acceptedCount = pings.filter((ping) => ping.timeMs <= endMs).length;
  if (trackingEndedAt && acceptedCount === 0) throw new Refusal('driver_offline');
  return { onlineState, acceptedCount, holdS: pingThrottle.assignHoldS() };
}
