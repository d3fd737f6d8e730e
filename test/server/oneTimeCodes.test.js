import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS, SECOND_MS } from '@flagfall/rules/time.js';
import sql from 'sql-template-tag';
import {
  ageAttemptLimits,
  createConfirmedDriver,
  createWrongCodes,
  requestSignInCode,
  takeCode,
  takeMessage,
} from '../support/accounts.js';
import { registerDriver } from '../support/drivers.js';
import { startSharedTestServer } from '../support/testServer.js';

const WRONG_CODE = { status: 403, code: 'wrong_code' };
const server = await startSharedTestServer();

const requestCode = (identifier) => server.publicApi.post('/codes', { identifier });
const signIn = (identifier, code) => server.publicApi.post('/sessions', { identifier, code });
const skipResendInterval = () => ageAttemptLimits(server, 30 * SECOND_MS);

async function createDriverWithCode() {
  const driver = await createConfirmedDriver(server);
  const { email } = driver.profile;
  return { ...driver, email, code: await requestSignInCode(server, email) };
}

async function createDriverWithConfirmationCode(channel) {
  const driver = await registerDriver(server);
  const contact = driver.profile[channel];
  await driver.api.post(`/me/contacts/${channel}/codes`);
  return { ...driver, contact, code: await takeCode(server, contact) };
}

/** Sends `codes` at once, and resolves to the number that signed in. */
async function countSignIns(identifier, codes) {
  const results = await Promise.allSettled(codes.map((code) => signIn(identifier, code)));
  return results.filter(({ status }) => status === 'fulfilled').length;
}

function findStoredCode(driverId) {
  return server.db.queryRow(sql`select * from one_time_codes where driver_id = ${driverId}`);
}

for (const channel of ['email', 'phone']) {
  test(`a code signs in through the ${channel} once the driver has confirmed it`, async () => {
    const { id, api, contact, code } = await createDriverWithConfirmationCode(channel);
    await api.post(`/me/contacts/${channel}/confirmation`, { code });

    const session = await signIn(contact, await requestSignInCode(server, contact));

    assert.equal(session.driver.id, id);
  });

  test(`an unconfirmed ${channel} is sent an explanation and no code`, async () => {
    const { id, profile } = await registerDriver(server);

    await requestCode(profile[channel]);

    assert.match((await takeMessage(server, profile[channel])).text, /^\D*not confirmed\D*$/);
    assert.equal(await findStoredCode(id), null);
  });
}

test('a code works once', async () => {
  const { email, code } = await createDriverWithCode();
  await signIn(email, code);

  await assert.rejects(signIn(email, code), WRONG_CODE);
});

test('concurrent uses of a code sign in once', async () => {
  const { email, code } = await createDriverWithCode();

  assert.equal(await countSignIns(email, Array(5).fill(code)), 1);
});

test('a code works until just before ten minutes', async () => {
  const { id, email, code } = await createDriverWithCode();

  server.clock.advance(10 * MINUTE_MS - 1);

  assert.equal((await signIn(email, code)).driver.id, id);
});

test('a code expires after ten minutes', async () => {
  const { email, code } = await createDriverWithCode();

  server.clock.advance(10 * MINUTE_MS);

  await assert.rejects(signIn(email, code), WRONG_CODE);
});

test('the right code on the last allowed try signs in', async () => {
  const { id, email, code } = await createDriverWithCode();

  await countSignIns(email, createWrongCodes(code, 4));

  assert.equal((await signIn(email, code)).driver.id, id);
});

test('five of 40 concurrent tries are checked, and the code is then void', async () => {
  const { id, email, code } = await createDriverWithCode();

  await countSignIns(email, createWrongCodes(code, 40));

  assert.equal((await findStoredCode(id)).attemptCount, 5);
  await assert.rejects(signIn(email, code), WRONG_CODE);
});

test('a resent code has five new tries', async () => {
  const { id, email, code } = await createDriverWithCode();
  await countSignIns(email, createWrongCodes(code, 5));
  await skipResendInterval();

  const session = await signIn(email, await requestSignInCode(server, email));

  assert.equal(session.driver.id, id);
});

test('a code is stored as a hash', async () => {
  const { id, code } = await createDriverWithCode();

  const { codeHash } = await findStoredCode(id);

  assert.equal(Buffer.from(codeHash, 'base64url').length, 32);
  assert.ok(!codeHash.includes(code));
});

test('confirmed, unconfirmed and unknown contacts get the same answers', async () => {
  const drivers = [await createConfirmedDriver(server), await registerDriver(server)];

  for (const email of [...drivers.map(({ profile }) => profile.email), 'nobody@example.com']) {
    await assert.rejects(signIn(email, '123456'), WRONG_CODE);
    assert.deepEqual(await requestCode(email), {});
    await assert.rejects(requestCode(email), { status: 429, message: /Try again in \d+ s/ });
  }
});

test('a contact is sent six codes an hour at most', async () => {
  const { profile } = await createConfirmedDriver(server);
  for (let count = 0; count < 6; count++) {
    await requestSignInCode(server, profile.phone);
    await skipResendInterval();
  }

  // A refused request starts no resend interval, so the next one is given the same wait.
  const expected = { message: /Try again in \d+ min/ };
  await assert.rejects(requestCode(profile.phone), expected);
  await assert.rejects(requestCode(profile.phone), expected);
});

test('a code does not sign in to another account', async () => {
  const { code } = await createDriverWithCode();
  const { profile } = await createConfirmedDriver(server);

  await assert.rejects(signIn(profile.email, code), WRONG_CODE);
});

test('a confirmation code sent to a mistyped email does not sign its recipient in', async () => {
  const { contact, code } = await createDriverWithConfirmationCode('email');

  await assert.rejects(signIn(contact, code), WRONG_CODE);
});

test('a code sent to the previous email does not confirm the new one', async () => {
  const { api, profile, code } = await createDriverWithConfirmationCode('email');

  await api.put('/me/details', { ...profile, email: `new.${profile.email}` });

  await assert.rejects(api.post('/me/contacts/email/confirmation', { code }), WRONG_CODE);
});

test('a corrected email is sent its code within the resend interval', async () => {
  const { api, profile } = await createDriverWithConfirmationCode('email');
  const email = `corrected.${profile.email}`;
  await api.put('/me/details', { ...profile, email });

  await api.post('/me/contacts/email/codes');

  assert.match((await takeMessage(server, email)).text, /^\d{6} is your Flagfall code/);
});

test('a code replaces a forgotten password', async () => {
  const { id, email: identifier, code, profile } = await createDriverWithCode();
  const signInWith = (password) => server.publicApi.post('/sessions', { identifier, password });

  await server.publicApi.post('/password-resets', { identifier, code, password: 'new password' });

  assert.equal((await signInWith('new password')).driver.id, id);
  await assert.rejects(signInWith(profile.password), { code: 'wrong_credentials' });
});

test('a wrong code does not reset the password', async () => {
  const { email, code } = await createDriverWithCode();
  const credentials = { identifier: email, password: 'new password' };
  const [wrongCode] = createWrongCodes(code, 1);

  await assert.rejects(
    server.publicApi.post('/password-resets', { ...credentials, code: wrongCode }),
    WRONG_CODE,
  );

  await assert.rejects(server.publicApi.post('/sessions', credentials), { status: 403 });
});

test('a code issued before a deletion request does not sign in', async () => {
  const { api, email, code } = await createDriverWithCode();

  await api.delete('/me');

  await assert.rejects(signIn(email, code), { status: 403 });
});
