import { HOUR_MS, MINUTE_MS } from '@flagfall/rules/time.js';
import { findCity } from '../cities/queries.js';
import { findPayoutMethod, findPendingPayout } from '../payouts/queries.js';
import { sumOnlineMs } from '../shifts/queries.js';
import { getPeriod } from './periods.js';
import { sumEntriesByDay } from './queries.js';

const MIN_ONLINE_MS_FOR_RATE = 15 * MINUTE_MS;
const EMPTY_DAY = { tripCount: 0, fares: 0, commission: 0, bonuses: 0, earnings: 0 };

function calculateTotals(days, onlineMs) {
  const totals = { ...EMPTY_DAY };
  for (const day of days) {
    for (const key of Object.keys(totals)) totals[key] += day[key];
  }
  const earningsPerHour =
    onlineMs < MIN_ONLINE_MS_FOR_RATE ? null : Math.round((totals.earnings * HOUR_MS) / onlineMs);
  return { ...totals, onlineMs, earningsPerHour };
}

export async function getEarningsSummary({ db, clock }, driver, periodQuery) {
  const now = clock.now();
  const city = await findCity(db, driver.city);
  const period = getPeriod(periodQuery, now, city);
  const [daySums, onlineMs, payoutMethod, pendingPayout] = await Promise.all([
    sumEntriesByDay(db, driver.id, period, city.timeZone),
    sumOnlineMs(db, driver.id, period, now),
    findPayoutMethod(db, driver.id),
    findPendingPayout(db, driver.id),
  ]);
  const days = period.dates.map(
    (date) => daySums.find((day) => day.date === date) ?? { ...EMPTY_DAY, date },
  );
  return {
    balance: driver.balance,
    payoutMethod,
    pendingPayout,
    period: { ...period, hasEarlier: new Date(driver.createdAt) < period.start },
    totals: calculateTotals(days, onlineMs),
    days,
  };
}
