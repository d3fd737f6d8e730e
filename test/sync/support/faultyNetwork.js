import { once } from 'node:events';
import { createServer, request as sendRequest } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { LOOPBACK_HOST } from '@flagfall/dev/settings.js';
import { SOCKET_PATH } from '@flagfall/rules/protocol.js';
import { Refusal } from '@flagfall/rules/refusals.js';
import { WebSocket } from 'ws';

function createRefusalReply(code) {
  const error = new Refusal(code);
  return { status: error.status, body: JSON.stringify({ error }) };
}

/** A fault takes `forward`, which calls the server, and returns {status, body}, or null to drop. */
export const FAULTS = {
  droppedRequest: () => null,
  lostResponse: (forward) => forward().then(() => null),
  truncatedResponse: (forward) => forward().then((reply) => ({ ...reply, body: '{"tr' })),
  rateLimit: () => createRefusalReply('rate_limited'),
  serverError: () => createRefusalReply('unavailable'),
  proxyErrorPage: () => ({ status: 403, body: '<h1>Forbidden</h1>' }),
  captivePortal: () => ({ status: 200, body: '<h1>Sign in to Wi-Fi</h1>' }),
};

// These frames are recorded, and get their faults, as the HTTP requests that they replace.
const HTTP_EQUIVALENTS = {
  'pings.send': ({ pings, isUrgent }) => ({ path: '/pings', body: { pings, isUrgent } }),
  'trip.action': ({ type, tripId, body }) => ({ path: `/trips/${tripId}/${type}`, body }),
};

/** Starts a loopback proxy between one phone and the test `server`. */
export async function startFaultyNetwork(server) {
  const sockets = new Set();
  const listeners = new Set();

  async function forwardRequest({ method, url, headers }, body) {
    const request = sendRequest(server.url + url, { method, headers }).end(body);
    const [response] = await once(request, 'response');
    return { status: response.statusCode, body: await readText(response) };
  }

  async function getReply(request) {
    const body = await readText(request);
    if (!network.hasSignal) return null;
    network.requests.push({ path: request.url, body: body && JSON.parse(body) });
    const forward = () => forwardRequest(request, body);
    const fault = network.pickFault(request.url);
    return fault ? fault(forward) : forward();
  }

  const proxy = createServer({ keepAliveTimeout: 0 }, async (request, response) => {
    const reply = await getReply(request).catch(() => null);
    if (reply && network.hasSignal) response.writeHead(reply.status).end(reply.body);
    else response.destroy();
  });
  await once(proxy.listen(0, LOOPBACK_HOST), 'listening');

  class FaultyWebSocket extends WebSocket {
    #replyResolvers = new Map();

    send(text) {
      const { type, data } = JSON.parse(text);
      if (network.isFrameLost(type)) return;
      if (HTTP_EQUIVALENTS[type]) this.#sendRequest(text, data.id, HTTP_EQUIVALENTS[type](data));
      else super.send(text);
    }

    /** A fault that drops or alters the reply gives an error frame. */
    async #sendRequest(text, id, request) {
      network.requests.push(request);
      const fault = network.pickFault(request.path);
      if (!fault) return super.send(text);
      const forward = () => {
        super.send(text);
        return new Promise((resolve) => this.#replyResolvers.set(id, resolve));
      };
      const reply = await fault(forward);
      const errorFrame = JSON.stringify({ type: 'error', data: { id, code: 'unavailable' } });
      super.emit('message', Buffer.isBuffer(reply) ? reply : Buffer.from(errorFrame), false);
    }

    emit(eventName, ...args) {
      if (eventName !== 'message') return super.emit(eventName, ...args);
      const { type, data } = JSON.parse(args[0]);
      if (this.#replyResolvers.has(data.id)) return this.#replyResolvers.get(data.id)(args[0]);
      return !network.isFrameLost(type) && super.emit(eventName, ...args);
    }
  }

  const network = {
    url: `http://${LOOPBACK_HOST}:${proxy.address().port}`,
    hasSignal: true,
    requests: [],
    /** Takes a request's path, and may return a fault. */
    pickFault: () => null,
    /** Takes the type of a frame in either direction. */
    isFrameLost: () => false,

    /** Applies `fault` to the next request whose path ends with `pathSuffix`. */
    failNextRequest(pathSuffix, fault) {
      const faults = [fault];
      network.pickFault = (path) => path.endsWith(pathSuffix) && faults.pop();
    },

    createWebSocket(url, token) {
      if (!network.hasSignal) throw new Error('Network is unreachable');
      const headers = { Authorization: `Bearer ${token}` };
      const socket = new FaultyWebSocket(server.url + SOCKET_PATH, { headers });
      sockets.add(socket);
      return socket.on('error', () => {}).on('close', () => sockets.delete(socket));
    },

    /** The server's heartbeats follow real time, so a test that moves the clock supplies one. */
    deliverHeartbeat() {
      const frame = JSON.stringify({ type: 'heartbeat', data: { serverTime: server.clock.now() } });
      for (const socket of sockets) {
        if (socket.readyState === WebSocket.OPEN) socket.emit('message', Buffer.from(frame), false);
      }
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    setSignal(hasSignal) {
      network.hasSignal = hasSignal;
      if (!hasSignal) sockets.forEach((socket) => socket.terminate());
      listeners.forEach((listener) => listener(hasSignal));
    },

    stop() {
      proxy.close();
      proxy.closeAllConnections();
    },
  };
  return network;
}
