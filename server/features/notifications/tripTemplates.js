import { t } from '@flagfall/rules/i18n/translate.js';
import { formatMoney } from '@flagfall/rules/money.js';

function describeNewDropOff({ address, isFixedFareDropped }) {
  return isFixedFareDropped
    ? t('notifications.tripEdited.meteredDropOff', { address })
    : t('notifications.tripEdited.dropOff', { address });
}

function describeNewNote({ text }) {
  return text
    ? t('notifications.tripEdited.note', { note: text })
    : t('notifications.tripEdited.noteRemoved');
}

export const TRIP_TEMPLATES = {
  offer: ({ estFare, currency, pickupAddress }) => ({
    title: t('notifications.offer.title'),
    body: `${formatMoney(estFare, currency)} · ${pickupAddress}`,
  }),

  tripCancelled: ({ cancelledBy }) => ({
    title: t('notifications.tripCancelled.title'),
    body:
      cancelledBy === 'passenger'
        ? t('notifications.tripCancelled.byPassenger')
        : t('notifications.tripCancelled.byDispatch'),
  }),

  tripCompleted: () => ({
    title: t('notifications.tripCompleted.title'),
    body: t('notifications.tripCompleted.body'),
  }),

  tripEdited({ pickup, dropOff, note }) {
    const lines = [
      pickup && t('notifications.tripEdited.pickup', { address: pickup.address }),
      dropOff && describeNewDropOff(dropOff),
      note && describeNewNote(note),
    ];
    return { title: t('notifications.tripEdited.title'), body: lines.filter(Boolean).join('\n') };
  },

  tripRated: ({ name, rating, dropAddress }) => ({
    title: t('notifications.tripRated.title', { name }),
    body: t('notifications.tripRated.body', { count: rating, address: dropAddress }),
  }),

  tripReviewed: ({ answer }) => ({ title: t('notifications.tripReviewed.title'), body: answer }),

  dispatchMessage: ({ body }) => ({ title: t('notifications.dispatchMessage.title'), body }),
};
