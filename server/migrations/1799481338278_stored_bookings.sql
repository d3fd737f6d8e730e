-- Up Migration

-- The booking's fields as dispatch first sent them, to tell a repeat from a reused reference.
alter table trips add column booking jsonb;

create index trips_with_passenger_phone on trips (ended_at)
  where passenger_phone is not null and ended_at is not null;
