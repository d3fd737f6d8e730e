import { DOCUMENT_TYPES } from '@flagfall/rules/documents.js';
import sql from 'sql-template-tag';
import { filterIfDefined, queryPage } from '../../infrastructure/database/pagination.js';

/** Selects documents with their URL, and the days until expiry in the driver's city. */
function selectDocuments(now) {
  return sql`
    select documents.*, '/documents/' || documents.id || '/file' as file_url,
           expires_on - (${now}::timestamptz at time zone time_zone)::date as days_until_expiry
    from documents
    join drivers on drivers.id = documents.driver_id
    join cities on cities.id = drivers.city`;
}

export function findDocument(db, documentId, now) {
  return db.queryRow(sql`${selectDocuments(now)} where documents.id = ${documentId}`);
}

/** Lists by type, each approved document before its renewal. */
export function listDocuments(db, driverId, now) {
  return db.queryRows(sql`
    ${selectDocuments(now)} where driver_id = ${driverId}
    order by array_position(${DOCUMENT_TYPES}::text[], type), state <> 'approved'`);
}

export function listDocumentsForReview(db, { state, ...page }, now) {
  const statement = sql`
    ${selectDocuments(now)}
    where status <> 'deletion_requested' ${filterIfDefined(state, sql`state = ${state}`)}`;
  return queryPage(db, statement, {
    ...page,
    listName: 'documents',
    timeColumn: sql`submitted_at`,
  });
}

/** `driverId` restricts the search to one driver's documents; dispatch omits it. */
export function findDocumentFile(db, documentId, { driverId, isThumbnail }) {
  return db.queryRow(sql`
    select type, content_type, case when ${isThumbnail} then thumbnail else content end as content
    from documents join document_files on document_id = id
    where id = ${documentId} ${filterIfDefined(driverId, sql`driver_id = ${driverId}`)}`);
}

function deleteDocument(db, driverId, type, { isApproved }) {
  return db.execute(sql`
    delete from documents
    where driver_id = ${driverId} and type = ${type} and (state = 'approved') = ${isApproved}`);
}

export function deleteApprovedDocument(db, driverId, type) {
  return deleteDocument(db, driverId, type, { isApproved: true });
}

/** Stores `file` as a submitted document, and returns its id. An approved one stays valid. */
export async function replaceUnapprovedDocument(db, driverId, file, submittedAt) {
  await deleteDocument(db, driverId, file.type, { isApproved: false });
  const { documentId } = await db.queryRow(sql`
    with document as (
      insert into documents (driver_id, type, content_type, size_bytes, submitted_at)
      values (${driverId}, ${file.type}, ${file.contentType}, ${file.content.length}, ${submittedAt})
      returning id
    )
    insert into document_files (document_id, content, thumbnail)
    select id, ${file.content}, ${file.thumbnail} from document
    returning document_id`);
  return documentId;
}

export function updateDocumentReview(
  db,
  documentId,
  { state, rejectReason, expiresOn, reviewedAt },
) {
  return db.execute(sql`
    update documents set
      state = ${state}, reject_reason = ${rejectReason}, expires_on = ${expiresOn},
      warned_days = case when expires_on = ${expiresOn} then warned_days end,
      reviewed_at = ${reviewedAt}
    where id = ${documentId}`);
}

/** Locks a batch of documents that are due the warning at `thresholdDays`. */
export function lockDocumentsToWarnOf(db, { thresholdDays, now, excludedIds }) {
  return db.queryRows(sql`
    select expiring.*, exists (
      select from documents as renewal
      where renewal.driver_id = expiring.driver_id and renewal.type = expiring.type
        and renewal.state = 'submitted'
    ) as has_renewal
    from documents join (
      ${selectDocuments(now)}
      where state = 'approved' and status <> 'deletion_requested'
        and expires_on <= ${now}::timestamptz::date + ${thresholdDays + 2}::integer
    ) as expiring using (id)
    where days_until_expiry <= ${thresholdDays} and id <> all (${excludedIds})
      and (documents.warned_days is null or documents.warned_days > ${thresholdDays})
    order by id limit 50 for no key update of documents`);
}

export function updateWarnedDays(db, documentId, warnedDays) {
  return db.execute(sql`update documents set warned_days = ${warnedDays} where id = ${documentId}`);
}
