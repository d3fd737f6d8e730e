import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { t } from '@flagfall/rules/i18n/translate.js';

// PDF readers accept a header and a trailer this far from the file's ends.
const HEADER_SEARCH_BYTES = 1024;
const TRAILER_SEARCH_BYTES = 2048;
const PADDING_BYTES = new Set(Buffer.from('\0\t\n\f\r \x1a\xff', 'latin1'));
const OPEN_TIMEOUT_MS = 10_000;
const WORKER_HEAP_MB = 128;

export function hasPdfHeader(buffer) {
  return buffer.subarray(0, HEADER_SEARCH_BYTES).includes('%PDF-');
}

/** Copiers pad a file to their block size, so the padding does not count towards the distance. */
function hasPdfTrailer(buffer) {
  const contentLength = buffer.findLastIndex((byte) => !PADDING_BYTES.has(byte)) + 1;
  return buffer.subarray(0, contentLength).subarray(-TRAILER_SEARCH_BYTES).includes('%%EOF');
}

/** Resolves to the name of the error that opening raises, or null. A worker bounds the cost. */
async function findOpeningError(buffer) {
  const worker = new Worker(new URL('./pdfWorker.js', import.meta.url), {
    workerData: buffer,
    resourceLimits: { maxOldGenerationSizeMb: WORKER_HEAP_MB },
  });
  try {
    const [errorName] = await once(worker, 'message', {
      signal: AbortSignal.timeout(OPEN_TIMEOUT_MS),
    });
    return errorName;
  } catch (error) {
    return error.name;
  } finally {
    await worker.terminate();
  }
}

/** Resolves to a refusal's message function if a reviewer could not open the PDF, or else null. */
export async function findPdfProblem(buffer) {
  if (!hasPdfTrailer(buffer)) return () => t('validation.file.damaged');
  // Many official PDFs are encrypted only against editing, and open without a password.
  const errorName = buffer.includes('/Encrypt') ? await findOpeningError(buffer) : null;
  if (!errorName) return null;
  return errorName === 'PasswordException'
    ? () => t('validation.file.pdfPassword')
    : () => t('validation.file.damaged');
}
