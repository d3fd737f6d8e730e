import { once } from 'node:events';
import { createServer } from 'node:http';
import { Refusal } from '@flagfall/rules/refusals.js';
import { createHttpApp } from '@flagfall/server/api/http/createHttpApp.js';
import { routes } from '@flagfall/server/api/routes.js';
import { startScheduler } from '@flagfall/server/infrastructure/tasks/scheduler.js';
import '@flagfall/server/infrastructure/texts.js';
import { createDevSettings, LOOPBACK_HOST } from '../settings.js';
import { createCannedAccounts } from './cannedData.js';
import { startFakeSocket } from './fakeSocket.js';
import { createFaults } from './faults.js';
import { describeAccount, FRAME_HANDLERS, ROUTE_HANDLERS } from './handlers.js';
import { fillDefaults } from './schemaDefaults.js';
import { runScriptStep } from './script.js';
import { FAKE_CITY } from './trips.js';

const NETWORK = { status: 'ok', city: FAKE_CITY, cities: [FAKE_CITY], isSmsEnabled: true };
const CANNED_FILE = { fileName: 'sample.csv', contentType: 'text/csv', content: 'Date,Amount' };

export function getCallName({ method, path }) {
  return `${method.toUpperCase()} ${path}`;
}

/** Runs the call's handler, if it has one, and answers with what the route's schema declares. */
async function answerCall(context, route, { token, ...input }) {
  const { accounts, bookedTrips, clock, faults } = context;
  const call = getCallName(route);
  // Dispatch is exempt, so the simulation and the panel keep working under a fault.
  if (route.access !== 'dispatch') await faults.applyFault(call);
  const account = accounts.find((candidate) => candidate.token === token);
  if (token && !account) throw new Refusal('signed_out');
  const trip = [...bookedTrips, ...(account?.trips ?? [])].find(
    ({ id }) => id === input.params?.id,
  );
  const now = clock.now().toISOString();
  const result = ROUTE_HANDLERS[call]?.({ ...input, account, trip, now }, context);
  if (route.fileTypes) return result ?? CANNED_FILE;
  const tripState = trip && { trip, messages: trip.messages, offers: trip.offers };
  const state = { ...NETWORK, ...(account && describeAccount(account)), ...tripState };
  return fillDefaults(route.response, { ...state, serverTime: now, ...result });
}

// The fake limits no attempts, and checks drivers' tokens itself.
const FAKE_ROUTES = routes.map(({ addressLimit, driverLimit, ...route }) => ({
  ...route,
  access: ['public', 'dispatch'].includes(route.access) ? route.access : 'token',
  handle: (context, input) => answerCall(context, route, input),
}));

/** Serves the API and its socket from memory, on a free loopback port. */
export async function startFakeApi({ clock, logger }) {
  const appCalls = routes.filter(({ access }) => access !== 'dispatch').map(getCallName);
  const faults = createFaults([...appCalls, ...Object.keys(FRAME_HANDLERS)]);
  const httpContext = { logger, settings: createDevSettings(), attemptLimits: { consume() {} } };
  const accounts = createCannedAccounts();
  const context = { ...httpContext, clock, faults, accounts, bookedTrips: [] };
  const httpServer = createServer(createHttpApp(context, FAKE_ROUTES));
  context.socket = startFakeSocket(context, httpServer);
  await once(httpServer.listen(0, LOOPBACK_HOST), 'listening');
  const scriptLoop = startScheduler(context, [{ run: runScriptStep, intervalMs: 200 }]);

  async function stop() {
    // Releases the delayed calls.
    faults.clearFaults();
    context.socket.stop();
    httpServer.close().closeAllConnections();
    await scriptLoop.stop();
  }
  return { url: `http://${LOOPBACK_HOST}:${httpServer.address().port}`, faults, stop };
}
