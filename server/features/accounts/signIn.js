import { isContactConfirmed } from '@flagfall/rules/drivers.js';
import { t } from '@flagfall/rules/i18n/translate.js';
import { createFieldRefusal } from '@flagfall/rules/refusals.js';
import { openSession } from '../sessions/sessions.js';
import { checkCodeRequest, issueCode, redeemCode } from './codes.js';
import { createUnconfirmedContactMessage, sendToContact } from './contactMessages.js';
import { resolveAccount } from './knownDevices.js';
import { getSignedInLimitKey, hashPassword, verifyPassword } from './passwords.js';
import { updatePasswordHash } from './queries.js';

const WRONG_CREDENTIALS_MESSAGES = {
  email: () => t('refusals.wrongEmailCredentials'),
  phone: () => t('refusals.wrongPhoneCredentials'),
};

// A `claim` is {identifier, deviceTokens}.

export async function requestSignInCode(context, claim) {
  const target = await resolveAccount(context, claim);
  const { driver, channel, limitKey } = target;
  await checkCodeRequest(context, limitKey, target);
  if (!driver || driver.status === 'deletion_requested') return;

  // An unconfirmed contact may be a typo that belongs to a stranger.
  if (isContactConfirmed(driver, channel)) await issueCode(context, target);
  else sendToContact(context, driver, channel, createUnconfirmedContactMessage);
}

/** Resolves to the driver whose password or one-time code this is. */
export async function authenticateCredentials(context, { password, code, ...claim }) {
  const account = await resolveAccount(context, claim);
  if (code) {
    await redeemCode(context, account, code);
  } else if (!(await verifyPassword(context, account, password))) {
    const message = WRONG_CREDENTIALS_MESSAGES[account.channel];
    throw createFieldRefusal('wrong_credentials', 'password', message);
  }
  return account.driver;
}

export async function signIn(context, credentials) {
  const driver = await authenticateCredentials(context, credentials);
  return context.runTransaction((tx) => openSession(tx, driver.id));
}

export async function resetPassword(context, { code, password, ...claim }) {
  const account = await resolveAccount(context, claim);
  await redeemCode(context, account, code);
  const { driver, limitKey } = account;
  const passwordHash = await hashPassword(password);
  for (const key of [limitKey, getSignedInLimitKey(driver)]) {
    await context.attemptLimits.reset('password', key);
  }
  return context.runTransaction(async (tx) => {
    await updatePasswordHash(tx.db, driver.id, passwordHash);
    return openSession(tx, driver.id);
  });
}
