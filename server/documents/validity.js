import { DOCUMENT_TYPES } from '@flagfall/rules/documents.js';
import sql from 'sql-template-tag';

/** An SQL condition on `drivers`: every document type is approved and unexpired at `now`. */
export function hasValidDocuments(now) {
  return sql`(
    select count(*) from documents
    where documents.driver_id = drivers.id and state = 'approved'
      and (expires_on is null or expires_on >= (
        select (${now}::timestamptz at time zone time_zone)::date
        from cities where cities.id = drivers.city))
  ) = ${DOCUMENT_TYPES.length}`;
}

export async function areDocumentsValid(db, driverId, now) {
  const { isValid } = await db.queryRow(sql`
    select ${hasValidDocuments(now)} as is_valid from drivers where id = ${driverId}`);
  return isValid;
}
