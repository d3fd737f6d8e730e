import { t } from '@flagfall/rules/i18n/translate.js';
import {
  isRegistrationRenewal,
  listChangedContacts,
  needsNameReview,
} from '@flagfall/rules/profileChanges.js';
import { createFieldRefusal, parseInput, Refusal } from '@flagfall/rules/refusals.js';
import {
  createDetailsUpdateSchema,
  createVehicleSchema,
} from '@flagfall/rules/schemas/accounts.js';
import { publishEvent } from '../../infrastructure/events/events.js';
import { requirePassword } from '../accounts/passwords.js';
import { toLocalDate } from '../cities/calendar.js';
import { findCity } from '../cities/queries.js';
import { submitDocument } from '../documents/documents.js';
import { prepareDocumentFile } from '../documents/files.js';
import { deleteApprovedDocument, replaceUnapprovedDocument } from '../documents/queries.js';
import {
  findVehicle,
  updatePersonalDetails,
  updatePreferences,
  upsertVehicle,
} from '../drivers/queries.js';
import { lockEditableDriver, submitForReview } from './application.js';

const CONTACT_FIELDS_BY_CONSTRAINT = { drivers_phone_key: 'phone', drivers_email_key: 'email' };

/** Returns the options of the account schemas, which depend on the city and the settings. */
export function getValidationOptions({ clock, smsGateway }, city) {
  return {
    country: city.country,
    currentYear: Number(toLocalDate(clock.now(), city).slice(0, 4)),
    isSmsEnabled: Boolean(smsGateway),
  };
}

export function changePreferences(context, driverId, preferences) {
  return context.runTransaction((tx) => {
    const { language } = preferences;
    if (language) publishEvent(tx, driverId, 'language.changed', language);
    return updatePreferences(tx.db, driverId, preferences);
  });
}

export function savePersonalDetails(db, driverId, details) {
  return updatePersonalDetails(db, driverId, details).catch((error) => {
    const field = CONTACT_FIELDS_BY_CONSTRAINT[error.constraint];
    if (!field) throw error;
    throw createFieldRefusal('contact_taken', field, () => t('refusals.contactInUse'));
  });
}

export async function changePersonalDetails(context, driver, input) {
  const options = getValidationOptions(context, await findCity(context.db, driver.city));
  const details = parseInput(createDetailsUpdateSchema(options), input);
  if (needsNameReview(driver, details) && !details.password) {
    // The 1.0.0 app shows no password field for a name, so the name carries a message too.
    const fields = () => ({
      password: t('validation.account.password'),
      fullName: t('validation.nameNeedsPassword'),
    });
    throw new Refusal('invalid_input', { fields });
  }
  if (needsNameReview(driver, details) || listChangedContacts(driver, details).length > 0) {
    await requirePassword(context, driver, details.password);
  }
  return context.runTransaction(async (tx) => {
    const storedDriver = await lockEditableDriver(tx, driver.id);
    if (needsNameReview(storedDriver, details)) await submitForReview(tx, storedDriver);
    return savePersonalDetails(tx.db, driver.id, details);
  });
}

/**
 * Replaces the vehicle and its registration, and returns the driver to review. If an approved
 * driver's vehicle is unchanged, the registration is a renewal and the driver keeps working.
 */
export async function changeVehicle(context, driver, input, upload) {
  const { currentYear } = getValidationOptions(context, await findCity(context.db, driver.city));
  const vehicle = parseInput(createVehicleSchema(currentYear), input);
  const file = await prepareDocumentFile('registration', upload);

  return context.runTransaction(async (tx) => {
    const storedDriver = await lockEditableDriver(tx, driver.id);
    if (isRegistrationRenewal(storedDriver, await findVehicle(tx.db, driver.id), vehicle)) {
      await submitDocument(tx, driver.id, file);
      return storedDriver;
    }
    await upsertVehicle(tx.db, driver.id, vehicle);
    await deleteApprovedDocument(tx.db, driver.id, 'registration');
    await replaceUnapprovedDocument(tx.db, driver.id, file, tx.now);
    return submitForReview(tx, storedDriver);
  });
}
