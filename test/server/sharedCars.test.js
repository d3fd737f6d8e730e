import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createApprovedDriver, createOnlineDriver } from '../support/drivers.js';
import { startSharedTestServer } from '../support/testServer.js';
import { createAssignedRide, createOfferedRide, getDispatchView } from '../support/trips.js';

const server = await startSharedTestServer();

function createDriverOfSameCar({ profile: { city, vehicle } }) {
  return createApprovedDriver(server, { city, vehicle });
}

function listOnlineStates(drivers) {
  return Promise.all(drivers.map(async ({ api }) => (await api.get('/me')).driver.onlineState));
}

test('going online takes the car over from an idle driver, who is told', async () => {
  const dayDriver = await createOnlineDriver(server);
  const nightDriver = await createDriverOfSameCar(dayDriver);

  await nightDriver.api.post('/shifts');

  assert.deepEqual(await listOnlineStates([dayDriver, nightDriver]), ['offline', 'online']);
  await dayDriver.socket.takeFrame('notification.new', ({ body }) => body.includes('your car'));
});

test('a takeover withdraws the pending offer, so it does not count as declined', async () => {
  const { driver, trip } = await createOfferedRide(server);

  await (await createDriverOfSameCar(driver)).api.post('/shifts');

  assert.equal((await getDispatchView(server, trip)).offers[0].response, 'withdrawn');
});

test('a car on a trip cannot be taken over', async () => {
  const { driver } = await createAssignedRide(server);
  const nightDriver = await createDriverOfSameCar(driver);

  await assert.rejects(nightDriver.api.post('/shifts'), { code: 'vehicle_in_use' });

  assert.deepEqual(await listOnlineStates([driver, nightDriver]), ['on_trip', 'offline']);
});

test('the same plate in another city is another car', async () => {
  const driver = await createOnlineDriver(server);

  const otherDriver = await createOnlineDriver(server, { vehicle: driver.profile.vehicle });

  assert.deepEqual(await listOnlineStates([driver, otherDriver]), ['online', 'online']);
});

test('of drivers who go online at once in one car, exactly one stays online', async () => {
  const firstDriver = await createApprovedDriver(server);
  const drivers = [firstDriver];
  while (drivers.length < 4) drivers.push(await createDriverOfSameCar(firstDriver));

  for (let round = 0; round < 5; round++) {
    await Promise.all(drivers.map(({ api }) => api.post('/shifts')));

    const states = await listOnlineStates(drivers);
    assert.deepEqual(states.sort(), ['offline', 'offline', 'offline', 'online']);
  }
});
