import { parsePing } from '@flagfall/rules/pings.js';
import { Refusal } from '@flagfall/rules/refusals.js';
import { HOUR_MS, toEpochMs } from '@flagfall/rules/time.js';
import { hashToken } from '../accounts/sessions.js';

// Keeps a ping with an absurd time from outliving the retention period.
const MAX_FUTURE_MS = HOUR_MS;

/** Stores the valid pings, and resolves after the commit. An invalid ping is dropped alone. */
export async function recordPings({ pingBatcher, clock }, token, rawPings) {
  const maxTimeMs = clock.now().getTime() + MAX_FUTURE_MS;
  const pings = rawPings.map(parsePing).filter((ping) => ping && ping.timeMs <= maxTimeMs);
  const sender = await pingBatcher.load({ tokenHash: hashToken(token), pings });
  if (!sender) throw new Refusal('signed_out');

  const { onlineState, trackingEndedAt } = sender;
  if (!trackingEndedAt) return { onlineState, acceptedCount: pings.length };
  const acceptedCount = pings.filter((ping) => ping.timeMs <= toEpochMs(trackingEndedAt)).length;
  if (acceptedCount === 0) throw new Refusal('driver_offline');
  return { onlineState, acceptedCount };
}
