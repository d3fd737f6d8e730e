-- Up Migration

alter table trips
  -- [{kind, amount}], which add up to final_fare.
  add fare_lines jsonb not null default '[]',
  add commission_percent double precision not null default 20
    check (commission_percent between 0 and 100),
  add commission bigint not null default 0 check (commission >= 0),
  add waiting_fee bigint not null default 0 check (waiting_fee >= 0),
  -- [{kind, amount}]
  add extras jsonb not null default '[]',
  add cancellation_fee bigint not null default 0 check (cancellation_fee >= 0),
  add tip bigint not null default 0 check (tip >= 0),
  -- Null until the trip ends.
  add amount_due bigint check (amount_due >= 0),
  add cash_kept bigint not null default 0 check (cash_kept >= 0),
  -- [{correctedAt, note, changes: [{field, from, to}]}]
  add corrections jsonb not null default '[]',
  -- Stops a 1.0.0 process that is still running from completing a trip without its bill.
  add constraint trips_completed_with_total check (status <> 'completed' or amount_due is not null)
    not valid,
  -- A cash trip is `paid` when the network received its fare afterwards.
  drop constraint trips_payment_state_matches_method,
  add constraint trips_payment_state_matches_method check (
    payment_state = 'pending'
    or (payment_method, payment_state) in (('cash', 'cash_collected'), ('online', 'paid'))
    or (payment_state = 'paid' and status in ('completed', 'cancelled'))
  );

-- The lines and the commission as 1.0.0 calculated them. No entry is posted.
update trips set
  fare_lines = jsonb_build_array(
    jsonb_build_object('kind', 'base', 'amount', base_amount),
    jsonb_build_object('kind', 'distance', 'amount', distance_amount),
    jsonb_build_object('kind', 'time', 'amount', time_amount)
  ) || case when remainder = 0 then '[]' else jsonb_build_array(jsonb_build_object(
    'kind', case when final_fare > rounded_fare then 'minimum' else 'rounding' end,
    'amount', remainder
  )) end,
  commission = round(final_fare * 0.2),
  amount_due = final_fare,
  cash_kept = case when payment_method = 'cash' and not is_reported_unpaid then final_fare else 0 end
from (
  select id as trip_id, base_amount, time_amount, round(exact_distance_amount) as distance_amount,
    final_fare - base_amount - time_amount - round(exact_distance_amount) as remainder,
    round(base_amount + time_amount + exact_distance_amount, -currency_decimals) as rounded_fare
  from trips, lateral (
    select (rates ->> 'base')::bigint as base_amount,
      (rates ->> 'perMin')::bigint * duration_min as time_amount,
      (rates ->> 'perKm')::bigint * round(distance_km::numeric, 2) as exact_distance_amount
  ) as amounts
  where status = 'completed'
) as fares
where id = trip_id;

update trips set amount_due = 0 where status = 'cancelled';
alter table trips validate constraint trips_completed_with_total;

-- A trip's entries are now differences, so a type can repeat with either sign.
drop index earning_entries_once_per_trip;
create index earning_entries_by_trip on earning_entries (trip_id) where trip_id is not null;

alter table earning_entries
  -- Why the entry changes a trip that had already ended.
  add cause text check (cause in ('unpaid', 'payment', 'correction')),
  drop constraint earning_entries_valid_for_type,
  add constraint earning_entries_valid_for_type check (
    case
      when type in (
        'fare', 'waiting_fee', 'extras', 'cancellation_fee', 'tip', 'commission', 'cash_kept'
      ) then trip_id is not null
      when type in ('bonus', 'adjustment') then amount <> 0 and reference is not null
      when type = 'payout' then amount <> 0 and payout_id is not null
      else false
    end
  );
