import * as z from 'zod';
import { normalizeTypedCode } from '../contacts.js';
import { passwordSchema } from './accounts.js';
import { createLineSchema } from './fields.js';

const ACCOUNT_MESSAGE = 'Enter the full account number or wallet ID.';

export const payoutMethodInputSchema = z.object({
  holderName: createLineSchema(100, 'Enter the account holder’s name.'),
  kind: z.enum(['bank', 'wallet'], 'Choose bank or wallet.'),
  accountRef: z
    .string(ACCOUNT_MESSAGE)
    .overwrite((text) => normalizeTypedCode(text).replace(/\s/g, ''))
    .regex(/^[\w@.+$/:()-]{6,100}$/, ACCOUNT_MESSAGE),
  password: passwordSchema,
});
