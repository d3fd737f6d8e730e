import { createRuler, getPathLengthM, toCoordinate, toPosition } from '@flagfall/rules/geo.js';
import pathFinderModule from 'geojson-path-finder';
import { getStreetData } from './streetData.js';

const PathFinder = pathFinderModule.default;
const AVERAGE_SPEED_MPS = 6;
const MAX_SNAP_DISTANCE_M = 300;
const AVENUE_COST_FACTOR = 0.7;
const ruler = createRuler(-34.9);

let pathFinder;

function getPathFinder() {
  const { avenues, streets } = getStreetData();
  const toFeatures = (lines, costFactor) =>
    lines.map((coordinates) => ({
      type: 'Feature',
      properties: { costFactor },
      geometry: { type: 'LineString', coordinates },
    }));
  pathFinder ??= new PathFinder(
    {
      type: 'FeatureCollection',
      features: [...toFeatures(avenues, AVENUE_COST_FACTOR), ...toFeatures(streets, 1)],
    },
    { weight: (from, to, { costFactor }) => ruler.distance(from, to) * costFactor },
  );
  return pathFinder;
}

export function findNearest(items, coordinate, getCoordinate = (item) => item) {
  let nearest = { item: null, distanceM: Infinity };
  for (const item of items) {
    const distanceM = ruler.distance(coordinate, getCoordinate(item));
    if (distanceM < nearest.distanceM) nearest = { item, distanceM };
  }
  return nearest;
}

let vertices;

/** Returns the nearest point of the street network, or null if it is far away. */
export function snapToStreet(position) {
  vertices ??= [...getStreetData().avenues, ...getStreetData().streets].flat();
  const { item, distanceM } = findNearest(vertices, toCoordinate(position));
  return distanceM <= MAX_SNAP_DISTANCE_M ? toPosition(item) : null;
}

/** A stand-in for the OSRM router. */
export const streetRouter = {
  findRoute(from, to) {
    const ends = [from, to].map(snapToStreet);
    if (ends.includes(null)) return null;
    const [start, end] = ends.map((position) => ({
      geometry: { coordinates: toCoordinate(position) },
    }));
    const path = getPathFinder().findPath(start, end)?.path;
    if (!path) return null;
    const coordinates = [toCoordinate(from), ...path, toCoordinate(to)];
    const distanceM = getPathLengthM(coordinates);
    return { coordinates, distanceM, durationS: distanceM / AVERAGE_SPEED_MPS };
  },
};
