import { DOCUMENT_TYPES } from '@flagfall/rules/documents.js';
import { createFieldRefusal, parseInput } from '@flagfall/rules/refusals.js';
import { createRegistrationSchema } from '@flagfall/rules/schemas/accounts.js';
import { queueWebhook } from '../../infrastructure/webhooks/webhookQueue.js';
import { hashPassword, verifyPassword } from '../accounts/passwords.js';
import { listDriversByContacts } from '../accounts/queries.js';
import { requireCity } from '../cities/cities.js';
import { prepareDocumentFile } from '../documents/files.js';
import { replaceUnapprovedDocument } from '../documents/queries.js';
import { insertDriver, upsertVehicle } from '../drivers/queries.js';
import { openSession } from '../sessions/sessions.js';
import { getValidationOptions } from './profile.js';

const CONTACT_TAKEN_MESSAGES = {
  phone: 'This phone number already has an account. Sign in instead.',
  email: 'This email already has an account. Sign in instead.',
};

/** A retry after a lost response finds its own account, and counts as a sign-in. */
async function signInRepeatedRegistration(context, { phone, password }) {
  const [driver] = await listDriversByContacts(context.db, [phone]);
  if (driver && (await verifyPassword(context, { driver, limitKey: driver.id }, password))) {
    return context.runTransaction((tx) => openSession(tx, driver.id));
  }
  const field = driver ? 'phone' : 'email';
  throw createFieldRefusal('contact_taken', field, CONTACT_TAKEN_MESSAGES[field]);
}

export async function registerDriver(context, input, uploads) {
  const city = await requireCity(context.db, input.city);
  const profile = parseInput(createRegistrationSchema(getValidationOptions(context, city)), input);
  const files = [];
  for (const type of DOCUMENT_TYPES) files.push(await prepareDocumentFile(type, uploads[type]));
  const passwordHash = await hashPassword(profile.password);

  const session = await context.runTransaction(async (tx) => {
    const driver = await insertDriver(tx.db, { ...profile, passwordHash, createdAt: tx.now });
    if (!driver) return null;
    await upsertVehicle(tx.db, driver.id, profile.vehicle);
    for (const file of files) await replaceUnapprovedDocument(tx.db, driver.id, file, tx.now);
    await queueWebhook(tx, 'driver.applied', { driverId: driver.id, city: city.id });
    return openSession(tx, driver.id);
  });
  return session ?? signInRepeatedRegistration(context, profile);
}
