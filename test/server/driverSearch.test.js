import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createRuler, toCoordinate } from '@flagfall/rules/geo.js';
import { lockNearestAvailableDriver } from '@flagfall/server/offers/queries.js';
import { findDriverPosition } from '@flagfall/server/pings/queries.js';
import seedrandom from 'seedrandom';
import sql from 'sql-template-tag';
import { CITY_CENTER, generatePosition } from '../../bench/support/positions.js';
import { CITY_ID, seedOnlineDrivers } from '../../bench/support/seedDrivers.js';
import { listOfferedDriverIds } from '../support/offers.js';
import { startSharedTestServer } from '../support/testServer.js';
import { bookTrip, createAssignedRide, performAction } from '../support/trips.js';

const SEARCH = { radiiM: [250, 2500, 30_000], oldestFixTime: new Date(0), now: new Date() };

// The seeded rows are dated by the system clock, so this server runs on it too.
const crowdedServer = await startSharedTestServer({ clock: { now: () => new Date() } });
const server = await startSharedTestServer();
const random = seedrandom('search');
const positions = Array.from({ length: 2000 }, () => generatePosition(random));
const drivers = await seedOnlineDrivers(crowdedServer.db, positions);

function lockDriverNear(db, { lat, lng }) {
  const trip = { id: randomUUID(), city: CITY_ID, pickupLat: lat, pickupLng: lng };
  return lockNearestAvailableDriver(db, trip, SEARCH);
}

function findNearestByFullScan(pickup) {
  const ruler = createRuler(pickup.lat);
  const distancesM = positions.map((position) =>
    ruler.distance(toCoordinate(pickup), toCoordinate(position)),
  );
  return drivers[distancesM.indexOf(Math.min(...distancesM))];
}

async function countRowsRead(txDb) {
  const { rowCount } = await txDb.queryRow(sql`
    select sum(seq_tup_read + coalesce(idx_tup_fetch, 0)) as row_count
    from pg_stat_xact_user_tables`);
  return rowCount;
}

test('the grid search finds the same driver as a full scan', async () => {
  for (const pickup of Array.from({ length: 200 }, () => generatePosition(random))) {
    const driver = await lockDriverNear(crowdedServer.db, pickup);

    assert.equal(driver.id, findNearestByFullScan(pickup).id, JSON.stringify(pickup));
  }
});

test('the search locks only the driver that it returns', async () => {
  const unlockedCount = await crowdedServer.db.runTransaction(async (txDb) => {
    await lockDriverNear(txDb, CITY_CENTER);
    return crowdedServer.db.execute(sql`select from drivers for no key update skip locked`);
  });

  assert.equal(unlockedCount, drivers.length - 1);
});

test('the search reads few rows of tables that have no statistics', async () => {
  const rowCount = await crowdedServer.db.runTransaction(async (txDb) => {
    const initialRowCount = await countRowsRead(txDb);
    await lockDriverNear(txDb, CITY_CENTER);
    return (await countRowsRead(txDb)) - initialRowCount;
  });

  assert.ok(rowCount > 0 && rowCount < drivers.length / 10, `read ${rowCount} rows`);
});

test('a driver on a trip leaves the position index', async () => {
  const { driver } = await createAssignedRide(server);

  assert.equal((await findDriverPosition(server.db, driver.id)).isOnTrip, true);
});

test('a driver whose trip has ended gets an offer before the next ping', async () => {
  const ride = await createAssignedRide(server);
  await performAction(server, ride, 'cancel', { reason: 'Vehicle problem' });

  const trip = await bookTrip(server, { city: ride.driver.profile.city });

  assert.deepEqual(await listOfferedDriverIds(server, trip), [ride.driver.id]);
});
