export default {
  pending: 'Payout on its way',
  seeAll: 'See all',
  loadFailed: 'We couldn’t load your payouts.',
  noneRecent: 'Payouts that you request will be listed here.',
  returned: 'Returned to your balance',
  reference: 'Reference {{reference}}',
  empty: {
    title: 'No payouts yet',
    message: 'Request one from Earnings, and follow it here.',
  },
  states: {
    requested: 'Requested',
    processing: 'Processing',
    paid: 'Paid',
    failed: 'Failed',
  },
  request: {
    start: 'Request payout',
    question: 'Pay out {{amount}}?',
    message: 'Your whole balance goes to {{holderName}}, {{account}}.',
    confirm: 'Confirm payout',
  },
  method: {
    title: 'Payout method',
    add: 'Add payout method',
    saved: 'Payout method saved.',
    replaceHint:
      'Enter another account to replace it. A payout that is on its way keeps the old one.',
    question: 'Where should we send your payouts?',
    kind: 'Account type',
    bank: 'Bank',
    wallet: 'Wallet',
    holder: 'Account holder',
    bankAccount: 'Account number or IBAN',
    walletAccount: 'Wallet number or ID',
    passwordHint: 'To make sure it’s you.',
  },
};
