import { sumEarnings } from '@flagfall/rules/entries.js';
import { HOUR_MS, MINUTE_MS } from '@flagfall/rules/time.js';
import { findCity } from '../cities/queries.js';
import { findPayoutMethod, findPendingPayout } from '../payouts/queries.js';
import { sumOnlineMs } from '../shifts/queries.js';
import { getPeriod } from './periods.js';
import { sumCompletedTripsByDay, sumEntriesByDay } from './queries.js';

const MIN_ONLINE_MS_FOR_RATE = 15 * MINUTE_MS;

/** Sums the rows of `sumEntriesByDay` and `sumCompletedTripsByDay`. */
function sumRows(entryRows, tripRows) {
  const tripCount = tripRows.reduce((sum, row) => sum + row.tripCount, 0);
  return { ...sumEarnings(entryRows), tripCount };
}

function addHourlyRate(totals, onlineMs) {
  const earningsPerHour =
    onlineMs < MIN_ONLINE_MS_FOR_RATE ? null : Math.round((totals.earnings * HOUR_MS) / onlineMs);
  return { ...totals, onlineMs, earningsPerHour };
}

export async function getEarningsSummary({ db, clock }, driver, periodQuery) {
  const now = clock.now();
  const city = await findCity(db, driver.city);
  const period = getPeriod(periodQuery, now, city);
  const [entryRows, tripRows, onlineMs, payoutMethod, pendingPayout] = await Promise.all([
    sumEntriesByDay(db, driver.id, period, city.timeZone),
    sumCompletedTripsByDay(db, driver.id, period, city.timeZone),
    sumOnlineMs(db, driver.id, period, now),
    findPayoutMethod(db, driver.id),
    findPendingPayout(db, driver.id),
  ]);
  const days = period.dates.map((date) => {
    const isOnDate = (row) => row.date === date;
    return { ...sumRows(entryRows.filter(isOnDate), tripRows.filter(isOnDate)), date };
  });
  return {
    balance: driver.balance,
    payoutMethod,
    pendingPayout,
    period: { ...period, hasEarlier: new Date(driver.createdAt) < period.start },
    totals: addHourlyRate(sumRows(entryRows, tripRows), onlineMs),
    days,
  };
}
