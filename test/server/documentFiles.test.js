import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { SAMPLE_DOCUMENTS } from '@flagfall/dev/seed/sampleDocuments.js';
import { MAX_DOCUMENT_BYTES } from '@flagfall/rules/documents.js';
import sharp from 'sharp';
import { listDocuments, uploadDocument } from '../support/accounts.js';
import {
  createImage,
  createJpegWithClaimedSize,
  createPdf,
  truncateFile,
} from '../support/documentFiles.js';
import { createCity, registerDriver } from '../support/drivers.js';
import { startSharedTestServer } from '../support/testServer.js';

const server = await startSharedTestServer();
const driver = await registerDriver(server);

// Every upload is named .jpg and declared as image/jpeg, so only its bytes identify it.
const ACCEPTED_IMAGES = {
  'progressive JPEG': createImage().jpeg({ progressive: true }),
  'CMYK JPEG': createImage().toColourspace('cmyk').jpeg(),
  'interlaced PNG': createImage().png({ progressive: true }),
  '16-bit PNG with alpha': createImage().ensureAlpha(0.5).toColourspace('rgb16').png(),
};
const HEIC_HEADER = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');
const samplePng = await sharp(SAMPLE_DOCUMENTS.photo).png().toBuffer();
const readFixture = (name) => readFile(new URL(`fixtures/${name}`, import.meta.url));
const ACCEPTED_PDFS = {
  'padded with NULs': Buffer.concat([createPdf(), Buffer.alloc(4845)]),
  'padded with blank lines': Buffer.concat([createPdf(), Buffer.alloc(4096, ' \r\n')]),
  'after a newline': Buffer.concat([Buffer.from('\n'), createPdf()]),
  'after a byte order mark': Buffer.concat([Buffer.from('\ufeff'), createPdf()]),
  'that is only locked against editing': await readFixture('ownerPassword.pdf'),
};
const REFUSED_FILES = [
  ['a PDF that needs a password', { licence: await readFixture('userPassword.pdf') }, /password/],
  [
    'a truncated PDF padded with NULs',
    { licence: Buffer.concat([truncateFile(createPdf()), Buffer.alloc(4845)]) },
    /cut off/,
  ],
  ['an empty file', { licence: Buffer.alloc(0) }, /is empty/],
  ['a truncated JPEG', { photo: truncateFile(SAMPLE_DOCUMENTS.photo) }, /cut off/],
  ['a truncated PNG', { photo: truncateFile(samplePng) }, /cut off/],
  ['a truncated PDF', { registration: truncateFile(createPdf()) }, /cut off/],
  ['a HEIC file named .jpg', { licence: HEIC_HEADER }, /JPEG, PNG or PDF/],
  [
    'a WebP file named .jpg',
    { licence: await createImage().webp().toBuffer() },
    /JPEG, PNG or PDF/,
  ],
  ['an SVG file named .jpg', { licence: Buffer.from('<svg width="9"/>') }, /JPEG, PNG or PDF/],
  ['a PDF as the profile photo', { photo: createPdf() }, /JPEG or PNG/],
  ['a file one byte over 10 MB', { licence: createPdf(MAX_DOCUMENT_BYTES + 1) }, /over 10 MB/],
  ['a 3.6-gigapixel image', { photo: await createJpegWithClaimedSize(60_000) }, /too many pixels/],
];

function downloadFile(api, { fileUrl }, size) {
  return api.get(fileUrl, { params: { size }, responseType: 'arraybuffer' });
}

async function storeAndDownload(content, size) {
  return downloadFile(driver.api, await uploadDocument(driver, 'licence', content), size);
}

for (const [name, image] of Object.entries(ACCEPTED_IMAGES)) {
  test(`a ${name} reads back in its format and size`, async () => {
    const { data, info } = await image.toBuffer({ resolveWithObject: true });

    const { format, width, height } = await sharp(await storeAndDownload(data)).metadata();

    assert.deepEqual([format, width, height], [info.format, info.width, info.height]);
  });
}

for (const [name, pdf] of Object.entries(ACCEPTED_PDFS)) {
  test(`a PDF ${name} reads back unchanged`, async () => {
    const { api } = await registerDriver(server, { files: { licence: pdf } });

    assert.ok(pdf.equals(await downloadFile(api, (await api.get('/me')).documents[0])));
  });
}

test('a PDF of exactly 10 MB reads back unchanged', async () => {
  const pdf = createPdf(MAX_DOCUMENT_BYTES);

  assert.ok(pdf.equals(await storeAndDownload(pdf)));
});

test('a photo with an EXIF rotation is stored upright', async () => {
  const photo = await createImage(60, 40).withMetadata({ orientation: 6 }).jpeg().toBuffer();

  const { width, height, orientation } = await sharp(await storeAndDownload(photo)).metadata();

  assert.deepEqual([width, height, orientation], [40, 60, undefined]);
});

test('a photo is stored without its GPS tags', async () => {
  const gpsTags = { GPSLatitudeRef: 'S', GPSLatitude: '34/1 54/1 12/1' };
  const photo = await createImage().withExif({ IFD3: gpsTags }).jpeg().toBuffer();
  assert.ok((await sharp(photo).metadata()).exif);

  assert.equal((await sharp(await storeAndDownload(photo)).metadata()).exif, undefined);
});

test('a large photo is stored within 3000 pixels', async () => {
  const photo = await createImage(6000, 400).jpeg().toBuffer();

  const { width, height } = await sharp(await storeAndDownload(photo)).metadata();

  assert.deepEqual([width, height], [3000, 200]);
});

test('an image has a square JPEG thumbnail', async () => {
  const thumbnail = await storeAndDownload(samplePng, 'thumbnail');

  const { format, width, height } = await sharp(thumbnail).metadata();
  assert.deepEqual([format, width, height], ['jpeg', 240, 240]);
});

test('dispatch reads a driver’s file', async () => {
  const document = await uploadDocument(driver, 'registration', createPdf());

  assert.deepEqual(await downloadFile(server.dispatchApi, document), createPdf());
});

for (const [name, files, expectedMessage] of REFUSED_FILES) {
  test(`${name} is refused at its field, and leaves no account`, async () => {
    const city = await createCity(server);
    const [field] = Object.keys(files);

    const refusal = await registerDriver(server, { city, files }).catch((error) => error);

    assert.match(refusal.details.fields[field], expectedMessage);
    const { drivers } = await server.dispatchApi.get('/dispatch/drivers', { params: { city } });
    assert.deepEqual(drivers, []);
  });
}

test('an upload without a file names the missing document', async () => {
  await assert.rejects(driver.api.put('/me/documents/licence', {}), {
    message: 'Add your driving licence.',
  });
});

test('a refused upload keeps the previous document', async () => {
  const expected = await listDocuments(driver, 'photo');

  await assert.rejects(uploadDocument(driver, 'photo', HEIC_HEADER), { code: 'invalid_file' });

  assert.deepEqual(await listDocuments(driver, 'photo'), expected);
});
