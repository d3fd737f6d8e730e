import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createConfirmedDriver } from '../support/accounts.js';
import { createProfile, registerDriver } from '../support/drivers.js';
import { startSharedTestServer } from '../support/testServer.js';

const server = await startSharedTestServer();

async function changeDetails({ api, profile }, changes) {
  return (await api.put('/me/details', { ...profile, ...changes })).driver;
}

test('a name changes without the password, and the contacts stay confirmed', async () => {
  const driver = await createConfirmedDriver(server);

  const record = await changeDetails(driver, { fullName: 'Ana Sosa', password: undefined });

  assert.deepEqual(
    [record.fullName, record.isPhoneConfirmed, record.isEmailConfirmed],
    ['Ana Sosa', true, true],
  );
});

for (const channel of ['phone', 'email']) {
  const createChange = () => ({ [channel]: createProfile()[channel] });

  test(`a change of ${channel} takes the password`, async () => {
    const driver = await registerDriver(server);
    const changeWith = (password) => changeDetails(driver, { ...createChange(), password });

    await assert.rejects(changeWith(undefined), { message: 'Enter your password.' });
    await assert.rejects(changeWith('wrong password'), { status: 403, code: 'wrong_password' });
  });

  test(`a change of ${channel} clears only its own confirmation`, async () => {
    const record = await changeDetails(await createConfirmedDriver(server), createChange());

    assert.deepEqual(
      { phone: record.isPhoneConfirmed, email: record.isEmailConfirmed },
      { phone: true, email: true, [channel]: false },
    );
  });

  test(`another account’s ${channel} is refused at its field`, async () => {
    const [driver, other] = [await registerDriver(server), await registerDriver(server)];

    await assert.rejects(changeDetails(driver, { [channel]: other.profile[channel] }), {
      details: { fields: { [channel]: 'Another account already uses this.' } },
    });
  });
}

test('a change of password takes the current one', async () => {
  const { api } = await registerDriver(server);

  await assert.rejects(
    api.put('/me/password', { password: 'wrong', newPassword: 'new password' }),
    {
      code: 'wrong_password',
    },
  );
});

test('a new password replaces the previous one', async () => {
  const { id, api, profile } = await registerDriver(server);
  const signIn = (password) =>
    server.publicApi.post('/sessions', { identifier: profile.email, password });

  await api.put('/me/password', { password: profile.password, newPassword: 'new password' });

  assert.equal((await signIn('new password')).driver.id, id);
  await assert.rejects(signIn(profile.password), { code: 'wrong_credentials' });
});

test('a driver cannot set the status or confirm a contact through any body', async () => {
  const forgedFields = { status: 'approved', isEmailConfirmed: true };
  const driver = await registerDriver(server, forgedFields);

  await driver.api.patch('/me', forgedFields);
  const record = await changeDetails(driver, forgedFields);

  assert.deepEqual([record.status, record.isEmailConfirmed], ['pending_review', false]);
});
