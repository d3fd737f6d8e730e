import { formatAmount, formatRecord, formatTable } from './output.js';

function toRateCells(rates, currency) {
  return {
    Base: formatAmount(rates.base, currency),
    'Per km': formatAmount(rates.perKm, currency),
    'Per min': formatAmount(rates.perMin, currency),
    Minimum: formatAmount(rates.minimum, currency),
  };
}

function toCityRow(city) {
  return {
    City: city.id,
    Name: city.name,
    Country: city.country,
    'Time zone': city.timeZone,
    ...toRateCells(city.rates, city.currency),
    Support: city.supportPhone,
    Emergency: city.emergencyPhone,
  };
}

function toOptionsRecord({ fees, currency, ...city }) {
  return {
    'Network name': city.networkName,
    'Wait per min': formatAmount(fees.waitPerMin, currency),
    'Free wait': `${fees.freeWaitMin} min`,
    'Cancellation fee': formatAmount(fees.cancellation, currency),
    'Max extras': formatAmount(fees.maxExtras, currency),
    Commission: `${city.commissionPercent}%`,
    'Minimum payout': formatAmount(city.minimumPayout, currency),
    'Fare step': formatAmount(city.fareStep, currency),
    'Rematch on cancel': city.rematchOnCancel ? 'yes' : 'no',
    'Search radius': `${city.searchRadiusKm} km`,
    'Match timeout': `${city.matchTimeoutMin} min`,
  };
}

function toTariffRow({ name, rates, days, from, to, dates }, currency) {
  return {
    Tariff: name,
    ...toRateCells(rates, currency),
    From: from,
    To: to,
    Days: days,
    Dates: dates,
  };
}

export function formatCities({ cities }) {
  return formatTable(cities.map(toCityRow), 'No cities.');
}

export function formatCity({ city }) {
  const tariffRows = city.tariffs.map((tariff) => toTariffRow(tariff, city.currency));
  const record = formatRecord({ ...toCityRow(city), ...toOptionsRecord(city) });
  return [record, formatTable(tariffRows, '')].filter(Boolean).join('\n\n');
}
