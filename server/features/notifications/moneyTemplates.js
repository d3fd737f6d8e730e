import { describeBillChange } from '@flagfall/rules/corrections.js';
import { t } from '@flagfall/rules/i18n/translate.js';
import { formatMoney } from '@flagfall/rules/money.js';

// By the payout's state, with a body for each kind of account.
const PAYOUT_TEXTS = {
  processing: (amount, account) => ({
    title: t('notifications.payout.processing.title'),
    bank: t('notifications.payout.processing.bank', { amount, account }),
    wallet: t('notifications.payout.processing.wallet', { amount, account }),
  }),
  paid: (amount, account) => ({
    title: t('notifications.payout.paid.title'),
    bank: t('notifications.payout.paid.bank', { amount, account }),
    wallet: t('notifications.payout.paid.wallet', { amount, account }),
  }),
  failed: (amount, account) => ({
    title: t('notifications.payout.failed.title'),
    bank: t('notifications.payout.failed.bank', { amount, account }),
    wallet: t('notifications.payout.failed.wallet', { amount, account }),
  }),
};

function describeCorrection({ changes, currency, note }) {
  const lines = [...changes.map((change) => describeBillChange(change, currency)), note];
  return lines.filter(Boolean).join('\n') || t('notifications.bill.sameTotal');
}

function getEntryTitle({ type, amount, currency }) {
  if (type === 'adjustment') {
    return t('notifications.entry.adjustment', { amount: formatMoney(amount, currency) });
  }
  const bonus = formatMoney(Math.abs(amount), currency);
  return amount > 0
    ? t('notifications.entry.bonus', { amount: bonus })
    : t('notifications.entry.bonusReversed', { amount: bonus });
}

export const MONEY_TEMPLATES = {
  billChanged: (values) => ({
    title: t('notifications.bill.changed'),
    body: describeCorrection(values),
  }),

  billWrittenOff: (values) => ({
    title: t('notifications.bill.writtenOff'),
    body: describeCorrection(values),
  }),

  drivenTripBooked: (values) => ({
    title: t('notifications.bill.booked'),
    body: describeCorrection(values),
  }),

  tipReceived: ({ name, tip, currency, note }) => ({
    title: t('notifications.tip.title', { name, amount: formatMoney(tip, currency) }),
    body: note ?? t('notifications.tip.body'),
  }),

  paymentRecorded({ receivedBy, amountDue, currency }) {
    const amount = formatMoney(amountDue, currency);
    return {
      title: t('notifications.payment.title'),
      body:
        receivedBy === 'network'
          ? t('notifications.payment.toNetwork', { amount })
          : t('notifications.payment.toDriver', { amount }),
    };
  },

  entryPosted: (values) => ({
    title: getEntryTitle(values),
    body: values.note ?? t('notifications.entry.body'),
  }),

  payoutAdvanced({ state, amount, currency, accountKind, accountRef }) {
    const texts = PAYOUT_TEXTS[state](formatMoney(amount, currency), accountRef);
    return { title: texts.title, body: texts[accountKind] };
  },
};
