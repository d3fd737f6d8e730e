import { t } from './i18n/translate.js';
import { formatMoney, toMinorUnits } from './money.js';
import { Refusal } from './refusals.js';

const DEFAULT_MINIMUM_PAYOUT_MAJOR_UNITS = 500;

export function getMinimumPayout(city) {
  // With a minimum of 0 there must still be something to pay.
  return Math.max(1, city.minimumPayout ?? toMinorUnits(DEFAULT_MINIMUM_PAYOUT_MAJOR_UNITS, city));
}

/** Keeps the provider of a name@provider ID, else the last four characters, and at most half. */
export function maskAccountRef(accountRef) {
  const visibleLength = Math.min(4, Math.floor(accountRef.length / 2));
  const provider = /.(@.+)$/.exec(accountRef)?.[1];
  return `•••• ${provider ?? accountRef.slice(-visibleLength)}`;
}

/** Returns the reason why a payout cannot be requested, or null if it can. */
export function getPayoutRefusal({ balance, payoutMethod, pendingPayout }, city) {
  if (pendingPayout) return new Refusal('payout_pending');
  const minimum = getMinimumPayout(city);
  if (balance < minimum) {
    const message = () => t('refusals.minimumPayout', { amount: formatMoney(minimum, city) });
    return new Refusal('balance_below_minimum', { message });
  }
  return payoutMethod ? null : new Refusal('payout_method_missing');
}
