import { getLocalDayStart, toLocalDate } from '../cities/calendar.js';
import { findCity } from '../cities/queries.js';
import { sumOnlineMs } from '../shifts/queries.js';
import { countCompletedTripsByRating, countOfferOutcomes } from './queries.js';

function divideOrNull(dividend, divisor) {
  return divisor === 0 ? null : dividend / divisor;
}

function sumBy(rows, getValue) {
  return rows.reduce((sum, row) => sum + getValue(row), 0);
}

async function getMetrics(db, driverId, range, now) {
  const [offers, tripGroups, onlineMs] = await Promise.all([
    countOfferOutcomes(db, driverId, range),
    countCompletedTripsByRating(db, driverId, range),
    sumOnlineMs(db, driverId, range, now),
  ]);

  const { acceptedCount, declinedCount, expiredCount, cancelledCount } = offers;
  const ratings = [5, 4, 3, 2, 1].map(
    (stars) => tripGroups.find((group) => group.stars === stars) ?? { stars, count: 0 },
  );
  const ratingCount = sumBy(ratings, ({ count }) => count);
  const starTotal = sumBy(ratings, ({ stars, count }) => stars * count);
  return {
    ...offers,
    acceptanceRate: divideOrNull(acceptedCount, acceptedCount + declinedCount + expiredCount),
    cancellationRate: divideOrNull(cancelledCount, acceptedCount),
    averageRating: divideOrNull(starTotal, ratingCount),
    ratingCount,
    ratings,
    completedTripCount: sumBy(tripGroups, ({ count }) => count),
    onlineMs,
  };
}

/**
 * Returns the metrics of the city's last `dayCount` days, today included, and as `previous` those of
 * the same number of days before them. No data gives null.
 */
export async function getPerformance({ db, clock }, driver, dayCount) {
  const now = clock.now();
  const city = await findCity(db, driver.city);
  const today = toLocalDate(now, city);
  const end = getLocalDayStart(today, city, 1);
  const start = getLocalDayStart(today, city, 1 - dayCount);
  const previousStart = getLocalDayStart(today, city, 1 - 2 * dayCount);
  const [metrics, previous] = await Promise.all([
    getMetrics(db, driver.id, { start, end }, now),
    getMetrics(db, driver.id, { start: previousStart, end: start }, now),
  ]);
  return { ...metrics, days: dayCount, previous };
}
