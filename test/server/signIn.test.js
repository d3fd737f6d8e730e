import assert from 'node:assert/strict';
import { hash } from 'node:crypto';
import { test } from 'node:test';
import { createTokenClient } from '@flagfall/dev/apiClient.js';
import { DAY_MS, MINUTE_MS } from '@flagfall/rules/time.js';
import sql from 'sql-template-tag';
import { ageAttemptLimits } from '../support/accounts.js';
import { createCity, registerDriver } from '../support/drivers.js';
import { startSharedTestServer } from '../support/testServer.js';
import { openTestSocket } from '../support/testSocket.js';
import { createArrivedRide, createStartedRide, performAction } from '../support/trips.js';
import { waitUntil } from '../support/waitUntil.js';

const MAX_PASSWORD_ATTEMPTS = 10;
const server = await startSharedTestServer();

function signIn(identifier, password) {
  return server.publicApi.post('/sessions', { identifier, password });
}

/** Sends `count` wrong passwords at once, and resolves to the refusals. */
function sendWrongPasswords(identifier, count) {
  const attempt = () => signIn(identifier, 'wrong password').catch((refusal) => refusal);
  return Promise.all(Array.from({ length: count }, attempt));
}

test('a password signs in with the phone or the email as typed', async () => {
  const { id, profile } = await registerDriver(server, {
    phone: '+59894231234',
    email: 'ana@example.com',
  });

  for (const identifier of ['+598 94 231 234', '094 231 234', ' Ana@Example.com ']) {
    assert.equal((await signIn(identifier, profile.password)).driver.id, id, identifier);
  }
});

test('a national number that has accounts in two countries needs its country code', async () => {
  const [indianCity, americanCity] = await Promise.all(
    ['IN', 'US'].map((country) => createCity(server, { country })),
  );
  await registerDriver(server, { city: indianCity, phone: '9172345678' });
  const { profile } = await registerDriver(server, { city: americanCity, phone: '9172345678' });

  await assert.rejects(signIn('9172345678', profile.password), { message: /country code/ });
});

test('a wrong password and an unknown account get the same refusal', async () => {
  const { profile } = await registerDriver(server);

  const [knownRefusal] = await sendWrongPasswords(profile.email, 1);
  const [unknownRefusal] = await sendWrongPasswords('nobody@example.com', 1);

  assert.equal(knownRefusal.code, 'wrong_credentials');
  assert.deepEqual(unknownRefusal, knownRefusal);
});

test('ten concurrent passwords are checked, whether or not the account exists', async () => {
  const { profile } = await registerDriver(server);

  for (const identifier of [profile.email, 'unknown@example.com']) {
    const refusals = await sendWrongPasswords(identifier, 15);
    const limitedCount = refusals.filter(({ code }) => code === 'rate_limited').length;
    assert.equal(limitedCount, 15 - MAX_PASSWORD_ATTEMPTS, identifier);
  }
});

test('the password limit covers every public route that checks the password', async () => {
  const { profile } = await registerDriver(server);
  const { phone, password } = profile;

  await sendWrongPasswords(profile.email, MAX_PASSWORD_ATTEMPTS);

  const expected = { status: 429, message: /Try again in \d+ min/ };
  await assert.rejects(signIn(phone, password), expected);
  await assert.rejects(registerDriver(server, profile), expected);
});

test('a signed-in driver’s password checks have the same limit', async () => {
  const { api, profile } = await registerDriver(server);
  const changePassword = (password) =>
    api.put('/me/password', { password, newPassword: 'a new one' });

  for (let count = 0; count < MAX_PASSWORD_ATTEMPTS; count++) {
    await assert.rejects(changePassword('wrong'), { code: 'wrong_password' });
  }

  await assert.rejects(changePassword(profile.password), { status: 429 });
});

test('the password limit ends after 15 minutes', async () => {
  const { id, profile } = await registerDriver(server);
  await sendWrongPasswords(profile.email, MAX_PASSWORD_ATTEMPTS + 1);

  await ageAttemptLimits(server, 15 * MINUTE_MS);

  assert.equal((await signIn(profile.email, profile.password)).driver.id, id);
});

test('one address can send 100 registrations in an hour', async () => {
  for (let count = 0; count < 100; count++) {
    await assert.rejects(server.publicApi.post('/drivers', new FormData()), { status: 400 });
  }
});

test('only the hash of a token is stored', async () => {
  const { id, token } = await registerDriver(server);

  const row = await server.db.queryRow(sql`select * from sessions where driver_id = ${id}`);

  assert.equal(row.tokenHash.toString('hex'), hash('sha256', token));
  assert.ok(!JSON.stringify(row).includes(token));
});

test('a new sign-in ends the other phone’s token, and says why', async () => {
  const { api, profile } = await registerDriver(server);

  await signIn(profile.email, profile.password);

  await assert.rejects(api.get('/me'), { status: 401, message: /opened on another phone/ });
});

test('a new sign-in closes the other phone’s socket', async () => {
  const { token, profile } = await registerDriver(server);
  const { webSocket } = await openTestSocket(server.url, token);

  await signIn(profile.email, profile.password);

  await waitUntil(() => webSocket.readyState === webSocket.CLOSED);
  await assert.rejects(openTestSocket(server.url, token), /401/);
});

test('a new sign-in takes over the trip in progress', async () => {
  const { driver, trip } = await createStartedRide(server);

  const { token } = await signIn(driver.profile.email, driver.profile.password);

  const snapshot = await createTokenClient(server.url, token).get('/me');
  assert.deepEqual([snapshot.trip.id, snapshot.trip.status], [trip.id, 'in_progress']);
});

test('a wrong PIN is not a 401', async () => {
  const ride = await createArrivedRide(server);
  const pin = ride.trip.pin === '0000' ? '0001' : '0000';

  await assert.rejects(performAction(server, ride, 'start', { pin }), { status: 403 });
});

test('a database fault during authentication is not a 401', async (context) => {
  const { api } = await registerDriver(server);
  await server.db.execute(sql`alter table sessions rename to missing_sessions`);
  context.after(() => server.db.execute(sql`alter table missing_sessions rename to sessions`));

  await assert.rejects(api.get('/me'), { status: 500 });
});

test('signing out ends the token', async () => {
  const { api } = await registerDriver(server);

  await api.delete('/sessions/current');

  await assert.rejects(api.get('/me'), { status: 401 });
});

test('a token does not expire', async () => {
  const { id, api } = await registerDriver(server);

  server.clock.advance(400 * DAY_MS);

  assert.equal((await api.get('/me')).driver.id, id);
});
