import { isContactConfirmed } from '@flagfall/rules/drivers.js';
import { createFieldRefusal } from '@flagfall/rules/refusals.js';
import { openSession } from '../sessions/sessions.js';
import { checkCodeRequest, issueCode, redeemCode } from './codes.js';
import { sendToContact, UNCONFIRMED_CONTACT_MESSAGE } from './contactMessages.js';
import { resolveIdentifier } from './identifiers.js';
import { hashPassword, verifyPassword } from './passwords.js';
import { updatePasswordHash } from './queries.js';

export async function requestSignInCode(context, identifier) {
  const { driver, channel, limitKey } = await resolveIdentifier(context, identifier);
  const target = { driver, purpose: 'sign_in', channel };
  await checkCodeRequest(context, limitKey, target);
  if (!driver || driver.status === 'deletion_requested') return;

  // An unconfirmed contact may be a typo that belongs to a stranger.
  if (isContactConfirmed(driver, channel)) await issueCode(context, target);
  else sendToContact(context, driver, channel, UNCONFIRMED_CONTACT_MESSAGE);
}

/** Resolves to the driver whose password or one-time code this is. */
export async function authenticateCredentials(context, { identifier, password, code }) {
  const account = await resolveIdentifier(context, identifier);
  if (code) {
    await redeemCode(context, { ...account, purpose: 'sign_in' }, code);
  } else if (!(await verifyPassword(context, account, password))) {
    const contactName = account.channel === 'email' ? 'email' : 'phone number';
    const message = `That ${contactName} and password don’t match.`;
    throw createFieldRefusal('wrong_credentials', 'password', message);
  }
  return account.driver;
}

export async function signIn(context, credentials) {
  const driver = await authenticateCredentials(context, credentials);
  return context.runTransaction((tx) => openSession(tx, driver.id));
}

export async function resetPassword(context, { identifier, code, password }) {
  const { driver, channel } = await resolveIdentifier(context, identifier);
  await redeemCode(context, { driver, purpose: 'sign_in', channel }, code);
  const passwordHash = await hashPassword(password);
  await context.attemptLimits.reset('password', driver.id);
  return context.runTransaction(async (tx) => {
    await updatePasswordHash(tx.db, driver.id, passwordHash);
    return openSession(tx, driver.id);
  });
}
