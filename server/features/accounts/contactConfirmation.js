import { isContactConfirmed } from '@flagfall/rules/drivers.js';
import { Refusal, requireFound } from '@flagfall/rules/refusals.js';
import { publishEvent } from '../../infrastructure/events/events.js';
import { lockDriver } from '../drivers/queries.js';
import { checkCodeRequest, issueCode, redeemCode } from './codes.js';
import { markContactConfirmed } from './queries.js';

export async function requestConfirmationCode(context, driver, channel) {
  if (!driver[channel]) throw new Refusal('contact_missing');
  const target = { driver, purpose: 'confirm_contact', channel };
  await checkCodeRequest(context, driver.id, target);
  await issueCode(context, target);
}

/** With `expectedContact`, refuses if the contact has changed since it was verified. */
export function confirmContact(context, driverId, channel, expectedContact) {
  return context.runTransaction(async (tx) => {
    const contact = requireFound(await lockDriver(tx.db, driverId))[channel];
    if (!contact) throw new Refusal('contact_missing');
    if (expectedContact && contact !== expectedContact) throw new Refusal('wrong_code');
    publishEvent(tx, driverId, 'state.changed');
    return markContactConfirmed(tx.db, driverId, channel);
  });
}

export async function confirmContactByCode(context, driver, channel, code) {
  // After a lost response, the retry's code is already used.
  if (isContactConfirmed(driver, channel)) return driver;
  await redeemCode(context, { driver, purpose: 'confirm_contact', channel }, code);
  return confirmContact(context, driver.id, channel, driver[channel]);
}
