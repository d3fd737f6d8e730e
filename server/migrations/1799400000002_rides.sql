-- Up Migration

create table shifts (
  id uuid primary key default gen_random_uuid(),
  driver_id uuid not null references drivers,
  started_at timestamptz not null,
  ended_at timestamptz check (ended_at >= started_at),
  is_last_ride boolean not null default false
);
create unique index shifts_one_open_per_driver on shifts (driver_id) where ended_at is null;
-- With started_at, a query for an old period skips the later shifts without reading their rows.
create index shifts_by_driver on shifts (driver_id, coalesce(ended_at, 'infinity'), started_at);

-- Neither ping table has a foreign key: the check would lock the driver's row on every ping.
create table location_pings (
  driver_id uuid not null,
  recorded_at timestamptz not null,
  lat double precision not null,
  lng double precision not null,
  heading double precision,
  speed_kmh double precision,
  accuracy_m double precision,
  primary key (driver_id, recorded_at)
);

-- The newest position of each online driver. Every ping rewrites a row, so it is vacuumed early.
create table driver_positions (
  driver_id uuid primary key,
  lat double precision not null,
  lng double precision not null,
  -- The grid cell of 0.005 degrees, about 500 m, that holds the position. With the index on the
  -- cell, a ping that stays inside it is a heap-only update, which writes to no index.
  cell box generated always as (
    (box '(0, 0), (1, 1)' + point(floor(lng / 0.005), floor(lat / 0.005))) * point(0.005, 0)
  ) stored,
  -- Mirrors drivers.online_state, so that a search in a fully booked city reads few rows.
  is_on_trip boolean not null default false,
  heading double precision,
  speed_kmh double precision,
  recorded_at timestamptz not null,
  received_at timestamptz not null
) with (
  fillfactor = 50,
  autovacuum_vacuum_scale_factor = 0,
  autovacuum_vacuum_threshold = 5000,
  autovacuum_vacuum_cost_delay = 0
);
create index driver_positions_idle_by_cell on driver_positions using gist (cell)
  where not is_on_trip;

create function copy_trip_state_to_position() returns trigger language plpgsql as $$
begin
  update driver_positions set is_on_trip = (new.online_state = 'on_trip') where driver_id = new.id;
  return null;
end $$;
-- Deferred, so that the position is the last row locked and cannot deadlock with a batch of pings.
create constraint trigger drivers_update_position after update of online_state on drivers
  deferrable initially deferred
  for each row when ('on_trip' in (old.online_state, new.online_state))
  execute function copy_trip_state_to_position();

create table trips (
  id uuid primary key default gen_random_uuid(),
  -- Incremented by every update, so that clients can discard an out-of-order copy.
  version integer not null default 1,
  reference text not null unique,
  city text not null references cities,
  driver_id uuid references drivers,
  status text not null default 'requested'
    check (status in ('requested', 'assigned', 'arrived', 'in_progress', 'completed', 'cancelled')),

  -- Null only after anonymisation, except passenger_phone, which is optional.
  passenger_name text,
  passenger_phone text,
  pickup_address text,
  pickup_lat double precision,
  pickup_lng double precision,
  drop_address text,
  drop_lat double precision,
  drop_lng double precision,
  route jsonb,

  pin text not null check (pin ~ '^[0-9]{4}$'),
  wrong_pin_count integer not null default 0,
  pin_locked_until timestamptz,

  rates jsonb not null,
  currency_decimals integer not null,
  est_fare bigint not null check (est_fare >= 0),
  final_fare bigint check (final_fare >= 0),
  -- The fare of a trip that was driven but ended as cancelled. It is not booked.
  metered_fare bigint,
  distance_km double precision,
  duration_min integer,
  is_estimated boolean not null default false,
  track jsonb,

  payment_method text not null check (payment_method in ('cash', 'online')),
  payment_state text not null default 'pending',
  is_reported_unpaid boolean not null default false,
  cancelled_by text check (cancelled_by in ('driver', 'passenger', 'dispatch')),
  cancel_reason text,
  rating_by_passenger integer check (rating_by_passenger between 1 and 5),

  requested_at timestamptz not null,
  next_match_at timestamptz not null,
  accepted_at timestamptz,
  arrived_at timestamptz check (arrived_at >= accepted_at),
  started_at timestamptz check (started_at >= arrived_at),
  completed_at timestamptz check (completed_at >= started_at),
  cancelled_at timestamptz,
  ended_at timestamptz generated always as (coalesce(completed_at, cancelled_at)) stored,

  constraint trips_payment_state_matches_method check (
    payment_state = 'pending'
    or (payment_method, payment_state) in (('cash', 'cash_collected'), ('online', 'paid'))
  ),
  constraint trips_driver_matches_status
    check (status = 'cancelled' or (status = 'requested') = (driver_id is null)),
  constraint trips_completed_with_fare check (
    (status = 'completed') = (num_nulls(completed_at, final_fare, distance_km, duration_min) = 0)
  ),
  constraint trips_cancelled_with_actor
    check ((status = 'cancelled') = (num_nulls(cancelled_at, cancelled_by) = 0))
);
create unique index trips_one_active_per_driver on trips (driver_id)
  where status in ('assigned', 'arrived', 'in_progress');
