import { REQUEST_TIMEOUT_MS } from './apiClient.js';

// The server decodes and re-encodes the images after the last byte has been sent.
const PROCESSING_TIMEOUT_MS = 3 * REQUEST_TIMEOUT_MS;

/**
 * Sends a multipart request of `jsonFields` and `fileFields`. It times out only when it stops
 * making progress. `onProgress` receives a ratio from 0 to 1.
 */
export async function sendUpload(
  api,
  files,
  { method, url, jsonFields = {}, fileFields, onProgress },
) {
  const data = new FormData();
  for (const [name, value] of Object.entries(jsonFields)) data.append(name, JSON.stringify(value));
  for (const [name, file] of Object.entries(fileFields)) {
    data.append(name, await files.toUploadPart(file));
  }

  const stallController = new AbortController();
  let stallTimer;
  function restartStallTimer(timeoutMs) {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(() => stallController.abort(), timeoutMs);
  }

  restartStallTimer(REQUEST_TIMEOUT_MS);
  onProgress(0);
  try {
    return await api.request({
      method,
      url,
      data,
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: 0,
      signal: stallController.signal,
      onUploadProgress({ progress = 0 }) {
        restartStallTimer(progress < 1 ? REQUEST_TIMEOUT_MS : PROCESSING_TIMEOUT_MS);
        onProgress(progress);
      },
    });
  } finally {
    clearTimeout(stallTimer);
  }
}
