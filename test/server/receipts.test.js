import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CITY } from '@flagfall/dev/seed/network.js';
import { upsertVehicle } from '@flagfall/server/features/drivers/queries.js';
import { createCity } from '../support/drivers.js';
import { startSharedTestServer } from '../support/testServer.js';
import { createCompletedRide } from '../support/trips.js';

const server = await startSharedTestServer();

test('a trip keeps the car that drove it', async () => {
  const { driver, trip } = await createCompletedRide(server);
  const { vehicle } = await driver.api.get('/me');
  await upsertVehicle(server.db, driver.id, { ...vehicle, make: 'Fiat', plate: 'NEW1234' });

  const detail = await driver.api.get(`/trips/${trip.id}`);

  const { make, model, colour, plate } = vehicle;
  assert.deepEqual(detail.trip.vehicle, { make, model, colour, plate });
});

test('a city that is saved without `networkName` keeps it', async () => {
  const cityId = await createCity(server, { networkName: 'Radio Taxi Sur' });
  const body = { ...CITY, networkName: undefined };

  const { city } = await server.dispatchApi.put(`/dispatch/cities/${cityId}`, body);

  assert.equal(city.networkName, 'Radio Taxi Sur');
});
