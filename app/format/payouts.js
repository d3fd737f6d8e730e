import { preventLineBreaks } from '@flagfall/rules/i18n/formats.js';
import { t } from '@flagfall/rules/i18n/translate.js';
import { formatMoney } from '@flagfall/rules/money.js';

export const PAYOUT_KIND_NAMES = {
  bank: () => t('payouts.method.bank'),
  wallet: () => t('payouts.method.wallet'),
};

export function formatAccount({ kind, accountRef }) {
  return preventLineBreaks(`${PAYOUT_KIND_NAMES[kind]()} ${accountRef}`);
}

export function formatTransferReference({ providerRef }) {
  return providerRef && t('payouts.reference', { reference: providerRef });
}

export function describeBalance(balance, city) {
  return {
    label: balance < 0 ? t('earnings.balance.owed') : t('earnings.balance.payable'),
    amount: formatMoney(Math.abs(balance), city),
  };
}
