import { Refusal } from '@flagfall/rules/refusals.js';

const REPLY_TYPES = ['pings.ack', 'trip.ack', 'error'];
const REPLY_TIMEOUT_MS = 3000;

/**
 * Sends frames that the server answers, one at a time. On the open socket a request takes one round
 * trip; over HTTP it usually waits for a new TLS connection first.
 */
export function createSocketRequests({ events, platform }, { socket }) {
  let pendingRequest = null;
  // After one timeout, requests skip the socket until it shows that it is alive.
  let isSocketStalled = false;

  for (const type of REPLY_TYPES) {
    events.on(type, (data) => {
      if (data.id === pendingRequest?.id) pendingRequest?.resolve(data);
    });
  }
  for (const type of ['connected', 'heartbeat']) events.on(type, () => (isSocketStalled = false));
  events.on('disconnected', () => pendingRequest?.resolve(null));
  events.on('stopped', () => pendingRequest?.reject(new Refusal('no_connection')));

  function handleTimeout() {
    isSocketStalled = true;
    pendingRequest.resolve(null);
  }

  return {
    /** Resolves to the data of the acknowledgement or the error frame, or to null without either. */
    async sendRequest(type, data) {
      const id = platform.createId();
      if (isSocketStalled || !socket.sendFrame(type, { id, ...data })) return null;
      const timer = setTimeout(handleTimeout, REPLY_TIMEOUT_MS);
      const reply = new Promise((resolve, reject) => (pendingRequest = { id, resolve, reject }));
      return reply.finally(() => clearTimeout(timer));
    },
  };
}
