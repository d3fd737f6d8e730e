import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { getCallName } from '@flagfall/dev/fake/fakeApi.js';
import { CITY_ID, LOGINS } from '@flagfall/dev/seed/network.js';
import { SAMPLE_DOCUMENTS } from '@flagfall/dev/seed/sampleDocuments.js';
import { routes } from '@flagfall/server/api/routes.js';
import { messageSchema } from '@flagfall/server/features/chat/schemas.js';
import { offerSchema } from '@flagfall/server/features/matching/schemas.js';
import { notificationSchema } from '@flagfall/server/features/notifications/schemas.js';
import { tripSchema } from '@flagfall/server/features/trips/schemas.js';
import { createProfile, createUploadForm } from '../support/drivers.js';
import { goOnlineOnFake, startTestFake } from '../support/testFake.js';
import { ORIGIN } from '../support/tracks.js';
import {
  createArrivedRide,
  createAssignedRide,
  createCompletedRide,
  createOfferedRide,
  createStartedRide,
} from '../support/trips.js';

const APP_ROUTES = routes.filter(({ access }) => access !== 'dispatch');
const { email: identifier, password, vehicle } = LOGINS.experienced;
const { registration } = SAMPLE_DOCUMENTS;

async function requestCode(fake, api, path) {
  await api.post(path, { identifier });
  return /\d{6}/.exec(fake.inbox.messages[0].text)[0];
}

function createTripSample(createRide, otherFields) {
  return async (fake, driver) => {
    const { id, pin } = (await createRide(fake, { driver })).trip;
    const fields = { ...ORIGIN, pin, stop: 'drop', reason: 'Flat tyre', note: 'A bag was left' };
    return {
      params: { id },
      data: { ...fields, ...otherFields, actionId: randomUUID(), at: fake.clock.now() },
    };
  };
}

// Each prepares a valid request as {params, data}. A call that is not listed takes no input.
const SAMPLES = {
  'POST /sessions': () => ({ data: { identifier, password } }),
  'POST /error-reports': () => ({ data: { reports: [] } }),
  'POST /codes': () => ({ data: { identifier } }),
  'POST /password-resets': async (fake) => ({
    data: { identifier, password, code: await requestCode(fake, fake.publicApi, '/codes') },
  }),
  'PUT /me/password': () => ({ data: { password, newPassword: 'correct horse' } }),
  'POST /me/contacts/:channel/codes': () => ({ params: { channel: 'phone' } }),
  'POST /me/contacts/:channel/confirmation': async (fake, { api }) => ({
    params: { channel: 'phone' },
    data: { code: await requestCode(fake, api, '/me/contacts/phone/codes') },
  }),
  'POST /drivers': () => ({
    data: createUploadForm(SAMPLE_DOCUMENTS, { profile: createProfile({ city: CITY_ID }) }),
  }),
  'PATCH /me': () => ({ data: { alertSettings: { offer: false } } }),
  'PUT /me/details': () => ({ data: createProfile({ password }) }),
  'PUT /me/vehicle': () => ({ data: createUploadForm({ registration }, { vehicle }) }),
  'PUT /me/documents/:type': () => ({
    params: { type: 'registration' },
    data: createUploadForm({ file: registration }),
  }),
  'GET /documents/:id/file': async (fake, { api }) => ({
    params: (await api.get('/me')).documents[0],
  }),
  'POST /shifts/last-ride': async (fake, { api }) => ({
    data: { shiftId: (await api.get('/me')).shift.id, isLastRide: true },
  }),
  'POST /sos': (fake) => ({ data: { actionId: randomUUID(), at: fake.clock.now() } }),
  'POST /pings': (fake) => ({ data: { pings: [{ ...ORIGIN, recordedAt: fake.clock.now() }] } }),
  'GET /offers/:id': async (fake, driver) => ({
    params: (await createOfferedRide(fake, { driver })).offer,
  }),
  'POST /trips/:id/arrive': createTripSample(createAssignedRide),
  'POST /trips/:id/cancel': createTripSample(createAssignedRide),
  'POST /trips/:id/route': createTripSample(createAssignedRide),
  'POST /trips/:id/start': createTripSample(createArrivedRide),
  'POST /trips/:id/start-here': createTripSample(createAssignedRide),
  'POST /trips/:id/abandon': createTripSample(createArrivedRide),
  'POST /trips/:id/set-extras': createTripSample(createStartedRide, { extras: [] }),
  'POST /trips/:id/change-destination': createTripSample(createStartedRide, { address: 'Airport' }),
  'POST /trips/:id/complete': createTripSample(createStartedRide),
  'POST /trips/:id/collect-cash': createTripSample(createCompletedRide),
  'POST /trips/:id/report-unpaid': createTripSample(createCompletedRide),
  'POST /trips/:id/report-problem': createTripSample(createCompletedRide),
  'GET /trips/:id': createTripSample(createCompletedRide),
  'GET /trips/:id/pings': createTripSample(createCompletedRide),
  'GET /trips/:id/messages': async (fake, { api }) => ({
    params: (await api.get('/trips')).trips[0],
  }),
  'PUT /payout-method': () => ({
    data: { holderName: 'Ana Torres', kind: 'wallet', accountRef: 'ana@wallet', password },
  }),
  'POST /payouts': () => ({ data: { actionId: randomUUID() } }),
};

/** Parsing strips undeclared properties, so this also fails on a leaked PIN or password. */
function assertFitsSchema(value, schema) {
  assert.deepEqual(value, schema.parse(value));
}

test('the fake handles every route that the app can call', async (testContext) => {
  const { faults } = await startTestFake(testContext);

  const missingCalls = APP_ROUTES.map(getCallName).filter((call) => !faults.calls.includes(call));

  assert.deepEqual(missingCalls, []);
});

describe('the fake’s answer fits the real schema', { concurrency: 4 }, () => {
  for (const route of APP_ROUTES) {
    test(getCallName(route), async (testContext) => {
      const fake = await startTestFake(testContext);
      const driver = await goOnlineOnFake(fake);
      const { params, data } = (await SAMPLES[getCallName(route)]?.(fake, driver)) ?? {};
      const url = route.path.replace(/:(\w+)/g, (match, name) => params[name]);

      const answer = await driver.api.request({ method: route.method, url, data });

      if (route.fileTypes) assert.ok(answer.length > 0);
      else assertFitsSchema(answer, route.response);
    });
  }
});

test('the fake’s frames fit the real schemas', async (testContext) => {
  const fake = await startTestFake(testContext);
  const driver = await goOnlineOnFake(fake);
  const { trip, offer } = await createOfferedRide(fake, { driver });
  const { sendFrame, takeFrame } = driver.socket;

  sendFrame('offer.accept', { offerId: offer.id });
  const assignedTrip = await takeFrame('trip.updated');
  sendFrame('message.send', { id: randomUUID(), tripId: trip.id, body: 'On my way' });
  await fake.dispatchApi.post(`/dispatch/trips/${trip.id}/messages`, { body: 'Thanks' });

  assertFitsSchema(offer, offerSchema);
  assertFitsSchema(assignedTrip, tripSchema);
  assertFitsSchema(await takeFrame('message.ack'), messageSchema);
  assertFitsSchema(await takeFrame('message.new'), messageSchema);
  assertFitsSchema(await takeFrame('notification.new'), notificationSchema);
});
