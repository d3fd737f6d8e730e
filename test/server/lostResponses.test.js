import assert from 'node:assert/strict';
import { test } from 'node:test';
import { anonymizeDeletedDrivers } from '@flagfall/server/features/privacy/deletion.js';
import { listDocuments, reviewDocument, setStatus, takeCode } from '../support/accounts.js';
import { createPdf } from '../support/documentFiles.js';
import {
  createApprovedDriver,
  createOnlineDriver,
  createProfile,
  registerDriver,
} from '../support/drivers.js';
import { startSharedTestServer } from '../support/testServer.js';

// Each test repeats a write, as a phone does when the response to the first was lost.

const server = await startSharedTestServer();

test('a repeated registration saves its corrected details and files', async () => {
  const { id, profile } = await registerDriver(server);
  const corrections = {
    fullName: 'Ana Sosa',
    vehicle: { ...profile.vehicle, plate: 'SBA4321' },
    files: { licence: createPdf() },
  };

  const { api } = await registerDriver(server, { ...profile, ...corrections });

  const { driver, vehicle, documents } = await api.get('/me');
  assert.deepEqual(
    [driver.id, driver.fullName, vehicle.plate, documents[0].contentType],
    [id, 'Ana Sosa', 'SBA4321', 'application/pdf'],
  );
});

for (const channel of ['phone', 'email']) {
  test(`a repeated registration saves a corrected ${channel} in the same account`, async () => {
    const { id, profile } = await registerDriver(server);
    const contact = createProfile()[channel];

    const { api } = await registerDriver(server, { ...profile, [channel]: contact, isRetry: true });

    const { driver } = await api.get('/me');
    assert.deepEqual([driver.id, driver[channel]], [id, contact]);
  });
}

test('a repeated registration cannot take another account’s email', async () => {
  const [first, other] = [await registerDriver(server), await registerDriver(server)];

  await assert.rejects(registerDriver(server, { ...first.profile, email: other.profile.email }), {
    details: { fields: { email: 'Another account already uses this.' } },
  });
});

test('a repeated registration is reviewed from the start', async () => {
  const first = await registerDriver(server);
  const [registration] = await listDocuments(first, 'registration');
  await reviewDocument(server, registration, { state: 'approved' });
  await setStatus(server, first, 'rejected');

  const { driver, documents } = await (await registerDriver(server, first.profile)).api.get('/me');

  assert.deepEqual(
    [driver.status, ...documents.map(({ state }) => state)],
    ['pending_review', 'submitted', 'submitted', 'submitted'],
  );
});

test('an approved driver who registers again is told that the account exists', async () => {
  const { api, profile } = await createApprovedDriver(server);

  await assert.rejects(registerDriver(server, profile), { code: 'contact_taken' });

  assert.equal((await api.get('/me')).driver.status, 'approved');
});

test('a driver who has worked is no applicant while back in review', async () => {
  const driver = await createOnlineDriver(server);
  await setStatus(server, driver, 'pending_review');

  await assert.rejects(registerDriver(server, driver.profile), { code: 'contact_taken' });
});

test('a repeated change of password succeeds', async () => {
  const { api, profile } = await registerDriver(server);
  const change = { password: profile.password, newPassword: 'new password' };
  await api.put('/me/password', change);

  await assert.doesNotReject(api.put('/me/password', change));
});

test('a repeated confirmation of a contact succeeds', async () => {
  const { api, profile } = await registerDriver(server);
  await api.post('/me/contacts/email/codes');
  const confirmation = { code: await takeCode(server, profile.email) };
  await api.post('/me/contacts/email/confirmation', confirmation);

  const { driver } = await api.post('/me/contacts/email/confirmation', confirmation);

  assert.equal(driver.isEmailConfirmed, true);
});

test('a repeated deletion request says that it is being carried out, also after erasure', async () => {
  const { api } = await registerDriver(server);
  await api.delete('/me');
  await anonymizeDeletedDrivers(server.context);

  await assert.rejects(api.delete('/me'), { status: 401, message: /is being deleted/ });
});

test('a repeated sign-out does not blame another phone', async () => {
  const { api } = await registerDriver(server);
  await api.delete('/sessions/current');

  await assert.rejects(api.delete('/sessions/current'), {
    status: 401,
    message: 'You’re signed out.',
  });
});
