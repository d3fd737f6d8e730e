import { formatMoney, NO_BREAK_SPACE } from '@flagfall/rules/money.js';

export const PAYOUT_KIND_NAMES = { bank: 'Bank', wallet: 'Wallet' };

export function formatAccount({ kind, accountRef }) {
  return `${PAYOUT_KIND_NAMES[kind]} ${accountRef}`.replaceAll(' ', NO_BREAK_SPACE);
}

export function formatTransferReference({ providerRef }) {
  return providerRef && `Reference ${providerRef}`;
}

export function describeBalance(balance, city) {
  return {
    label: balance < 0 ? 'You owe' : 'Payout balance',
    amount: formatMoney(Math.abs(balance), city),
  };
}
