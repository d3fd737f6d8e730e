export default {
  title: 'Receipt',
  share: 'Share receipt',
  missing: {
    title: 'No receipt',
    message: 'This trip has no bill.',
  },
  defaultNetworkName: 'Flagfall {{city}}',
  number: 'Receipt {{number}} · {{date}}',
  total: 'Total ({{currency}})',
  stops: {
    cancelled: 'Pickup cancelled at {{time}}',
    pickup: 'Pickup at {{time}}',
    dropOff: 'Drop-off at {{time}}',
    noAddress: 'No address recorded',
  },
  payment: {
    cash: 'Paid in cash',
    cashAmount: '{{amount}} paid in cash',
    writtenOff: 'Nothing to pay',
    online: 'Paid online',
    paid: 'Paid',
    onlineDue: 'To be paid online',
    cashDue: 'To be paid in cash',
    unpaid: 'Not paid',
  },
};
