import * as z from 'zod';
import { normalizeTypedCode } from '../contacts.js';
import { passwordSchema } from './accounts.js';
import { createLineSchema } from './fields.js';

const ACCOUNT_MESSAGE = 'Enter the full account number or wallet ID.';
const IBAN_PATTERN = /^(?:IBAN:?)?([A-Z]{2}\d{2}[A-Z\d]{11,30})$/;

/** A slash or an @ marks a format whose punctuation is part of the account, as in 19-123457/0800. */
function normalizeBankAccount(accountRef) {
  if (/[/@]/.test(accountRef)) return accountRef;
  const compactRef = accountRef.replace(/[.-]/g, '').toUpperCase();
  const iban = IBAN_PATTERN.exec(compactRef)?.[1];
  return iban ?? (/^\d+$/.test(compactRef) ? compactRef : accountRef);
}

/** Only a wallet's phone number loses its punctuation; an ID is kept as typed. */
function normalizeWalletAccount(accountRef) {
  const compactRef = accountRef.replace(/[().-]/g, '');
  return /^\+?\d+$/.test(compactRef) ? compactRef : accountRef;
}

const ACCOUNT_NORMALIZERS = { bank: normalizeBankAccount, wallet: normalizeWalletAccount };

/** The check of ISO 13616: letters count from 10, and the rotated number is 1 modulo 97. */
function isMistypedIban({ kind, accountRef }) {
  if (kind !== 'bank' || !IBAN_PATTERN.test(accountRef)) return false;
  const rotatedRef = accountRef.slice(4) + accountRef.slice(0, 4);
  return BigInt(rotatedRef.replace(/[A-Z]/g, (letter) => parseInt(letter, 36))) % 97n !== 1n;
}

export const payoutMethodInputSchema = z
  .object({
    holderName: createLineSchema(100, 'Enter the account holder’s name.'),
    kind: z.enum(['bank', 'wallet'], 'Choose bank or wallet.'),
    accountRef: z
      .string(ACCOUNT_MESSAGE)
      .overwrite((text) =>
        normalizeTypedCode(text)
          .replace(/\s/g, '')
          .replace(/[\u2010-\u2015]/g, '-'),
      )
      .regex(/^[\w@.+$/:()-]*$/, 'Use only the letters, digits and signs of the account.')
      .regex(/^(\W*\w){6}/, ACCOUNT_MESSAGE)
      .max(100, 'Use 100 characters or fewer.'),
    password: passwordSchema,
  })
  .overwrite((method) => ({
    ...method,
    accountRef: ACCOUNT_NORMALIZERS[method.kind](method.accountRef),
  }))
  .refine((method) => !isMistypedIban(method), {
    path: ['accountRef'],
    message: 'This IBAN has a typing mistake. Check each character.',
  });
