import { measureTrip } from './meter.js';
import { divideHalfUp, toMinorUnits } from './money.js';

export const COMMISSION_PERCENT = 20;

export function calculateCommission(fare, percent = COMMISSION_PERCENT) {
  const basisPoints = Math.round(percent * 100);
  return divideHalfUp(fare * basisPoints, 10_000);
}

export function calculateNetFare(fare) {
  return fare - calculateCommission(fare);
}

/** Returns the fare as `total`, and the lines that add up to it. */
export function calculateFare({ rates, currencyDecimals, distanceKm, durationMin }) {
  // Hundredths of a minor unit keep the sum an exact integer, so it is rounded only once.
  const distanceHundredths = rates.perKm * Math.round(distanceKm * 100);
  const time = rates.perMin * durationMin;
  const totalHundredths = (rates.base + time) * 100 + distanceHundredths;
  const majorUnit = toMinorUnits(1, { currencyDecimals });
  const meteredTotal = divideHalfUp(totalHundredths, majorUnit * 100) * majorUnit;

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

/** Measures and prices `trip` as if it ended at `endedAt`. */
export function priceTrip(trip, pings, endedAt) {
  const measurement = measureTrip(trip, pings, endedAt);
  return { ...measurement, fare: calculateFare({ ...trip, ...measurement }).total };
}

/** Returns what the driver keeps per hour, counting the drive to the pickup as work. */
export function estimateHourlyPay({ estFare, route }, pickupRoute) {
  return divideHalfUp(calculateNetFare(estFare) * 60, route.durationMin + pickupRoute.durationMin);
}
