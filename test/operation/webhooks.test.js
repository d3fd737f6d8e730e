import assert from 'node:assert/strict';
import { createHmac, randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { SAMPLE_DOCUMENTS } from '@flagfall/dev/seed/sampleDocuments.js';
import { MINUTE_MS } from '@flagfall/rules/time.js';
import { webhooks } from '@flagfall/server/api/openapi/webhookSchemas.js';
import { queueWebhook } from '@flagfall/server/infrastructure/webhooks/webhookQueue.js';
import { setStatus, uploadDocument } from '../support/accounts.js';
import {
  createApprovedDriver,
  createCity,
  createUploadForm,
  registerDriver,
} from '../support/drivers.js';
import { correctBill, createPayableDriver, postEntry, requestPayout } from '../support/money.js';
import { startSharedTestServer } from '../support/testServer.js';
import {
  bookTrip,
  createAssignedRide,
  createCompletedRide,
  performAction,
} from '../support/trips.js';
import { waitUntil } from '../support/waitUntil.js';
import { startWebhookReceiver } from './support/httpServers.js';

const receiver = await startWebhookReceiver();
const server = await startSharedTestServer({
  settings: { webhookUrl: receiver.url, webhookSecret: receiver.secret },
});
after(receiver.stop);

// Each function causes its event, and returns values that the event's data must have.
const CAUSES = {
  async 'driver.applied'() {
    const { id, profile } = await registerDriver(server);
    return { driverId: id, city: profile.city };
  },
  async 'document.submitted'() {
    const { id, api } = await createApprovedDriver(server);
    await api.put('/me/documents/licence', createUploadForm({ file: SAMPLE_DOCUMENTS.licence }));
    return { driverId: id, type: 'licence' };
  },
  async 'trip.updated'() {
    const { trip } = await createCompletedRide(server);
    return { reference: trip.reference, status: 'completed', finalFare: 21000, amountDue: 21000 };
  },
  async 'trip.bill_changed'() {
    const ride = await createCompletedRide(server);
    await correctBill(server, ride, { finalFare: 15000 });
    return { tripId: ride.trip.id, previousAmountDue: 21000, amountDue: 15000 };
  },
  async 'trip.unmatched'() {
    const trip = await bookTrip(server, { city: await createCity(server) });
    server.clock.advance(3 * MINUTE_MS);
    return { tripId: trip.id, reference: trip.reference };
  },
  async 'message.created'() {
    const { driver, trip } = await createAssignedRide(server);
    const message = { tripId: trip.id, body: 'Ya llegué 🚕' };
    driver.socket.sendFrame('message.send', { ...message, id: randomUUID() });
    return message;
  },
  async 'driver.sos'() {
    const { driver, trip } = await createAssignedRide(server);
    await driver.api.post('/sos', { actionId: randomUUID(), at: server.clock.now() });
    return { driverId: driver.id, tripId: trip.id, plate: driver.profile.vehicle.plate };
  },
  async 'trip.flagged'() {
    const ride = await createCompletedRide(server);
    await performAction(server, ride, 'report-unpaid');
    return { tripId: ride.trip.id, reason: 'unpaid' };
  },
  async 'payout.requested'() {
    const payout = await requestPayout(await createPayableDriver(server, 60000));
    return { payoutId: payout.id, amount: 60000 };
  },
  async 'driver.deletion_requested'() {
    const driver = await createApprovedDriver(server);
    await postEntry(server, driver, { amount: 1500 });
    await driver.api.delete('/me');
    return { driverId: driver.id, balance: 1500 };
  },
  async 'notification.created'() {
    const driver = await createApprovedDriver(server);
    await driver.api.patch('/me', { pushToken: 'device-token' });
    await postEntry(server, driver, { amount: 1500 });
    return { driverId: driver.id, pushToken: 'device-token' };
  },
};

function queueTestEvent(data) {
  return server.context.runTransaction((tx) => queueWebhook(tx, 'test', data));
}

for (const { type, schema } of webhooks) {
  test(`${type} is delivered with exactly its documented fields`, async () => {
    const expectedData = await CAUSES[type]();

    const { event } = await receiver.waitForDelivery(type, expectedData);

    assert.deepEqual(event, schema.parse(event));
  });
}

test('the signature is the HMAC-SHA256 of the id, the timestamp and the body', async () => {
  await queueTestEvent({ name: 'señal' });

  const { headers, body } = await receiver.waitForDelivery('test', { name: 'señal' });

  const key = Buffer.from(receiver.secret.replace('whsec_', ''), 'base64');
  const content = `${headers['webhook-id']}.${headers['webhook-timestamp']}.${body}`;
  const signature = createHmac('sha256', key).update(content).digest('base64');
  assert.equal(headers['webhook-signature'], `v1,${signature}`);
});

test('an upload that returns a rejected applicant to review sends driver.applied', async () => {
  const driver = await registerDriver(server);
  await setStatus(server, driver, 'rejected');

  await uploadDocument(driver, 'licence', SAMPLE_DOCUMENTS.licence);

  await waitUntil(
    () => receiver.listDeliveries('driver.applied', { driverId: driver.id }).length === 2,
  );
});

test('a transaction that rolls back sends no webhook', async () => {
  const transaction = server.context.runTransaction(async (tx) => {
    await queueWebhook(tx, 'test', { name: 'rolled back' });
    throw new Error('Rollback');
  });
  await assert.rejects(transaction, /Rollback/);

  await queueTestEvent({ name: 'committed' });

  await receiver.waitForDelivery('test', { name: 'committed' });
  assert.deepEqual(receiver.listDeliveries('test', { name: 'rolled back' }), []);
});

test('a refused delivery is retried with the same id and body', async (context) => {
  const listAttempts = () => receiver.listDeliveries('test', { name: 'retried' });
  context.mock.method(receiver, 'getStatus', () => (listAttempts().length === 1 ? 500 : 204));

  await queueTestEvent({ name: 'retried' });

  await waitUntil(() => listAttempts().length === 2);
  const [first, second] = listAttempts();
  assert.equal(second.headers['webhook-id'], first.headers['webhook-id']);
  assert.equal(second.body, first.body);
});

test('an unanswered delivery does not hold back a later one', async (context) => {
  const heldStatus = new Promise((resolve) => context.after(() => resolve(204)));
  context.mock.method(receiver, 'getStatus', ({ data }) =>
    data.name === 'held' ? heldStatus : 204,
  );
  await queueTestEvent({ name: 'held' });
  const { headers } = await receiver.waitForDelivery('test', { name: 'held' });

  await queueTestEvent({ name: 'later' });

  await receiver.waitForDelivery('test', { name: 'later' });
  const failureLogs = server.logLines.filter((line) => line.includes(headers['webhook-id']));
  assert.deepEqual(failureLogs, []);
});
