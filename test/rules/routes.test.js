import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toCoordinate } from '@flagfall/rules/geo.js';
import { buildRoute, buildStraightRoute, getRemainingRoute } from '@flagfall/rules/routes.js';
import { assertProperties } from '../support/assertProperties.js';
import { offsetPosition, ORIGIN } from '../support/tracks.js';

const CORNER = offsetPosition(ORIGIN, { eastM: 3000 });
const END = offsetPosition(CORNER, { northM: 1000 });
const ROUTE = buildRoute({ coordinates: [ORIGIN, CORNER, END].map(toCoordinate), durationS: 720 });

test('a straight route is approximate, and 1.3 times its length', () => {
  assertProperties(buildStraightRoute(ORIGIN, CORNER), { distanceKm: 3.9, isApproximate: true });
});

test('a straight route across the antimeridian takes the short way', () => {
  const route = buildStraightRoute({ lat: -16.8, lng: 179.99 }, { lat: -16.8, lng: -179.99 });

  assert.equal(route.distanceKm, 2.77);
});

test('the remaining route drops what is behind, and its share of the time', () => {
  const route = getRemainingRoute(ROUTE, offsetPosition(ORIGIN, { eastM: 2000 }));

  assertProperties(route, { distanceKm: 2, durationMin: 6 });
  assert.deepEqual(route.coordinates.slice(1), ROUTE.coordinates.slice(1));
});

test('the remaining route includes the way back to it', () => {
  const route = getRemainingRoute(ROUTE, offsetPosition(ORIGIN, { eastM: 2000, northM: -300 }));

  assert.deepEqual([Math.round(route.deviationM), route.distanceKm], [300, 2.3]);
});

test('an approximate route is redrawn from the position, and cannot be left', () => {
  const route = getRemainingRoute(buildStraightRoute(ORIGIN, END), CORNER);

  assertProperties(route, { distanceKm: 1.3, deviationM: 0, isApproximate: true });
});

test('a route of no length has 0 km and one minute left', () => {
  const route = buildRoute({ coordinates: [ORIGIN, ORIGIN].map(toCoordinate) });

  assertProperties(getRemainingRoute(route, ORIGIN), { distanceKm: 0, durationMin: 1 });
});
