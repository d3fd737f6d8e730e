import { MAX_DOCUMENT_BYTES } from '@flagfall/rules/documents.js';
import { createFieldRefusal, Refusal } from '@flagfall/rules/refusals.js';
import multer from 'multer';

function toUploadRefusal(error) {
  if (error.code === 'LIMIT_FILE_SIZE') return createFieldRefusal('file_too_large', error.field);
  const message = `The upload couldn’t be read: ${error.message}.`;
  return new Refusal('malformed_request', { message });
}

/** Returns middleware that sets `request.body` from `jsonField` and `request.files` to buffers. */
export function createMultipartParser({ jsonField, fileFields }) {
  const parseForm = multer({
    limits: { fileSize: MAX_DOCUMENT_BYTES, files: fileFields.length, fields: 5, fieldSize: 8192 },
  }).fields(fileFields.map((name) => ({ name, maxCount: 1 })));

  return (request, response, next) => {
    parseForm(request, response, (error) => {
      if (error) return next(toUploadRefusal(error));
      const getBuffer = (name) => request.files?.[name]?.[0].buffer;
      request.files = Object.fromEntries(fileFields.map((name) => [name, getBuffer(name)]));
      try {
        request.body = jsonField ? JSON.parse(request.body?.[jsonField]) : {};
      } catch {
        return next(createFieldRefusal('invalid_input', jsonField, `${jsonField} must be JSON.`));
      }
      next();
    });
  };
}
