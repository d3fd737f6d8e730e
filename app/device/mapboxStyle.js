// A style for driving, on the Mapbox Streets tileset. Mapbox's own light and dark styles draw
// streets faintly, and its navigation styles colour traffic like our route.

const AVENUE_CLASSES = ['motorway', 'trunk', 'primary', 'secondary'];
const STREET_CLASSES = [
  ...AVENUE_CLASSES.map((name) => `${name}_link`),
  'tertiary',
  'tertiary_link',
  'street',
  'street_limited',
];
const FONTS = ['DIN Pro Medium', 'Arial Unicode MS Regular'];

function hasClass(classes) {
  return ['match', ['get', 'class'], classes, true, false];
}

function createLayer(id, type, sourceLayer, properties) {
  return { id, type, source: 'streets', 'source-layer': sourceLayer, ...properties };
}

/** `width` is in points at zoom 16, where the camera follows the car. */
function createRoadLayer(id, classes, color, width) {
  return createLayer(id, 'line', 'road', {
    filter: hasClass(classes),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': color,
      'line-width': [
        'interpolate',
        ['exponential', 1.6],
        ['zoom'],
        10,
        width / 16,
        16,
        width,
        19,
        3 * width,
      ],
    },
  });
}

function createLabelLayer(sourceLayer, palette, { layout, ...properties }) {
  return createLayer(`${sourceLayer}-text`, 'symbol', sourceLayer, {
    layout: { 'text-field': ['get', 'name'], 'text-font': FONTS, 'text-size': 13, ...layout },
    paint: {
      'text-color': palette.label,
      'text-halo-color': palette.labelHalo,
      'text-halo-width': 1.5,
    },
    ...properties,
  });
}

/** Returns a Mapbox style in the colours of `palette`, one of MAP_THEMES. */
export function createMapboxStyle(palette) {
  return {
    version: 8,
    glyphs: 'mapbox://fonts/mapbox/{fontstack}/{range}.pbf',
    sources: { streets: { type: 'vector', url: 'mapbox://mapbox.mapbox-streets-v8' } },
    layers: [
      { id: 'land', type: 'background', paint: { 'background-color': palette.land } },
      createLayer('parks', 'fill', 'landuse', {
        filter: hasClass(['park']),
        paint: { 'fill-color': palette.park },
      }),
      createLayer('water', 'fill', 'water', { paint: { 'fill-color': palette.water } }),
      createRoadLayer('street-edges', STREET_CLASSES, palette.streetEdge, 13),
      createRoadLayer('avenue-edges', AVENUE_CLASSES, palette.streetEdge, 20),
      createRoadLayer('service-roads', ['service'], palette.street, 4),
      createRoadLayer('streets', STREET_CLASSES, palette.street, 11),
      createRoadLayer('avenues', AVENUE_CLASSES, palette.avenue, 18),
      createLabelLayer('housenum_label', palette, {
        minzoom: 17,
        layout: { 'text-field': ['get', 'house_num'], 'text-size': 11 },
      }),
      createLabelLayer('road', palette, {
        minzoom: 14,
        filter: hasClass([...AVENUE_CLASSES, ...STREET_CLASSES]),
        layout: { 'symbol-placement': 'line' },
      }),
      createLabelLayer('place_label', palette, {
        maxzoom: 15,
        layout: { 'text-transform': 'uppercase', 'text-size': 11 },
      }),
    ],
  };
}
