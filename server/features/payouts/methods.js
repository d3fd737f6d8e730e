import { maskAccountRef } from '@flagfall/rules/payouts.js';
import { requirePassword } from '../accounts/passwords.js';
import { findPayoutMethod, upsertPayoutMethod } from './queries.js';

export async function savePayoutMethod(context, driver, { password, accountRef, ...method }) {
  await requirePassword(context, driver, password);
  await upsertPayoutMethod(context.db, driver.id, {
    ...method,
    encryptedAccountRef: context.cipher.encryptText(accountRef),
    maskedAccountRef: maskAccountRef(accountRef),
  });
  return findPayoutMethod(context.db, driver.id);
}

/** Replaces the masked account with the complete one, which dispatch needs in order to pay. */
export function revealAccountRef({ cipher }, payout) {
  const { encryptedAccountRef } = payout;
  return { ...payout, accountRef: encryptedAccountRef && cipher.decryptText(encryptedAccountRef) };
}
