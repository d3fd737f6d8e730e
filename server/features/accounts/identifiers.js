import {
  getContactChannel,
  normalizeEmail,
  normalizeMobilePhone,
} from '@flagfall/rules/contacts.js';
import { t } from '@flagfall/rules/i18n/translate.js';
import { createFieldRefusal } from '@flagfall/rules/refusals.js';
import { listCities } from '../cities/queries.js';
import { listDriversByContacts } from './queries.js';

/** A number without a country code may belong to any country that the network operates in. */
async function listPhoneCandidates(db, identifier) {
  const countries = (await listCities(db)).map((city) => city.country);
  const phones = [undefined, ...countries].map((country) =>
    normalizeMobilePhone(identifier, country),
  );
  return [...new Set(phones.filter(Boolean))];
}

/**
 * Resolves a typed phone number or email to {channel, driver, limitKey}. `driver` is null if no
 * account matches. `limitKey` exists either way, so limits do not reveal accounts.
 */
export async function resolveIdentifier({ db }, identifier) {
  const channel = getContactChannel(identifier);
  const contacts =
    channel === 'email' ? [normalizeEmail(identifier)] : await listPhoneCandidates(db, identifier);
  if (contacts.length === 0) {
    const message = () => t('validation.identifier.incomplete');
    throw createFieldRefusal('invalid_input', 'identifier', message);
  }
  const drivers = await listDriversByContacts(db, contacts);
  if (drivers.length > 1) {
    const message = () => t('validation.identifier.ambiguous');
    throw createFieldRefusal('invalid_input', 'identifier', message);
  }
  const driver = drivers[0] ?? null;
  return { channel, driver, limitKey: driver?.id ?? contacts[0] };
}
