import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { MAX_WAITING_STATEMENTS } from '@flagfall/server/features/pings/pingBatcher.js';
import sql from 'sql-template-tag';
import { assertProperties } from '../support/assertProperties.js';
import { createOnlineDriver } from '../support/drivers.js';
import { startSharedTestServer } from '../support/testServer.js';
import { ORIGIN } from '../support/tracks.js';
import { acceptOffer, createOfferedRide } from '../support/trips.js';

// Too many to join a batch, so that each frame takes a statement of its own.
const BACKLOG_PING_COUNT = 21;

const server = await startSharedTestServer();

function sendPings({ socket }, { count = 1, isUrgent } = {}) {
  const id = randomUUID();
  const pings = Array.from({ length: count }, () => {
    server.clock.advance(1);
    return { ...ORIGIN, recordedAt: server.clock.now() };
  });
  socket.sendFrame('pings.send', { id, pings, isUrgent });
  return id;
}

async function countPings({ id }) {
  return (await server.db.queryRows(sql`select from location_pings where driver_id = ${id}`))
    .length;
}

function runWhilePingsAreBlocked(work) {
  return server.db.runTransaction(async (txDb) => {
    await txDb.query('lock location_pings in share mode');
    return work();
  });
}

/** Resolves to the error frame of the first request that finds the queue full. */
function fillPingQueue(driver) {
  for (let index = 0; index < MAX_WAITING_STATEMENTS + 10; index++) {
    sendPings(driver, { count: BACKLOG_PING_COUNT });
  }
  return driver.socket.takeFrame('error');
}

test('pings on the socket are stored, and acknowledged with the server’s time', async () => {
  const driver = await createOnlineDriver(server);

  const id = sendPings(driver, { count: 2 });

  assert.deepEqual(await driver.socket.takeFrame('pings.ack'), {
    id,
    serverTime: server.clock.now().toISOString(),
    onlineState: 'online',
    acceptedCount: 2,
  });
  assert.equal(await countPings(driver), 3);
});

test('an offline driver’s pings are refused under their frame’s id', async () => {
  const driver = await createOnlineDriver(server);
  await driver.api.post('/shifts/end');

  const id = sendPings(driver);

  assertProperties(await driver.socket.takeFrame('error'), { id, code: 'driver_offline' });
});

test('a ping that is not stored yet is not acknowledged, and holds up no accept', async () => {
  const ride = await createOfferedRide(server);

  const frameTypes = await runWhilePingsAreBlocked(async () => {
    sendPings(ride.driver);
    await acceptOffer(ride);
    return ride.driver.socket.frames.map(({ type }) => type);
  });

  assert.equal(frameTypes.includes('pings.ack'), false);
  await ride.driver.socket.takeFrame('pings.ack');
});

test('a full ping queue refuses pings with a retry time, while rides go on', async () => {
  const [driver, ride] = [await createOnlineDriver(server), await createOfferedRide(server)];

  const refusal = await runWhilePingsAreBlocked(async () => {
    const errorFrame = await fillPingQueue(driver);
    await acceptOffer(ride);
    return errorFrame;
  });

  assertProperties(refusal, { code: 'unavailable', retryAfterS: 20 });
});

test('pings that an action waits for pass a full queue', async () => {
  const driver = await createOnlineDriver(server);

  const urgentId = await runWhilePingsAreBlocked(async () => {
    await fillPingQueue(driver);
    const id = sendPings(driver, { isUrgent: true });
    const laterId = sendPings(driver);
    await driver.socket.takeFrame('error', (error) => error.id === laterId);
    return id;
  });

  const ack = await driver.socket.takeFrame('pings.ack', ({ id }) => id === urgentId);
  assert.equal(ack.acceptedCount, 1);
});
