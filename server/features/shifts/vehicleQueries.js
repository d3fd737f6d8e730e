import sql from 'sql-template-tag';

/**
 * Serializes going online among the drivers who share this driver's plate. It must precede every
 * row lock, because its holder goes on to lock the other drivers.
 */
export function lockPlate(db, driverId) {
  return db.execute(sql`
    select pg_advisory_xact_lock(hashtext('plate'), hashtext(plate))
    from vehicles where driver_id = ${driverId}`);
}

/** Locks the other drivers of the city who are on shift with the same plate. */
export function lockDriversUsingVehicle(db, { id, city }) {
  return db.queryRows(sql`
    select drivers.id, online_state
    from vehicles join drivers on drivers.id = vehicles.driver_id
    where plate = (select plate from vehicles where driver_id = ${id})
      and drivers.id <> ${id} and city = ${city} and online_state <> 'offline'
    order by drivers.id for no key update of drivers`);
}
