import { test } from 'node:test';
import { parseStoredSnapshot } from '@flagfall/app/sync/storedSnapshot.js';
import { assertProperties } from '../support/assertProperties.js';

test('a completed trip that 1.0.0 stored gets its bill', () => {
  const storedTrip = {
    status: 'completed',
    rates: { base: 5000, perKm: 1200, perMin: 200, minimum: 6000 },
    currencyDecimals: 2,
    distanceKm: 10,
    durationMin: 20,
    finalFare: 21_000,
    paymentMethod: 'cash',
    paymentState: 'pending',
  };

  const { trip } = parseStoredSnapshot({ trip: storedTrip, shift: null });

  assertProperties(trip, { amountDue: 21_000, commission: 4200, extras: [] });
});
