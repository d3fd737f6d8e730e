-- Up Migration

-- [{pickupLat, pickupLng, dropLat, dropLng, route}] that dispatch replaced while a driver had the trip.
alter table trips add previous_routes jsonb not null default '[]';

-- The destination that the driver typed.
alter table trip_actions add address text;
