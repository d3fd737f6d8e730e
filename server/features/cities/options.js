import { DEFAULT_COMMISSION_PERCENT, getFareStep } from '@flagfall/rules/fare.js';
import { DEFAULT_FEES } from '@flagfall/rules/fees.js';
import { getMinimumPayout } from '@flagfall/rules/payouts.js';

/** The options that hold amounts, and so mean nothing in another currency. */
function getDefaultAmountOptions(currencyDecimals) {
  return {
    fees: DEFAULT_FEES,
    tariffs: [],
    minimumPayout: getMinimumPayout({ currencyDecimals }),
    fareStep: getFareStep({ currencyDecimals }),
  };
}

const DEFAULT_OPTIONS = {
  networkName: null,
  commissionPercent: DEFAULT_COMMISSION_PERCENT,
  rematchOnCancel: false,
  searchRadiusKm: 7,
  matchTimeoutMin: 3,
};

/** Returns `city` with each option that it omits taken from `storedCity`, or else the default. */
export function resolveCityOptions(city, storedCity = null) {
  const isNewCurrency = city.currency !== storedCity?.currency;
  const fallbacks = {
    ...DEFAULT_OPTIONS,
    ...storedCity,
    ...(isNewCurrency && getDefaultAmountOptions(city.currencyDecimals)),
  };
  return { ...fallbacks, ...city, fees: { ...fallbacks.fees, ...city.fees } };
}
