import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SESSION_ENDED_CLOSE_CODE } from '@flagfall/rules/protocol.js';
import pg from 'pg';
import { createOnlineDriver, sendPosition } from '../support/drivers.js';
import { startSharedTestServer, startTestServer } from '../support/testServer.js';
import { ORIGIN } from '../support/tracks.js';
import { bookTrip, createAssignedRide } from '../support/trips.js';
import { waitUntil } from '../support/waitUntil.js';
import { startAppSession } from './support/appSession.js';
import { cancelRide, signInAgain } from './support/rides.js';

const server = await startSharedTestServer();

/** Ends the backend of the next transaction that publishes an event, between COMMIT and NOTIFY. */
function terminateBackendAfterCommit(context) {
  const { query } = pg.Client.prototype;
  const queryMock = context.mock.method(pg.Client.prototype, 'query', function (text, ...rest) {
    if (!text.startsWith?.('commit; notify')) return query.call(this, text, ...rest);
    queryMock.mock.restore();
    return query.call(this, text.replace(';', '; select pg_terminate_backend(pg_backend_pid());'));
  });
}

test('the app learns of a cancellation whose NOTIFY was lost', async (context) => {
  const ride = await createAssignedRide(server);
  const session = await startAppSession(server.url, ride.driver);
  context.after(session.stop);
  terminateBackendAfterCommit(context);

  await assert.rejects(cancelRide(server, ride), { status: 503 });

  assert.equal(await waitUntil(() => session.store.getState().trip.cancelledBy), 'dispatch');
});

test('an offer whose NOTIFY was lost reaches the socket', async (context) => {
  const driver = await createOnlineDriver(server);
  terminateBackendAfterCommit(context);

  await assert.rejects(bookTrip(server, { city: driver.profile.city }), { status: 503 });

  assert.equal((await driver.socket.takeFrame('offer.new')).driverId, driver.id);
});

test('a session that ended without its NOTIFY loses its socket', async (context) => {
  const driver = await createOnlineDriver(server);
  terminateBackendAfterCommit(context);

  await assert.rejects(signInAgain(server, driver), { status: 503 });

  await waitUntil(() => driver.socket.webSocket.readyState === driver.socket.webSocket.CLOSED);
  assert.equal(await driver.socket.closeCode, SESSION_ENDED_CLOSE_CODE);
});

/** Like a provider that protects a full disk: it changes the default, and ends every session. */
async function startServerOnReadOnlyDatabase(context) {
  const ownServer = await startTestServer();
  const administrator = new pg.Client(ownServer.context.settings.databaseUrl);
  await administrator.connect();
  context.after(() => administrator.end().then(ownServer.stop));
  const driver = await createOnlineDriver(ownServer);
  const setReadOnly = (isReadOnly) =>
    administrator.query(
      `alter database ${administrator.database} set default_transaction_read_only = ${isReadOnly}`,
    );

  await setReadOnly(true);
  await administrator.query(`
    select pg_terminate_backend(pid, 5000) from pg_stat_activity
    where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`);
  await waitUntil(() => ownServer.logLines.some((line) => line.includes('listener reconnected')));
  return { ownServer, driver, setReadOnly };
}

test('writes to a read-only database answer 503 without reconnecting each time', async (context) => {
  const { ownServer, driver } = await startServerOnReadOnlyDatabase(context);
  const connectMock = context.mock.method(pg.Client.prototype, 'connect');

  for (let index = 0; index < 50; index++) {
    await assert.rejects(sendPosition(ownServer, driver, ORIGIN), { status: 503 });
  }

  assert.ok(connectMock.mock.callCount() < 25, `${connectMock.mock.callCount()} connections`);
});

test('health reports a read-only database until it takes writes again', async (context) => {
  const { ownServer, setReadOnly } = await startServerOnReadOnlyDatabase(context);
  await assert.rejects(ownServer.publicApi.get('/health'), {
    status: 503,
    message: 'The database is read-only.',
  });

  await setReadOnly(false);

  const health = await waitUntil(() => ownServer.publicApi.get('/health').catch(() => null));
  assert.deepEqual(health, { status: 'ok' });
});
