import { DOCUMENT_TYPES } from '@flagfall/rules/documents.js';
import { t } from '@flagfall/rules/i18n/translate.js';
import { createFieldRefusal, parseInput } from '@flagfall/rules/refusals.js';
import { createRegistrationSchema } from '@flagfall/rules/schemas/accounts.js';
import { hashPassword, verifyPassword } from '../accounts/passwords.js';
import { listDriversByContacts } from '../accounts/queries.js';
import { requireCity } from '../cities/cities.js';
import { prepareDocumentFile } from '../documents/files.js';
import { deleteApprovedDocument, replaceUnapprovedDocument } from '../documents/queries.js';
import { insertDriver, updatePreferences, upsertVehicle } from '../drivers/queries.js';
import { openSession } from '../sessions/sessions.js';
import { submitForReview } from './application.js';
import { getValidationOptions, savePersonalDetails } from './profile.js';
import { updateApplicantCity } from './queries.js';

const CONTACT_TAKEN_MESSAGES = {
  phone: () => t('refusals.phoneTaken'),
  email: () => t('refusals.emailTaken'),
};

/** Stores the application in place of any earlier one, and signs the applicant in. */
async function saveApplication(tx, driver, { vehicle, language }, files) {
  await updatePreferences(tx.db, driver.id, { language });
  await upsertVehicle(tx.db, driver.id, vehicle);
  for (const file of files) {
    await deleteApprovedDocument(tx.db, driver.id, file.type);
    await replaceUnapprovedDocument(tx.db, driver.id, file, tx.now);
  }
  await submitForReview(tx, driver);
  return openSession(tx, driver.id);
}

/**
 * A registration repeated after a lost response finds its own account, and may carry corrections.
 * The phone identifies the account. The email does so only for a retry, which corrects the phone.
 */
async function repeatRegistration(context, profile, files) {
  const drivers = await listDriversByContacts(context.db, [profile.phone, profile.email]);
  const field = drivers.some(({ phone }) => phone === profile.phone) ? 'phone' : 'email';
  const driver = drivers.find((candidate) => candidate[field] === profile[field]);
  const refusal = createFieldRefusal('contact_taken', field, CONTACT_TAKEN_MESSAGES[field]);
  if (!driver || (field === 'email' && !profile.isRetry)) throw refusal;
  const isOwner = await verifyPassword(context, { driver, limitKey: driver.id }, profile.password);
  if (!isOwner) throw refusal;

  return context.runTransaction(async (tx) => {
    const applicant = await updateApplicantCity(tx.db, driver.id, profile.city);
    if (!applicant) throw refusal;
    await savePersonalDetails(tx.db, driver.id, profile);
    return saveApplication(tx, applicant, profile, files);
  });
}

export async function registerDriver(context, input, uploads, language) {
  const city = await requireCity(context.db, input.city);
  const schema = createRegistrationSchema(getValidationOptions(context, city));
  const profile = { ...parseInput(schema, input), language };
  const files = [];
  for (const type of DOCUMENT_TYPES) files.push(await prepareDocumentFile(type, uploads[type]));
  const passwordHash = await hashPassword(profile.password);

  const session = await context.runTransaction(async (tx) => {
    const driver = await insertDriver(tx.db, { ...profile, passwordHash, createdAt: tx.now });
    return driver && saveApplication(tx, driver, profile, files);
  });
  return session ?? repeatRegistration(context, profile, files);
}
