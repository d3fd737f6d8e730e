import { measureTrip } from './meter.js';
import { divideHalfUp, toMinorUnits } from './money.js';

export const DEFAULT_COMMISSION_PERCENT = 20;

export function calculateCommission(fare, percent) {
  const basisPoints = Math.round(percent * 100);
  return divideHalfUp(fare * basisPoints, 10_000);
}

export function calculateNetFare({ estFare, commissionPercent }) {
  return estFare - calculateCommission(estFare, commissionPercent);
}

export function getFareStep({ fareStep, currencyDecimals }) {
  return fareStep ?? toMinorUnits(1, { currencyDecimals });
}

/** Returns the metered fare as `total`, and the lines that add up to it. */
export function calculateFare(trip) {
  const { rates, distanceKm, durationMin } = trip;
  // Hundredths of a minor unit keep the sum an exact integer, so it is rounded only once.
  const distanceHundredths = rates.perKm * Math.round(distanceKm * 100);
  const time = rates.perMin * durationMin;
  const totalHundredths = (rates.base + time) * 100 + distanceHundredths;
  const fareStep = getFareStep(trip);
  const meteredTotal = divideHalfUp(totalHundredths, fareStep * 100) * fareStep;

  const total = Math.max(meteredTotal, rates.minimum);
  const distance = divideHalfUp(distanceHundredths, 100);
  return {
    total,
    base: rates.base,
    distance,
    time,
    adjustment: total - rates.base - distance - time,
    isMinimum: meteredTotal < rates.minimum,
  };
}

/** Returns the fare of `trip` for a route or a measurement, unless its fare is fixed. */
export function getTripFare(trip, { distanceKm, durationMin }) {
  return trip.fixedFare ?? calculateFare({ ...trip, distanceKm, durationMin }).total;
}

/** Measures and prices `trip` as if it ended at `endedAt`. */
export function priceTrip(trip, pings, endedAt) {
  const measurement = measureTrip(trip, pings, endedAt);
  return { ...measurement, fare: getTripFare(trip, measurement) };
}

/** Returns what the driver keeps per hour, counting the drive to the pickup as work. */
export function estimateHourlyPay(offer, pickupRoute) {
  const workMin = offer.route.durationMin + pickupRoute.durationMin;
  return divideHalfUp(calculateNetFare(offer) * 60, workMin);
}
