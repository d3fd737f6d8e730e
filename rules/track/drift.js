import {
  getHop,
  getTrackLengthM,
  interpolateFix,
  isReversal,
  isSamePosition,
  listHops,
} from './hops.js';
import { isMoving, isStanding } from './quality.js';

// The position of a standing car keeps reversing direction, and that of a moving car does not,
// however slow it is. Drift is found that way because the reported speed can be missing or stuck.

const MAX_WALK_RADIUS_M = 60;
const MAX_DRIFT_RADIUS_M = 80;
// Noise stays within about this multiple of its typical size.
const NOISE_BOUND_FACTOR = 3;
const MAX_DRIFT_STRAIGHTNESS = 0.5;

// A hop of length zero has no direction, so it would hide a reversal.
function dropRepeatedPositions(fixes) {
  return fixes.filter((fix, index) => index === 0 || !isSamePosition(fix, fixes[index - 1]));
}

function listReversals(fixes) {
  const hops = listHops(fixes);
  const reversals = [];
  for (let index = 1; index < hops.length; index++) {
    if (isReversal(hops[index - 1], hops[index])) {
      reversals.push({ index, stepM: Math.min(hops[index - 1].distanceM, hops[index].distanceM) });
    }
  }
  return reversals;
}

function getNoiseRadiusM(typicalSizeM) {
  return Math.min(NOISE_BOUND_FACTOR * typicalSizeM, MAX_DRIFT_RADIUS_M);
}

/** Drift is independent jitter, or a random walk, which spreads with the root of its step count. */
function getDriftRadiusM(stepM, fixCount) {
  const walkRadiusM = Math.min(getNoiseRadiusM(stepM * Math.sqrt(fixCount)), MAX_WALK_RADIUS_M);
  return Math.max(getNoiseRadiusM(stepM), walkRadiusM);
}

/** Returns `cluster` grown up to `reversal`, or null if a fix on the way is too far for drift. */
function extendCluster(fixes, cluster, reversal) {
  const reversalCount = cluster.reversalCount + 1;
  const totalStepM = cluster.totalStepM + reversal.stepM;
  const { startIndex } = cluster;
  let { centroid } = cluster;
  for (let index = cluster.endIndex; index <= reversal.index; index++) {
    const fixCount = index - startIndex + 1;
    const radiusM = getDriftRadiusM(totalStepM / reversalCount, fixCount);
    if (getHop(centroid, fixes[index]).distanceM > radiusM) return null;
    centroid = interpolateFix(centroid, fixes[index], 1 / fixCount);
  }
  return { startIndex, endIndex: reversal.index + 1, centroid, reversalCount, totalStepM };
}

/** Groups nearby reversals. A cluster covers the fixes from `startIndex` to before `endIndex`. */
function listClusters(fixes) {
  const clusters = [];
  for (const reversal of listReversals(fixes)) {
    const extendedCluster = clusters.length > 0 && extendCluster(fixes, clusters.at(-1), reversal);
    if (extendedCluster) {
      clusters[clusters.length - 1] = extendedCluster;
    } else {
      const { index, stepM } = reversal;
      clusters.push({
        startIndex: index,
        endIndex: index + 1,
        centroid: fixes[index],
        reversalCount: 1,
        totalStepM: stepM,
      });
    }
  }
  return clusters;
}

/** Tells drift from a U-turn, which is one fix, and from a noisy crawl, which makes progress. */
function isDrift(clusterFixes) {
  const progressM = getHop(clusterFixes[0], clusterFixes.at(-1)).distanceM;
  return progressM < MAX_DRIFT_STRAIGHTNESS * getTrackLengthM(clusterFixes);
}

function getMeanDistanceM(centroid, fixes) {
  return fixes.reduce((totalM, fix) => totalM + getHop(centroid, fix).distanceM, 0) / fixes.length;
}

/**
 * Returns `isAtStop(fix)`: whether a fix is within the cluster's spread. Where the reported speed
 * confirms the stop, it also tells drift from the driving just before and after.
 */
function createStopTest(centroid, clusterFixes) {
  const radiusM = getNoiseRadiusM(getMeanDistanceM(centroid, clusterFixes));
  const standingRadiusM = Math.max(radiusM, Math.min(2 * radiusM, MAX_WALK_RADIUS_M));
  const isConfirmed = clusterFixes.filter(isStanding).length > clusterFixes.length / 2;
  return (fix) => {
    if (isConfirmed && isMoving(fix)) return false;
    const maxDistanceM = isConfirmed && isStanding(fix) ? standingRadiusM : radiusM;
    return getHop(centroid, fix).distanceM <= maxDistanceM;
  };
}

/** Replaces each cluster of drift, and the adjacent fixes of the same stop, with its centroid. */
export function collapseStationaryDrift(allFixes) {
  const fixes = dropRepeatedPositions(allFixes);
  const pathFixes = [];
  let nextIndex = 0;
  for (const cluster of listClusters(fixes)) {
    let { startIndex, endIndex } = cluster;
    const clusterFixes = fixes.slice(startIndex, endIndex);
    if (endIndex <= nextIndex || !isDrift(clusterFixes)) continue;

    const isAtStop = createStopTest(cluster.centroid, clusterFixes);
    endIndex = startIndex + clusterFixes.findLastIndex(isAtStop) + 1;
    startIndex += clusterFixes.findIndex(isAtStop);
    if (endIndex <= nextIndex) continue;
    while (startIndex > nextIndex && isAtStop(fixes[startIndex - 1])) startIndex--;
    while (endIndex < fixes.length && isAtStop(fixes[endIndex])) endIndex++;
    for (let index = nextIndex; index < startIndex; index++) pathFixes.push(fixes[index]);
    const { lat, lng, timeMs } = cluster.centroid;
    pathFixes.push({ lat, lng, timeMs, speedKmh: 0 });
    nextIndex = endIndex;
  }
  return pathFixes.concat(fixes.slice(nextIndex));
}
