// Exports the release entry for both platforms and checks the result: `npm run check:bundles`.
import assert from 'node:assert/strict';
import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { runExpo } from '../../dev/expo.js';

const MAX_ANDROID_BYTES = 6_800_000;
const HERMES_MAGIC_HEX = 'c61fbc03c103191f';

const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'flagfall-bundles-'));
const outputDirectory = path.join(temporaryDirectory, 'dist');

function readOutputFile(filePath) {
  return readFile(path.join(outputDirectory, filePath));
}

async function readFileMetadata(platform) {
  return JSON.parse(await readOutputFile('metadata.json')).fileMetadata[platform];
}

/** Returns the top-level directories of the repository that have a source file in the bundle. */
async function listSourceDirectories(platform) {
  const { bundle } = await readFileMetadata(platform);
  const { sources } = JSON.parse(await readOutputFile(`${bundle}.map`));
  // A file's source is its path from the repository root. The others are Metro's virtual modules.
  const filePaths = sources.filter((source) => source.startsWith('/'));
  return [...new Set(filePaths.map((filePath) => filePath.split('/')[1]))].sort();
}

async function getExportSizeBytes(platform) {
  const { bundle, assets } = await readFileMetadata(platform);
  let sizeBytes = 0;
  for (const filePath of [bundle, ...assets.map((asset) => asset.path)]) {
    sizeBytes += (await stat(path.join(outputDirectory, filePath))).size;
  }
  return sizeBytes;
}

before(() =>
  runExpo('app', ['export', '--source-maps', '--output-dir', outputDirectory], {
    EXPO_PUBLIC_API_URL: 'https://api.example.com',
    // Metro caches the inlined URL under TMPDIR, where a real release could pick it up.
    TMPDIR: temporaryDirectory,
  }),
);
after(() => rm(temporaryDirectory, { recursive: true }));

for (const platform of ['android', 'ios']) {
  test(`the ${platform} bundle is Hermes bytecode`, async () => {
    const bytecode = await readOutputFile((await readFileMetadata(platform)).bundle);
    assert.equal(bytecode.toString('hex', 0, 8), HERMES_MAGIC_HEX);
  });

  test(`the ${platform} bundle holds nothing from dev/, test/ or server/`, async () => {
    assert.deepEqual(await listSourceDirectories(platform), ['app', 'node_modules', 'rules']);
  });
}

test(`Android's bytecode and assets total at most ${MAX_ANDROID_BYTES} bytes`, async (t) => {
  const sizeBytes = await getExportSizeBytes('android');
  t.diagnostic(`${sizeBytes} bytes`);
  assert.ok(sizeBytes <= MAX_ANDROID_BYTES, `The export has ${sizeBytes} bytes`);
});
