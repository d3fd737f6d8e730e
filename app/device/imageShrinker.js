import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const MAX_SIZE_PX = 2000;
const JPEG_QUALITY = 0.8;

/** The manipulator's own decoder keeps every pixel, which is 432 MB for 108 megapixels. */
async function decodeDownsampled(uri) {
  const image = await Image.loadAsync(uri, { maxWidth: MAX_SIZE_PX, maxHeight: MAX_SIZE_PX });
  // A copy of the document would stay there after sign-out.
  await Image.clearDiskCache();
  return image;
}

/** Re-encodes any image that the phone can decode as a JPEG within MAX_SIZE_PX. Returns its URI. */
export async function shrinkImage(uri) {
  const context = ImageManipulator.manipulate(await decodeDownsampled(uri));
  const { width, height } = await context.renderAsync();
  const scale = MAX_SIZE_PX / Math.max(width, height);
  if (scale < 1) {
    context.resize({ width: Math.ceil(width * scale), height: Math.ceil(height * scale) });
  }
  const image = await context.renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return result.uri;
}
