-- Up Migration

-- A character class would depend on the database's locale, so the application checks the letters.
alter table vehicles
  drop constraint vehicles_plate_check,
  add constraint vehicles_plate_check check (length(plate) >= 4);
