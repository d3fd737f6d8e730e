-- Up Migration

alter table cities
  add fees jsonb not null
    default '{"waitPerMin": 0, "freeWaitMin": 2, "cancellation": 0, "maxExtras": 0}',
  -- [{name, rates, days?, from?, to?, dates?}]
  add tariffs jsonb not null default '[]',
  add commission_percent double precision not null default 20
    check (commission_percent between 0 and 100),
  add minimum_payout bigint check (minimum_payout >= 0),
  add fare_step bigint check (fare_step > 0),
  add rematch_on_cancel boolean not null default false,
  add search_radius_km double precision not null default 7 check (search_radius_km > 0),
  add match_timeout_min integer not null default 3 check (match_timeout_min > 0);

update cities set
  minimum_payout = 500 * 10 ^ currency_decimals,
  fare_step = 10 ^ currency_decimals;

alter table cities alter minimum_payout set not null, alter fare_step set not null;

-- The city's prices as they were at booking.
alter table trips
  add fees jsonb not null
    default '{"waitPerMin": 0, "freeWaitMin": 2, "cancellation": 0, "maxExtras": 0}',
  -- Null is one unit of the currency.
  add fare_step bigint check (fare_step > 0),
  add tariff_name text,
  add fixed_fare bigint check (fixed_fare > 0),
  -- The extras that a cancellation left unbilled, in case dispatch completes the trip.
  add unbilled_extras jsonb not null default '[]',
  -- The paid minutes of waiting.
  add waiting_min integer not null default 0 check (waiting_min >= 0);
