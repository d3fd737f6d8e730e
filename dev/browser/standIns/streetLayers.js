import { fonts } from '@flagfall/app/constants/theme.js';
import Feature from 'ol/Feature.js';
import LineString from 'ol/geom/LineString.js';
import Point from 'ol/geom/Point.js';
import Polygon from 'ol/geom/Polygon.js';
import VectorLayer from 'ol/layer/Vector.js';
import VectorSource from 'ol/source/Vector.js';
import { Fill, Stroke, Style, Text } from 'ol/style.js';

// A resolution is in Web Mercator metres per pixel.
const MAX_STREET_NAME_RESOLUTION = 2.6;
const MAX_AVENUE_NAME_RESOLUTION = 5;
const MAX_EDGE_RESOLUTION = 6;
const MAX_DISTRICT_RESOLUTION = 20;

const source = new VectorSource();
let streetDataRequest;

export function createFeature(geometry, properties) {
  return new Feature({ ...properties, geometry: geometry.transform('EPSG:4326', 'EPSG:3857') });
}

async function loadStreetData() {
  const { parks, streets, districts } = await (await fetch('/dev/streets')).json();
  source.addFeatures([
    ...parks.map((ring) => createFeature(new Polygon([ring]), { kind: 'park' })),
    ...streets.map(({ coordinates, name, isAvenue }) =>
      createFeature(new LineString(coordinates), { kind: isAvenue ? 'avenue' : 'street', name }),
    ),
    ...districts.map(({ coordinate, name }) =>
      createFeature(new Point(coordinate), { kind: 'district', name: name.toUpperCase() }),
    ),
  ]);
}

function createLabelStyle(feature, palette, { size, placement }) {
  const text = new Text({
    text: feature.get('name'),
    font: `${size}px ${fonts.medium}`,
    fill: new Fill({ color: palette.label }),
    stroke: new Stroke({ color: palette.labelHalo, width: 3 }),
    placement,
    repeat: 320,
  });
  return new Style({ text, zIndex: 4 });
}

function listRoadStyles(feature, resolution, palette) {
  const isAvenue = feature.get('kind') === 'avenue';
  const width = (isAvenue ? 19 : 12) / resolution ** 0.85;
  const maxNameResolution = isAvenue ? MAX_AVENUE_NAME_RESOLUTION : MAX_STREET_NAME_RESOLUTION;
  const surface = new Stroke({ color: isAvenue ? palette.avenue : palette.street, width });
  const styles = [new Style({ stroke: surface, zIndex: isAvenue ? 3 : 2 })];
  if (resolution < MAX_EDGE_RESOLUTION) {
    const edge = new Stroke({ color: palette.streetEdge, width: width + 1.5 });
    styles.push(new Style({ stroke: edge, zIndex: 1 }));
  }
  if (resolution < maxNameResolution) {
    styles.push(createLabelStyle(feature, palette, { size: 13, placement: 'line' }));
  }
  return styles;
}

function getFeatureStyle(feature, resolution, palette) {
  const kind = feature.get('kind');
  if (kind === 'park') return new Style({ fill: new Fill({ color: palette.park }) });
  if (kind !== 'district') return listRoadStyles(feature, resolution, palette);
  const isShown = resolution > MAX_STREET_NAME_RESOLUTION && resolution < MAX_DISTRICT_RESOLUTION;
  return isShown ? createLabelStyle(feature, palette, { size: 11 }) : null;
}

/** Returns an OpenLayers layer of Montevideo's parks, streets and names in `palette`'s colours. */
export function createStreetLayer(palette) {
  streetDataRequest ??= loadStreetData();
  return new VectorLayer({
    source,
    declutter: true,
    updateWhileAnimating: true,
    style: (feature, resolution) => getFeatureStyle(feature, resolution, palette),
  });
}
