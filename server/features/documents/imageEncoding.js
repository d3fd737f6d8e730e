import sharp from 'sharp';

const MAX_STORED_SIZE_PX = 3000;
const THUMBNAIL_SIZE_PX = 240;

// The cache would keep decoded images, and none is ever used twice.
sharp.cache(false);

/**
 * Resolves to {content, thumbnail}, or to null if the image is damaged. Re-encoding applies the EXIF
 * rotation and drops all metadata, including GPS tags.
 */
export async function encodeImage(buffer) {
  try {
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
  } catch {
    return null;
  }
}
