-- Up Migration

alter table cities add network_name text;

-- {make, model, colour, plate}, as they were when the driver accepted the trip.
alter table trips add vehicle jsonb;

-- A change of car deletes the old registrations, so this car drove every trip since the oldest left.
update trips
set vehicle = jsonb_build_object('make', make, 'model', model, 'colour', colour, 'plate', plate)
from vehicles join (
  select driver_id, min(submitted_at) as registered_at from documents
  where type = 'registration' group by driver_id
) as registrations using (driver_id)
where trips.driver_id = vehicles.driver_id and accepted_at >= registered_at;
