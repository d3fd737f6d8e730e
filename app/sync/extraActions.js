import { t } from '@flagfall/rules/i18n/translate.js';
import { formatMoney } from '@flagfall/rules/money.js';
import { isBeforeStart } from '@flagfall/rules/stages.js';

const RECENT_EXTRAS_KEY = 'recentExtras';
const MAX_RECENT_EXTRA_COUNT = 4;

function isSameExtra(first, second) {
  return first.kind === second.kind && first.amount === second.amount;
}

/** The actions on the current trip's tolls and parking. An extra is {kind, amount}. */
export function createExtraActions({ store, storage, showNotice }, { queueTripAction }) {
  const getExtras = () => store.getState().trip?.extras ?? [];
  const setExtras = (extras) => queueTripAction('set-extras', { extras });

  /** Resolves to the distinct extras that were last added on this phone, newest first. */
  async function listRecentExtras() {
    return (await storage.readValue(RECENT_EXTRAS_KEY)) ?? [];
  }

  async function saveRecentExtra(extra) {
    const otherExtras = (await listRecentExtras()).filter((other) => !isSameExtra(other, extra));
    const recentExtras = [extra, ...otherExtras].slice(0, MAX_RECENT_EXTRA_COUNT);
    await storage.cacheValue(RECENT_EXTRAS_KEY, recentExtras);
  }

  return {
    listRecentExtras,

    async addExtra(extra) {
      const { trip, city } = store.getState();
      if (!(await setExtras([...getExtras(), extra]))) return;
      // After Start, the running total shows the extra.
      if (isBeforeStart(trip)) {
        const amount = formatMoney(extra.amount, city);
        showNotice(t('alerts.trip.extraAdded', { amount }), 'good');
      }
      await saveRecentExtra(extra);
    },

    removeExtra(removedIndex) {
      return setExtras(getExtras().filter((extra, index) => index !== removedIndex));
    },
  };
}
