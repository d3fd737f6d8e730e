import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listDocuments, reviewDocument, setStatus, uploadDocument } from '../support/accounts.js';
import { assertProperties } from '../support/assertProperties.js';
import { createPdf } from '../support/documentFiles.js';
import {
  createApprovedDriver,
  createOnlineDriver,
  createUploadForm,
  registerDriver,
} from '../support/drivers.js';
import { createPayableDriver } from '../support/money.js';
import { startSharedTestServer } from '../support/testServer.js';

const REASON = 'The name and the plate differ from the documents.';

const server = await startSharedTestServer();

async function changeName({ api, profile }, password) {
  return (await api.put('/me/details', { ...profile, fullName: 'Ana Sosa', password })).driver;
}

function sendVehicle({ api, profile }, changes) {
  const vehicle = { ...profile.vehicle, ...changes };
  return api.put('/me/vehicle', createUploadForm({ registration: createPdf() }, { vehicle }));
}

async function createRejectedApplicant() {
  const driver = await registerDriver(server);
  await setStatus(server, driver, 'rejected', REASON);
  return driver;
}

test('a rejected applicant corrects the name, and still has the reason', async () => {
  const record = await changeName(await createRejectedApplicant());

  assertProperties(record, { fullName: 'Ana Sosa', status: 'rejected', statusReason: REASON });
});

test('a rejected applicant resubmits the application', async () => {
  const { api } = await createRejectedApplicant();

  const { driver } = await api.post('/me/application');

  assertProperties(driver, { status: 'pending_review', statusReason: null });
});

test('a corrected vehicle returns a rejected applicant to review', async () => {
  const applicant = await createRejectedApplicant();

  await sendVehicle(applicant, { plate: 'SBA4321' });

  const { driver, vehicle } = await applicant.api.get('/me');
  assert.deepEqual([driver.status, vehicle.plate], ['pending_review', 'SBA4321']);
});

test('the reason stays until the last rejected document is replaced', async () => {
  const applicant = await createRejectedApplicant();
  for (const document of (await applicant.api.get('/me')).documents) {
    await reviewDocument(server, document, { state: 'rejected', rejectReason: 'Blurred.' });
  }

  await uploadDocument(applicant, 'licence', createPdf());

  assert.equal((await applicant.api.get('/me')).driver.statusReason, REASON);
});

test('a suspended driver can neither correct nor resubmit anything', async () => {
  const driver = await createApprovedDriver(server);
  await setStatus(server, driver, 'suspended');
  const refusal = { code: 'account_restricted' };

  await assert.rejects(changeName(driver, driver.profile.password), refusal);
  await assert.rejects(sendVehicle(driver, { plate: 'SBA4321' }), refusal);
  await assert.rejects(driver.api.post('/me/application'), refusal);
});

test('a resubmission that arrives after the approval does not undo it', async () => {
  const { api } = await createApprovedDriver(server);

  assert.equal((await api.post('/me/application')).driver.status, 'approved');
});

test('an approved driver’s new name takes the password', async () => {
  const driver = await createApprovedDriver(server);

  await assert.rejects(changeName(driver), { code: 'invalid_input' });
  await assert.rejects(changeName(driver, 'wrong password'), { code: 'wrong_password' });
});

test('an approved driver’s new name goes to review', async () => {
  const driver = await createOnlineDriver(server);

  const record = await changeName(driver, driver.profile.password);

  assertProperties(record, { status: 'pending_review', onlineState: 'offline' });
});

test('a registration sent with an unchanged vehicle is a renewal', async () => {
  const driver = await createOnlineDriver(server);

  const { driver: record } = await sendVehicle(driver);

  assertProperties(record, { status: 'approved', onlineState: 'online' });
  const states = (await listDocuments(driver, 'registration')).map(({ state }) => state);
  assert.deepEqual(states, ['approved', 'submitted']);
});

for (const status of ['suspended', 'rejected']) {
  test(`a ${status} driver can read the balance and the statement`, async () => {
    const driver = await createPayableDriver(server, 12_300);

    await setStatus(server, driver, status);

    assert.equal((await driver.api.get('/earnings')).balance, 12_300);
    assert.match(await driver.api.get('/earnings/statement'), /Closing balance.*123\.00/);
  });
}
