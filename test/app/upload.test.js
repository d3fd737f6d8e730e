import assert from 'node:assert/strict';
import { afterEach, beforeEach, mock, test } from 'node:test';
import { createApiClient, REQUEST_TIMEOUT_MS } from '@flagfall/app/services/apiClient.js';
import { sendUpload } from '@flagfall/app/services/upload.js';

beforeEach(() => mock.timers.enable({ apis: ['setTimeout'] }));
afterEach(() => mock.timers.reset());

/** Starts an upload on the app's client, with an axios adapter that the test drives. */
function startUpload() {
  const api = createApiClient({ apiUrl: 'http://localhost' });
  const files = { toUploadPart: async () => new Blob(['content']) };
  const ratios = [];
  return new Promise((resolve) => {
    api.defaults.adapter = ({ signal, timeout, onUploadProgress }) =>
      new Promise((respond, reject) => {
        signal.addEventListener('abort', () => reject(signal.reason));
        if (timeout) setTimeout(() => reject(new Error('timeout')), timeout);
        const reportProgress = (progress) => onUploadProgress({ progress });
        resolve({ result, ratios, respond, reportProgress });
      });
    const result = sendUpload(api, files, {
      method: 'put',
      url: '/me/documents/licence',
      fileFields: { file: {} },
      onProgress: (ratio) => ratios.push(ratio),
    });
  });
}

test('an upload that keeps moving is not timed out', async () => {
  const { result, respond, reportProgress } = await startUpload();

  for (let percent = 1; percent <= 100; percent++) {
    mock.timers.tick(REQUEST_TIMEOUT_MS - 1);
    reportProgress(percent / 100);
  }
  respond({ data: 'stored' });

  assert.equal(await result, 'stored');
});

test('an upload that never starts fails as retryable after 15 s', async () => {
  const { result } = await startUpload();

  mock.timers.tick(REQUEST_TIMEOUT_MS);

  await assert.rejects(result, { isTransient: true });
});

test('an upload that stalls fails as retryable after 15 s', async () => {
  const { result, reportProgress } = await startUpload();
  reportProgress(0.4);

  mock.timers.tick(REQUEST_TIMEOUT_MS);

  await assert.rejects(result, { isTransient: true });
});

test('the server has 45 s to answer after the last byte', async () => {
  const { result, respond, reportProgress } = await startUpload();
  reportProgress(1);

  mock.timers.tick(45_000 - 1);
  respond({ data: 'stored' });

  assert.equal(await result, 'stored');
});

test('a complete upload that is never answered fails as retryable', async () => {
  const { result, reportProgress } = await startUpload();
  reportProgress(1);

  mock.timers.tick(45_000);

  await assert.rejects(result, { isTransient: true });
});

test('progress starts from zero', async () => {
  const { ratios, reportProgress } = await startUpload();

  reportProgress(0.5);

  assert.deepEqual(ratios, [0, 0.5]);
});
