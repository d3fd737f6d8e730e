import { MAX_MEGAPIXELS } from '@flagfall/rules/documents.js';
import { t } from '@flagfall/rules/i18n/translate.js';
import { createFieldRefusal } from '@flagfall/rules/refusals.js';
import { fileTypeFromBuffer } from 'file-type';
import { normalizeImage } from './images.js';
import { findPdfProblem, hasPdfHeader } from './pdfFiles.js';

const MISSING_FILE_MESSAGES = {
  licence: () => t('validation.file.missingLicence'),
  registration: () => t('validation.file.missingRegistration'),
  photo: () => t('validation.file.missingPhoto'),
};

function createFileRefusal(type, message) {
  return createFieldRefusal('invalid_file', type, message);
}

/** Validates an upload by its bytes, and returns {type, contentType, content, thumbnail}. */
export async function prepareDocumentFile(type, buffer) {
  if (!buffer) throw createFileRefusal(type, MISSING_FILE_MESSAGES[type]);
  if (buffer.length === 0) throw createFileRefusal(type, () => t('validation.file.empty'));

  const fallbackType = hasPdfHeader(buffer) ? 'application/pdf' : null;
  const contentType = (await fileTypeFromBuffer(buffer))?.mime ?? fallbackType;
  const maxMegapixels = MAX_MEGAPIXELS[contentType];
  if (maxMegapixels) {
    const { problem, ...image } = await normalizeImage(buffer, maxMegapixels);
    if (problem) throw createFileRefusal(type, problem);
    return { type, contentType, ...image };
  }
  if (type === 'photo') throw createFileRefusal(type, () => t('validation.file.photoType'));
  if (contentType !== 'application/pdf') {
    throw createFileRefusal(type, () => t('validation.file.type'));
  }
  const pdfProblem = await findPdfProblem(buffer);
  if (pdfProblem) throw createFileRefusal(type, pdfProblem);
  return { type, contentType, content: buffer, thumbnail: null };
}
