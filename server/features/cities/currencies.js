import currencyCodes from 'currency-codes';

/** Returns the number of decimals of the ISO 4217 code `currency`, or undefined if it is unknown. */
export function findCurrencyDecimals(currency) {
  const isoDecimals = currencyCodes.code(currency)?.digits;
  if (isoDecimals !== undefined) return isoDecimals;
  // Node knows newer currencies than the library, but has no decimals for some, such as IQD.
  if (!Intl.supportedValuesOf('currency').includes(currency)) return undefined;
  const format = new Intl.NumberFormat('en', { style: 'currency', currency });
  return format.resolvedOptions().maximumFractionDigits;
}
