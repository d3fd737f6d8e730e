import { Refusal, requireFound } from '@flagfall/rules/refusals.js';
import { publishEvent } from '../../infrastructure/events/events.js';
import { queueWebhook } from '../../infrastructure/webhooks/webhookQueue.js';
import { lockDriver, updateDriverStatus } from '../drivers/queries.js';
import { notifyDriver } from '../notifications/notifications.js';
import { prepareDocumentFile } from './files.js';
import {
  deleteApprovedDocument,
  findDocument,
  findDocumentFile,
  listDocuments,
  replaceUnapprovedDocument,
  updateDocumentReview,
} from './queries.js';

const FILE_EXTENSIONS = { 'image/jpeg': 'jpg', 'image/png': 'png', 'application/pdf': 'pdf' };

/** Stores a prepared `file` for review beside any approved one, and returns the document's id. */
export async function submitDocument(tx, driverId, file) {
  const documentId = await replaceUnapprovedDocument(tx.db, driverId, file, tx.now);
  await queueWebhook(tx, 'document.submitted', { documentId, driverId, type: file.type });
  return documentId;
}

async function hasRejectedDocument({ db, now }, driverId) {
  return (await listDocuments(db, driverId, now)).some(({ state }) => state === 'rejected');
}

export async function uploadDocument(context, driverId, type, upload) {
  const file = await prepareDocumentFile(type, upload);
  return context.runTransaction(async (tx) => {
    const { status, city } = await lockDriver(tx.db, driverId);
    if (status === 'deletion_requested') throw new Refusal('account_deleted');
    const documentId = await submitDocument(tx, driverId, file);
    if (status === 'rejected' && !(await hasRejectedDocument(tx, driverId))) {
      await updateDriverStatus(tx.db, driverId, 'pending_review');
      await queueWebhook(tx, 'driver.applied', { driverId, city });
    }
    return findDocument(tx.db, documentId, tx.now);
  });
}

export async function getDocumentFile({ db }, documentId, { driverId, isThumbnail }) {
  const file = await findDocumentFile(db, documentId, { driverId, isThumbnail });
  const content = requireFound(file?.content);
  const contentType = isThumbnail ? 'image/jpeg' : file.contentType;
  return { content, contentType, fileName: `${file.type}.${FILE_EXTENSIONS[contentType]}` };
}

/** Stores `review`, keeping at most one approved and one unapproved document of the type. */
async function applyReview({ db, now }, document, review) {
  const { id, driverId, type, state } = document;
  if (state !== 'approved' && review.state === 'approved') {
    await deleteApprovedDocument(db, driverId, type);
  }
  if (state === 'approved' && review.state === 'rejected') {
    const documents = await listDocuments(db, driverId, now);
    // The renewal is the newer upload, so it is the one to keep.
    if (documents.some((other) => other.type === type && other.id !== id)) {
      await deleteApprovedDocument(db, driverId, type);
      return { ...document, ...review };
    }
  }
  await updateDocumentReview(db, id, review);
  return findDocument(db, id, now);
}

export function reviewDocument(context, documentId, { state, rejectReason, expiresOn }) {
  return context.runTransaction(async (tx) => {
    const getDocument = async () => requireFound(await findDocument(tx.db, documentId, tx.now));
    const { driverId } = await getDocument();
    await lockDriver(tx.db, driverId);
    // Read again, because the driver may have replaced the document before the lock was taken.
    const document = await getDocument();

    const isApproved = state === 'approved';
    const reviewedDocument = await applyReview(tx, document, {
      state,
      rejectReason: isApproved ? null : rejectReason,
      expiresOn: expiresOn === undefined ? document.expiresOn : expiresOn,
      reviewedAt: tx.now.toISOString(),
    });
    if (state !== document.state) {
      await notifyDriver(tx, driverId, {
        kind: 'document',
        refId: documentId,
        template: 'documentReviewed',
        values: { type: document.type, state, rejectReason },
      });
    }
    publishEvent(tx, driverId, 'state.changed');
    return reviewedDocument;
  });
}
