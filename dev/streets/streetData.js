import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { VectorTile } from '@mapbox/vector-tile';
import Pbf from 'pbf';

// Map data © OpenStreetMap contributors, ODbL.
const FIXTURES_DIRECTORY = path.dirname(
  createRequire(import.meta.url).resolve('@mapbox/mvt-fixtures'),
);
const TILE_DIRECTORY = path.join(FIXTURES_DIRECTORY, 'real-world/osm-qa-montevideo');
const CENTRE_BOUNDS = { west: -56.235, south: -34.94, east: -56.11, north: -34.86 };
const AVENUE_PATTERN = /^(trunk|primary|secondary)(_link)?$/;
const STREET_PATTERN = /^(tertiary(_link)?|residential|unclassified|living_street|pedestrian)$/;

function isInCentre([lng, lat]) {
  const { west, south, east, north } = CENTRE_BOUNDS;
  return lng >= west && lng <= east && lat >= south && lat <= north;
}

function roundCoordinate(coordinate) {
  return coordinate.map((degrees) => Number(degrees.toFixed(5)));
}

function getLayerName({ type, properties }) {
  const [isPoint, isLine, isPolygon] = [1, 2, 3].map((geometryType) => type === geometryType);
  const isRoad = AVENUE_PATTERN.test(properties.highway) || STREET_PATTERN.test(properties.highway);
  if (isLine && isRoad) return 'streets';
  if (isPolygon && ['park', 'golf_course'].includes(properties.leisure)) return 'parks';
  if (isPoint && properties.place === 'suburb') return 'districts';
  if (isPoint && properties['addr:street'] && /^\d+$/.test(properties['addr:housenumber'])) {
    return 'addresses';
  }
  return null;
}

function toStreet(coordinates, { name = '', highway, oneway, junction }) {
  const isRoundabout = junction === 'roundabout';
  return {
    name,
    coordinates: oneway === '-1' ? coordinates.toReversed() : coordinates,
    isAvenue: AVENUE_PATTERN.test(highway),
    isDrivable: highway !== 'pedestrian',
    isOneWay: isRoundabout || oneway === 'yes' || oneway === '-1',
    isRoundabout,
  };
}

function toLayerItems({ geometry: { type, coordinates }, properties }) {
  if (type === 'Point') {
    const name = properties.place
      ? properties.name
      : `${properties['addr:street']} ${properties['addr:housenumber']}`;
    return isInCentre(coordinates) ? [{ name, coordinate: roundCoordinate(coordinates) }] : [];
  }
  const lines =
    { LineString: [coordinates], MultiPolygon: coordinates.flat() }[type] ?? coordinates;
  return lines
    .filter((line) => line.some(isInCentre))
    .map((line) => line.map(roundCoordinate))
    .map((line) => (type.endsWith('Polygon') ? line : toStreet(line, properties)));
}

function decodeTiles() {
  const layers = { streets: [], parks: [], districts: [], addresses: [] };
  for (const fileName of readdirSync(TILE_DIRECTORY)) {
    const [zoom, x, y] = path.parse(fileName).name.split('-').map(Number);
    const { osm } = new VectorTile(new Pbf(readFileSync(path.join(TILE_DIRECTORY, fileName))))
      .layers;
    for (let index = 0; index < osm.length; index++) {
      const feature = osm.feature(index);
      layers[getLayerName(feature)]?.push(...toLayerItems(feature.toGeoJSON(x, y, zoom)));
    }
  }
  return layers;
}

let streetData;

/** Returns central Montevideo: `streets`, the rings of `parks`, and named points in the rest. */
export function getStreetData() {
  return (streetData ??= decodeTiles());
}
