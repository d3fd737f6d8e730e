import { createErrorHandler } from '@flagfall/server/api/http/errors.js';
import { createLogger } from '@flagfall/server/infrastructure/logger.js';
import express from 'express';
import { createTokenClient } from '../apiClient.js';
import { createControlRouter } from '../gateway/controlRouter.js';
import { startGateway } from '../gateway/gateway.js';
import { START_POSITION } from '../seed/network.js';
import { DEV_DISPATCH_API_KEY } from '../settings.js';
import { createCar } from '../simulation/car.js';
import { createRunningClock } from '../simulation/clock.js';
import { createDispatcher } from '../simulation/dispatcher.js';
import { startFakeApi } from './fakeApi.js';

const inbox = { messages: [{ channel: 'sms', text: 'Any code works, such as 123456.' }] };

function createFaultRouter({ calls, listFaults, setFault }, logger) {
  return express
    .Router()
    .get('/faults', (request, response) => response.json({ calls, faults: listFaults() }))
    .put('/faults', ({ body }, response) => response.json(setFault(body?.call, body)))
    .use(createErrorHandler(logger));
}

/** The counterpart of `startDevStack` with the in-memory fake in place of the server. */
export async function startFakeStack({ gatewayPort = 0, appHandler }) {
  const clock = createRunningClock();
  const logger = createLogger({ level: 'warn' });
  const api = await startFakeApi({ clock, logger });
  const { url: apiUrl, faults } = api;
  const dispatchApi = createTokenClient(apiUrl, DEV_DISPATCH_API_KEY);
  const car = createCar(START_POSITION);
  const dispatcher = createDispatcher({ dispatchApi, car, clock, logger });

  // No rival is needed: the desk's command goes on to cancel the trip, which withdraws the offer.
  const giveRideToRival = () => gateway.updateDevice({ isOfferExpiryDelayed: true });
  const controlRouter = express
    .Router()
    .use(createFaultRouter(faults, logger))
    .use(createControlRouter({ dispatchApi, dispatcher, car, inbox, giveRideToRival }));
  const gateway = await startGateway({
    port: gatewayPort,
    apiUrl,
    car,
    controlRouter,
    appHandler,
    deskPage: 'fakePanel.html',
  });

  async function stop() {
    await dispatcher.stop();
    gateway.stop();
    await api.stop();
  }
  return { apiUrl, car, clock, dispatchApi, dispatcher, faults, gateway, inbox, stop };
}
