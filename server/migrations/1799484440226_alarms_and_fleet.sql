-- Up Migration

create table alarms (
  id uuid primary key default gen_random_uuid(),
  driver_id uuid not null references drivers,
  action_id uuid not null,
  trip_id uuid references trips,
  lat double precision,
  lng double precision,
  located_at timestamptz,
  raised_at timestamptz not null,
  received_at timestamptz not null,
  acknowledged_at timestamptz,
  unique (driver_id, action_id)
);
create index alarms_by_receipt on alarms (received_at, id);
create index alarms_open on alarms (received_at, id) where acknowledged_at is null;

create index vehicles_by_plate on vehicles (plate);
create index shifts_open_by_start on shifts (started_at, driver_id) where ended_at is null;
