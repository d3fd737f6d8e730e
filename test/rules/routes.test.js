import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toCoordinate } from '@flagfall/rules/geo.js';
import { predictRemainingRoute } from '@flagfall/rules/guidance/remainingRoute.js';
import { createRoutePlan } from '@flagfall/rules/guidance/routePlan.js';
import { buildRoute, buildStraightRoute } from '@flagfall/rules/routes.js';
import { assertProperties } from '../support/assertProperties.js';
import { offsetPosition, ORIGIN } from '../support/tracks.js';

const CORNER = offsetPosition(ORIGIN, { eastM: 3000 });
const END = offsetPosition(CORNER, { northM: 1000 });
const ROUTE = buildRoute({ coordinates: [ORIGIN, CORNER, END].map(toCoordinate), durationS: 720 });
const PLAN = createRoutePlan({
  ...ROUTE,
  steps: [{ coordinateIndex: 1, type: 'turn', modifier: 'left' }],
});

test('a straight route is approximate, and 1.3 times its length', () => {
  assertProperties(buildStraightRoute(ORIGIN, CORNER), { distanceKm: 3.9, isApproximate: true });
});

test('a straight route across the antimeridian takes the short way', () => {
  const route = buildStraightRoute({ lat: -16.8, lng: 179.99 }, { lat: -16.8, lng: -179.99 });

  assert.equal(route.distanceKm, 2.77);
});

test('the remaining route drops what is behind, and its share of the time', () => {
  const { route } = predictRemainingRoute(PLAN, { offsetM: 2000, speedMps: 0 }, 0);

  assertProperties(route, { distanceKm: 2, durationMin: 6 });
  assert.deepEqual(route.coordinates.slice(1), ROUTE.coordinates.slice(1));
});

test('between fixes, the distance to a turn falls at the car’s speed', () => {
  const { turn } = predictRemainingRoute(PLAN, { offsetM: 2900, speedMps: 10 }, 3);

  assert.equal(Math.round(turn.distanceM), 70);
});

test('between fixes, the car is not taken round the next turn', () => {
  const { turn } = predictRemainingRoute(PLAN, { offsetM: 2990, speedMps: 10 }, 5);

  assert.equal(turn.distanceM, 0);
});

test('a route of no length has 0 km and one minute left', () => {
  const plan = createRoutePlan(buildRoute({ coordinates: [ORIGIN, ORIGIN].map(toCoordinate) }));

  const { route } = predictRemainingRoute(plan, { offsetM: 0, speedMps: 0 }, 0);

  assertProperties(route, { distanceKm: 0, durationMin: 1 });
});
