-- Up Migration

alter table location_pings add column is_mocked boolean not null default false;

-- features/flags/reasons.js lists the reasons.
alter table trip_flags drop constraint trip_flags_reason_check;
