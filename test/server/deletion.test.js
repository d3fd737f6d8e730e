import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@flagfall/rules/time.js';
import sql from 'sql-template-tag';
import { createOnlineDriver, registerDriver, sendPosition } from '../support/drivers.js';
import { createPayableDriver, postEntry, requestPayout, setPayoutState } from '../support/money.js';
import { ORIGIN } from '../support/tracks.js';
import { createAssignedRide, getDispatchView, performAction } from '../support/trips.js';
import {
  deleteAndAnonymize,
  runAnonymization,
  startServerWithFailingWebhooks,
  waitUntilAnonymized,
} from './support/deletion.js';
import { requestInLanguage } from './support/languages.js';

const server = await startServerWithFailingWebhooks();

test('a deletion request ends the shift and the session', async () => {
  const driver = await createOnlineDriver(server);

  const { status, onlineState } = (await driver.api.delete('/me')).driver;

  assert.deepEqual([status, onlineState], ['deletion_requested', 'offline']);
  await assert.rejects(sendPosition(server, driver, ORIGIN), { status: 401 });
});

test('deletion waits for the active trip', async () => {
  const { driver } = await createAssignedRide(server);

  await assert.rejects(driver.api.delete('/me'), { code: 'trip_active' });
});

test('an account that awaits anonymisation cannot sign in', async () => {
  const driver = await createPayableDriver(server);
  await driver.api.delete('/me');

  const { email: identifier, password } = driver.profile;

  await assert.rejects(server.publicApi.post('/sessions', { identifier, password }), {
    code: 'account_deleted',
  });
});

test('dispatch is told of the balance left', async () => {
  const driver = await createPayableDriver(server, 12_300);

  await driver.api.delete('/me');

  const event = {
    type: 'driver.deletion_requested',
    data: { driverId: driver.id, balance: 12_300 },
  };
  assert.ok(await server.db.queryRow(sql`select id from pgboss.job where data @> ${{ event }}`));
});

test('anonymisation waits for a pending payout, beyond 30 days', async () => {
  const driver = await createPayableDriver(server);
  const payout = await requestPayout(driver);
  await driver.api.delete('/me');
  server.clock.advance(31 * DAY_MS);
  assert.equal(await runAnonymization(server, driver), false);

  await setPayoutState(server, payout, 'paid');

  await waitUntilAnonymized(server, driver);
});

for (const balance of [12_300, -4200]) {
  test(`a balance of ${balance} delays anonymisation for 30 days`, async () => {
    const driver = await registerDriver(server);
    await postEntry(server, driver, { type: 'adjustment', amount: balance });
    await driver.api.delete('/me');
    server.clock.advance(30 * DAY_MS - 1);
    assert.equal(await runAnonymization(server, driver), false);

    server.clock.advance(1);

    await waitUntilAnonymized(server, driver);
  });
}

test('the phone number and email are free after anonymisation', async () => {
  const driver = await registerDriver(server);
  await deleteAndAnonymize(server, driver);

  assert.notEqual((await registerDriver(server, driver.profile)).id, driver.id);
});

function recordDeletionRequest(driver) {
  return server.dispatchApi.delete(`/dispatch/drivers/${driver.id}`);
}

test('a deletion request that dispatch records is carried out', async () => {
  const driver = await createOnlineDriver(server);

  const { status, onlineState } = (await recordDeletionRequest(driver)).driver;

  assert.deepEqual([status, onlineState], ['deletion_requested', 'offline']);
  await waitUntilAnonymized(server, driver);
});

for (const [language, expectedMessage] of Object.entries({
  en: 'Your account is being deleted. If you didn’t ask for this, call dispatch.',
  es: 'Tu cuenta se está eliminando. Si no lo pediste, llama a la central.',
  pt: 'Sua conta está sendo excluída. Se você não pediu isso, ligue para a central.',
})) {
  test(`an applicant whom dispatch deletes is not told of their own request, in ${language}`, async () => {
    const driver = await registerDriver(server);
    await recordDeletionRequest(driver);

    const response = await requestInLanguage(server, driver, language, '/me');

    assert.equal((await response.json()).error.message, expectedMessage);
  });
}

test('a repeated deletion request does not restart the 30 days', async () => {
  const driver = await createPayableDriver(server);
  await recordDeletionRequest(driver);
  server.clock.advance(29 * DAY_MS);

  await recordDeletionRequest(driver);
  server.clock.advance(DAY_MS);

  await waitUntilAnonymized(server, driver);
});

async function deleteDriverWithOpenFlag() {
  const ride = await createAssignedRide(server);
  await performAction(server, ride, 'cancel', { reason: 'Flat tyre' });
  await performAction(server, ride, 'report-problem', { note: 'The passenger broke a mirror' });
  await ride.driver.api.delete('/me');
  return ride;
}

test('an open flag delays anonymisation until it is answered', async () => {
  const { driver, trip } = await deleteDriverWithOpenFlag();
  assert.equal(await runAnonymization(server, driver), false);

  const [flag] = (await getDispatchView(server, trip)).flags;
  await server.dispatchApi.patch(`/dispatch/flags/${flag.id}`, { answer: 'We will pay for it.' });

  await waitUntilAnonymized(server, driver);
});

test('an open flag delays anonymisation for 30 days at most', async () => {
  const { driver } = await deleteDriverWithOpenFlag();

  server.clock.advance(30 * DAY_MS);

  await waitUntilAnonymized(server, driver);
});
