-- Up Migration

create table cities (
  id text primary key,
  name text not null,
  country text not null,
  time_zone text not null,
  currency text not null,
  currency_decimals integer not null check (currency_decimals between 0 and 4),
  currency_symbol text not null,
  rates jsonb not null,
  support_phone text,
  emergency_phone text
);

-- Locking a driver's row serialises every write that concerns the driver.
create table drivers (
  id uuid primary key default gen_random_uuid(),
  city text not null references cities,
  full_name text,
  phone text unique check (phone ~ '^\+[1-9][0-9]{4,16}$'),
  email text unique,
  is_phone_confirmed boolean not null default false,
  is_email_confirmed boolean not null default false,
  password_hash text,
  status text not null default 'pending_review'
    check (status in ('pending_review', 'approved', 'rejected', 'suspended', 'deletion_requested')),
  status_reason text,
  online_state text not null default 'offline'
    check (online_state in ('offline', 'online', 'on_trip')),
  -- Mirrors ride_offers, so that matching can claim a driver by locking this row alone.
  has_pending_offer boolean not null default false,
  -- Pings recorded after this time are refused. Null while the phone may be tracking.
  tracking_ended_at timestamptz,
  -- The sum of the driver's earning_entries, maintained by a trigger.
  balance bigint not null default 0,
  rating_sum integer not null default 0,
  rating_count integer not null default 0,
  rating numeric(2, 1) generated always as (rating_sum::numeric / nullif(rating_count, 0)) stored,
  daily_goal bigint check (daily_goal > 0),
  alert_settings jsonb not null default
    '{"offer": true, "message": true, "trip_update": true, "document": true, "payout": true}',
  push_token text,
  created_at timestamptz not null,
  deletion_requested_at timestamptz,
  anonymized_at timestamptz,
  constraint drivers_only_approved_online check (online_state = 'offline' or status = 'approved'),
  constraint drivers_only_online_offered check (not has_pending_offer or online_state = 'online'),
  constraint drivers_identified_until_anonymized
    check (anonymized_at is not null or num_nulls(full_name, phone, password_hash) = 0)
) with (fillfactor = 80);
create index drivers_by_creation on drivers (created_at, id);
create index drivers_by_status on drivers (status, created_at, id) where status <> 'approved';

create table vehicles (
  id uuid primary key default gen_random_uuid(),
  driver_id uuid not null unique references drivers,
  make text not null,
  model text not null,
  year integer not null check (year >= 1990),
  colour text not null,
  plate text not null check (plate ~ '^[A-Z0-9]{4,12}$'),
  seats integer not null check (seats between 2 and 8)
);

create table documents (
  id uuid primary key default gen_random_uuid(),
  driver_id uuid not null references drivers,
  type text not null check (type in ('licence', 'registration', 'photo')),
  state text not null default 'submitted' check (state in ('submitted', 'approved', 'rejected')),
  reject_reason text,
  expires_on date,
  -- The smallest days-until-expiry threshold that the driver has been warned about.
  warned_days integer,
  content_type text not null,
  size_bytes integer not null,
  submitted_at timestamptz not null,
  reviewed_at timestamptz,
  constraint documents_rejected_with_reason check ((state = 'rejected') = (reject_reason is not null))
);
-- Each type has at most one approved document, and one renewal beside it.
create unique index documents_one_approved_one_unapproved
  on documents (driver_id, type, (state = 'approved'));
create index documents_by_expiry on documents (expires_on) where state = 'approved';
create index documents_by_submission on documents (submitted_at, id);
create index documents_by_state on documents (state, submitted_at, id) where state <> 'approved';

create table document_files (
  document_id uuid primary key references documents on delete cascade,
  content bytea not null,
  thumbnail bytea
);

create table sessions (
  driver_id uuid primary key references drivers,
  id uuid not null default gen_random_uuid(),
  token_hash bytea not null unique,
  created_at timestamptz not null
);

create table one_time_codes (
  driver_id uuid not null references drivers,
  purpose text not null check (purpose in ('sign_in', 'confirm_contact')),
  channel text not null check (channel in ('phone', 'email')),
  code_hash text not null,
  attempt_count integer not null default 0,
  expires_at timestamptz not null,
  primary key (driver_id, purpose, channel)
);

-- The column layout is rate-limiter-flexible's.
create table rate_limits (
  key varchar(255) primary key,
  points integer not null default 0,
  expire bigint
);

create table notifications (
  id uuid primary key default gen_random_uuid(),
  driver_id uuid not null references drivers,
  kind text not null check (kind in ('offer', 'trip_update', 'document', 'payout')),
  topic text check (topic in ('rating', 'cancellation')),
  title text not null,
  body text not null,
  ref_id uuid,
  read boolean not null default false,
  created_at timestamptz not null
);
create index notifications_by_driver on notifications (driver_id, created_at, id);
create index notifications_unread on notifications (driver_id) where not read;
