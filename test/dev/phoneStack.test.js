import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { createTokenClient } from '@flagfall/dev/apiClient.js';
import { startDevStack } from '@flagfall/dev/devStack.js';
import { selectLanAddress } from '@flagfall/dev/lanAddress.js';
import { CITY, CITY_ID } from '@flagfall/dev/seed/network.js';
import { getDistanceM, getPickup } from '@flagfall/rules/geo.js';
import { createTestDatabase } from '../support/database.js';
import { createApprovedDriver, sendPosition } from '../support/drivers.js';

const OSLO = { lat: 59.9139, lng: 10.7522 };

let database;
let stack;

before(async () => {
  database = await createTestDatabase();
  stack = await startDevStack({
    serverSettings: { databaseUrl: database.url },
    appHandler: (request, response) => response.end(),
    hasRealGps: true,
  });
  await stack.dispatchApi.put(`/dispatch/cities/${CITY_ID}`, CITY);
});
after(async () => {
  await stack.stop();
  await database.drop();
});

function createInterfaces(...addresses) {
  return { eth0: ['127.0.0.1', ...addresses].map((address) => ({ family: 'IPv4', address })) };
}

test('booking before any phone is online names the cause', async () => {
  await assert.rejects(stack.dispatcher.bookRide('cash'), /no online driver/);
});

test('a phone far from Montevideo is offered a pickup 100 m away', async () => {
  const server = { ...stack, url: stack.apiUrl, publicApi: createTokenClient(stack.apiUrl) };
  const driver = await createApprovedDriver(server, { city: CITY_ID });
  await driver.api.post('/shifts');
  await sendPosition(server, driver, OSLO);

  await stack.dispatcher.bookRide('cash');

  const { offer } = await driver.api.get('/me');
  assert.equal(Math.round(getDistanceM(OSLO, getPickup(offer))), 100);
});

test('the only private address is selected', () => {
  assert.equal(selectLanAddress(createInterfaces('203.0.113.5', '192.168.1.20')), '192.168.1.20');
});

test('a public address is not selected', () => {
  assert.throws(() => selectLanAddress(createInterfaces('203.0.113.5')), /Set DEV_HOST/);
});

test('several private addresses need DEV_HOST', () => {
  const interfaces = createInterfaces('172.17.0.1', '192.168.1.20');
  assert.throws(() => selectLanAddress(interfaces), /172\.17\.0\.1, 192\.168\.1\.20/);
  assert.equal(selectLanAddress(interfaces, '192.168.1.20'), '192.168.1.20');
});
