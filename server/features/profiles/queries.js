import sql from 'sql-template-tag';

/** Moves an applicant to `city`. Returns null for any other account, or one with shifts or entries. */
export function updateApplicantCity(db, driverId, city) {
  return db.queryRow(sql`
    update drivers set city = ${city}
    where id = ${driverId} and status in ('pending_review', 'rejected')
      and not exists (select from shifts where driver_id = ${driverId})
      and not exists (select from earning_entries where driver_id = ${driverId})
    returning *`);
}
