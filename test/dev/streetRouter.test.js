import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getStreetData } from '@flagfall/dev/streets/streetData.js';
import { streetRouter } from '@flagfall/dev/streets/streetRouter.js';
import { getDistanceM, toPosition } from '@flagfall/rules/geo.js';
import { generatePlans, measureAccuracy } from '../../bench/guidance/accuracy.js';
import { createGaussianJitter } from '../../bench/meter/noise.js';
import { assertProperties } from '../support/assertProperties.js';

const oneWayStreet = getStreetData().streets.find(
  ({ name, isOneWay, coordinates }) => name === 'Durazno' && isOneWay && coordinates.length > 4,
);
const [UPSTREAM, DOWNSTREAM] = oneWayStreet.coordinates.slice(1, 3).map(toPosition);
const BLOCK_LENGTH_M = getDistanceM(UPSTREAM, DOWNSTREAM);

test('a route along a one-way street departs and arrives on it', () => {
  const { steps } = streetRouter.findRoute(UPSTREAM, DOWNSTREAM, { includesSteps: true });

  assert.deepEqual(
    steps.map(({ name, maneuver }) => `${maneuver.type} ${name}`),
    ['depart Durazno', 'arrive Durazno'],
  );
});

test('a route against a one-way street goes round the block', () => {
  assert.ok(streetRouter.findRoute(DOWNSTREAM, UPSTREAM).distanceM > BLOCK_LENGTH_M + 100);
});

test('on noisy drives, guidance announces every turn and notices only real detours', () => {
  const receiver = { createNoise: createGaussianJitter, hasVelocity: true };

  assertProperties(measureAccuracy(generatePlans(16), receiver), {
    misannouncedTrips: 0,
    falseReroutes: 0,
    lateDetours: 0,
  });
});
