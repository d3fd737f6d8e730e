import { toMinorUnits } from '@flagfall/rules/money.js';
import { getPayoutRefusal, maskAccountRef } from '@flagfall/rules/payouts.js';
import { addMs, DAY_MS, HOUR_MS, MINUTE_MS } from '@flagfall/rules/time.js';
import { toLocalDate } from '@flagfall/server/features/cities/calendar.js';
import { getPeriod } from '@flagfall/server/features/earnings/periods.js';
import { addPayout, FAKE_CITY, findPendingPayout, sumAmounts } from '../drivers.js';
import { getPage } from './pagination.js';
import { requirePassword } from './signInHandlers.js';

// The fake keeps no past shifts or offers, so these two figures follow the number of trips.
const ONLINE_MS_PER_TRIP = 25 * MINUTE_MS;
const TRIPS_PER_DECLINED_OFFER = 8;

function sumEntries(entries) {
  const listByType = (type) => entries.filter((entry) => entry.type === type);
  const fares = sumAmounts(listByType('fare'));
  const commission = -sumAmounts(listByType('commission'));
  const bonuses = sumAmounts(listByType('bonus'));
  return {
    tripCount: listByType('fare').length,
    fares,
    commission,
    bonuses,
    earnings: fares - commission + bonuses,
  };
}

function getPayoutState(driver) {
  const { balance, payoutMethod } = driver;
  return { balance, payoutMethod, pendingPayout: findPendingPayout(driver) };
}

function getEarnings(context, { driver, query, now }) {
  const period = getPeriod(query, new Date(now), FAKE_CITY);
  const entries = driver.entries
    .filter(
      ({ createdAt }) => new Date(createdAt) >= period.start && new Date(createdAt) < period.end,
    )
    .map((entry) => ({ ...entry, date: toLocalDate(entry.createdAt, FAKE_CITY) }));
  const totals = sumEntries(entries);
  const onlineMs = totals.tripCount * ONLINE_MS_PER_TRIP;
  const earningsPerHour = onlineMs ? Math.round((totals.earnings * HOUR_MS) / onlineMs) : null;
  return {
    ...getPayoutState(driver),
    period: { ...period, hasEarlier: new Date(driver.createdAt) < period.start },
    totals: { ...totals, onlineMs, earningsPerHour },
    days: period.dates.map((date) => ({
      date,
      ...sumEntries(entries.filter((entry) => entry.date === date)),
    })),
  };
}

function listEntries({ entries, trips }) {
  return entries.map((entry) => ({
    ...entry,
    paymentState: trips.find((trip) => trip.id === entry.tripId)?.paymentState ?? null,
  }));
}

export const EARNINGS_HANDLERS = {
  'GET /earnings': getEarnings,

  'GET /earnings/entries': (context, { driver, query }) =>
    getPage('entries', listEntries(driver), query, (entry) => [
      entry.createdAt,
      entry.sequenceNumber,
    ]),

  'GET /earnings/statement'(context, input) {
    const rows = getEarnings(context, input).days.map(
      ({ date, earnings }) => `${date},${earnings / toMinorUnits(1, FAKE_CITY)}`,
    );
    return {
      fileName: 'statement.csv',
      contentType: 'text/csv',
      content: ['Date,Earnings', ...rows].join('\r\n'),
    };
  },

  'PUT /payout-method'(context, { driver, body: { password, accountRef, ...method } }) {
    requirePassword(driver, password);
    driver.payoutMethod = {
      ...method,
      driverId: driver.id,
      accountRef: maskAccountRef(accountRef),
    };
    return { payoutMethod: driver.payoutMethod };
  },

  'POST /payouts'(context, { driver, body: { actionId }, now }) {
    const repeatedPayout = driver.payouts.find(({ id }) => id === actionId);
    if (repeatedPayout) return { payout: repeatedPayout };
    const refusal = getPayoutRefusal(getPayoutState(driver), FAKE_CITY);
    if (refusal) throw refusal;
    return { payout: addPayout(driver, { id: actionId, requestedAt: now }) };
  },

  'GET /payouts': (context, { driver, query }) =>
    getPage('payouts', driver.payouts, query, ({ requestedAt, id }) => [requestedAt, id]),

  'GET /performance'(context, { driver, query, now }) {
    const days = Number(query.days);
    const trips = driver.trips.filter(
      ({ acceptedAt }) => addMs(acceptedAt, days * DAY_MS) > new Date(now),
    );
    const countTrips = (key, value) => trips.filter((trip) => trip[key] === value).length;
    const declinedCount = Math.floor(trips.length / TRIPS_PER_DECLINED_OFFER);
    const cancelledCount = countTrips('cancelledBy', 'driver');
    return {
      days,
      acceptedCount: trips.length,
      declinedCount,
      expiredCount: 0,
      cancelledCount,
      acceptanceRate: trips.length ? trips.length / (trips.length + declinedCount) : null,
      cancellationRate: trips.length ? cancelledCount / trips.length : null,
      averageRating: driver.rating,
      ratingCount: trips.length - countTrips('ratingByPassenger', null),
      ratings: [5, 4, 3, 2, 1].map((stars) => ({
        stars,
        count: countTrips('ratingByPassenger', stars),
      })),
      completedTripCount: countTrips('status', 'completed'),
      onlineMs: trips.length * ONLINE_MS_PER_TRIP,
    };
  },
};
