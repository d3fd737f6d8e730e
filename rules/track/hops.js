import { createRuler } from '../geo.js';
import { TRIP_PING_INTERVAL_MS } from '../pings.js';
import { SECOND_MS } from '../time.js';

// A fix is a parsed ping. A hop is the displacement from one fix to another, and its duration.

/** The error that a good fix can have. */
export const POSITION_TOLERANCE_M = 20;
/** The ping at Start has the time of the tap, and the position of the last fix before it. */
export const MAX_START_FIX_AGE_S = TRIP_PING_INTERVAL_MS / SECOND_MS;

// A turn of more than about 105 degrees, so that a right-angle corner is not a reversal.
const MAX_REVERSAL_COSINE = -0.25;
const LATITUDE_BANDS_PER_DEGREE = 100;

const scalesByBand = new Map();

/**
 * Returns the metres per degree at `lat`. Math.cos can differ in its last bit between Hermes and
 * V8, so the scale is rounded. The checks use only + - * / and Math.sqrt, which IEEE 754 fixes.
 */
function getScale(lat) {
  const band = Math.round(Math.abs(lat) * LATITUDE_BANDS_PER_DEGREE);
  let scale = scalesByBand.get(band);
  if (!scale) {
    const ruler = createRuler(band / LATITUDE_BANDS_PER_DEGREE);
    scale = {
      eastM: Math.round(ruler.distance([0, 0], [1, 0])),
      northM: Math.round(ruler.distance([0, 0], [0, 1])),
    };
    scalesByBand.set(band, scale);
  }
  return scale;
}

function wrapLongitude(lng) {
  return Math.abs(lng) > 180 ? lng - Math.sign(lng) * 360 : lng;
}

export function isSamePosition(first, second) {
  return first.lat === second.lat && first.lng === second.lng;
}

/** Returns a position with a time. All of them share one shape, which keeps `getHop` fast. */
export function toPoint({ lat, lng }, timeMs = 0) {
  return { lat, lng, timeMs };
}

/** Returns the position and time at `ratio` along the line from `from` (0) through `to` (1). */
export function interpolateFix(from, to, ratio) {
  return {
    lat: from.lat + (to.lat - from.lat) * ratio,
    lng: wrapLongitude(from.lng + wrapLongitude(to.lng - from.lng) * ratio),
    timeMs: from.timeMs + (to.timeMs - from.timeMs) * ratio,
  };
}

export function createHop(eastM, northM, durationS) {
  return { eastM, northM, distanceM: Math.sqrt(eastM * eastM + northM * northM), durationS };
}

export function getHop(from, to) {
  const scale = getScale((from.lat + to.lat) / 2);
  return createHop(
    wrapLongitude(to.lng - from.lng) * scale.eastM,
    (to.lat - from.lat) * scale.northM,
    (to.timeMs - from.timeMs) / SECOND_MS,
  );
}

/** Returns the hops between consecutive fixes. Hop `index` starts at fix `index`. */
export function listHops(fixes) {
  return fixes.slice(1).map((fix, index) => getHop(fixes[index], fix));
}

export function getTrackLengthM(fixes) {
  return listHops(fixes).reduce((totalM, hop) => totalM + hop.distanceM, 0);
}

export function getSpeedMps(hop) {
  return hop.distanceM / hop.durationS;
}

export function getDotProduct(firstHop, secondHop) {
  return firstHop.eastM * secondHop.eastM + firstHop.northM * secondHop.northM;
}

export function isReversal(firstHop, secondHop) {
  const dotProduct = getDotProduct(firstHop, secondHop);
  return dotProduct < MAX_REVERSAL_COSINE * firstHop.distanceM * secondHop.distanceM;
}
