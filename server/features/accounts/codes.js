import { createFieldRefusal, Refusal } from '@flagfall/rules/refusals.js';
import { CODE_LENGTH } from '@flagfall/rules/schemas/accounts.js';
import { addMs, MINUTE_MS } from '@flagfall/rules/time.js';
import { generateDigits } from '../../infrastructure/randomDigits.js';
import { createCodeMessage, sendToContact } from './contactMessages.js';
import { claimCodeAttempt, deleteMatchingCode, upsertCode } from './queries.js';

// A `target` is {driver, purpose, channel}.

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const MAX_CODE_ATTEMPTS = 5;

// The hash covers the contact, so changing the contact invalidates its codes.
function hashCode({ cipher }, { driver, purpose, channel }, code) {
  return cipher.hashText([driver.id, purpose, driver[channel], code].join(':'));
}

// The key covers the contact, so a corrected contact is sent its code at once.
function getResendLimitKey(accountKey, { driver, purpose, channel }) {
  return [driver?.id ?? accountKey, purpose, driver?.[channel]].join(':');
}

export async function checkCodeRequest({ attemptLimits, smsGateway }, accountKey, target) {
  const { purpose, channel } = target;
  if (channel === 'phone' && !smsGateway) throw new Refusal('sms_unavailable');
  const resendLimitKey = getResendLimitKey(accountKey, target);
  await attemptLimits.consume('codeResend', resendLimitKey);
  try {
    await attemptLimits.consume('codeRequest', [accountKey, purpose, channel].join(':'));
  } catch (error) {
    // The app takes a running resend interval to mean that a code has been sent.
    await attemptLimits.reset('codeResend', resendLimitKey);
    throw error;
  }
}

export async function issueCode(context, target) {
  const { driver, purpose, channel } = target;
  const code = generateDigits(CODE_LENGTH);
  await upsertCode(context.db, {
    ...target,
    driverId: driver.id,
    codeHash: hashCode(context, target, code),
    expiresAt: addMs(context.clock.now(), CODE_LIFETIME_MS),
  });
  sendToContact(context, driver, channel, () => createCodeMessage(purpose, code));
}

/** Consumes the code or throws. Call it outside a transaction, so that a failed attempt counts. */
export async function redeemCode(context, target, code) {
  const { db, clock, attemptLimits } = context;
  const driverId = target.driver?.id ?? null;
  const attempt = { ...target, driverId, maxAttempts: MAX_CODE_ATTEMPTS, now: clock.now() };
  const isRedeemed =
    (await claimCodeAttempt(db, attempt)) &&
    (await deleteMatchingCode(db, driverId, hashCode(context, target, code)));
  if (!isRedeemed) throw createFieldRefusal('wrong_code', 'code');
  await attemptLimits.reset('codeResend', getResendLimitKey(driverId, target));
}
