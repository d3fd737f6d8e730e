import { fork } from 'node:child_process';
import { t } from '@flagfall/rules/i18n/translate.js';
import sharp from 'sharp';
import { encodeImage } from './imageEncoding.js';

// A progressive JPEG or an interlaced PNG is held whole in memory, at up to 8 bytes a pixel.
const MAX_PROGRESSIVE_MEGAPIXELS = 17;
// Any other image is decoded some hundreds of rows at a time.
const MAX_WIDTH_PX = 17_000;
// The app shrinks its photos to less than these.
const MAX_IN_PROCESS_PIXELS = 5e6;
const MAX_IN_PROCESS_BYTES = 2e6;
const CHILD_PROCESS_TIMEOUT_MS = 30_000;

const describeDamage = () => t('validation.file.damaged');

function findSizeProblem({ width, height, isProgressive }, maxMegapixels) {
  const limit = isProgressive ? MAX_PROGRESSIVE_MEGAPIXELS : maxMegapixels;
  if (width * height > limit * 1e6) {
    return () => t('validation.file.tooManyPixels', { maxMegapixels: limit });
  }
  return width > MAX_WIDTH_PX ? () => t('validation.file.tooWide') : null;
}

/** glibc keeps a large decode's memory for each thread that ran one, so only an exit returns it. */
function encodeInChildProcess(buffer) {
  const child = fork(new URL('./imageProcess.js', import.meta.url), {
    execArgv: [],
    stdio: ['pipe', 'inherit', 'inherit', 'ipc'],
    serialization: 'advanced',
    timeout: CHILD_PROCESS_TIMEOUT_MS,
  });
  return new Promise((resolve, reject) => {
    child.on('message', ({ image }) => resolve(image));
    child.on('error', reject);
    child.on('close', (code, signal) => {
      reject(new Error(`The image process ended with ${signal ?? code} before it answered`));
    });
    // `child.send` would copy the buffer.
    child.stdin.on('error', reject).end(buffer);
  });
}

/** Resolves to {content, thumbnail}, or to {problem}: a refusal's message function. */
export async function normalizeImage(buffer, maxMegapixels) {
  const header = await sharp(buffer, { failOn: 'error', limitInputPixels: false })
    .metadata()
    .catch(() => null);
  const problem = header ? findSizeProblem(header, maxMegapixels) : describeDamage;
  if (problem) return { problem };

  const isLarge =
    header.width * header.height > MAX_IN_PROCESS_PIXELS || buffer.length > MAX_IN_PROCESS_BYTES;
  const image = await (isLarge ? encodeInChildProcess(buffer) : encodeImage(buffer));
  return image ?? { problem: describeDamage };
}
