-- Up Migration

-- Set if the month of completed_at had closed when the trip was booked. Reports count it here.
alter table trips add late_booked_at timestamptz;
create index trips_booked_late on trips (driver_id, late_booked_at) where late_booked_at is not null;

-- What the statement showed of the trip when the entry's month closed, if that has changed since.
alter table earning_entries add frozen_trip_details jsonb;
