import assert from 'node:assert/strict';
import { createRuler, getPathLengthM, toCoordinate, toPosition } from '@flagfall/rules/geo.js';
import { measureTrack } from '@flagfall/rules/meter.js';
import { SECOND_MS, toIsoString } from '@flagfall/rules/time.js';
import { createStraightTrack, offsetPosition, ORIGIN } from './tracks.js';

export const START_MS = Date.parse('2026-03-02T08:00:00Z');

/** 10 km to the east in 20 minutes: 241 pings. */
export const STANDARD_PINGS = createStraightTrack({ startTime: START_MS });

export function toTimestamp(elapsedS) {
  return toIsoString(START_MS + elapsedS * SECOND_MS);
}

/** Returns the pings of a car that stands 30 s, drives through `corners`, and stands 30 s. */
export function createCorneringTrack({ corners, speedKmh, intervalS = 5 }) {
  const coordinates = [[0, 0], ...corners].map(([eastM, northM]) =>
    toCoordinate(offsetPosition(ORIGIN, { eastM, northM })),
  );
  const standingS = 30;
  const speedMps = speedKmh / 3.6;
  const lengthM = getPathLengthM(coordinates);
  const pingCount = Math.ceil((2 * standingS + lengthM / speedMps) / intervalS) + 1;
  return Array.from({ length: pingCount }, (_, index) => {
    const travelledM = (index * intervalS - standingS) * speedMps;
    return {
      ...toPosition(createRuler(ORIGIN.lat).along(coordinates, travelledM)),
      speedKmh: travelledM > 0 && travelledM < lengthM ? speedKmh : 0,
      accuracyM: 5,
      recordedAt: toTimestamp(index * intervalS),
    };
  });
}

export function addNoise(pings, sampleNoise) {
  return pings.map((ping) => ({ ...ping, ...offsetPosition(ping, sampleNoise()) }));
}

export function assertDistance(pings, expectedKm, toleranceKm = 0) {
  const { distanceKm } = measureTrack(pings);
  assert.ok(
    Math.abs(distanceKm - expectedKm) <= toleranceKm + 1e-9,
    `distanceKm is ${distanceKm}, expected ${expectedKm} ± ${toleranceKm}`,
  );
}
