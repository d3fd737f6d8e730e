import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DEV_DISPATCH_API_KEY } from '@flagfall/dev/settings.js';
import sql, { raw } from 'sql-template-tag';
import { createConfirmedDriver, requestSignInCode } from '../support/accounts.js';
import { registerDriver } from '../support/drivers.js';
import { startSharedTestServer } from '../support/testServer.js';
import { createArrivedRide, performAction } from '../support/trips.js';

const PASSWORD = 'a-secret-passphrase';
const server = await startSharedTestServer();

/** Fails if the debug-level log holds one of `secrets` as a whole word. */
function assertNotLogged(secrets) {
  assert.ok(server.logLines.length > 0);
  for (const line of server.logLines) {
    // These generated values could equal a PIN by chance.
    const { pid, hostname, requestId, durationMs, port, ...fields } = JSON.parse(line);
    for (const secret of secrets) {
      assert.doesNotMatch(JSON.stringify(fields), new RegExp(`(?<!\\w)${secret}(?!\\w)`));
    }
  }
}

/** Makes writes to `table` fail until the test ends. PostgreSQL's error quotes the failing row. */
async function failWrites(context, table) {
  const alterTable = (change) => server.db.execute(sql`alter table ${raw(table)} ${raw(change)}`);
  await alterTable('add constraint always_fails check (false) not valid');
  context.after(() => alterTable('drop constraint always_fails'));
}

test('no password or token is logged by registration and sign-in', async () => {
  const { token, profile } = await registerDriver(server, { password: PASSWORD });
  const signIn = (identifier) =>
    server.publicApi.post('/sessions', { identifier, password: PASSWORD });

  const session = await signIn(profile.email);
  await assert.rejects(signIn('nobody@example.com'));
  await assert.rejects(signIn(PASSWORD));

  assertNotLogged([PASSWORD, token, session.token, DEV_DISPATCH_API_KEY]);
});

test('no code is logged by a password reset', async () => {
  const { email } = (await createConfirmedDriver(server)).profile;
  const code = await requestSignInCode(server, email);
  const reset = { identifier: email, code, password: PASSWORD };

  const { token } = await server.publicApi.post('/password-resets', reset);
  await assert.rejects(server.publicApi.post('/password-resets', reset));

  assertNotLogged([code, token, PASSWORD]);
});

test('no secret is logged from a malformed body or a URL', async () => {
  const headers = { 'Content-Type': 'application/json' };
  const body = `{"password": ${PASSWORD}}`;

  await fetch(`${server.url}/sessions?password=${PASSWORD}`, { method: 'POST', headers, body });
  await assert.rejects(server.publicApi.get(`/${PASSWORD}`));

  assertNotLogged([PASSWORD]);
});

test('no PIN is logged by a trip or its chat', async () => {
  const ride = await createArrivedRide(server);
  const { id, pin } = ride.trip;

  await server.dispatchApi.post(`/dispatch/trips/${id}/messages`, { body: `My PIN is ${pin}` });
  await performAction(server, ride, 'start', { pin });

  assertNotLogged([pin, ride.driver.token]);
});

test('a database error is logged without the password hash in its row', async (context) => {
  await failWrites(context, 'drivers');

  await assert.rejects(registerDriver(server, { password: PASSWORD }), { status: 500 });

  assert.ok(server.logLines.some((line) => line.includes('always_fails')));
  assertNotLogged([PASSWORD, 'argon2id']);
});

test('a database error is logged without the PIN in its row', async (context) => {
  const ride = await createArrivedRide(server);
  const { pin } = ride.trip;
  await failWrites(context, 'trips');

  await assert.rejects(performAction(server, ride, 'start', { pin }), { status: 500 });

  assertNotLogged([pin]);
});
