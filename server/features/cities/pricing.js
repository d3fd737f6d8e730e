import { addLocalDays, toLocalClockTime, toLocalDate } from './calendar.js';

const SUNDAY = 7;

/** A tariff applies on each of its `days` and also on its `dates`. With neither, it is daily. */
function appliesOnDate({ days, dates }, localDate) {
  if (!days && !dates) return true;
  const weekday = new Date(localDate).getUTCDay() || SUNDAY;
  return Boolean(days?.includes(weekday) || dates?.includes(localDate));
}

/** Hours that run past midnight belong to the date on which they began. */
function appliesAt(tariff, localDate, clockTime) {
  const { from = '00:00', to = '24:00' } = tariff;
  if (from < to) return clockTime >= from && clockTime < to && appliesOnDate(tariff, localDate);
  if (clockTime >= from) return appliesOnDate(tariff, localDate);
  return clockTime < to && appliesOnDate(tariff, addLocalDays(localDate, -1));
}

function findTariff(city, pickupTime) {
  if (city.tariffs.length === 0) return undefined;
  const localDate = toLocalDate(pickupTime, city);
  const clockTime = toLocalClockTime(pickupTime, city);
  return city.tariffs.find((tariff) => appliesAt(tariff, localDate, clockTime));
}

/** Returns the properties that a trip copies from its `city` at booking. */
export function getTripPricing(city, pickupTime) {
  const tariff = findTariff(city, pickupTime);
  return {
    rates: tariff?.rates ?? city.rates,
    tariffName: tariff?.name ?? null,
    currencyDecimals: city.currencyDecimals,
    fees: city.fees,
    commissionPercent: city.commissionPercent,
    fareStep: city.fareStep,
  };
}
