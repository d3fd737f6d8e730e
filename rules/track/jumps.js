import { KMH_PER_MPS } from '../geo.js';
import { createHop, getHop, getSpeedMps, listHops } from './hops.js';

// A jump is a hop whose velocity disagrees with both adjacent hops and with the trend. A hard
// corner can be one too, so a jump counts against its fixes only by its excess length.

// A sustained 0.25 g between two 5 s hops.
const MAX_VELOCITY_CHANGE_MPS = 12;
// Within a hop this long, a car can turn round and regain city speed.
const SPARSE_HOP_DURATION_S = 20;
const MAX_SPARSE_VELOCITY_CHANGE_MPS = 25;
const SPEED_TOLERANCE_MPS = 1;
// Assumed where no speed is reported and every nearby hop is a jump.
const UNKNOWN_SPEED_MPS = 25;
const NEARBY_HOP_COUNT = 3;

/** Returns the hop from where the velocity of `referenceHop` leads to where `hop` ends. */
export function getResidual(hop, referenceHop) {
  const ratio = hop.durationS / referenceHop.durationS;
  return createHop(
    hop.eastM - referenceHop.eastM * ratio,
    hop.northM - referenceHop.northM * ratio,
    hop.durationS,
  );
}

function hasSimilarVelocity(hop, otherHop) {
  if (!otherHop) return false;
  const isSparse = hop.durationS >= SPARSE_HOP_DURATION_S;
  const maxChangeMps = isSparse ? MAX_SPARSE_VELOCITY_CHANGE_MPS : MAX_VELOCITY_CHANGE_MPS;
  return getSpeedMps(getResidual(hop, otherHop)) <= maxChangeMps;
}

/** Returns the straight line across hop `index` and the hops near it. */
function getTrend(fixes, index) {
  return getHop(
    fixes[Math.max(index - NEARBY_HOP_COUNT, 0)],
    fixes[Math.min(index + 1 + NEARBY_HOP_COUNT, fixes.length - 1)],
  );
}

function isJump(fixes, hops, index) {
  return (
    !hasSimilarVelocity(hops[index], hops[index + 1]) &&
    !hasSimilarVelocity(hops[index], hops[index - 1]) &&
    !hasSimilarVelocity(hops[index], getTrend(fixes, index))
  );
}

/** Returns how much longer jump `index` is than any speed reported or driven near it explains. */
function getExcessM(fixes, hops, index) {
  const speedsMps = [fixes[index], fixes[index + 1]]
    .filter((fix) => fix.speedKmh > 0)
    .map((fix) => fix.speedKmh / KMH_PER_MPS);
  for (let hopIndex = index - NEARBY_HOP_COUNT; hopIndex <= index + NEARBY_HOP_COUNT; hopIndex++) {
    if (hops[hopIndex] && !isJump(fixes, hops, hopIndex)) {
      speedsMps.push(getSpeedMps(hops[hopIndex]));
    }
  }
  const speedMps = speedsMps.length > 0 ? Math.max(...speedsMps) : UNKNOWN_SPEED_MPS;
  return hops[index].distanceM - (speedMps + SPEED_TOLERANCE_MPS) * hops[index].durationS;
}

/** Returns {index, excessM} for each jump, which leads from fix `index` to the next. */
export function listJumps(fixes) {
  const hops = listHops(fixes);
  const jumps = [];
  for (let index = 0; index < hops.length; index++) {
    if (isJump(fixes, hops, index)) jumps.push({ index, excessM: getExcessM(fixes, hops, index) });
  }
  return jumps;
}
