import { Refusal } from '@flagfall/rules/refusals.js';
import { SECOND_MS } from '@flagfall/rules/time.js';

// More would not fit the server's frame limit.
const MAX_PINGS_PER_FRAME = 20;

/** Sends pings on the socket or else over HTTP, one call at a time, and tracks the server's hold. */
export function createPingSender({ api, platform }, { socketRequests }) {
  const { getMonotonicMs } = platform.deviceClock;
  let heldUntilMs = -Infinity;

  async function deliverPings(pings, isUrgent) {
    const body = { pings, isUrgent };
    const fitsFrame = pings.length <= MAX_PINGS_PER_FRAME;
    const reply = fitsFrame ? await socketRequests.sendRequest('pings.send', body) : null;
    if (reply?.retryAfterS && !isUrgent) {
      throw new Refusal('unavailable', { retryAfterS: reply.retryAfterS });
    }
    return reply && !reply.code ? reply : api.post('/pings', body);
  }

  function holdPings(durationS = 0) {
    heldUntilMs = getMonotonicMs() + durationS * SECOND_MS;
  }

  return {
    /** Returns the time left of the server's `holdS`, which does not apply to urgent pings. */
    getRemainingHoldMs: () => Math.max(0, heldUntilMs - getMonotonicMs()),

    /** Resolves once the pings are stored. They are urgent if an action waits behind them. */
    async sendPings(pings, { isUrgent }) {
      const response = await deliverPings(pings, isUrgent).catch((error) => {
        holdPings(error.details?.retryAfterS);
        throw error;
      });
      holdPings(response.holdS);
      return response;
    },
  };
}
