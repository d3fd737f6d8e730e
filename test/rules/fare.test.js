import assert from 'node:assert/strict';
import { test } from 'node:test';
import { calculateCommission, calculateFare, estimateHourlyPay } from '@flagfall/rules/fare.js';
import fc from 'fast-check';
import { assertProperties } from '../support/assertProperties.js';

const RATES = { base: 5000, perKm: 1200, perMin: 200, minimum: 6000 };
const STANDARD_TRIP = { rates: RATES, currencyDecimals: 2, distanceKm: 10, durationMin: 20 };

const rateArbitrary = fc.integer({ min: 0, max: 5_000_000 });
const tripArbitrary = fc.record({
  rates: fc.record({
    base: rateArbitrary,
    perKm: rateArbitrary,
    perMin: rateArbitrary,
    minimum: rateArbitrary,
  }),
  currencyDecimals: fc.constantFrom(0, 2, 3),
  distanceKm: fc.integer({ min: 0, max: 100_000 }).map((hundredths) => hundredths / 100),
  durationMin: fc.integer({ min: 0, max: 1440 }),
});

function assertForAnyTrip(assertTrip) {
  fc.assert(fc.property(tripArbitrary, assertTrip), { seed: 1, numRuns: 2000 });
}

for (const currencyDecimals of [0, 2, 3]) {
  test(`10 km in 20 minutes costs 210 less 42 with ${currencyDecimals} decimals`, () => {
    const unit = 10 ** currencyDecimals;
    const rates = { base: 50 * unit, perKm: 12 * unit, perMin: 2 * unit, minimum: 0 };

    const { total } = calculateFare({ ...STANDARD_TRIP, rates, currencyDecimals });

    assert.deepEqual([total, calculateCommission(total, 20)], [210 * unit, 42 * unit]);
  });
}

test('half a currency unit rounds up, with a line for the rounding', () => {
  const fare = calculateFare({ ...STANDARD_TRIP, rates: { ...RATES, base: 5050 } });

  assertProperties(fare, { total: 21_100, adjustment: 50, isMinimum: false });
});

test('the fare is rounded once, not first to a minor unit', () => {
  const rates = { base: 10_049, perKm: 50, perMin: 0, minimum: 0 };

  assert.equal(calculateFare({ ...STANDARD_TRIP, rates, distanceKm: 0.01 }).total, 10_000);
});

test('a short trip is raised to the minimum fare', () => {
  const fare = calculateFare({ ...STANDARD_TRIP, distanceKm: 0.2, durationMin: 1 });

  assertProperties(fare, { total: 6000, adjustment: 560, isMinimum: true });
});

test('any fare equals the formula in exact arithmetic', () => {
  assertForAnyTrip((trip) => {
    const { base, perKm, perMin, minimum } = trip.rates;
    const hundredths =
      BigInt(base + perMin * trip.durationMin) * 100n +
      BigInt(perKm) * BigInt(trip.distanceKm.toFixed(2).replace('.', ''));
    const unit = 10n ** BigInt(trip.currencyDecimals);
    const expected = Number(((hundredths + unit * 50n) / (unit * 100n)) * unit);

    assert.equal(calculateFare(trip).total, Math.max(expected, minimum));
  });
});

test('any breakdown is in whole minor units and adds up to its total', () => {
  assertForAnyTrip((trip) => {
    const { base, distance, time, adjustment, total } = calculateFare(trip);

    assert.ok([base, distance, time, adjustment].every(Number.isSafeInteger));
    assert.equal(base + distance + time + adjustment, total);
  });
});

test('any rounding line is at most half a currency unit', () => {
  assertForAnyTrip((trip) => {
    const { adjustment, isMinimum } = calculateFare(trip);

    assert.ok(isMinimum || Math.abs(adjustment) <= 10 ** trip.currencyDecimals / 2);
  });
});

test('commission is rounded to the nearest minor unit', () => {
  assert.deepEqual(
    [0, 211, 212, 213, 214].map((fare) => calculateCommission(fare, 20)),
    [0, 42, 42, 43, 43],
  );
});

test('hourly pay is net of commission, and counts the way to the pickup', () => {
  const offer = { estFare: 21_000, commissionPercent: 20, route: { durationMin: 20 } };

  assert.equal(estimateHourlyPay(offer, { durationMin: 10 }), 33_600);
});

test('hourly pay is a whole number of minor units', () => {
  const offer = { estFare: 21_000, commissionPercent: 20, route: { durationMin: 20 } };

  assert.equal(estimateHourlyPay(offer, { durationMin: 3 }), 43_826);
});

test('hourly pay uses the offer’s own commission', () => {
  const offer = { estFare: 21_000, commissionPercent: 10, route: { durationMin: 20 } };

  assert.equal(estimateHourlyPay(offer, { durationMin: 10 }), 37_800);
});

test('a fare step of 0.050 rounds dinar fares to the nearest 50 fils', () => {
  const rates = { base: 500, perKm: 150, perMin: 0, minimum: 0 };
  const trip = { rates, currencyDecimals: 3, fareStep: 50, durationMin: 5 };

  const fares = [1, 1.16, 1.17, 6, 7].map(
    (distanceKm) => calculateFare({ ...trip, distanceKm }).total,
  );

  assert.deepEqual(fares, [650, 650, 700, 1400, 1550]);
});
