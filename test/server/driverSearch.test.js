import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { createRuler, toCoordinate } from '@flagfall/rules/geo.js';
import { lockNearestAvailableDriver } from '@flagfall/server/features/matching/queries.js';
import { findDriverPosition } from '@flagfall/server/features/pings/queries.js';
import { openDatabase } from '@flagfall/server/infrastructure/database/database.js';
import { migrateDatabase } from '@flagfall/server/infrastructure/database/migrate.js';
import { createLogger } from '@flagfall/server/infrastructure/logger.js';
import seedrandom from 'seedrandom';
import sql from 'sql-template-tag';
import { CITY_CENTER, generatePosition } from '../../bench/support/positions.js';
import { CITY_ID, seedOnlineDrivers } from '../../bench/support/seedDrivers.js';
import { createTestDatabase } from '../support/database.js';
import { listOfferedDriverIds } from '../support/offers.js';
import { startSharedTestServer } from '../support/testServer.js';
import { bookTrip, createAssignedRide, performAction } from '../support/trips.js';

const SEARCH = { radiiM: [250, 2500, 30_000], oldestFixTime: new Date(0), now: new Date() };

/** Opens a database in which neither periodic tasks nor autovacuum run. */
async function openIdleDatabase() {
  const database = await createTestDatabase();
  const logger = createLogger({ level: 'silent' });
  await migrateDatabase(database.url, logger);
  const db = openDatabase(database.url, logger);
  after(() => db.close().then(database.drop));
  const tables = await db.queryRows(
    sql`select tablename from pg_tables where schemaname = 'public'`,
  );
  for (const { tablename } of tables) {
    await db.query(`alter table ${tablename} set (autovacuum_enabled = false)`);
  }
  return db;
}

const [crowdedDb, server] = await Promise.all([openIdleDatabase(), startSharedTestServer()]);
const random = seedrandom('search');
const positions = Array.from({ length: 2000 }, () => generatePosition(random));
const drivers = await seedOnlineDrivers(crowdedDb, positions);

function lockDriverNear(db, { lat, lng }) {
  const trip = {
    id: randomUUID(),
    city: CITY_ID,
    pickupLat: lat,
    pickupLng: lng,
    excludedDriverIds: [],
  };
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
    const driver = await lockDriverNear(crowdedDb, pickup);

    assert.equal(driver.id, findNearestByFullScan(pickup).id, JSON.stringify(pickup));
  }
});

test('the search locks only the driver that it returns', async () => {
  const unlockedCount = await crowdedDb.runTransaction(async (txDb) => {
    await lockDriverNear(txDb, CITY_CENTER);
    return crowdedDb.execute(sql`select from drivers for no key update skip locked`);
  });

  assert.equal(unlockedCount, drivers.length - 1);
});

test('the search reads few rows of tables that have no statistics', async () => {
  const rowCount = await crowdedDb.runTransaction(async (txDb) => {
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
