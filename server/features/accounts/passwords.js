import { t } from '@flagfall/rules/i18n/translate.js';
import { createFieldRefusal } from '@flagfall/rules/refusals.js';
import * as argon2 from '@node-rs/argon2';
import { updatePasswordHash } from './queries.js';

export function hashPassword(password) {
  return argon2.hash(password);
}

/** Counts an attempt and verifies `password`. `driver` may be null. */
export async function verifyPassword({ attemptLimits }, { driver, limitKey }, password) {
  await attemptLimits.consume('password', limitKey);
  if (!driver) {
    // Hashing takes as long as verifying, so timing does not reveal which accounts exist.
    await hashPassword(password);
    return false;
  }
  const isCorrect = await argon2.verify(driver.passwordHash, password);
  if (isCorrect) await attemptLimits.reset('password', limitKey);
  return isCorrect;
}

/** A signed-in driver's tries are counted apart from those at sign-in, which anyone can make. */
export function getSignedInLimitKey(driver) {
  return `${driver.id}:session`;
}

/** Re-authenticates a signed-in driver before a sensitive change. */
export async function requirePassword(context, driver, password) {
  if (!password) {
    throw createFieldRefusal('invalid_input', 'password', () => t('validation.account.password'));
  }
  if (
    !(await verifyPassword(context, { driver, limitKey: getSignedInLimitKey(driver) }, password))
  ) {
    throw createFieldRefusal('wrong_password', 'password');
  }
}

export async function changePassword(context, driver, { password, newPassword }) {
  // After a lost response, the retry's `newPassword` is already the current password.
  const isRepeat = await argon2.verify(driver.passwordHash, newPassword);
  await requirePassword(context, driver, isRepeat ? newPassword : password);
  await updatePasswordHash(context.db, driver.id, await hashPassword(newPassword));
}
