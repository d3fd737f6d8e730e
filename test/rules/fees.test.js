import assert from 'node:assert/strict';
import { test } from 'node:test';
import { billCancellation, billWaiting, DEFAULT_FEES } from '@flagfall/rules/fees.js';

const toTime = (clockTime) => `2027-01-13T${clockTime}Z`;
const TRIP = {
  status: 'arrived',
  arrivedAt: toTime('12:00:00'),
  fees: { waitPerMin: 200, freeWaitMin: 2, cancellation: 4000, maxExtras: 0 },
};

for (const [startTime, waitingMin] of [
  ['12:00:00', 0],
  ['12:02:59', 0],
  ['12:03:00', 1],
  ['12:08:59', 6],
  ['12:32:00', 30],
  ['15:00:00', 30],
]) {
  test(`a wait from 12:00 to ${startTime} with two free minutes pays for ${waitingMin}`, () => {
    const expected = { waitingMin, waitingFee: waitingMin * 200 };

    assert.deepEqual(billWaiting(TRIP, toTime(startTime)), expected);
  });
}

test('a city without a waiting rate has no paid minutes', () => {
  const bill = billWaiting({ ...TRIP, fees: DEFAULT_FEES }, toTime('12:08:00'));

  assert.deepEqual(bill, { waitingMin: 0, waitingFee: 0 });
});

test('a driver who is early waits from pickupAt', () => {
  const trip = { ...TRIP, pickupAt: toTime('12:10:00') };

  assert.equal(billWaiting(trip, toTime('12:15:00')).waitingMin, 3);
});

test('a driver who is late waits from Arrived', () => {
  const trip = { ...TRIP, pickupAt: toTime('11:50:00') };

  assert.equal(billWaiting(trip, toTime('12:05:00')).waitingMin, 3);
});

test('a passenger owes the cancellation fee only from pickupAt', () => {
  const trip = { ...TRIP, cancellationFee: 0, pickupAt: toTime('12:10:00') };
  const getFee = (time) =>
    ({ ...trip, ...billCancellation(trip, 'passenger', toTime(time)) }).cancellationFee;

  assert.deepEqual(['12:09:59', '12:10:00'].map(getFee), [0, 4000]);
});
