export const DOCUMENT_TYPES = ['licence', 'registration', 'photo'];
export const MAX_DOCUMENT_BYTES = 10 * 1024 * 1024;
export const EXPIRY_WARNING_DAYS = [30, 7, 1];

// A JPEG is scaled down as it is decoded, but a PNG may need all of its pixels in memory.
// The limits admit a 108-megapixel photo and an A4 scan at 600 dpi.
export const MAX_MEGAPIXELS = { 'image/jpeg': 110, 'image/png': 40 };

/** Says whether `documents` hold an approved, unexpired one of `type`. Driving needs one of each. */
export function isDocumentTypeValid(documents, type) {
  return documents.some(
    (document) =>
      document.type === type &&
      document.state === 'approved' &&
      (document.daysUntilExpiry ?? 0) >= 0,
  );
}
