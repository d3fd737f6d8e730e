import assert from 'node:assert/strict';
import { test } from 'node:test';
import sql from 'sql-template-tag';
import { startSharedTestServer } from '../support/testServer.js';
import { createOfferedRide, createStartedRide } from '../support/trips.js';

const server = await startSharedTestServer();
const startedRide = await createStartedRide(server);
const offeredRide = await createOfferedRide(server);

function buildTripUpdate({ trip }, assignments) {
  return sql`update trips set ${assignments} where id = ${trip.id}`;
}

function buildOfferUpdate({ offer }, assignments) {
  return sql`update ride_offers set ${assignments} where id = ${offer.id}`;
}

const VIOLATIONS_BY_CONSTRAINT = {
  ride_offers_one_pending_per_driver: buildOfferUpdate(
    startedRide,
    sql`response = 'pending', driver_id = ${offeredRide.driver.id}`,
  ),
  ride_offers_one_accepted_per_trip: buildOfferUpdate(
    offeredRide,
    sql`response = 'accepted', trip_id = ${startedRide.trip.id}`,
  ),
  ride_offers_trip_id_driver_id_key: buildOfferUpdate(
    offeredRide,
    sql`trip_id = ${startedRide.trip.id}, driver_id = ${startedRide.driver.id}`,
  ),
  trips_one_active_per_driver: buildTripUpdate(
    offeredRide,
    sql`status = 'assigned', driver_id = ${startedRide.driver.id}`,
  ),
  trips_driver_matches_status: buildTripUpdate(startedRide, sql`driver_id = null`),
  trips_completed_with_fare: buildTripUpdate(startedRide, sql`status = 'completed'`),
  trips_completed_with_total: buildTripUpdate(
    startedRide,
    sql`status = 'completed', completed_at = started_at, final_fare = 1, distance_km = 1, duration_min = 1`,
  ),
  trips_cancelled_with_actor: buildTripUpdate(startedRide, sql`status = 'cancelled'`),
  trips_payment_state_matches_method: buildTripUpdate(startedRide, sql`payment_state = 'paid'`),
  shifts_one_open_per_driver: sql`
    insert into shifts (driver_id, started_at) values (${startedRide.driver.id}, now())`,
};

for (const [constraint, statement] of Object.entries(VIOLATIONS_BY_CONSTRAINT)) {
  test(`the database enforces ${constraint}`, async () => {
    await assert.rejects(server.db.execute(statement), { constraint });
  });
}
