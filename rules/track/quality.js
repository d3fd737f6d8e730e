import { isAccurateFix } from '../pings.js';
import { isSamePosition } from './hops.js';

const MIN_MOVING_SPEED_KMH = 10;
const MAX_STANDING_SPEED_KMH = 4;

/** Keeps the first fix of each timestamp, as the server's storage does. */
export function dropDuplicateFixes(fixes) {
  return fixes.filter((fix, index) => index === 0 || fix.timeMs !== fixes[index - 1].timeMs);
}

export function dropInaccurateFixes(fixes) {
  return fixes.filter(isAccurateFix);
}

export function isMoving(fix) {
  return (fix.speedKmh ?? 0) > MIN_MOVING_SPEED_KMH;
}

export function isStanding(fix) {
  return (fix.speedKmh ?? Infinity) <= MAX_STANDING_SPEED_KMH;
}

function isFrozen(fix, previousFix) {
  return isSamePosition(fix, previousFix) && isMoving(fix);
}

/** A receiver without satellites can repeat its last fix, with the speed that the car had then. */
export function dropFrozenFixes(fixes) {
  return fixes.filter((fix, index) => index === 0 || !isFrozen(fix, fixes[index - 1]));
}
