import { getHop, getTrackLengthM, POSITION_TOLERANCE_M } from './hops.js';
import { locateGapStart, locateOnRoute } from './routeLine.js';
import { getReachM } from './segments.js';
import { STANDSTILL_RADIUS_M } from './standstill.js';

// A car averages over 90 km/h only where the straight line or the route's pace suggests a highway.
const MAX_STREET_SPEED_MPS = 25;
const MAX_HIGHWAY_FACTOR = 2;
const MIN_LOOP_PACE_RATIO = 0.25;
const PROBE_DISTANCES_M = [80, 300, 900];

/** Samples `fixes`, which lead away from a gap. `sign` is -1 if they go back in time. */
function listProbes(fixes, sign) {
  const probes = [];
  let previousFix = fixes[0];
  let travelledM = 0;
  for (const fix of fixes) {
    const { distanceM } = getHop(previousFix, fix);
    if (distanceM < POSITION_TOLERANCE_M) continue;
    const index = PROBE_DISTANCES_M.findIndex((probeM) => travelledM < probeM);
    if (index < 0) break;
    previousFix = fix;
    travelledM += distanceM;
    probes[index] = { fix, aheadM: sign * travelledM };
  }
  return probes.filter(Boolean);
}

export function createGap(previousFixes, nextFixes) {
  const from = previousFixes.at(-1);
  const to = nextFixes[0];
  const { distanceM, durationS } = getHop(from, to);
  return {
    from,
    to,
    durationS,
    straightM: Math.min(distanceM, getReachM(durationS)),
    entryProbes: listProbes([...previousFixes].reverse(), -1),
    exitProbes: listProbes(nextFixes, 1),
  };
}

/** Returns the longest stretch of the route that a car can have driven in `gap`. */
export function getMaxBridgeM(line, { straightM, durationS }) {
  const highwayM = MAX_HIGHWAY_FACTOR * Math.max(straightM, line.paceMps * durationS);
  return Math.min(Math.max(MAX_STREET_SPEED_MPS * durationS, highwayM), getReachM(durationS));
}

function getBridgeM(line, gap, drivenM) {
  const fromM = line && locateGapStart(line, gap, drivenM);
  if (fromM === null) return gap.straightM;
  const isWait = gap.straightM <= STANDSTILL_RADIUS_M;
  const pacedM = line.paceMps * gap.durationS;
  const toM = locateOnRoute(line, gap.to, {
    probes: gap.exitProbes,
    expectedM: isWait ? fromM : fromM + pacedM,
    minM: fromM - STANDSTILL_RADIUS_M,
    maxM: fromM + getMaxBridgeM(line, gap),
  });
  const roadM = (toM ?? fromM) - fromM;
  // What looks like a wait was a loop of the route if the car drives on beyond it, and in good time.
  return isWait && roadM < MIN_LOOP_PACE_RATIO * pacedM
    ? gap.straightM
    : Math.max(roadM, gap.straightM);
}

/**
 * Bridges the gaps between `segments`, along the route `line` where both ends are on it. Returns
 * their total as `estimatedM`, and as `addedM` how much that exceeds their straight hops.
 */
export function bridgeGaps({ segments, isStartAssumed }, line) {
  let trackedM = 0;
  let hopsM = 0;
  let bridgesM = 0;
  let provenM = 0;
  for (let index = 1; index < segments.length; index++) {
    const gap = createGap(segments[index - 1], segments[index]);
    trackedM += getTrackLengthM(segments[index - 1]);
    hopsM += getHop(gap.from, gap.to).distanceM;
    bridgesM += getBridgeM(line, gap, trackedM + bridgesM);
    if (index > 1 || !isStartAssumed) provenM += gap.straightM;
  }
  const estimatedM = Math.max(Math.min(bridgesM, line?.lengthM ?? Infinity), provenM);
  return { estimatedM, addedM: estimatedM - hopsM };
}
