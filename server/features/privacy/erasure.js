import sql, { raw } from 'sql-template-tag';
import { deleteInBatches, ERASED_TRIP_COLUMNS } from './queries.js';

const TRIP_BATCH_SIZE = 200;
const TABLES_ERASED_BY_DRIVER = [
  'alarms',
  'vehicles',
  'documents',
  'one_time_codes',
  'notifications',
  'payout_methods',
  'location_pings',
  'driver_positions',
];

async function eraseTrips({ db, now }, tripIds) {
  const statements = [
    sql`select from trips where id = any (${tripIds}) order by id for no key update`,
    // Other drivers who were offered these trips have the pickup addresses in their inboxes.
    sql`delete from notifications using ride_offers as offer
        where offer.trip_id = any (${tripIds}) and notifications.driver_id = offer.driver_id
          and notifications.created_at = offer.sent_at and notifications.ref_id = offer.id`,
    sql`delete from messages where trip_id = any (${tripIds})`,
    sql`delete from trip_actions where trip_id = any (${tripIds})`,
    sql`update trip_flags set note = null, note_values = null, answer = null, answer_template = null,
          answered_at = coalesce(answered_at, ${now})
        where trip_id = any (${tripIds})`,
    sql`update trips set ${ERASED_TRIP_COLUMNS} where id = any (${tripIds})`,
  ];
  for (const statement of statements) await db.execute(statement);
}

/** Erases what grows with a driver's work, in batches that stay under the statement timeout. */
export async function eraseDriverHistory(context, driverId) {
  const { db } = context;
  for (const table of [sql`location_pings`, sql`notifications`]) {
    await deleteInBatches(db, table, sql`driver_id = ${driverId}`);
  }
  const trips = await db.queryRows(sql`
    select id from trips where driver_id = ${driverId} and ended_at is not null`);
  while (trips.length > 0) {
    const tripIds = trips.splice(0, TRIP_BATCH_SIZE).map((trip) => trip.id);
    await context.runTransaction((tx) => eraseTrips(tx, tripIds));
  }
}

export async function eraseDriverRecords({ db, now }, driverId) {
  const statements = [
    ...TABLES_ERASED_BY_DRIVER.map(
      (table) => sql`delete from ${raw(table)} where driver_id = ${driverId}`,
    ),
    sql`update earning_entries set note = null, frozen_trip_details = null
        where driver_id = ${driverId} and num_nonnulls(note, frozen_trip_details) > 0`,
    sql`update payouts set holder_name = null, encrypted_account_ref = null, masked_account_ref = null
        where driver_id = ${driverId}`,
    sql`update drivers set
          full_name = null, phone = null, email = null, password_hash = null, push_token = null,
          is_phone_confirmed = false, is_email_confirmed = false, daily_goal = null,
          language = default, anonymized_at = ${now}
        where id = ${driverId}`,
  ];
  for (const statement of statements) await db.execute(statement);
}
