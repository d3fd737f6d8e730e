import { randomUUID } from 'node:crypto';
import { listMissingEntries, sumEarnings } from '@flagfall/rules/entries.js';
import { groupBy } from '@flagfall/rules/groups.js';
import { sumAmounts } from '@flagfall/rules/money.js';
import { HOUR_MS } from '@flagfall/rules/time.js';
import { toLocalDate } from '@flagfall/server/features/cities/calendar.js';
import { getPeriod } from '@flagfall/server/features/earnings/periods.js';
import { FAKE_CITY } from './trips.js';

export const CANNED_PERFORMANCE = {
  acceptedCount: 30,
  declinedCount: 2,
  acceptanceRate: 30 / 32,
  cancellationRate: 0,
  averageRating: 4.8,
  ratingCount: 30,
  ratings: [24, 6, 0, 0, 0].map((count, index) => ({ stars: 5 - index, count })),
  completedTripCount: 30,
  onlineMs: 13 * HOUR_MS,
};

function listTripEntries(trip) {
  const fields = { ...trip, tripId: trip.id, createdAt: trip.completedAt };
  return listMissingEntries(trip).map((entry) => ({ ...fields, ...entry }));
}

export function listEntries({ trips, payouts, bonuses }) {
  const toEntry = ({ amount, requestedAt }) => ({ amount: -amount, createdAt: requestedAt });
  return [
    ...bonuses,
    ...payouts.map((payout) => ({ ...toEntry(payout), type: 'payout' })),
    ...trips.filter(({ completedAt }) => completedAt).flatMap(listTripEntries),
  ]
    .flatMap((entry) => (entry.amount ? { ...entry, id: randomUUID() } : []))
    .sort((first, second) => second.createdAt.localeCompare(first.createdAt));
}

export function listTransactions(account) {
  const groups = groupBy(listEntries(account), (entry) => entry.tripId ?? entry.id);
  return [...groups].map(([id, lines]) => {
    const trip = account.trips.find((other) => other.id === id);
    const [{ createdAt, note }] = lines;
    return { id, createdAt, note, amount: sumAmounts(lines), lines, trip };
  });
}

export function getEarnings(account, query, now) {
  const period = getPeriod(query, new Date(now), FAKE_CITY);
  const entries = listEntries(account);
  function sumDates(dates) {
    const dated = entries.filter((entry) =>
      dates.includes(toLocalDate(entry.createdAt, FAKE_CITY)),
    );
    return {
      ...sumEarnings(dated),
      tripCount: dated.filter(({ type }) => type === 'commission').length,
    };
  }
  const days = period.dates.map((date) => ({ date, ...sumDates([date]) }));
  return { period: { ...period, hasEarlier: true }, totals: sumDates(period.dates), days };
}

export function getTripHistory(account, { status, from, to }) {
  const trips = account.trips
    .filter((trip) => (trip.completedAt ?? trip.cancelledAt) && (!status || trip.status === status))
    .map((trip) => ({ ...trip, endedOn: toLocalDate(trip.acceptedAt, FAKE_CITY) }))
    .filter(({ endedOn }) => (!from || endedOn >= from) && (!to || endedOn <= to));
  const countTrips = (date) => trips.filter(({ endedOn }) => endedOn === date).length;
  const dates = [...new Set(trips.map(({ endedOn }) => endedOn))];
  return { trips, days: dates.map((date) => ({ date, tripCount: countTrips(date) })) };
}
