import { DAMAGED_FILE_MESSAGE, describePixelLimit } from '@flagfall/rules/documents.js';
import sharp from 'sharp';

const MAX_STORED_SIZE_PX = 3000;
const THUMBNAIL_SIZE_PX = 240;
// A progressive JPEG or an interlaced PNG is held whole in memory, at up to 8 bytes a pixel.
const MAX_PROGRESSIVE_MEGAPIXELS = 17;
// Any other image is decoded some hundreds of rows at a time.
const MAX_WIDTH_PX = 17_000;
const TOO_WIDE_MESSAGE = 'That image is too wide. Crop it to the document, or take a photo.';

// The cache would keep decoded images, and none is ever used twice.
sharp.cache(false);

function findSizeProblem({ width, height, isProgressive }, maxMegapixels) {
  const limit = isProgressive ? MAX_PROGRESSIVE_MEGAPIXELS : maxMegapixels;
  if (width * height > limit * 1e6) return describePixelLimit(limit);
  return width > MAX_WIDTH_PX ? TOO_WIDE_MESSAGE : null;
}

/** Re-encoding applies the EXIF rotation and drops all metadata, including GPS tags. */
async function encodeImage(buffer) {
  const content = await sharp(buffer, { failOn: 'error' })
    .autoOrient()
    .resize(MAX_STORED_SIZE_PX, MAX_STORED_SIZE_PX, { fit: 'inside', withoutEnlargement: true })
    .toBuffer();
  const thumbnail = await sharp(content)
    .resize(THUMBNAIL_SIZE_PX, THUMBNAIL_SIZE_PX)
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer();
  return { content, thumbnail };
}

/** Resolves to {content, thumbnail}, or to {problem}: a message for the driver. */
export async function normalizeImage(buffer, maxMegapixels) {
  try {
    const header = await sharp(buffer, { failOn: 'error', limitInputPixels: false }).metadata();
    const problem = findSizeProblem(header, maxMegapixels);
    return problem ? { problem } : await encodeImage(buffer);
  } catch {
    return { problem: DAMAGED_FILE_MESSAGE };
  }
}
