-- Up Migration

alter table trips
  add pickup_at timestamptz,
  add note text,
  add passenger_count integer check (passenger_count > 0),
  add passenger_language text,
  -- The stops that dispatch replaced while a driver had the trip, oldest first.
  add previous_pickups jsonb not null default '[]',
  add previous_drop_offs jsonb not null default '[]',
  add is_ended_early boolean not null default false,
  -- The trip that was booked in place of this one when its driver cancelled.
  add next_trip_id uuid references trips,
  -- The drivers who cancelled this trip's predecessors.
  add excluded_driver_ids uuid[] not null default '{}';
