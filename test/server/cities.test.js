import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CITY } from '@flagfall/dev/seed/network.js';
import { createCity, registerDriver } from '../support/drivers.js';
import { startSharedTestServer } from '../support/testServer.js';

const server = await startSharedTestServer();

function changeCurrency(cityId, currency) {
  return server.dispatchApi.put(`/dispatch/cities/${cityId}`, { ...CITY, currency });
}

test('an abbreviation is refused as a time zone', async () => {
  await assert.rejects(createCity(server, { timeZone: 'EST' }), {
    code: 'invalid_input',
    details: { fields: { timeZone: 'Expected a zone such as America/Montevideo.' } },
  });
});

test('a time zone that Node knows and PostgreSQL does not is refused', async () => {
  await assert.rejects(createCity(server, { timeZone: 'US/Pacific-New' }), {
    code: 'invalid_input',
    message: /PostgreSQL does not know the zone US\/Pacific-New/,
  });
});

test('the currency of a city without drivers or trips can change', async () => {
  const { city } = await changeCurrency(await createCity(server), 'JPY');

  assert.deepEqual([city.currency, city.currencyDecimals], ['JPY', 0]);
});

test('the currency of a city with a driver is locked', async () => {
  const cityId = await createCity(server);
  await registerDriver(server, { city: cityId });

  await assert.rejects(changeCurrency(cityId, 'JPY'), { code: 'currency_locked' });
});
