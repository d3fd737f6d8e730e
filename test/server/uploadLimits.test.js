import assert from 'node:assert/strict';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { SAMPLE_DOCUMENTS } from '@flagfall/dev/seed/sampleDocuments.js';
import { MAX_WAITING_UPLOADS } from '@flagfall/server/api/http/multipart.js';
import { lockDriver } from '@flagfall/server/features/drivers/queries.js';
import sharp from 'sharp';
import { uploadDocument } from '../support/accounts.js';
import { createOnlineDriver, registerDriver, sendPosition } from '../support/drivers.js';
import { startSharedTestServer } from '../support/testServer.js';
import { ORIGIN } from '../support/tracks.js';

process.env.TMPDIR = await mkdtemp(join(tmpdir(), 'flagfall-test-'));
after(() => rm(process.env.TMPDIR, { recursive: true }));
const server = await startSharedTestServer();

function createImage(width, height) {
  return sharp({ create: { width, height, channels: 3, background: 'gray' } });
}

async function uploadImage(image) {
  return uploadDocument(await registerDriver(server), 'licence', await image.toBuffer());
}

/** Calls `work(refusal)` while a lock stalls one upload and the queue behind it is full. */
async function runWithFullQueue(work) {
  const driver = await registerDriver(server);
  let uploads;
  const result = await server.db.runTransaction(async (txDb) => {
    await lockDriver(txDb, driver.id);
    uploads = Array.from({ length: MAX_WAITING_UPLOADS + 2 }, () =>
      uploadDocument(driver, 'licence', SAMPLE_DOCUMENTS.licence).catch((refusal) => refusal),
    );
    return work(await Promise.race(uploads));
  });
  return { result, outcomes: await Promise.all(uploads) };
}

for (const [description, image] of [
  ['a 20-megapixel progressive JPEG', createImage(5000, 4000).jpeg({ progressive: true })],
  ['a 20-megapixel interlaced PNG', createImage(5000, 4000).png({ progressive: true })],
  ['an image 30,000 pixels wide', createImage(30_000, 10).png()],
]) {
  test(`${description} is refused, because decoding it takes too much memory`, async () => {
    await assert.rejects(uploadImage(image), { code: 'invalid_file', message: /too (many|wide)/ });
  });
}

test('a phone’s 12-megapixel progressive JPEG is accepted', async () => {
  const document = await uploadImage(createImage(4032, 3024).jpeg({ progressive: true }));

  assert.equal(document.state, 'submitted');
});

test('an upload beyond the queue is told to retry, and those in it are stored', async () => {
  const { result: refusal, outcomes } = await runWithFullQueue((firstOutcome) => firstOutcome);

  assert.deepEqual([refusal.status, refusal.details], [503, { retryAfterS: 10 }]);
  const storedCount = outcomes.filter(({ state }) => state === 'submitted').length;
  assert.equal(storedCount, MAX_WAITING_UPLOADS + 1);
});

test('pings are stored while the upload queue is full', async () => {
  const driver = await createOnlineDriver(server);

  const { result } = await runWithFullQueue(() => sendPosition(server, driver, ORIGIN));

  assert.equal(result.acceptedCount, 1);
});

test('a waiting upload has no name in the temporary directory', async () => {
  const { result } = await runWithFullQueue(() => readdir(process.env.TMPDIR));

  assert.deepEqual(result, []);
});
