import { parsePing } from '@flagfall/rules/pings.js';
import { Refusal } from '@flagfall/rules/refusals.js';
import { HOUR_MS, toEpochMs } from '@flagfall/rules/time.js';
import { hashToken } from '../sessions/sessions.js';
import { storePingRequests } from './queries.js';

// Keeps a ping with an absurd time from outliving the retention period.
const MAX_FUTURE_MS = HOUR_MS;
const MAX_BATCHED_PING_COUNT = 20;

// A backlog gains nothing from waiting for a batch, and would slow the other requests in it.
async function storeRequest({ db, pingBatcher, clock }, request) {
  if (request.pings.length <= MAX_BATCHED_PING_COUNT) return pingBatcher.load(request);
  const [sender] = await storePingRequests(db, [request], clock.now());
  return sender;
}

/** Stores the valid pings, and resolves after the commit. An invalid ping is dropped alone. */
export async function recordPings(context, token, rawPings) {
  const maxTimeMs = context.clock.now().getTime() + MAX_FUTURE_MS;
  const pings = rawPings.map(parsePing).filter((ping) => ping && ping.timeMs <= maxTimeMs);
  const sender = await storeRequest(context, { tokenHash: hashToken(token), pings });
  if (!sender) throw new Refusal('signed_out');

  const { onlineState, trackingEndedAt } = sender;
  if (!trackingEndedAt) return { onlineState, acceptedCount: pings.length };
  const acceptedCount = pings.filter((ping) => ping.timeMs <= toEpochMs(trackingEndedAt)).length;
  if (acceptedCount === 0) throw new Refusal('driver_offline');
  return { onlineState, acceptedCount };
}
