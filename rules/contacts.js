import { getExampleNumber, parsePhoneNumberFromString } from 'libphonenumber-js/mobile/es6';
import mobileExamples from 'libphonenumber-js/mobile/examples';
import { normalizeTypedText } from './typedText.js';

/** Returns the E.164 form of `text`, read in `country` unless it has a country code, or null. */
export function normalizePhone(text, country) {
  const options = { defaultCountry: country, extract: false };
  const typedNumber = normalizeTypedText(text)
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
  return normalizeTypedText(text)
    .toLowerCase()
    .replace(/^mailto:|\.$/g, '');
}

export function getContactChannel(identifier) {
  return normalizeTypedText(identifier).includes('@') ? 'email' : 'phone';
}
