-- Up Migration

-- The metered_fare of a cancelled trip, with its waiting and extras.
alter table trips add metered_amount_due bigint check (metered_amount_due >= 0);

update trips set metered_amount_due = metered_fare
where status = 'cancelled' and metered_fare is not null;
