import * as z from 'zod';
import { t } from '../i18n/translate.js';
import { normalizeTypedText } from '../typedText.js';
import { passwordSchema } from './accounts.js';
import { createLineSchema, createTooLongMessage } from './fields.js';

const ACCOUNT_MESSAGE = { error: () => t('validation.payout.account') };
const IBAN_PATTERN = /^(?:IBAN:?)?([A-Z]{2}\d{2}[A-Z\d]{11,30})$/;
// A typo in the country or the check digits, or a missing part, must not pass as another format.
const IBAN_LIKE_PATTERNS = [
  /^IBAN\b/i,
  /^[A-Z]{2}(\d[A-Z\d]|[A-Z]\d)([ .-]?[A-Z\d]){11,}$/i,
  /^(?=.?[A-Z])(?=...?\d)([A-Z\d]{4} ){2,}[A-Z\d]{1,4}$/i,
];
// An alias such as ana.torres.sol has no digits either, but it has no spaces.
const NAME_PATTERN = /^[^\d@]+ [^\d@]+$/;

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
function isValidIban(iban) {
  const rotatedIban = iban.slice(4) + iban.slice(0, 4);
  return BigInt(rotatedIban.replace(/[A-Z]/g, (letter) => parseInt(letter, 36))) % 97n === 1n;
}

function normalizeAccount({ kind, accountRef }) {
  return ACCOUNT_NORMALIZERS[kind](accountRef.replaceAll(' ', ''));
}

function isMistypedIban(method) {
  if (method.kind !== 'bank') return false;
  const accountRef = normalizeAccount(method);
  if (IBAN_PATTERN.test(accountRef)) return !isValidIban(accountRef);
  return IBAN_LIKE_PATTERNS.some((pattern) => pattern.test(method.accountRef));
}

export const payoutMethodInputSchema = z
  .object({
    holderName: createLineSchema(100, { error: () => t('validation.payout.holderName') }),
    kind: z.enum(['bank', 'wallet'], { error: () => t('validation.payout.kind') }),
    accountRef: z
      .string(ACCOUNT_MESSAGE)
      .overwrite((text) =>
        normalizeTypedText(text)
          .replace(/\s+/g, ' ')
          .replace(/[\u2010-\u2015]/g, '-'),
      )
      .refine((text) => !NAME_PATTERN.test(text), {
        error: () => t('validation.payout.accountIsName'),
      })
      .regex(/^[\w @.+$/:()-]*$/, { error: () => t('validation.payout.accountCharacters') })
      .regex(/^(\W*\w){6}/, ACCOUNT_MESSAGE)
      .max(100, createTooLongMessage(100)),
    password: passwordSchema,
  })
  .refine((method) => !isMistypedIban(method), {
    path: ['accountRef'],
    error: () => t('validation.payout.iban'),
  })
  .overwrite((method) => ({ ...method, accountRef: normalizeAccount(method) }));
