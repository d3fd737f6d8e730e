// Contact apps wrap copied numbers in invisible direction marks.
const FORMAT_CHARACTER_PATTERN = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;

// The code point of zero in Arabic, Persian, the Indic scripts, Thai, Lao, Burmese and Khmer.
const ZERO_CODE_POINTS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0, 0x1040,
  0x17e0,
];

function foldDigit(character) {
  const codePoint = character.codePointAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero ? String(codePoint - zero) : character;
}

/** Removes invisible characters and outer spaces, and folds digits and full-width text to ASCII. */
export function normalizeTypedText(text) {
  const visibleText = text.normalize('NFKC').replace(FORMAT_CHARACTER_PATTERN, '').trim();
  return visibleText.replace(/[\u0660-\u17e9]/g, foldDigit);
}
