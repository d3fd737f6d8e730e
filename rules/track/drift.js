import {
  getHop,
  getTrackLengthM,
  isReversal,
  isSamePosition,
  listHops,
  wrapLongitude,
} from './hops.js';

// The position of a standing car keeps reversing direction, and that of a moving car does not,
// however slow it is. Drift is found that way because the reported speed can be missing or stuck.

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

function addToCentroid(centroid, fix, fixCount) {
  return {
    ...centroid,
    lat: centroid.lat + (fix.lat - centroid.lat) / fixCount,
    lng: wrapLongitude(centroid.lng + wrapLongitude(fix.lng - centroid.lng) / fixCount),
  };
}

/** Returns `cluster` grown up to `reversal`, or null if a fix on the way is too far for drift. */
function extendCluster(fixes, cluster, reversal) {
  const reversalCount = cluster.reversalCount + 1;
  const totalStepM = cluster.totalStepM + reversal.stepM;
  const { startIndex } = cluster;
  let { centroid } = cluster;
  for (let index = cluster.endIndex; index <= reversal.index; index++) {
    const fixCount = index - startIndex + 1;
    // A random walk spreads with the square root of its step count.
    const spreadM = (totalStepM / reversalCount) * Math.sqrt(fixCount);
    if (!isWithinSpread(centroid, fixes[index], spreadM)) return null;
    centroid = addToCentroid(centroid, fixes[index], fixCount);
  }
  return { startIndex, endIndex: reversal.index + 1, centroid, reversalCount, totalStepM };
}

function isWithinSpread(centroid, fix, spreadM) {
  const radiusM = Math.min(NOISE_BOUND_FACTOR * spreadM, MAX_DRIFT_RADIUS_M);
  return getHop(centroid, fix).distanceM <= radiusM;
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

/** Replaces each cluster of drift, and the adjacent fixes within its spread, with its centroid. */
export function collapseStationaryDrift(allFixes) {
  const fixes = dropRepeatedPositions(allFixes);
  const segments = [];
  let nextIndex = 0;
  for (const cluster of listClusters(fixes)) {
    let { startIndex, endIndex } = cluster;
    const clusterFixes = fixes.slice(startIndex, endIndex);
    if (endIndex <= nextIndex || !isDrift(clusterFixes)) continue;

    const spreadM = getMeanDistanceM(cluster.centroid, clusterFixes);
    const isNearby = (fix) => isWithinSpread(cluster.centroid, fix, spreadM);
    while (startIndex > nextIndex && isNearby(fixes[startIndex - 1])) startIndex--;
    while (endIndex < fixes.length && isNearby(fixes[endIndex])) endIndex++;
    segments.push(fixes.slice(nextIndex, startIndex), [cluster.centroid]);
    nextIndex = endIndex;
  }
  return [...segments, fixes.slice(nextIndex)].flat();
}
