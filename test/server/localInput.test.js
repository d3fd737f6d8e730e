import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createCity, createProfile, registerDriver } from '../support/drivers.js';
import { startSharedTestServer } from '../support/testServer.js';

const server = await startSharedTestServer();
const argentineCity = await createCity(server, { country: 'AR' });

const ARGENTINE_SPELLINGS = [
  { phone: '+54 9 11 5555-0142', identifier: '11 5555-0142' },
  { phone: '+54 9 11 5555-0143', identifier: '+54 11 5555-0143' },
  { phone: '011 15 5555-0144', identifier: '011 5555-0144' },
  { phone: '11 5555-0145', identifier: '+54 9 11 5555-0145' },
];

for (const { phone, identifier } of ARGENTINE_SPELLINGS) {
  test(`"${identifier}" signs in to the account made with "${phone}"`, async () => {
    const { id, profile } = await registerDriver(server, { city: argentineCity, phone });

    const credentials = { identifier, password: profile.password };

    assert.equal((await server.publicApi.post('/sessions', credentials)).driver.id, id);
  });
}

test('a plate with letters beyond A to Z is stored', async () => {
  const vehicle = { ...createProfile().vehicle, plate: 'GÖ-TX 482' };

  const { api } = await registerDriver(server, { vehicle });

  assert.equal((await api.get('/me')).vehicle.plate, 'GÖTX482');
});

test('a city can use a currency as recent as XCG', async () => {
  const cityId = await createCity(server, { currency: 'XCG' });

  const { cities } = await server.publicApi.get('/cities');

  assert.equal(cities.find(({ id }) => id === cityId).currencyDecimals, 2);
});
