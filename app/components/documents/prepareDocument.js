import { MAX_DOCUMENT_BYTES, MAX_MEGAPIXELS } from '@flagfall/rules/documents.js';
import { t } from '@flagfall/rules/i18n/translate.js';
import { Refusal } from '@flagfall/rules/refusals.js';
import { DOCUMENT_TEXTS } from '../../format/documentTexts.js';
import { inspectImage } from './imageStructure.js';

const PDF_MIME_TYPE = 'application/pdf';

export function getAcceptedMimeTypes(type) {
  return type === 'photo' ? ['image/*'] : ['image/*', PDF_MIME_TYPE];
}

/** A decoder fills in the rest of a truncated image, so the server would see an intact one. */
function requireDecodableImage({ mimeType, pixelCount, isComplete }) {
  if (!isComplete) {
    throw new Refusal('invalid_file', { message: () => t('validation.file.damaged') });
  }
  const maxMegapixels = MAX_MEGAPIXELS[mimeType];
  if (pixelCount > maxMegapixels * 1e6) {
    throw new Refusal('invalid_file', {
      message: () => t('validation.file.tooManyPixels', { maxMegapixels }),
    });
  }
}

async function convertToJpeg(files, type, uri) {
  const structure = inspectImage(await files.readBytes(uri));
  if (structure) requireDecodableImage(structure);
  try {
    return await files.shrinkImage(uri);
  } catch {
    throw new Refusal('invalid_file', {
      message: () =>
        type === 'photo'
          ? t('documents.upload.unreadablePhoto')
          : t('documents.upload.unreadableFile'),
    });
  }
}

/** Turns a picked or captured `source` into a kept {uri, name, mimeType, sizeBytes} under the limit. */
export async function prepareDocument(files, type, source) {
  if ((await files.getFileSize(source.uri)) === 0) {
    throw new Refusal('invalid_file', { message: () => t('validation.file.empty') });
  }
  const isPdf = type !== 'photo' && source.mimeType === PDF_MIME_TYPE;
  const uri = isPdf ? source.uri : await convertToJpeg(files, type, source.uri);
  const sizeBytes = await files.getFileSize(uri);
  if (sizeBytes > MAX_DOCUMENT_BYTES) throw new Refusal('file_too_large');
  return {
    uri: await files.keepFile(uri),
    name: `${DOCUMENT_TEXTS[type].getFileName()}.${isPdf ? 'pdf' : 'jpg'}`,
    mimeType: isPdf ? PDF_MIME_TYPE : 'image/jpeg',
    sizeBytes,
  };
}
