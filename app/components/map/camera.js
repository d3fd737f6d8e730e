import { createRuler, getBounds, toCoordinate } from '@flagfall/rules/geo.js';

// A camera is {center, metersPerPoint, heading, offsetY, isTracking}. It draws `center` at `offsetY`
// points below the middle of the view, with `heading` up. A viewport is
// {width, height, insetTop, insetBottom, insetSides}, where other views cover the insets.

/** A tracking camera gets a new position this often, and takes as long to glide to it. */
export const TRACKING_INTERVAL_MS = 1000;

const MIN_VIEW_SIZE_M = 440;
const IDLE_VIEW_SIZE_M = 1100;
const MARGIN = 36;
const MIN_VISIBLE_SIZE = 60;
const CAR_BOTTOM_MARGIN = 84;
const CAR_BOTTOM_RATIO = 0.28;
const MIN_HIGHWAY_SPEED_KMH = 70;
const CITY_VIEW = { aheadM: 230, maxMetersPerPoint: 1.4 };
const HIGHWAY_VIEW = { aheadM: 550, maxMetersPerPoint: 3 };

function getVisibleHeight({ height, insetTop, insetBottom }) {
  return Math.max(MIN_VISIBLE_SIZE, height - insetTop - insetBottom);
}

/** Shows all of `coordinates`, north up. Returns null if there are none. */
export function getOverviewCamera(coordinates, viewport) {
  if (coordinates.length === 0) return null;
  const { southWest, northEast } = getBounds(coordinates);
  const center = [(southWest[0] + northEast[0]) / 2, (southWest[1] + northEast[1]) / 2];
  const southEast = [northEast[0], southWest[1]];
  const ruler = createRuler(center[1]);
  const minSizeM = coordinates.length === 1 ? IDLE_VIEW_SIZE_M : MIN_VIEW_SIZE_M;
  const getScale = (sizeM, points) =>
    Math.max(minSizeM, sizeM) / Math.max(MIN_VISIBLE_SIZE, points - 2 * MARGIN);
  return {
    center,
    metersPerPoint: Math.max(
      getScale(ruler.distance(southWest, southEast), viewport.width - 2 * viewport.insetSides),
      getScale(ruler.distance(southEast, northEast), getVisibleHeight(viewport)),
    ),
    heading: 0,
    offsetY: (viewport.insetTop - viewport.insetBottom) / 2,
    isTracking: false,
  };
}

/** Puts the car low in the view, heading up, with the next few blocks above it. */
export function getTrackingCamera(position, viewport) {
  const visibleHeight = getVisibleHeight(viewport);
  const heightBehind = Math.min(CAR_BOTTOM_MARGIN, CAR_BOTTOM_RATIO * visibleHeight);
  const view = position.speedKmh >= MIN_HIGHWAY_SPEED_KMH ? HIGHWAY_VIEW : CITY_VIEW;
  return {
    center: toCoordinate(position),
    metersPerPoint: Math.min(view.maxMetersPerPoint, view.aheadM / (visibleHeight - heightBehind)),
    heading: position.heading,
    offsetY: viewport.height / 2 - viewport.insetBottom - heightBehind,
    isTracking: true,
  };
}
