import { once } from 'node:events';
import { createServer } from 'node:http';
import { Refusal } from '@flagfall/rules/refusals.js';
import { createHttpApp } from '@flagfall/server/api/http/createHttpApp.js';
import { routes } from '@flagfall/server/api/routes.js';
import { startScheduler } from '@flagfall/server/infrastructure/tasks/scheduler.js';
import { createDevSettings, LOOPBACK_HOST } from '../settings.js';
import { createCannedDrivers } from './cannedData.js';
import { startFakeSocket } from './fakeSocket.js';
import { createFaults } from './faults.js';
import { DISPATCH_HANDLERS } from './handlers/dispatchHandlers.js';
import { EARNINGS_HANDLERS } from './handlers/earningsHandlers.js';
import { FRAME_HANDLERS } from './handlers/frameHandlers.js';
import { PROFILE_HANDLERS } from './handlers/profileHandlers.js';
import { SHIFT_HANDLERS } from './handlers/shiftHandlers.js';
import { SIGN_IN_HANDLERS } from './handlers/signInHandlers.js';
import { TRIP_HANDLERS } from './handlers/tripHandlers.js';
import { runScriptStep } from './script.js';

// A handler takes the input of the real route's `handle`, and `now` as an ISO string.
const APP_HANDLERS = {
  ...SIGN_IN_HANDLERS,
  ...PROFILE_HANDLERS,
  ...SHIFT_HANDLERS,
  ...TRIP_HANDLERS,
  ...EARNINGS_HANDLERS,
};

export function getCallName({ method, path }) {
  return `${method.toUpperCase()} ${path}`;
}

/** Returns the real definition of `call`, whose schemas check the fake's input and answers. */
function getRealRoute(call) {
  const route = routes.find((candidate) => getCallName(candidate) === call);
  if (!route) throw new Error(`The fake handles "${call}", which server/routes.js does not define`);
  return route;
}

function authenticateToken({ drivers }, token) {
  const driver = drivers.find((candidate) => candidate.token === token);
  if (!driver) throw new Refusal('signed_out');
  return driver;
}

function createAppRoute([call, handleCall]) {
  // The fake limits no attempts, and checks tokens itself.
  const { addressLimit, driverLimit, ...route } = getRealRoute(call);
  return {
    ...route,
    access: route.access === 'public' ? 'public' : 'token',
    async handle(context, { token, ...input }) {
      await context.faults.applyFault(call);
      const driver = token && authenticateToken(context, token);
      return handleCall(context, { ...input, driver, now: context.clock.now().toISOString() });
    },
  };
}

/** Faults do not apply here, so the simulation and the panel keep working under them. */
function createDispatchRoute([call, handleCall]) {
  return {
    ...getRealRoute(call),
    handle: (context, input) =>
      handleCall(context, { ...input, now: context.clock.now().toISOString() }),
  };
}

/** Serves the API and its socket from memory, on a free loopback port. */
export async function startFakeApi({ clock, logger }) {
  const context = {
    clock,
    logger,
    settings: createDevSettings(),
    attemptLimits: { consume: () => {} },
    faults: createFaults(Object.keys({ ...APP_HANDLERS, ...FRAME_HANDLERS })),
    drivers: createCannedDrivers(),
    bookedTrips: [],
    inbox: { messages: [] },
  };
  const fakeRoutes = [
    ...Object.entries(APP_HANDLERS).map(createAppRoute),
    ...Object.entries(DISPATCH_HANDLERS).map(createDispatchRoute),
  ];
  const httpServer = createServer(createHttpApp(context, fakeRoutes));
  context.socket = startFakeSocket(context, httpServer);
  await once(httpServer.listen(0, LOOPBACK_HOST), 'listening');
  const scriptLoop = startScheduler(context, [{ run: runScriptStep, intervalMs: 200 }]);

  return {
    url: `http://${LOOPBACK_HOST}:${httpServer.address().port}`,
    faults: context.faults,
    inbox: context.inbox,
    async stop() {
      // Releases the delayed calls and their timers.
      context.faults.clearFaults();
      context.socket.stop();
      httpServer.close().closeAllConnections();
      await scriptLoop.stop();
    },
  };
}
