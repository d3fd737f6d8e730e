import {
  DAMAGED_FILE_MESSAGE,
  describePixelLimit,
  DOCUMENT_NAMES,
  MAX_MEGAPIXELS,
} from '@flagfall/rules/documents.js';
import { createFieldRefusal } from '@flagfall/rules/refusals.js';
import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';
import { findPdfProblem, hasPdfHeader } from './pdfFiles.js';

const MAX_STORED_SIZE_PX = 3000;
const THUMBNAIL_SIZE_PX = 240;

function createFileRefusal(type, message) {
  return createFieldRefusal('invalid_file', type, message);
}

/** Re-encoding applies the EXIF rotation and drops all metadata, including GPS tags. */
async function normalizeImage(type, buffer, maxMegapixels) {
  try {
    const content = await sharp(buffer, { limitInputPixels: maxMegapixels * 1e6, failOn: 'error' })
      .autoOrient()
      .resize(MAX_STORED_SIZE_PX, MAX_STORED_SIZE_PX, { fit: 'inside', withoutEnlargement: true })
      .toBuffer();
    const thumbnail = await sharp(content)
      .resize(THUMBNAIL_SIZE_PX, THUMBNAIL_SIZE_PX)
      .flatten({ background: 'white' })
      .jpeg()
      .toBuffer();
    return { content, thumbnail };
  } catch (error) {
    const isOverPixelLimit = error.message.includes('pixel limit');
    throw createFileRefusal(
      type,
      isOverPixelLimit ? describePixelLimit(maxMegapixels) : DAMAGED_FILE_MESSAGE,
    );
  }
}

/** Validates an upload by its bytes, and returns {type, contentType, content, thumbnail}. */
export async function prepareDocumentFile(type, buffer) {
  if (!buffer) throw createFileRefusal(type, `Add your ${DOCUMENT_NAMES[type].toLowerCase()}.`);
  if (buffer.length === 0) throw createFileRefusal(type, 'That file is empty.');

  const fallbackType = hasPdfHeader(buffer) ? 'application/pdf' : null;
  const contentType = (await fileTypeFromBuffer(buffer))?.mime ?? fallbackType;
  const maxMegapixels = MAX_MEGAPIXELS[contentType];
  if (maxMegapixels) {
    return { type, contentType, ...(await normalizeImage(type, buffer, maxMegapixels)) };
  }
  if (type === 'photo') throw createFileRefusal(type, 'Your photo must be a JPEG or PNG image.');
  if (contentType !== 'application/pdf') {
    throw createFileRefusal(type, 'That file isn’t a JPEG, PNG or PDF.');
  }
  const pdfProblem = await findPdfProblem(buffer);
  if (pdfProblem) throw createFileRefusal(type, pdfProblem);
  return { type, contentType, content: buffer, thumbnail: null };
}
