import { createRuler } from '@flagfall/rules/geo.js';
import sql, { empty, join } from 'sql-template-tag';
import { hasValidDocuments } from '../documents/validity.js';

/** Returns the pickup's longitude, and its equivalent across the 180th meridian if that is in range. */
function listSearchLongitudes({ pickupLat, pickupLng }, radiusM) {
  const [radiusDegrees] = createRuler(pickupLat).offset([0, 0], radiusM, 0);
  const crossesMeridian = Math.abs(pickupLng) + radiusDegrees > 180;
  return crossesMeridian ? [pickupLng, pickupLng - 360 * Math.sign(pickupLng)] : [pickupLng];
}

/** Selects the fresh positions within `radiusM` of the pickup. */
function selectNearbyPositions({ pickupLat, pickupLng }, radiusM, oldestFixTime) {
  const [lngPerM, latPerM] = createRuler(pickupLat).offset([0, 0], 1, 1);
  const pickup = sql`point(${pickupLng}, ${pickupLat})`;
  const cornerOffset = sql`point(${radiusM} * ${lngPerM}, ${radiusM} * ${latPerM})`;
  const offsetM = sql`point((lng - ${pickupLng}) / ${lngPerM}, (lat - ${pickupLat}) / ${latPerM})`;
  const distanceM = sql`(${offsetM} <-> point(0, 0))`;
  return sql`
    select driver_id, lat, lng, received_at, ${distanceM} as distance_m from driver_positions
    where not is_on_trip and cell && box(${pickup} - ${cornerOffset}, ${pickup} + ${cornerOffset})
      and ${distanceM} <= ${radiusM} and recorded_at > ${oldestFixTime}`;
}

function filterBySeats({ passengerCount }) {
  if (!passengerCount) return empty;
  return sql`and (select seats from vehicles where driver_id = nearby.driver_id) >= ${passengerCount}`;
}

function filterExcludedDrivers({ excludedDriverIds }) {
  return excludedDriverIds.length > 0 ? sql`and id <> all (${excludedDriverIds})` : empty;
}

/**
 * Locks the nearest driver who can take `trip`, trying each of the ascending `radiiM` in turn.
 * SKIP LOCKED sends a concurrent booking to the next nearest driver, and a driver who has just been
 * claimed fails the recheck of the locked row. The lateral joins stop at the first match, whatever
 * the planner's statistics, so only that driver is locked.
 */
export function lockNearestAvailableDriver(db, trip, { radiiM, oldestFixTime, now }) {
  const nearbySelects = listSearchLongitudes(trip, radiiM.at(-1)).map((pickupLng) =>
    selectNearbyPositions({ ...trip, pickupLng }, sql`radius_m`, oldestFixTime),
  );
  // A withdrawn offer may be made again: if it never arrived, once the phone has pinged again.
  const isRepeatable = sql`response = 'withdrawn' and (is_delivered or sent_at < nearby.received_at)`;
  const lockDriverIfAvailable = sql`
    select id from drivers
    where id = nearby.driver_id
      and city = ${trip.city} and online_state = 'online' and not has_pending_offer
      and not exists (
        select from ride_offers
        where trip_id = ${trip.id} and driver_id = nearby.driver_id and not (${isRepeatable}))
      and ${hasValidDocuments(now)} ${filterBySeats(trip)} ${filterExcludedDrivers(trip)}
    for no key update skip locked`;
  return db.queryRow(sql`
    select nearest.*
    from unnest(${radiiM}::float8[]) with ordinality as search (radius_m, attempt), lateral (
      select id, lat, lng
      from (${join(nearbySelects, ' union all ')} order by distance_m) as nearby,
        lateral (${lockDriverIfAvailable}) as available
      order by distance_m limit 1
    ) as nearest
    order by attempt limit 1`);
}

// One trip per transaction, so that an offer is published as soon as it is made.
export async function lockTripsDueForMatching(db, cutoff, excludedIds) {
  const trip = await db.queryJsonRow(sql`
    select to_json(trips) from trips
    where status = 'requested' and next_match_at <= ${cutoff} and id <> all (${excludedIds})
    order by next_match_at limit 1 for no key update skip locked`);
  return trip ? [trip] : [];
}

export function updateNextMatchTime(db, tripId, nextMatchAt) {
  db.enqueue(sql`update trips set next_match_at = ${nextMatchAt} where id = ${tripId}`);
}
