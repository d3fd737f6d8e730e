import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { CITY } from '@flagfall/dev/seed/network.js';
import { getDropOff, getPickup } from '@flagfall/rules/geo.js';
import { routes } from '@flagfall/server/api/routes.js';
import { createCity } from '../support/drivers.js';
import { startSharedTestServer } from '../support/testServer.js';
import { bookTrip, createBookingBody } from '../support/trips.js';

const server = await startSharedTestServer();

/** Resolves to the names of the fields that `request` is refused for. */
function listRefusedNames(request) {
  return request.then(
    () => [],
    ({ details }) => Object.keys(details.fields ?? {}),
  );
}

const DISPATCH_CALLS = routes
  .filter(({ access }) => /dispatch/i.test(access))
  .map(({ method, path }) => ({ method, url: path.replace(/:\w+/g, randomUUID()) }));

test('every dispatch call refuses an unknown query parameter by name', async () => {
  for (const call of DISPATCH_CALLS) {
    const request = server.dispatchApi.request({ ...call, params: { form: '2027-01-01' } });

    assert.deepEqual(await listRefusedNames(request), ['form'], call.url);
  }
});

test('every dispatch write refuses an unknown field by name', async () => {
  for (const call of DISPATCH_CALLS.filter(({ method }) => method !== 'get')) {
    const request = server.dispatchApi.request({ ...call, data: { pickUpAt: 'noon' } });

    assert.deepEqual(await listRefusedNames(request), ['pickUpAt'], call.url);
  }
});

test('an unknown field of a nested object is refused by its path', async () => {
  const request = createCity(server, { rates: { ...CITY.rates, perHour: 9000 } });

  assert.deepEqual(await listRefusedNames(request), ['rates.perHour']);
});

test('an unknown field of an object in a list is refused by its path', async () => {
  const booking = createBookingBody({ city: await createCity(server) });
  const route = [getPickup(booking), { ...getDropOff(booking), altitude: 30 }];

  const request = bookTrip(server, { ...booking, route });

  assert.deepEqual(await listRefusedNames(request), ['route.1.altitude']);
});

test('a field named like an inherited property is unknown too', async () => {
  assert.deepEqual(await listRefusedNames(createCity(server, { valueOf: 1 })), ['valueOf']);
});

test('the members of a route’s [lng, lat] pairs are not unknown fields', async () => {
  const route = [
    [-56.188, -34.9035],
    [-56.0786, -34.9035],
  ];

  const trip = await bookTrip(server, { city: await createCity(server), route });

  assert.deepEqual(trip.route.coordinates, route);
});
