import assert from 'node:assert/strict';
import { test } from 'node:test';
import { EMPTY_BILL } from '@flagfall/rules/bill.js';
import {
  applyTripAction,
  findRefusalCode,
  isActionAllowed,
  TRIP_ACTIONS,
} from '@flagfall/rules/tripActions.js';

const ARRIVED_TRIP = {
  ...EMPTY_BILL,
  status: 'arrived',
  acceptedAt: '2027-01-13T15:00:00.000Z',
  arrivedAt: '2027-01-13T15:04:00.000Z',
};

const ALLOWED_ACTION_CASES = [
  [{ status: 'assigned' }, ['arrive', 'start-here', 'set-extras', 'cancel', 'abandon']],
  [{ status: 'arrived' }, ['start', 'set-extras', 'cancel', 'abandon']],
  [{ status: 'in_progress' }, ['change-destination', 'set-extras', 'complete']],
  [{ status: 'cancelled' }, []],
  [{ status: 'completed' }, ['collect-cash', 'report-unpaid']],
  [{ status: 'completed', paymentState: 'cash_collected' }, []],
  [{ status: 'completed', paymentMethod: 'online' }, []],
];

for (const [state, stageTypes] of ALLOWED_ACTION_CASES) {
  const expectedTypes = [...stageTypes, 'report-problem'];

  test(`a trip that is ${Object.values(state).join(' and ')} allows ${expectedTypes.join(', ')}`, () => {
    const trip = { paymentMethod: 'cash', paymentState: 'pending', ...state };

    const types = Object.keys(TRIP_ACTIONS).filter((type) => isActionAllowed(trip, type));

    assert.deepEqual(types, expectedTypes);
  });
}

test('a stage never precedes the previous one', () => {
  const trip = applyTripAction(ARRIVED_TRIP, { type: 'start', at: '2027-01-13T15:02:00.000Z' });

  assert.equal(trip.startedAt, ARRIVED_TRIP.arrivedAt);
});

test('a stage’s time with a UTC offset is stored in UTC', () => {
  const trip = applyTripAction(ARRIVED_TRIP, { type: 'start', at: '2027-01-13T12:05:00-03:00' });

  assert.equal(trip.startedAt, '2027-01-13T15:05:00.000Z');
});

test('a no-show cannot be reported before arriving, however long the drive took', () => {
  const trip = { ...ARRIVED_TRIP, status: 'assigned', arrivedAt: null };
  const action = { type: 'cancel', reason: 'no_show', at: '2027-01-13T16:00:00.000Z' };

  assert.equal(findRefusalCode(trip, action), 'no_show_too_early');
});
