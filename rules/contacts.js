import { getExampleNumber, parsePhoneNumberFromString } from 'libphonenumber-js/mobile/es6';
import mobileExamples from 'libphonenumber-js/mobile/examples';

// Contact apps wrap copied numbers in invisible direction marks.
const FORMAT_CHARACTER_PATTERN = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;

// The code point of zero in Arabic, Persian, the Indic scripts, Thai, Lao, Burmese and Khmer.
const ZERO_CODE_POINTS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0, 0x1040,
  0x17e0,
];

// Titles in English, Spanish, Portuguese, French and German. Any word with a full stop counts too.
const TITLE_PATTERN =
  /\.$|^(mrs?|ms|mx|miss|sir|dra?|doctora?|prof|sra?|srta|señora?|señorita|senhora?|don|do[nñ]a|lic|mme|mlle|herr|frau)$/i;

function foldDigit(character) {
  const codePoint = character.codePointAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero ? String(codePoint - zero) : character;
}

/** Removes invisible characters and outer spaces, and folds digits and full-width text to ASCII. */
export function normalizeTypedCode(text) {
  const visibleText = text.normalize('NFKC').replace(FORMAT_CHARACTER_PATTERN, '').trim();
  return visibleText.replace(/[\u0660-\u17e9]/g, foldDigit);
}

/** Returns the E.164 form of `text`, read in `country` unless it has a country code, or null. */
export function normalizePhone(text, country) {
  const options = { defaultCountry: country, extract: false };
  const typedNumber = normalizeTypedCode(text)
    .replace(/^tel:/i, '')
    .replace(/^\(\s*\+/, '+(');
  const phone = parsePhoneNumberFromString(typedNumber, options);
  if (!phone || phone.ext) return null;
  // Mexico dropped its mobile prefixes in 2019, but address books and WhatsApp still hold them.
  const mexicanNumber = /^\+52(?:1|04[45])(\d{10})$/.exec(phone.number)?.[1];
  if (mexicanNumber) return `+52${mexicanNumber}`;
  return phone.isPossible() ? phone.number : null;
}

/** Like `normalizePhone`, and adds the 9 that Argentine mobiles have only when dialled from abroad. */
export function normalizeMobilePhone(text, country) {
  return normalizePhone(text, country)?.replace(/^\+54(?=[1-3]\d{9}$)/, '+549') ?? null;
}

/**
 * Catches a dropped or doubled digit in the E.164 `phone`. A number of the usual length passes even
 * in an unknown range, because carriers open ranges faster than the metadata is updated.
 */
export function hasMobileLength(phone) {
  const number = parsePhoneNumberFromString(phone);
  const hasUsualLength = (country) =>
    getExampleNumber(country, mobileExamples)?.nationalNumber.length ===
    number.nationalNumber.length;
  return number.isValid() || number.getPossibleCountries().some(hasUsualLength);
}

export function formatPhone(phone) {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}

/** Also removes the scheme of a copied link, and the full stop that a double space types. */
export function normalizeEmail(text) {
  return normalizeTypedCode(text)
    .toLowerCase()
    .replace(/^mailto:|\.$/g, '');
}

export function getContactChannel(identifier) {
  return normalizeTypedCode(identifier).includes('@') ? 'email' : 'phone';
}

/** Skips titles. Returns all of a name that may start with the surname: "Mr Silva", "Silva, Ana". */
export function getFirstName(fullName) {
  const words = fullName.replaceAll('.', '. ').split(' ').filter(Boolean);
  const nameIndex = words.findIndex((word) => !TITLE_PATTERN.test(word));
  const isOnlyNameAfterTitle = nameIndex > 0 && nameIndex === words.length - 1;
  const name = words[nameIndex];
  return !name || isOnlyNameAfterTitle || name.endsWith(',') ? fullName : name;
}
