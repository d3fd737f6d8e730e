import { parsePhoneNumberFromString } from 'libphonenumber-js';

// Contact apps wrap copied numbers in invisible direction marks.
const FORMAT_CHARACTER_PATTERN = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;

/** Removes invisible characters and outer spaces, and folds full-width characters to ASCII. */
export function normalizeTypedCode(text) {
  return text.normalize('NFKC').replace(FORMAT_CHARACTER_PATTERN, '').trim();
}

/** Returns the E.164 form of `text`, read in `country` unless it has a country code, or null. */
export function normalizePhone(text, country) {
  const options = { defaultCountry: country, extract: false };
  const typedNumber = normalizeTypedCode(text).replace(/^\(\s*\+/, '+(');
  const phone = parsePhoneNumberFromString(typedNumber, options);
  return phone?.isPossible() && !phone.ext ? phone.number : null;
}

export function formatPhone(phone) {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}

export function normalizeEmail(text) {
  return normalizeTypedCode(text).toLowerCase();
}

export function getContactChannel(identifier) {
  return normalizeTypedCode(identifier).includes('@') ? 'email' : 'phone';
}

export function getFirstName(fullName) {
  return fullName.split(' ')[0];
}
