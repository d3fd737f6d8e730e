import { SOCKET_PATH } from '@flagfall/rules/protocol.js';
import { WebSocket, WebSocketServer } from 'ws';

/**
 * Returns an upgrade handler that relays the browser's WebSocket to the API, as `device` allows.
 * A browser cannot set headers on a WebSocket, so it sends its token as the subprotocol.
 */
export function createSocketRelay(apiUrl, device) {
  const webSocketServer = new WebSocketServer({ noServer: true });
  // As after a carrier drops its NAT entry, these stay open and never pass a frame again.
  const stalledSockets = new WeakSet();

  function relayFrames(browserSocket, apiSocket) {
    const heldFrames = [];
    const isPassing = () => device.signal === 'on' && !stalledSockets.has(browserSocket);
    apiSocket.on('message', (buffer) => {
      const frame = buffer.toString();
      if (device.signal === 'off') browserSocket.terminate();
      if (!isPassing()) return;
      if (device.isOfferExpiryDelayed && JSON.parse(frame).type === 'offer.expired') {
        heldFrames.push(frame);
      } else browserSocket.send(frame);
      if (!device.isOfferExpiryDelayed) {
        heldFrames.splice(0).forEach((held) => browserSocket.send(held));
      }
    });
    browserSocket.on('message', (buffer) => {
      device.isOfferExpiryDelayed = false;
      if (isPassing()) apiSocket.send(buffer.toString());
    });
    apiSocket.on('ping', (payload) => isPassing() && browserSocket.ping(payload));
    browserSocket.on('pong', (payload) => isPassing() && apiSocket.pong(payload));
    apiSocket.on('close', () => browserSocket.close());
    browserSocket.on('error', () => browserSocket.terminate());
  }

  return {
    handleUpgrade(request, tcpSocket, head) {
      const headers = { Authorization: `Bearer ${request.headers['sec-websocket-protocol']}` };
      const apiSocket = new WebSocket(apiUrl + SOCKET_PATH, { headers, autoPong: false });
      apiSocket.on('error', () => tcpSocket.destroy());
      tcpSocket.on('close', () => apiSocket.terminate());
      apiSocket.on('open', () => {
        webSocketServer.handleUpgrade(request, tcpSocket, head, (socket) =>
          relayFrames(socket, apiSocket),
        );
      });
    },

    getSocketCount: () => webSocketServer.clients.size,
    dropConnections: () => webSocketServer.clients.forEach((socket) => socket.terminate()),
    stallConnections: () => webSocketServer.clients.forEach((socket) => stalledSockets.add(socket)),
  };
}