create index trips_unmatched on trips (next_match_at) where status = 'requested';
create index trips_history on trips (driver_id, ended_at, id) where ended_at is not null;
create index trips_cancelled_history on trips (driver_id, ended_at, id) where status = 'cancelled';
create index trips_awaiting_cash on trips (driver_id, ended_at)
  where status = 'completed' and payment_method = 'cash' and payment_state = 'pending'
    and not is_reported_unpaid;
create index trips_unassigned_unerased on trips (ended_at)
  where driver_id is null and passenger_name is not null and ended_at is not null;
create index trips_by_request on trips (requested_at, id);
create index trips_by_status on trips (status, requested_at, id) where status <> 'completed';
-- Only dispatch's list states this predicate, so no plan uses this index in place of trips_history.
create index trips_by_driver on trips (driver_id, requested_at, id) where accepted_at is not null;

-- The outcome of each action that changed something, replayed when the phone repeats its id.
create table trip_actions (
  trip_id uuid not null references trips,
  id uuid not null,
  type text not null,
  performed_at timestamptz not null,
  refusal jsonb,
  primary key (trip_id, id)
);

create table trip_flags (
  id uuid primary key default gen_random_uuid(),
  trip_id uuid not null references trips,
  reason text not null
    check (reason in ('estimated_fare', 'late_stage', 'pin_unavailable', 'unpaid', 'problem')),
  note text,
  answer text,
  created_at timestamptz not null,
  answered_at timestamptz
);
create unique index trip_flags_one_open_per_reason on trip_flags (trip_id, reason)
  where reason <> 'problem' and answered_at is null;
create index trip_flags_by_trip on trip_flags (trip_id);
create index trip_flags_open on trip_flags (created_at, id) where answered_at is null;
create index trip_flags_answered on trip_flags (created_at, id) where answered_at is not null;

create table ride_offers (
  id uuid primary key default gen_random_uuid(),
  trip_id uuid not null references trips,
  driver_id uuid not null references drivers,
  -- The driver's position when the offer was sent, cleared when the offer closes.
  origin_lat double precision,
  origin_lng double precision,
  sent_at timestamptz not null,
  expires_at timestamptz not null check (expires_at > sent_at),
  response text not null default 'pending'
    check (response in ('pending', 'accepted', 'declined', 'expired', 'withdrawn')),
  unique (trip_id, driver_id)
);
create unique index ride_offers_one_pending_per_driver on ride_offers (driver_id)
  where response = 'pending';
create unique index ride_offers_one_accepted_per_trip on ride_offers (trip_id)
  where response = 'accepted';
create index ride_offers_by_expiry on ride_offers (expires_at) where response = 'pending';
create index ride_offers_by_driver on ride_offers (driver_id, sent_at);

create table messages (
  trip_id uuid not null references trips,
  id uuid not null,
  sequence bigint generated always as identity,
  sender text not null check (sender in ('driver', 'passenger')),
  body text not null check (char_length(body) between 1 and 500),
  sent_at timestamptz not null,
  primary key (trip_id, id)
);
