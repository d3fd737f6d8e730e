-- Up Migration

alter table trips
  -- The trip was started away from the pickup without GPS, and is metered from its first good fix.
  add column is_pickup_unknown boolean not null default false,
  -- The driver's answer at a Complete without GPS. Null if the app did not ask.
  add column is_at_drop_off boolean;
