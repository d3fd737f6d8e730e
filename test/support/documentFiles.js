import sharp from 'sharp';

/** Returns a sharp pipeline of a plain image. */
export function createImage(width = 60, height = 40) {
  return sharp({ create: { width, height, channels: 3, background: 'steelblue' } });
}

/** Returns a one-page PDF, padded with spaces to `sizeBytes`. */
export function createPdf(sizeBytes = 4096) {
  const trailer = '\ntrailer<</Root 1 0 R>>\n%%EOF\n';
  const body = `%PDF-1.4
1 0 obj<</Type/Catalog/Pages 2 0 R>>endobj
2 0 obj<</Type/Pages/Kids[3 0 R]/Count 1>>endobj
3 0 obj<</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]>>endobj`;
  return Buffer.from(body.padEnd(sizeBytes - trailer.length) + trailer);
}

export function truncateFile(content) {
  return content.subarray(0, Math.floor(content.length * 0.6));
}

/** Returns a small JPEG whose frame header claims `sizePx` by `sizePx` pixels. */
export async function createJpegWithClaimedSize(sizePx) {
  const jpeg = await createImage().jpeg().toBuffer();
  const frameHeaderOffset = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  jpeg.writeUInt16BE(sizePx, frameHeaderOffset + 5);
  jpeg.writeUInt16BE(sizePx, frameHeaderOffset + 7);
  return jpeg;
}
