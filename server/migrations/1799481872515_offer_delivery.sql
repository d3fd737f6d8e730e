-- Up Migration

-- Earlier offers keep counting as they did.
alter table ride_offers add column is_delivered boolean not null default true;
alter table ride_offers alter column is_delivered set default false;

-- A driver has one offer of a trip, apart from withdrawn ones.
alter table ride_offers drop constraint ride_offers_trip_id_driver_id_key;
create unique index ride_offers_trip_id_driver_id_key
  on ride_offers (trip_id, driver_id, (case when response = 'withdrawn' then id end))
  nulls not distinct;
