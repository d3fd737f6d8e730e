import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createTokenClient } from '@flagfall/dev/apiClient.js';
import { DEV_DISPATCH_API_KEY } from '@flagfall/dev/settings.js';
import { TRIP_ACTIONS } from '@flagfall/rules/tripActions.js';
import { routes } from '@flagfall/server/api/routes.js';
import { setStatus } from '../support/accounts.js';
import { createApprovedDriver, registerDriver } from '../support/drivers.js';
import { startSharedTestServer } from '../support/testServer.js';
import { openTestSocket } from '../support/testSocket.js';
import { ORIGIN } from '../support/tracks.js';
import { createAssignedRide, createCompletedRide } from '../support/trips.js';

const PUBLIC_ROUTES = [
  'GET /health',
  'GET /cities',
  'POST /sessions',
  'POST /codes',
  'POST /password-resets',
  'POST /drivers',
  'POST /error-reports',
];
// The status screen's routes, and those that drain a queue from before the restriction.
const RESTRICTED_DRIVER_ROUTES = [
  'GET /me',
  'PATCH /me',
  'DELETE /me',
  'DELETE /sessions/current',
  'PUT /me/details',
  'PUT /me/vehicle',
  'POST /me/application',
  'PUT /me/documents/:type',
  'GET /earnings',
  'GET /earnings/debt',
  'GET /earnings/statement',
  'GET /documents/:id/file',
  'GET /notifications',
  'GET /trips/:id',
  'POST /pings',
  'POST /sos',
  'POST /shifts/end',
  'POST /shifts/last-ride',
  ...Object.keys(TRIP_ACTIONS).map((type) => `POST /trips/:id/${type}`),
];

const server = await startSharedTestServer();
const { driver: owner, trip: completedTrip } = await createCompletedRide(server, {
  paymentMethod: 'online',
});
const { trip, offer } = await createAssignedRide(server, { driver: owner });
const { documents } = await owner.api.get('/me');
const ownerIdsByResource = { trips: trip.id, offers: offer.id, documents: documents[0].id };

const otherDriver = await createApprovedDriver(server, { city: owner.profile.city });
const signedOutDriver = await registerDriver(server);
await signedOutDriver.api.delete('/sessions/current');
const restrictedDrivers = await Promise.all(
  ['rejected', 'suspended'].map(async (status) => {
    const driver = await registerDriver(server);
    await setStatus(server, driver, status);
    return driver;
  }),
);

function getRouteName({ method, path }) {
  return `${method.toUpperCase()} ${path}`;
}

/** Calls `route` with the owner's ids, and a body that is valid for pings and every trip action. */
function callRoute(api, { method, path }) {
  const url = path
    .replace(/(\w+)\/:id/, (match, name) => `${name}/${ownerIdsByResource[name] ?? owner.id}`)
    .replace(':channel', 'email')
    .replace(':type', 'licence');
  const at = server.clock.now();
  const actionFields = {
    pin: trip.pin,
    reason: 'unsafe',
    note: 'A note',
    stop: 'pickup',
    extras: [],
  };
  const pings = [{ ...ORIGIN, recordedAt: at }];
  const data = {
    actionId: randomUUID(),
    at,
    ...ORIGIN,
    ...actionFields,
    address: 'Tres Cruces',
    pings,
  };
  return api.request({ method, url, data: method === 'get' ? undefined : data });
}

const privateRoutes = routes.filter((route) => !PUBLIC_ROUTES.includes(getRouteName(route)));
const dispatchRoutes = privateRoutes.filter(({ path }) => path.startsWith('/dispatch/'));
const driverRoutes = privateRoutes.filter((route) => !dispatchRoutes.includes(route));

const REFUSED_CALLERS = [
  {
    title: 'every private route refuses a missing token',
    apis: [server.publicApi],
    refusingRoutes: privateRoutes,
    expected: { status: 401 },
  },
  {
    title: 'every private route refuses an unknown or signed-out token',
    apis: [createTokenClient(server.url, 'unknown'), signedOutDriver.api],
    refusingRoutes: privateRoutes,
    expected: { status: 401 },
  },
  {
    title: 'every dispatch route refuses a driver’s token',
    apis: [owner.api],
    refusingRoutes: dispatchRoutes,
    expected: { status: 401 },
  },
  {
    title: 'every driver route but the document download refuses the dispatch key',
    apis: [server.dispatchApi],
    refusingRoutes: driverRoutes.filter(({ path }) => path !== '/documents/:id/file'),
    expected: { status: 401 },
  },
  {
    title: 'every driver route with an id refuses another driver’s id',
    apis: [otherDriver.api],
    refusingRoutes: driverRoutes.filter(({ path }) => path.includes(':id')),
    expected: { status: 404 },
  },
  {
    title: 'every route beyond the status screen refuses a rejected or suspended driver',
    apis: restrictedDrivers.map(({ api }) => api),
    refusingRoutes: driverRoutes.filter(
      (route) => !RESTRICTED_DRIVER_ROUTES.includes(getRouteName(route)),
    ),
    expected: { status: 403, code: 'account_restricted' },
  },
];

for (const { title, apis, refusingRoutes, expected } of REFUSED_CALLERS) {
  test(title, async () => {
    assert.ok(refusingRoutes.length > 0);
    for (const route of refusingRoutes) {
      for (const api of apis) {
        await assert.rejects(callRoute(api, route), expected, getRouteName(route));
      }
    }
  });
}

test('the ids that another driver is refused belong to records that their owner can read', async () => {
  for (const route of driverRoutes.filter(({ path }) => path.includes(':id'))) {
    const [, resource] = /(\w+)\/:id/.exec(route.path);
    assert.ok(ownerIdsByResource[resource], `ownerIdsByResource has no id for ${resource}`);
    if (route.method === 'get') await assert.doesNotReject(callRoute(owner.api, route));
  }
});

test('no list holds another driver’s records', async () => {
  const ownerIds = [owner.id, completedTrip.id, ...Object.values(ownerIdsByResource)];
  const listRoutes = driverRoutes.filter(
    ({ method, path }) => method === 'get' && !path.includes(':'),
  );

  for (const route of listRoutes) {
    const body = JSON.stringify(await callRoute(otherDriver.api, route));
    assert.doesNotMatch(body, new RegExp(ownerIds.join('|')), getRouteName(route));
  }
});

test('a driver cannot mark another driver’s notifications as read', async () => {
  const expected = await owner.api.get('/notifications');
  const ids = expected.notifications.map(({ id }) => id);
  assert.ok(ids.length > 0);

  await otherDriver.api.post('/notifications/read', { ids });

  assert.deepEqual(await owner.api.get('/notifications'), expected);
});

test('the socket refuses an empty token and the dispatch key', async () => {
  for (const token of ['', DEV_DISPATCH_API_KEY]) {
    await assert.rejects(openTestSocket(server.url, token), /401/);
  }
});
