import { HEARTBEAT_INTERVAL_MS, SESSION_ENDED_CLOSE_CODE } from '@flagfall/rules/protocol.js';
import { toRefusal } from '../http/errors.js';
import { getCorrelationIds, handleFrame, parseFrame } from './clientFrames.js';
import { EVENT_DATA_LOADERS } from './eventFrames.js';

const MAX_BUFFERED_BYTES = 1024 * 1024;
const INTERNAL_ERROR_CLOSE_CODE = 1011;

/** One driver's WebSocket. Frames and events are each processed in arrival order. */
export class DriverConnection {
  #context;
  #socket;
  #frameQueue = Promise.resolve();
  #eventQueue = Promise.resolve();

  constructor(context, socket, { driverId, sessionId }) {
    this.#context = context;
    this.#socket = socket;
    this.driverId = driverId;
    this.sessionId = sessionId;

    // A timer per socket spreads the heartbeats; one shared timer would block the event loop.
    const heartbeatTimer = setInterval(() => this.#sendHeartbeat(), HEARTBEAT_INTERVAL_MS);
    socket.on('close', () => clearInterval(heartbeatTimer));
    socket.on('error', (error) => context.logger.debug({ error }, 'socket failed'));
    socket.on('message', (buffer) => this.#receiveFrame(buffer));
  }

  deliverEvent(event) {
    if (event.type === 'session.ended') {
      if (event.id === this.sessionId) this.closeAsSignedOut();
      return;
    }
    this.#eventQueue = this.#eventQueue.then(() => this.#sendEvent(event));
  }

  closeAsSignedOut() {
    this.#socket.close(SESSION_ENDED_CLOSE_CODE, 'session ended');
  }

  terminate() {
    this.#socket.terminate();
  }

  #sendFrame(frame) {
    if (this.#socket.bufferedAmount > MAX_BUFFERED_BYTES) this.terminate();
    else this.#socket.send(JSON.stringify(frame));
  }

  #sendHeartbeat() {
    this.#sendFrame({ type: 'heartbeat', data: { serverTime: this.#context.clock.now() } });
  }

  async #sendEvent({ type, id }) {
    try {
      const data = await EVENT_DATA_LOADERS[type](this.#context, { driverId: this.driverId, id });
      if (data) this.#sendFrame({ type, data });
    } catch (error) {
      // The app refreshes its state when it reconnects, so closing recovers the event.
      this.#context.logger.error({ error, type }, 'event delivery failed');
      this.#socket.close(INTERNAL_ERROR_CLOSE_CODE);
    }
  }

  async #receiveFrame(buffer) {
    let frame;
    try {
      frame = parseFrame(buffer);
      await this.#context.attemptLimits.consume('socketFrame', this.driverId);
      const result = this.#frameQueue.then(() => handleFrame(this.#context, this.driverId, frame));
      this.#frameQueue = result.catch(() => {});
      const reply = await result;
      if (reply) this.#sendFrame(reply);
    } catch (error) {
      const refusal = toRefusal(error, this.#context.logger);
      const data = { ...refusal.toJSON(), ...getCorrelationIds(frame) };
      this.#sendFrame({ type: 'error', data });
    }
  }
}
