import { createFieldRefusal, parseInput, Refusal } from '@flagfall/rules/refusals.js';
import {
  createDetailsUpdateSchema,
  createVehicleSchema,
} from '@flagfall/rules/schemas/accounts.js';
import { queueWebhook } from '../../infrastructure/webhooks/webhookQueue.js';
import { requirePassword } from '../accounts/passwords.js';
import { toLocalDate } from '../cities/calendar.js';
import { findCity } from '../cities/queries.js';
import { prepareDocumentFile } from '../documents/files.js';
import { deleteApprovedDocument, replaceUnapprovedDocument } from '../documents/queries.js';
import {
  lockDriver,
  updateDriverStatus,
  updatePersonalDetails,
  upsertVehicle,
} from '../drivers/queries.js';
import { closeShift } from '../shifts/shifts.js';

const CONTACT_FIELDS_BY_CONSTRAINT = { drivers_phone_key: 'phone', drivers_email_key: 'email' };

/** Returns the options of the account schemas, which depend on the city and the settings. */
export function getValidationOptions({ clock, smsGateway }, city) {
  return {
    country: city.country,
    currentYear: Number(toLocalDate(clock.now(), city).slice(0, 4)),
    isSmsEnabled: Boolean(smsGateway),
  };
}

export async function changePersonalDetails(context, driver, input) {
  const options = getValidationOptions(context, await findCity(context.db, driver.city));
  const details = parseInput(createDetailsUpdateSchema(options), input);
  if (details.phone !== driver.phone || details.email !== driver.email) {
    await requirePassword(context, driver, details.password);
  }
  return updatePersonalDetails(context.db, driver.id, details).catch((error) => {
    const field = CONTACT_FIELDS_BY_CONSTRAINT[error.constraint];
    if (!field) throw error;
    throw createFieldRefusal('contact_taken', field, 'Another account already uses this.');
  });
}

/** Replaces the vehicle and its registration, and returns the driver to review. */
export async function changeVehicle(context, driver, input, upload) {
  const { currentYear } = getValidationOptions(context, await findCity(context.db, driver.city));
  const vehicle = parseInput(createVehicleSchema(currentYear), input);
  const file = await prepareDocumentFile('registration', upload);

  return context.runTransaction(async (tx) => {
    // A suspension during the upload must not be overwritten.
    const { status } = await lockDriver(tx.db, driver.id);
    if (status !== driver.status) throw new Refusal('account_restricted');
    await closeShift(tx, driver.id);
    await upsertVehicle(tx.db, driver.id, vehicle);
    await deleteApprovedDocument(tx.db, driver.id, 'registration');
    await replaceUnapprovedDocument(tx.db, driver.id, file, tx.now);
    await queueWebhook(tx, 'driver.applied', { driverId: driver.id, city: driver.city });
    return updateDriverStatus(tx.db, driver.id, 'pending_review');
  });
}
