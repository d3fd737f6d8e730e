import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '@flagfall/rules/time.js';
import { warnOfExpiringDocuments } from '@flagfall/server/features/documents/expiry.js';
import { endUnlicensedShifts } from '@flagfall/server/features/shifts/forcedOffline.js';
import { listDocuments, reviewDocument, uploadDocument } from '../support/accounts.js';
import { createPdf } from '../support/documentFiles.js';
import { createApprovedDriver, createOnlineDriver } from '../support/drivers.js';
import { startSharedTestServer } from '../support/testServer.js';
import { bookTrip, createStartedRide, getDispatchView, performAction } from '../support/trips.js';
import { waitUntil } from '../support/waitUntil.js';

// Noon in Montevideo, which is three hours behind UTC.
const START_TIME = '2027-01-13T15:00:00Z';
const TODAY = '2027-01-13';
const YESTERDAY = '2027-01-12';
const REJECTION = { state: 'rejected', rejectReason: 'The photo is blurred.' };

const server = await startSharedTestServer();
beforeEach(() => server.clock.setTime(START_TIME));

async function setLicenceExpiry(driver, expiresOn) {
  const [licence] = await listDocuments(driver, 'licence');
  return reviewDocument(server, licence, { state: 'approved', expiresOn });
}

async function createDriverWithRenewal() {
  const driver = await createApprovedDriver(server);
  const [licence] = await listDocuments(driver, 'licence');
  return { driver, licence, renewal: await uploadDocument(driver, 'licence', createPdf()) };
}

/** Runs the warning task as two processes would, and resolves to the warnings, oldest first. */
async function collectWarnings({ api }) {
  await Promise.all([1, 2].map(() => warnOfExpiringDocuments(server.context)));
  const { notifications } = await api.get('/notifications');
  return notifications.filter(({ title }) => title.includes('expire')).reverse();
}

test('a driver is warned once each at 30, 7 and 1 days, and on expiry', async () => {
  const driver = await createApprovedDriver(server);
  await setLicenceExpiry(driver, '2027-02-13');

  for (const dayCount of [0, 1, 1, 21, 1, 5, 1, 1, 1, 1]) {
    server.clock.advance(dayCount * DAY_MS);
    await collectWarnings(driver);
  }

  assert.deepEqual(
    (await collectWarnings(driver)).map(({ title }) => title),
    [
      'Driving licence expires in 30 days',
      'Driving licence expires in 7 days',
      'Driving licence expires tomorrow',
      'Driving licence has expired',
    ],
  );
});

test('a document that is past several thresholds gets one warning', async () => {
  const driver = await createApprovedDriver(server);

  await setLicenceExpiry(driver, '2027-01-16');

  const titles = (await collectWarnings(driver)).map(({ title }) => title);
  assert.deepEqual(titles, ['Driving licence expires in 3 days']);
});

test('a warning does not ask for a renewal that is already in review', async () => {
  const { driver } = await createDriverWithRenewal();

  await setLicenceExpiry(driver, TODAY);

  const [warning] = await collectWarnings(driver);
  assert.equal(warning.body, 'We’re reviewing your new one.');
});

test('a document blocks going online from the city’s midnight after its last day', async () => {
  const driver = await createApprovedDriver(server);
  await setLicenceExpiry(driver, TODAY);
  server.clock.setTime('2027-01-14T02:59:00Z');
  await driver.api.post('/shifts');
  await driver.api.post('/shifts/end');

  server.clock.advance(MINUTE_MS);

  await assert.rejects(driver.api.post('/shifts'), { code: 'document_expired' });
});

test('an online driver with an expired document gets no offer', async () => {
  const driver = await createOnlineDriver(server);
  await setLicenceExpiry(driver, YESTERDAY);

  const trip = await bookTrip(server, { city: driver.profile.city });

  assert.deepEqual((await getDispatchView(server, trip)).offers, []);
});

test('an expired document ends the shift only after the current trip', async () => {
  const ride = await createStartedRide(server);
  await setLicenceExpiry(ride.driver, YESTERDAY);

  await endUnlicensedShifts(server.context);
  const trip = await performAction(server, ride, 'complete');

  assert.equal(trip.status, 'completed');
  server.clock.advance(2 * MINUTE_MS);
  await waitUntil(async () => (await ride.driver.api.get('/me')).shift === null);
});

test('a renewal joins the review queue', async () => {
  const { renewal } = await createDriverWithRenewal();

  const { documents } = await server.dispatchApi.get('/dispatch/documents?state=submitted');

  const ownDocuments = documents.filter(({ driverId }) => driverId === renewal.driverId);
  assert.deepEqual(ownDocuments, [renewal]);
});

test('the approved document stays valid while its renewal is in review', async () => {
  const { driver } = await createDriverWithRenewal();

  await driver.api.post('/shifts');

  assert.equal((await driver.api.get('/me')).driver.onlineState, 'online');
});

test('a rejected renewal leaves the approved document in place', async () => {
  const { driver, licence, renewal } = await createDriverWithRenewal();

  const rejectedRenewal = await reviewDocument(server, renewal, REJECTION);

  assert.deepEqual(await listDocuments(driver, 'licence'), [licence, rejectedRenewal]);
});

test('an approved renewal replaces the expired document', async () => {
  const { driver, renewal } = await createDriverWithRenewal();
  await setLicenceExpiry(driver, YESTERDAY);

  const review = { state: 'approved', expiresOn: '2032-01-12' };
  const approvedRenewal = await reviewDocument(server, renewal, review);

  assert.deepEqual(await listDocuments(driver, 'licence'), [approvedRenewal]);
  await assert.doesNotReject(driver.api.post('/shifts'));
});

test('rejecting the approved document keeps its renewal in review', async () => {
  const { driver, licence, renewal } = await createDriverWithRenewal();

  await reviewDocument(server, licence, REJECTION);

  assert.deepEqual(await listDocuments(driver, 'licence'), [renewal]);
});
