import { randomUUID } from 'node:crypto';
import { createTokenClient } from '@flagfall/dev/apiClient.js';
import { CITY } from '@flagfall/dev/seed/network.js';
import { SAMPLE_DOCUMENTS } from '@flagfall/dev/seed/sampleDocuments.js';
import { openTestSocket } from './testSocket.js';
import { ORIGIN } from './tracks.js';

// `server` is {url, clock, publicApi, dispatchApi}. A test driver is {id, token, profile, api}.

let profileCount = 0;

/** Creates a city with rates of 50 base, 12 per km and 2 per minute, and returns its id. */
export async function createCity(server, overrides) {
  const { city } = await server.dispatchApi.put(`/dispatch/cities/${randomUUID()}`, {
    ...CITY,
    ...overrides,
  });
  return city.id;
}

export function createProfile(overrides) {
  profileCount += 1;
  return {
    fullName: 'Ana Torres',
    phone: `+59891${String(profileCount).padStart(6, '0')}`,
    email: `driver${profileCount}@example.com`,
    password: 'correct horse battery',
    vehicle: {
      make: 'Kia',
      model: 'Rio',
      year: 2020,
      colour: 'Blue',
      plate: `TST${profileCount}`,
      seats: 4,
    },
    ...overrides,
  };
}

/** `files` maps field names to buffers. */
export function createUploadForm(files, jsonFields = {}) {
  const form = new FormData();
  for (const [name, value] of Object.entries(jsonFields)) form.append(name, JSON.stringify(value));
  for (const [name, content] of Object.entries(files)) {
    form.append(name, new Blob([content], { type: 'image/jpeg' }), `${name}.jpg`);
  }
  return form;
}

/** Registers a driver, in a new city unless `city` is given. */
export async function registerDriver(server, { files, ...overrides } = {}) {
  const profile = createProfile({
    ...overrides,
    city: overrides.city ?? (await createCity(server)),
  });
  const form = createUploadForm({ ...SAMPLE_DOCUMENTS, ...files }, { profile });
  const { token, driver } = await server.publicApi.post('/drivers', form);
  return { id: driver.id, token, profile, api: createTokenClient(server.url, token) };
}

export async function approveDriver(server, driver) {
  for (const { id } of (await driver.api.get('/me')).documents) {
    await server.dispatchApi.patch(`/dispatch/documents/${id}`, { state: 'approved' });
  }
  await server.dispatchApi.patch(`/dispatch/drivers/${driver.id}`, { status: 'approved' });
}

export async function createApprovedDriver(server, overrides) {
  const driver = await registerDriver(server, overrides);
  await approveDriver(server, driver);
  return driver;
}

export function sendPosition(server, driver, position) {
  return driver.api.post('/pings', { pings: [{ ...position, recordedAt: server.clock.now() }] });
}

/** Returns an approved driver who is online at `position`, with an open `socket`. */
export async function createOnlineDriver(server, { position = ORIGIN, ...overrides } = {}) {
  const driver = await createApprovedDriver(server, overrides);
  await driver.api.post('/shifts');
  await sendPosition(server, driver, position);
  return { ...driver, socket: await openTestSocket(server.url, driver.token) };
}
