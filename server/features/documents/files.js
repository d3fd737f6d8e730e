import { DOCUMENT_NAMES, MAX_MEGAPIXELS } from '@flagfall/rules/documents.js';
import { createFieldRefusal } from '@flagfall/rules/refusals.js';
import { fileTypeFromBuffer } from 'file-type';
import { normalizeImage } from './images.js';
import { findPdfProblem, hasPdfHeader } from './pdfFiles.js';

function createFileRefusal(type, message) {
  return createFieldRefusal('invalid_file', type, message);
}

/** Validates an upload by its bytes, and returns {type, contentType, content, thumbnail}. */
export async function prepareDocumentFile(type, buffer) {
  if (!buffer) throw createFileRefusal(type, `Add your ${DOCUMENT_NAMES[type].toLowerCase()}.`);
  if (buffer.length === 0) throw createFileRefusal(type, 'That file is empty.');

  const fallbackType = hasPdfHeader(buffer) ? 'application/pdf' : null;
  const contentType = (await fileTypeFromBuffer(buffer))?.mime ?? fallbackType;
  const maxMegapixels = MAX_MEGAPIXELS[contentType];
  if (maxMegapixels) {
    const { problem, ...image } = await normalizeImage(buffer, maxMegapixels);
    if (problem) throw createFileRefusal(type, problem);
    return { type, contentType, ...image };
  }
  if (type === 'photo') throw createFileRefusal(type, 'Your photo must be a JPEG or PNG image.');
  if (contentType !== 'application/pdf') {
    throw createFileRefusal(type, 'That file isn’t a JPEG, PNG or PDF.');
  }
  const pdfProblem = await findPdfProblem(buffer);
  if (pdfProblem) throw createFileRefusal(type, pdfProblem);
  return { type, contentType, content: buffer, thumbnail: null };
}
