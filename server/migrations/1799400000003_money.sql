-- Up Migration

create table payout_methods (
  driver_id uuid primary key references drivers,
  holder_name text not null,
  kind text not null check (kind in ('bank', 'wallet')),
  encrypted_account_ref bytea not null,
  masked_account_ref text not null
);

-- A payout keeps a copy of the method that it was requested for, until anonymisation.
create table payouts (
  id uuid primary key default gen_random_uuid(),
  driver_id uuid not null references drivers,
  action_id uuid not null,
  amount bigint not null check (amount > 0),
  state text not null default 'requested'
    check (state in ('requested', 'processing', 'paid', 'failed')),
  provider_ref text,
  holder_name text,
  kind text not null check (kind in ('bank', 'wallet')),
  encrypted_account_ref bytea,
  masked_account_ref text,
  requested_at timestamptz not null,
  unique (driver_id, action_id)
);
create unique index payouts_one_pending_per_driver on payouts (driver_id)
  where state in ('requested', 'processing');
create index payouts_by_driver on payouts (driver_id, requested_at, id);
create index payouts_by_request on payouts (requested_at, id);
create index payouts_by_state on payouts (state, requested_at, id) where state <> 'paid';

create table earning_entries (
  id uuid primary key default gen_random_uuid(),
  -- Orders the entries of one trip, which share created_at.
  sequence bigint generated always as identity,
  driver_id uuid not null references drivers,
  trip_id uuid references trips,
  payout_id uuid references payouts,
  reference text,
  type text not null,
  amount bigint not null,
  note text,
  created_at timestamptz not null,
  constraint earning_entries_valid_for_type check (
    case type
      when 'fare' then amount >= 0 and trip_id is not null
      when 'commission' then amount <= 0 and trip_id is not null
      when 'cash_kept' then amount <= 0 and trip_id is not null
      when 'bonus' then amount > 0 and reference is not null
      when 'adjustment' then amount <> 0 and reference is not null
      when 'payout' then amount <> 0 and payout_id is not null
      else false
    end
  )
);
create unique index earning_entries_once_per_trip on earning_entries (trip_id, type)
  where trip_id is not null;
-- A payout has one debit and, if it fails, one refund.
create unique index earning_entries_once_per_payout on earning_entries (payout_id, (amount > 0))
  where payout_id is not null;
create unique index earning_entries_once_per_reference on earning_entries (driver_id, reference)
  where reference is not null;
create index earning_entries_by_driver on earning_entries (driver_id, created_at, sequence)
  include (type, amount);

-- The sum of a driver's entries in each UTC month, so that a past balance needs few rows.
create table monthly_entry_totals (
  driver_id uuid not null references drivers,
  month_start timestamptz not null,
  amount bigint not null,
  primary key (driver_id, month_start)
);

create function add_entries_to_balances() returns trigger language plpgsql as $$
begin
  update drivers set balance = balance + totals.amount
  from (select driver_id, sum(amount) as amount from new_entries group by driver_id) as totals
  where drivers.id = totals.driver_id;

  insert into monthly_entry_totals (driver_id, month_start, amount)
  select driver_id, date_trunc('month', created_at, 'UTC'), sum(amount) from new_entries group by 1, 2
  on conflict (driver_id, month_start)
    do update set amount = monthly_entry_totals.amount + excluded.amount;
  return null;
end $$;
create trigger earning_entries_update_balance after insert on earning_entries
  referencing new table as new_entries
  for each statement execute function add_entries_to_balances();

create function reject_ledger_change() returns trigger language plpgsql as $$
begin
  raise exception 'earning_entries is append-only';
end $$;
-- The note stays writable so that anonymisation can clear it.
create trigger earning_entries_append_only
  before delete or update of driver_id, trip_id, payout_id, type, amount, created_at
  on earning_entries for each statement execute function reject_ledger_change();
