import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listDocuments, reviewDocument, setStatus, uploadDocument } from '../support/accounts.js';
import { createPdf } from '../support/documentFiles.js';
import {
  createApprovedDriver,
  createOnlineDriver,
  createUploadForm,
  registerDriver,
} from '../support/drivers.js';
import { startSharedTestServer } from '../support/testServer.js';
import { createAssignedRide } from '../support/trips.js';

const REJECTION = { state: 'rejected', rejectReason: 'The photo is blurred.' };
const server = await startSharedTestServer();

async function getDriverRecord({ api }) {
  return (await api.get('/me')).driver;
}

function changeVehicle({ api, profile }) {
  const vehicle = { ...profile.vehicle, plate: 'new 2027' };
  return api.put('/me/vehicle', createUploadForm({ registration: createPdf() }, { vehicle }));
}

test('the list of applicants leaves out approved drivers', async () => {
  const applicant = await registerDriver(server);
  const { city } = applicant.profile;
  await createApprovedDriver(server, { city });

  const params = { city, status: 'pending_review' };
  const { drivers } = await server.dispatchApi.get('/dispatch/drivers', { params });

  assert.deepEqual(drivers, [await getDriverRecord(applicant)]);
});

test('an applicant cannot go online', async () => {
  const { api } = await registerDriver(server);

  await assert.rejects(api.post('/shifts'), { code: 'not_approved' });
});

test('approval needs all three documents approved', async () => {
  const driver = await registerDriver(server);
  const { documents } = await driver.api.get('/me');
  for (const document of documents.slice(0, 2)) {
    await reviewDocument(server, document, { state: 'approved' });
  }

  await assert.rejects(setStatus(server, driver, 'approved'), { code: 'documents_not_approved' });
});

test('a document cannot be rejected without a reason', async () => {
  const [licence] = await listDocuments(await registerDriver(server), 'licence');

  await assert.rejects(reviewDocument(server, licence, { state: 'rejected' }), {
    details: { fields: { rejectReason: 'Give the driver a reason.' } },
  });
});

test('a repeated rejection notifies the driver once, with the reason', async () => {
  const driver = await registerDriver(server);
  const [licence] = await listDocuments(driver, 'licence');

  await reviewDocument(server, licence, REJECTION);
  await reviewDocument(server, licence, REJECTION);

  const { notifications } = await driver.api.get('/notifications');
  assert.deepEqual(
    notifications.map(({ title, body }) => [title, body]),
    [['Driving licence needs another try', REJECTION.rejectReason]],
  );
});

test('approving a file that was replaced meanwhile does not approve its replacement', async () => {
  const driver = await registerDriver(server);
  const [licence] = await listDocuments(driver, 'licence');
  const replacement = await uploadDocument(driver, 'licence', createPdf());

  await assert.rejects(reviewDocument(server, licence, { state: 'approved' }), { status: 404 });

  assert.deepEqual(await listDocuments(driver, 'licence'), [replacement]);
});

test('an upload returns a rejected applicant to review', async () => {
  const driver = await registerDriver(server);
  await setStatus(server, driver, 'rejected', 'The licence is unreadable.');

  await uploadDocument(driver, 'licence', createPdf());

  const { status, statusReason } = await getDriverRecord(driver);
  assert.deepEqual([status, statusReason], ['pending_review', null]);
});

test('an upload does not lift a suspension', async () => {
  const driver = await createApprovedDriver(server);
  await setStatus(server, driver, 'suspended', 'A complaint is open.');

  await uploadDocument(driver, 'licence', createPdf());

  const { status, statusReason } = await getDriverRecord(driver);
  assert.deepEqual([status, statusReason], ['suspended', 'A complaint is open.']);
});

test('a repeated registration does not lift a suspension', async () => {
  const driver = await registerDriver(server);
  await setStatus(server, driver, 'suspended');

  await assert.rejects(registerDriver(server, driver.profile), { code: 'contact_taken' });

  assert.equal((await getDriverRecord(driver)).status, 'suspended');
});

test('a change of vehicle takes the driver offline and back to review', async () => {
  const driver = await createOnlineDriver(server);

  await changeVehicle(driver);

  const snapshot = await driver.api.get('/me');
  assert.deepEqual(
    [snapshot.vehicle.plate, snapshot.driver.status, snapshot.shift],
    ['NEW2027', 'pending_review', null],
  );
});

test('the previous registration does not count for a new vehicle', async () => {
  const driver = await createApprovedDriver(server);

  await changeVehicle(driver);

  await assert.rejects(setStatus(server, driver, 'approved'), { code: 'documents_not_approved' });
});

test('the vehicle cannot change during a trip', async () => {
  const { driver } = await createAssignedRide(server);

  await assert.rejects(changeVehicle(driver), { code: 'trip_active' });

  assert.equal((await driver.api.get('/me')).vehicle.plate, driver.profile.vehicle.plate);
});
