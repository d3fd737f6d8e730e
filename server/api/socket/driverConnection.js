import { renderInLanguage } from '@flagfall/rules/i18n/translate.js';
import { SESSION_ENDED_CLOSE_CODE } from '@flagfall/rules/protocol.js';
import { markOfferDelivered } from '../../features/offers/queries.js';
import { toRefusal } from '../http/errors.js';
import { getCorrelationIds, handleFrame, parseFrame } from './clientFrames.js';
import { EVENT_DATA_LOADERS } from './eventFrames.js';
import { startHeartbeats, terminateWhenSilent } from './keepAlive.js';

const MAX_BUFFERED_BYTES = 1024 * 1024;
const INTERNAL_ERROR_CLOSE_CODE = 1011;

/** One driver's WebSocket. Frames and events are each processed in arrival order. */
export class DriverConnection {
  #context;
  #socket;
  #session;
  #postponeHeartbeat;
  #frameQueue = Promise.resolve();
  #eventQueue = Promise.resolve();
  #unconfirmedOfferId = null;
  #refreshTimer = null;

  /** `session` is {driverId, sessionId, tokenHash, language}. */
  constructor(context, socket, session) {
    this.#context = context;
    this.#socket = socket;
    this.#session = session;
    this.driverId = session.driverId;
    this.sessionId = session.sessionId;
    this.language = session.language;

    this.#postponeHeartbeat = startHeartbeats(socket, () => this.#sendHeartbeat());
    terminateWhenSilent(socket);
    socket.on('close', () => clearTimeout(this.#refreshTimer));
    socket.on('pong', (payload) => this.#receivePong(payload));
    socket.on('error', (error) => context.logger.debug({ error }, 'socket failed'));
    socket.on('message', (buffer) => this.#receiveFrame(buffer));
  }

  deliverEvent(event) {
    if (event.type === 'session.ended') {
      if (event.id === this.sessionId) this.closeAsSignedOut();
    } else if (event.type === 'language.changed') {
      this.language = event.id;
    } else {
      this.#eventQueue = this.#eventQueue.then(() => this.#sendEvent(event));
    }
  }

  /** Tells the app to refresh its state after `delayMs`, unless that is already scheduled. */
  scheduleRefresh(delayMs) {
    this.#refreshTimer ??= setTimeout(() => {
      this.#refreshTimer = null;
      this.deliverEvent({ type: 'state.changed' });
    }, delayMs);
  }

  /** The app refreshes its state when it reconnects, so closing recovers whatever has failed. */
  closeAfterError(error) {
    this.#context.logger.error({ error, driverId: this.driverId }, 'event delivery failed');
    this.#socket.close(INTERNAL_ERROR_CLOSE_CODE);
  }

  closeAsSignedOut() {
    this.#socket.close(SESSION_ENDED_CLOSE_CODE, 'session ended');
  }

  terminate() {
    this.#socket.terminate();
  }

  #sendFrame(frame) {
    if (this.#socket.bufferedAmount > MAX_BUFFERED_BYTES) return this.terminate();
    this.#socket.send(JSON.stringify(frame));
    this.#postponeHeartbeat(frame);
  }

  #sendHeartbeat() {
    this.#sendFrame({ type: 'heartbeat', data: { serverTime: this.#context.clock.now() } });
  }

  /** A WebSocket client echoes a ping's payload by itself, after reading the frames before it. */
  #requestDeliveryProof(offerId) {
    this.#unconfirmedOfferId = offerId;
    this.#socket.ping(offerId);
  }

  #receivePong(payload) {
    const offerId = this.#unconfirmedOfferId;
    if (payload.toString() !== offerId) return;
    this.#unconfirmedOfferId = null;
    markOfferDelivered(this.#context.db, offerId).catch((error) => this.closeAfterError(error));
  }

  async #sendEvent({ type, id, record }) {
    try {
      const data = await EVENT_DATA_LOADERS[type](this.#context, {
        driverId: this.driverId,
        language: this.language,
        id,
        record,
      });
      if (!data) return;
      this.#sendFrame({ type, data });
      if (type === 'offer.new') this.#requestDeliveryProof(data.id);
    } catch (error) {
      this.closeAfterError(error);
    }
  }

  #handleFrame(frame) {
    const handle = () => handleFrame(this.#context, this.#session, frame);
    // Pings wait for their batch, and an accept must not wait behind them.
    if (frame.type === 'pings.send') return handle();
    const result = this.#frameQueue.then(handle);
    this.#frameQueue = result.catch(() => {});
    return result;
  }

  async #receiveFrame(buffer) {
    // ws emits messages until the peer confirms the close, also after a session has ended.
    if (this.#socket.readyState !== this.#socket.OPEN) return;
    let frame;
    try {
      frame = parseFrame(buffer);
      await this.#context.attemptLimits.consume('socketFrame', this.driverId);
      const reply = await this.#handleFrame(frame);
      if (reply) this.#sendFrame(reply);
    } catch (error) {
      const refusal = toRefusal(error, this.#context.logger.child({ driverId: this.driverId }));
      const body = renderInLanguage(this.language, () => refusal.toJSON());
      this.#sendFrame({ type: 'error', data: { ...body, ...getCorrelationIds(frame) } });
    }
  }
}
