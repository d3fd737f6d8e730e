import assert from 'node:assert/strict';
import { test } from 'node:test';
import { maskAccountRef } from '@flagfall/rules/payouts.js';
import { payoutMethodInputSchema } from '@flagfall/rules/schemas/payouts.js';

function parseMethod(kind, accountRef) {
  const method = { holderName: 'Ana Torres', kind, accountRef, password: 'correct horse' };
  return payoutMethodInputSchema.safeParse(method);
}

const TYPED_ACCOUNTS = [
  ['bank', ' 0012 3456 4821\n', '001234564821'],
  ['bank', '0012-3456.4821', '001234564821'],
  ['bank', '0012–3456–4821', '001234564821'],
  ['bank', '\u202a００１２３４５６４８２１\u202c', '001234564821'],
  ['bank', 'gb82 west 1234 5698 7654 32', 'GB82WEST12345698765432'],
  ['bank', 'IBAN: GB82-WEST-1234-5698-7654-32', 'GB82WEST12345698765432'],
  ['bank', '19-2000145399/0800', '19-2000145399/0800'],
  ['bank', 'SBIN0001234 30012345678', 'SBIN000123430012345678'],
  ['bank', 'ana.torres.sol', 'ana.torres.sol'],
  ['wallet', '+598 (94) 231-234', '+59894231234'],
  ['wallet', 'Ana.Torres-1@okbank ', 'Ana.Torres-1@okbank'],
];

for (const [kind, text, expectedRef] of TYPED_ACCOUNTS) {
  test(`the ${kind} account ${JSON.stringify(text)} is stored as ${expectedRef}`, () => {
    assert.equal(parseMethod(kind, text).data.accountRef, expectedRef);
  });
}

const REFUSED_ACCOUNTS = [
  [undefined, /full account number/],
  ['4821', /full account number/],
  ['1-2-3-4', /full account number/],
  ['•••• 4821', /only the letters, digits and signs/],
  ['GB82 WEST 1234 5698 7654 23', /IBAN has a typing mistake/],
  ['GBB2 WEST 1234 5698 7654 32', /IBAN has a typing mistake/],
  ['G882 WEST 1234 5698 7654 32', /IBAN has a typing mistake/],
  ['GB82 WEST 1234 56', /IBAN has a typing mistake/],
  ['Mateo Silva', /not a name/],
  ['Lucía O’Neil', /not a name/],
];

for (const [text, expectedMessage] of REFUSED_ACCOUNTS) {
  test(`the account ${text} is refused with its cause`, () => {
    const [issue] = parseMethod('bank', text).error.issues;

    assert.deepEqual(issue.path, ['accountRef']);
    assert.match(issue.message, expectedMessage);
  });
}

test('an unknown kind is refused', () => {
  assert.equal(
    parseMethod('cheque', '001234564821').error.issues[0].message,
    'Choose bank or wallet.',
  );
});

const MASKED_ACCOUNTS = [
  ['001234564821', '•••• 4821'],
  ['123456', '•••• 456'],
  ['ana@example.com', '•••• @example.com'],
  ['@anatorres', '•••• rres'],
];

for (const [accountRef, expectedMask] of MASKED_ACCOUNTS) {
  test(`${accountRef} is masked as ${expectedMask}`, () => {
    assert.equal(maskAccountRef(accountRef), expectedMask);
  });
}
