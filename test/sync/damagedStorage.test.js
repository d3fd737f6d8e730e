import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertProperties } from '../support/assertProperties.js';
import { startSharedTestServer } from '../support/testServer.js';
import { createAssignedPhone, createStartedPhone } from './support/phones.js';

const server = await startSharedTestServer();

const DAMAGES = {
  truncated: (json) => json.slice(0, json.length / 2),
  'of another shape': () => '{"trip":{"status":"assigned"},"action":7}',
};

function listKeys(phone, part) {
  return [...phone.device.storage.values.keys()].filter((key) => key.includes(part));
}

async function restartWithDamage(phone, keys, damage) {
  const { values } = phone.device.storage;
  phone.killApp();
  for (const key of keys) values.set(key, damage(values.get(key)));
  await phone.launchApp();
}

/** Queues a problem report and then the trip's completion, and returns the report's storage key. */
async function queueReportAndCompletion({ phone, trip }) {
  phone.network.setSignal(false);
  await phone.actions.reportProblem(trip.id, 'The seat was stained');
  await phone.driveEast();
  await phone.actions.completeTrip();
  await phone.session.actionQueue.flushOutbox();
  return phone
    .listOutboxKeys()
    .find((key) => phone.device.storage.values.get(key).includes('seat'));
}

for (const [damageName, damage] of Object.entries(DAMAGES)) {
  test(`the app starts and recovers the trip when its caches are ${damageName}`, async (t) => {
    const { phone, trip } = await createAssignedPhone(t, server);

    await restartWithDamage(phone, listKeys(phone, '/cache/'), damage);
    await phone.synchronize();

    assert.equal(phone.state.trip.id, trip.id);
  });

  test(`an outbox entry that is ${damageName} is quarantined, and the rest are sent`, async (t) => {
    const ride = await createStartedPhone(t, server);
    const reportKey = await queueReportAndCompletion(ride);

    await restartWithDamage(ride.phone, [reportKey], damage);
    await ride.phone.synchronize();

    assertProperties((await ride.getServerView()).trip, { finalFare: 21_000 });
    assert.equal(listKeys(ride.phone, '/quarantine/').length, 1);
    assert.deepEqual(ride.phone.listOutboxKeys(), []);
  });
}

test('a truncated driver id signs out, and the outbox is sent after the next sign-in', async (t) => {
  const ride = await createStartedPhone(t, server);
  await queueReportAndCompletion(ride);

  await restartWithDamage(ride.phone, ['v1/driverId'], DAMAGES.truncated);
  ride.phone.network.setSignal(true);
  await ride.phone.signIn(ride.driver);
  await ride.phone.synchronize();

  assertProperties((await ride.getServerView()).trip, { finalFare: 21_000 });
});

test('an entry whose handling keeps throwing is quarantined, and the rest are sent', async (t) => {
  const ride = await createStartedPhone(t, server);
  const { phone } = ride;
  await queueReportAndCompletion(ride);
  const replyWithNull = () => ({ status: 200, body: 'null' });
  phone.network.pickFault = (path) => path.endsWith('/report-problem') && replyWithNull;

  for (let attempt = 1; attempt <= 4; attempt++) await phone.synchronize();

  assertProperties((await ride.getServerView()).trip, { finalFare: 21_000 });
  assert.equal(listKeys(phone, '/quarantine/').length, 1);
});
