const JPEG_SIGNATURE = [0xff, 0xd8, 0xff];
const JPEG_END_MARKER = [0xff, 0xd9];
const JPEG_SCAN_MARKER = 0xda;
// Baseline, extended and progressive.
const JPEG_FRAME_MARKERS = [0xc0, 0xc1, 0xc2];
const PNG_SIGNATURE = [0x89, 0x50, 0x4e, 0x47];
// "IEND" and its checksum.
const PNG_END_MARKER = [0x49, 0x45, 0x4e, 0x44, 0xae, 0x42, 0x60, 0x82];

function hasSequenceAt(bytes, sequence, offset) {
  return sequence.every((byte, index) => bytes[offset + index] === byte);
}

function includesSequence(bytes, sequence, startOffset) {
  let offset = bytes.lastIndexOf(sequence[0]);
  while (offset > startOffset && !hasSequenceAt(bytes, sequence, offset)) {
    offset = bytes.lastIndexOf(sequence[0], offset - 1);
  }
  return offset > startOffset;
}

function readBigEndian(bytes, offset, length) {
  return bytes.subarray(offset, offset + length).reduce((value, byte) => value * 256 + byte, 0);
}

function inspectJpeg(bytes) {
  let pixelCount = 0;
  let offset = 2;
  // Segments are skipped by length, because an EXIF thumbnail has markers of its own.
  while (bytes[offset] === 0xff && bytes[offset + 1] !== JPEG_SCAN_MARKER) {
    const marker = bytes[offset + 1];
    if (JPEG_FRAME_MARKERS.includes(marker)) {
      pixelCount = readBigEndian(bytes, offset + 5, 2) * readBigEndian(bytes, offset + 7, 2);
    }
    const isFillByte = marker === 0xff;
    offset += isFillByte ? 1 : 2 + readBigEndian(bytes, offset + 2, 2);
  }
  const isComplete = includesSequence(bytes, JPEG_END_MARKER, offset);
  return { mimeType: 'image/jpeg', pixelCount, isComplete };
}

function inspectPng(bytes) {
  return {
    mimeType: 'image/png',
    pixelCount: readBigEndian(bytes, 16, 4) * readBigEndian(bytes, 20, 4),
    isComplete: includesSequence(bytes, PNG_END_MARKER, 0),
  };
}

/** Returns {mimeType, pixelCount, isComplete} of a JPEG or a PNG without decoding it, or null. */
export function inspectImage(bytes) {
  if (hasSequenceAt(bytes, JPEG_SIGNATURE, 0)) return inspectJpeg(bytes);
  return hasSequenceAt(bytes, PNG_SIGNATURE, 0) ? inspectPng(bytes) : null;
}
