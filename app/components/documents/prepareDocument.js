import { MAX_DOCUMENT_BYTES } from '@flagfall/rules/documents.js';
import { Refusal } from '@flagfall/rules/refusals.js';

const PDF_MIME_TYPE = 'application/pdf';

export function getAcceptedMimeTypes(type) {
  return type === 'photo' ? ['image/*'] : ['image/*', PDF_MIME_TYPE];
}

async function convertToJpeg(files, type, uri) {
  try {
    return await files.shrinkImage(uri);
  } catch {
    const formats = type === 'photo' ? 'JPEG or PNG' : 'JPEG, PNG or PDF';
    throw new Refusal('invalid_file', { message: `We can’t read that file. Use a ${formats}.` });
  }
}

/** Turns a picked or captured `source` into a kept {uri, name, mimeType, sizeBytes} under the limit. */
export async function prepareDocument(files, type, source) {
  if ((await files.getFileSize(source.uri)) === 0)
    throw new Refusal('invalid_file', { message: 'That file is empty.' });
  const isPdf = type !== 'photo' && source.mimeType === PDF_MIME_TYPE;
  const uri = isPdf ? source.uri : await convertToJpeg(files, type, source.uri);
  const sizeBytes = await files.getFileSize(uri);
  if (sizeBytes > MAX_DOCUMENT_BYTES) throw new Refusal('file_too_large');
  return {
    uri: await files.keepFile(uri),
    name: `${type}.${isPdf ? 'pdf' : 'jpg'}`,
    mimeType: isPdf ? PDF_MIME_TYPE : 'image/jpeg',
    sizeBytes,
  };
}
