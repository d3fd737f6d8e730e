import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import sql from 'sql-template-tag';
import { startWebhookReceiver } from '../operation/support/httpServers.js';
import { createApprovedDriver, createOnlineDriver, registerDriver } from '../support/drivers.js';
import {
  correctBill,
  createPayableDriver,
  postEntry,
  requestPayout,
  setPayoutState,
} from '../support/money.js';
import { startSharedTestServer } from '../support/testServer.js';
import { createAssignedRide, createCompletedRide } from '../support/trips.js';
import { requestInLanguage } from './support/languages.js';

const receiver = await startWebhookReceiver();
const settings = { webhookUrl: receiver.url, webhookSecret: receiver.secret };
const server = await startSharedTestServer({ settings });
after(receiver.stop);

/** Resolves to an object that maps each title in the inbox to its body. */
async function readInbox(driver, language) {
  const response = await requestInLanguage(server, driver, language, '/notifications');
  const { notifications } = await response.json();
  return Object.fromEntries(notifications.map(({ title, body }) => [title, body]));
}

test('one notification is read in the language of each request, or else in English', async () => {
  const driver = await registerDriver(server);
  await driver.api.patch('/me', { language: 'es' });
  await postEntry(server, driver, { amount: 1_234_550 });

  const inboxes = await Promise.all(
    ['es', 'pt', ''].map((language) => readInbox(driver, language)),
  );

  assert.deepEqual(inboxes, [
    { 'Bono de $\u00a012.345,50': 'Mira el detalle en tu saldo.' },
    { 'Bônus de $\u00a012.345,50': 'Veja os detalhes no seu saldo.' },
    { '$12,345.50 bonus': 'See your balance for the details.' },
  ]);
});

test('an open socket follows a change of the driver’s language', async () => {
  const driver = await createOnlineDriver(server);
  await driver.api.patch('/me', { language: 'pt' });

  await postEntry(server, driver, { amount: 100 });

  const { title } = await driver.socket.takeFrame(
    'notification.new',
    ({ kind }) => kind === 'payout',
  );
  assert.equal(title, 'Bônus de $\u00a01');
});

test('a push is in the driver’s stored language', async () => {
  const driver = await registerDriver(server);
  await driver.api.patch('/me', { language: 'es', pushToken: 'device-token' });

  await postEntry(server, driver, { amount: 100 });

  const { event } = await receiver.waitForDelivery('notification.created', { driverId: driver.id });
  assert.equal(event.data.title, 'Bono de $\u00a01');
});

test('a notification stored without a template keeps its English', async () => {
  const driver = await registerDriver(server);
  await server.db.execute(sql`
    insert into notifications (driver_id, kind, title, body, created_at)
    values (${driver.id}, 'payout', 'Payout sent', '$650 went to bank •••• 4821.', now())`);

  assert.deepEqual(await readInbox(driver, 'es'), {
    'Payout sent': '$650 went to bank •••• 4821.',
  });
});

test('a document’s title agrees with its gender', async () => {
  const inbox = await readInbox(await createApprovedDriver(server), 'es');

  assert.deepEqual(Object.keys(inbox).sort(), [
    'Documento del vehículo aprobado',
    'Foto de perfil aprobada',
    'Licencia aprobada',
    'Tu cuenta está aprobada',
  ]);
});

test('a correction is translated, and dispatch’s note is not', async () => {
  const ride = await createCompletedRide(server);

  await correctBill(server, ride, { finalFare: 18_050, note: 'Long route' });

  const inbox = await readInbox(ride.driver, 'es');
  assert.equal(
    inbox['La central corrigió el cobro de un viaje'],
    'Tarifa: de $\u00a0210 a $\u00a0180,50\nLong route',
  );
});

test('typed text that looks like a placeholder stays as typed', async () => {
  const { driver, trip } = await createAssignedRide(server);
  const note = '{{note}} $t(common.back) $& <b>';

  await server.dispatchApi.patch(`/dispatch/trips/${trip.id}`, { note });

  assert.equal((await readInbox(driver, 'es'))['La central cambió tu viaje'], `Nota: ${note}`);
});

test('a payout names only its masked account', async () => {
  const driver = await createPayableDriver(server);

  await setPayoutState(server, await requestPayout(driver), 'paid');

  const inbox = await readInbox(driver, 'pt');
  assert.equal(inbox['Saque enviado'], 'Enviamos $\u00a0600 para sua conta •••• 4821.');
});
