import { Refusal } from '@flagfall/rules/refusals.js';
import { SECOND_MS } from '@flagfall/rules/time.js';

// More would not fit the server's frame limit.
const MAX_PINGS_PER_FRAME = 20;
const REPLY_TIMEOUT_MS = 3000;

/** Sends pings on the socket or else over HTTP, one call at a time, and tracks the server's hold. */
export function createPingSender({ api, events, platform }, { socket }) {
  const { getMonotonicMs } = platform.deviceClock;
  let heldUntilMs = -Infinity;
  let pendingFrame = null;

  for (const type of ['pings.ack', 'error']) {
    events.on(type, (data) => {
      if (data.id === pendingFrame?.id) pendingFrame?.resolve(data);
    });
  }
  events.on('disconnected', () => pendingFrame?.resolve(null));

  /** Resolves to the data of the acknowledgement or the error frame, or to null without either. */
  async function sendOnSocket(pings) {
    const id = platform.createId();
    if (!socket.sendFrame('pings.send', { id, pings })) return null;
    const timer = setTimeout(() => pendingFrame.resolve(null), REPLY_TIMEOUT_MS);
    const reply = await new Promise((resolve) => (pendingFrame = { id, resolve }));
    clearTimeout(timer);
    return reply;
  }

  async function deliverPings(pings, isUrgent) {
    const isForSocket = !isUrgent && pings.length <= MAX_PINGS_PER_FRAME;
    const reply = isForSocket ? await sendOnSocket(pings) : null;
    if (reply?.retryAfterS) throw new Refusal('unavailable', { retryAfterS: reply.retryAfterS });
    return reply && !reply.code ? reply : api.post('/pings', { pings, isUrgent });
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
