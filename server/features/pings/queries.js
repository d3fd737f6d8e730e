import { isAccurateFix } from '@flagfall/rules/pings.js';
import sql from 'sql-template-tag';

// `limit 1` forces an index lookup per token: a join planned on small tables would scan them whole.
// Positions are upserted in driver order, because unordered multi-row updates deadlock.
const STORE_PING_REQUESTS = `
  with sender as (
    select request.number::integer, driver.*
    from unnest($1::bytea[]) with ordinality as request (token_hash, number), lateral (
      select driver_id, online_state, tracking_ended_at
      from sessions join drivers on drivers.id = driver_id
      where sessions.token_hash = request.token_hash limit 1
    ) as driver
  ), ping as (
    select * from (
      select *, timestamptz 'epoch' + time_ms * interval '1 millisecond' as recorded_at
      from unnest($2::integer[], $3::bigint[], $4::float8[], $5::float8[], $6::float8[],
                  $7::float8[], $8::float8[], $9::boolean[], $10::boolean[])
        as input (number, time_ms, lat, lng, heading, speed_kmh, accuracy_m, is_mocked, is_accurate)
    ) as input
    join sender using (number)
    where tracking_ended_at is null or recorded_at <= tracking_ended_at
  ), stored_pings as (
    insert into location_pings
      (driver_id, recorded_at, lat, lng, heading, speed_kmh, accuracy_m, is_mocked)
    select driver_id, recorded_at, lat, lng, heading, speed_kmh, accuracy_m, is_mocked from ping
    order by driver_id, recorded_at
    on conflict do nothing
  ), stored_positions as (
    insert into driver_positions (driver_id, lat, lng, heading, speed_kmh, recorded_at, received_at)
    select distinct on (driver_id)
      driver_id, lat, lng, heading, speed_kmh, least(recorded_at, $11), $11
    from ping where is_accurate and online_state <> 'offline'
    order by driver_id, recorded_at desc
    on conflict (driver_id) do update set
      lat = excluded.lat, lng = excluded.lng, heading = excluded.heading,
      speed_kmh = excluded.speed_kmh, recorded_at = excluded.recorded_at,
      received_at = excluded.received_at
    where excluded.recorded_at >= driver_positions.recorded_at
  )
  select number, online_state, tracking_ended_at from sender`;

const PING_PROPERTIES = ['timeMs', 'lat', 'lng', 'heading', 'speedKmh', 'accuracyM', 'isMocked'];

/** For numbers, booleans and nulls, which pg would quote and escape one by one. */
function toArrayLiteral(values) {
  return `{${JSON.stringify(values).slice(1, -1)}}`;
}

/**
 * Authenticates and stores many {tokenHash, pings} requests in one statement. Returns, for each,
 * the sender's {onlineState, trackingEndedAt}, or null for an unknown token.
 */
export async function storePingRequests(db, requests, now) {
  const pings = requests.flatMap((request) => request.pings);
  const columns = [
    requests.flatMap((request, index) => request.pings.map(() => index + 1)),
    ...PING_PROPERTIES.map((property) => pings.map((ping) => ping[property])),
    pings.map(isAccurateFix),
  ];
  const rows = await db.queryRows({
    text: STORE_PING_REQUESTS,
    values: [requests.map((request) => request.tokenHash), ...columns.map(toArrayLiteral), now],
  });
  const senders = requests.map(() => null);
  for (const row of rows) senders[row.number - 1] = row;
  return senders;
}

// A long trip has thousands of timestamps, and converting each through a Date is slow.
export function listPings(db, driverId, from, to) {
  return db.queryRows(sql`
    select lat, lng, heading, speed_kmh, accuracy_m, is_mocked,
      to_char(recorded_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') as recorded_at
    from location_pings
    where driver_id = ${driverId} and recorded_at between ${from} and ${to}
    order by location_pings.recorded_at`);
}

/** Returns the driver's newest accurate ping. */
export function findDriverPosition(db, driverId) {
  return db.queryRow(sql`select * from driver_positions where driver_id = ${driverId}`);
}

export function deleteDriverPosition(db, driverId) {
  return db.execute(sql`delete from driver_positions where driver_id = ${driverId}`);
}
