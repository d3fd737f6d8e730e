import { randomUUID } from 'node:crypto';
import { open, unlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { finished } from 'node:stream';
import { callbackify } from 'node:util';
import { MAX_DOCUMENT_BYTES } from '@flagfall/rules/documents.js';
import { t } from '@flagfall/rules/i18n/translate.js';
import { createFieldRefusal, Refusal } from '@flagfall/rules/refusals.js';
import multer from 'multer';
import pLimit from 'p-limit';

export const MAX_WAITING_UPLOADS = 20;
const RETRY_AFTER_S = 10;

// One at a time, so that uploads hold one image's pixels and one database connection at most.
const uploadQueue = pLimit(1);

/** The file is unlinked while it is open, so that not even a crash leaves a document behind. */
async function writeTemporaryFile(request, { stream }) {
  const path = join(tmpdir(), `flagfall-upload-${randomUUID()}`);
  const handle = await open(path, 'wx+', 0o600);
  finished(request.res, () => handle.close());
  await unlink(path);
  await handle.writeFile(stream);
  return { handle, size: (await handle.stat()).size };
}

async function readTemporaryFile({ handle, size }) {
  const buffer = Buffer.from(new ArrayBuffer(size, { maxByteLength: size }));
  await handle.read(buffer, { position: 0 });
  return buffer;
}

/** Left to the garbage collector, a queue of uploads accumulates over 100 MB of these buffers. */
function freeFileBuffers(files) {
  for (const file of Object.values(files)) file.buffer.resize(0);
}

const temporaryFileStorage = {
  _handleFile: callbackify(writeTemporaryFile),
  _removeFile: (request, file, callback) => callback(),
};

function toUploadError(error) {
  // A failure of the temporary directory is the server's fault.
  if (error.syscall) return error;
  if (error.code === 'LIMIT_FILE_SIZE') return createFieldRefusal('file_too_large', error.field);
  const message = () => t('refusals.unreadableUpload', { cause: error.message });
  return new Refusal('malformed_request', { message });
}

/** Returns middleware that sets `request.body` from `jsonField`, and writes the files to disk. */
export function createMultipartParser({ jsonField, fileFields }) {
  const parseForm = multer({
    storage: temporaryFileStorage,
    limits: { fileSize: MAX_DOCUMENT_BYTES, files: fileFields.length, fields: 5, fieldSize: 8192 },
  }).fields(fileFields.map((name) => ({ name, maxCount: 1 })));

  return (request, response, next) => {
    parseForm(request, response, (error) => {
      if (error) return next(toUploadError(error));
      try {
        request.body = jsonField ? JSON.parse(request.body?.[jsonField]) : {};
      } catch {
        return next(createFieldRefusal('invalid_input', jsonField, `${jsonField} must be JSON.`));
      }
      next();
    });
  };
}

/** Wraps `handleRequest` so that it runs in the upload queue, with buffers in `request.files`. */
export function queueUploads(handleRequest) {
  return (request, response) => {
    if (uploadQueue.pendingCount >= MAX_WAITING_UPLOADS) {
      throw new Refusal('unavailable', { retryAfterS: RETRY_AFTER_S });
    }
    return uploadQueue(async () => {
      if (response.closed) return;
      const readEntry = async ([name, [file]]) => [name, await readTemporaryFile(file)];
      const entries = await Promise.all(Object.entries(request.files ?? {}).map(readEntry));
      request.files = Object.fromEntries(entries);
      await handleRequest(request, response).finally(() => freeFileBuffers(request.files));
    });
  };
}
