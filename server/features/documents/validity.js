import { DOCUMENT_TYPES } from '@flagfall/rules/documents.js';
import sql from 'sql-template-tag';

/** An SQL condition on `drivers`: every document type is approved and unexpired at `now`. */
export function hasValidDocuments(now) {
  const localDate = sql`(
    select (${now}::timestamptz at time zone time_zone)::date
    from cities where cities.id = drivers.city)`;
  // In WHERE, these conditions let a planner without statistics scan documents_by_expiry per driver.
  return sql`(
    select count(*) filter (
      where state = 'approved' and (expires_on is null or expires_on >= ${localDate}))
    from documents where documents.driver_id = drivers.id
  ) = ${DOCUMENT_TYPES.length}`;
}

export async function areDocumentsValid(db, driverId, now) {
  const { isValid } = await db.queryRow(sql`
    select ${hasValidDocuments(now)} as is_valid from drivers where id = ${driverId}`);
  return isValid;
}
