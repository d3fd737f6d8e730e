import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import express from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';
import { LOOPBACK_HOST } from '../settings.js';
import { getStreetData } from '../streets/streetData.js';
import { createSocketRelay } from './socketRelay.js';

const DESK_DIRECTORY = fileURLToPath(new URL('../desk', import.meta.url));
const BLANK_MAP = { streets: [], parks: [], districts: [] };
const { resolve } = createRequire(import.meta.url);

function createDeskRouter(deskPage) {
  return express
    .Router()
    .use('/vendor/htm', express.static(path.dirname(resolve('htm/preact'))))
    .use('/vendor/barlow', express.static(path.dirname(resolve('@expo-google-fonts/barlow'))))
    .use(express.static(DESK_DIRECTORY, { index: deskPage }));
}

/**
 * Serves, from one origin, the app (`appHandler`), the API under /api, the desk, and the state of
 * the simulated phone. `device.signal` is 'on', 'off', or 'stalled': open but passing nothing.
 * `deskPage` is the file in dev/desk that /desk/ opens.
 */
export async function startGateway({
  port,
  apiUrl,
  car,
  controlRouter,
  appHandler,
  deskPage = 'index.html',
}) {
  const device = {
    signal: 'on',
    isOfferExpiryDelayed: false,
    hasGps: true,
    hasStreetMap: true,
    locationPermission: 'undetermined',
    alertPermission: 'granted',
  };
  const relay = createSocketRelay(apiUrl, device);
  const apiProxy = createProxyMiddleware({ target: apiUrl });
  let requestHold = Promise.resolve();

  function updateDevice(changes) {
    Object.assign(device, changes);
    if (device.signal === 'off') relay.dropConnections();
    if (device.signal === 'stalled') relay.stallConnections();
  }

  function passIfConnected(tcpSocket, pass) {
    if (device.signal === 'on') pass();
    if (device.signal === 'off') tcpSocket.destroy();
  }

  const app = express();
  app.use('/api', async (request, response, next) => {
    await requestHold;
    passIfConnected(request.socket, () => apiProxy(request, response, next));
  });
  app.use('/desk', createDeskRouter(deskPage));
  app.use('/dev', express.json());
  app.get('/dev/streets', (request, response) =>
    response.json(device.hasStreetMap ? { ...getStreetData(), addresses: undefined } : BLANK_MAP),
  );
  app.get('/dev/device', (request, response) => response.json({ ...device, fix: car.getFix() }));
  app.patch('/dev/device', (request, response) => {
    updateDevice(request.body);
    response.json(device);
  });
  app.put('/dev/car/destination', (request, response) => {
    car.driveTo(request.body);
    response.json({});
  });
  app.use('/dev', controlRouter);
  app.use(appHandler);

  const server = app.listen(port, LOOPBACK_HOST);
  const tcpSockets = new Set();
  server.on('connection', (tcpSocket) => {
    tcpSockets.add(tcpSocket);
    tcpSocket
      .on('error', () => tcpSocket.destroy())
      .on('close', () => tcpSockets.delete(tcpSocket));
  });
  server.on('upgrade', (request, tcpSocket, head) => {
    if (request.url.startsWith('/api')) {
      passIfConnected(tcpSocket, () => relay.handleUpgrade(request, tcpSocket, head));
    } else appHandler.upgrade?.(request, tcpSocket, head);
  });
  await once(server, 'listening');

  return {
    url: `http://localhost:${server.address().port}`,
    updateDevice,
    /** Runs `work`, and delays the app's requests until it has resolved. */
    holdRequestsDuring: (work) => (requestHold = work()),
    getSocketCount: relay.getSocketCount,
    stop() {
      server.close();
      tcpSockets.forEach((tcpSocket) => tcpSocket.destroy());
    },
  };
}
