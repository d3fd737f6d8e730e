import { findDriverPosition } from '@flagfall/server/features/pings/queries.js';
import { createMailer } from '@flagfall/server/infrastructure/gateways/mailer.js';
import { createLogger } from '@flagfall/server/infrastructure/logger.js';
import { startServer } from '@flagfall/server/startServer.js';
import { createTokenClient } from './apiClient.js';
import { createControlRouter } from './gateway/controlRouter.js';
import { startGateway } from './gateway/gateway.js';
import { START_POSITION } from './seed/network.js';
import { createDevSettings } from './settings.js';
import { createCar } from './simulation/car.js';
import { createRunningClock } from './simulation/clock.js';
import { createDispatcher } from './simulation/dispatcher.js';
import { startInbox } from './simulation/inbox.js';
import { acceptAsRival, takeOverCarAsRival } from './simulation/rival.js';
import { streetRouter } from './streets/streetRouter.js';

/**
 * Starts the real server among its stand-ins, and the gateway in front of it. With `hasRealGps`,
 * rides are booked near the driver's last ping instead of near the simulated car.
 */
export async function startDevStack({ serverSettings, gatewayPort = 0, appHandler, hasRealGps }) {
  const inbox = await startInbox();
  const clock = createRunningClock();
  const logger = createLogger({ level: 'warn' });
  const settings = createDevSettings({ ...serverSettings, smtpUrl: inbox.smtpUrl });
  const gateways = {
    mailer: createMailer(settings),
    smsGateway: inbox.smsGateway,
    router: streetRouter,
  };
  const server = await startServer({ settings, logger, clock, ...gateways });

  const apiUrl = `http://${settings.host}:${server.port}`;
  const dispatchApi = createTokenClient(apiUrl, settings.dispatchApiKey);
  const car = createCar(START_POSITION);
  const findPhonePosition = hasRealGps
    ? (driverId) => findDriverPosition(server.context.db, driverId)
    : null;
  const dispatcher = createDispatcher({ dispatchApi, car, clock, logger, findPhonePosition });
  const controlRouter = createControlRouter({
    dispatchApi,
    dispatcher,
    car,
    inbox,
    giveRideToRival,
    takeOverCar: (driverId) => takeOverCarAsRival({ apiUrl, db: server.context.db }, driverId),
  });
  const gateway = await startGateway({ port: gatewayPort, apiUrl, car, controlRouter, appHandler });

  /** The phone hears of it only after its next frame, so the driver can still tap Accept. */
  function giveRideToRival(trip) {
    dispatcher.rivalTripId = trip.id;
    gateway.updateDevice({ isOfferExpiryDelayed: true });
    return acceptAsRival(apiUrl, trip);
  }

  return {
    apiUrl,
    car,
    clock,
    dispatchApi,
    dispatcher,
    gateway,
    giveRideToRival,
    inbox,
    server,

    async stop() {
      await dispatcher.stop();
      gateway.stop();
      await Promise.all([server.stop(), inbox.stop()]);
    },
  };
}
