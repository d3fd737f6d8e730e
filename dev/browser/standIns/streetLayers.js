import { colors } from '@flagfall/app/constants/theme.js';
import * as leaflet from 'leaflet';

const MIN_LABEL_ZOOM = 13;

let streetDataRequest;

export function toLatLngs(coordinates) {
  return coordinates.map(([lng, lat]) => [lat, lng]);
}

export function createAnchorIcon(className = '') {
  return leaflet.divIcon({ className: `marker-anchor ${className}`, iconSize: [0, 0] });
}

/** Draws Montevideo's parks, streets and district names on a Leaflet `map`. */
export async function drawStreets(map, signal) {
  streetDataRequest ??= fetch('/dev/streets').then((response) => response.json());
  const data = await streetDataRequest;
  if (signal.aborted) return;

  const listLines = (isListed) =>
    data.streets.filter(isListed).map((street) => toLatLngs(street.coordinates));
  const base = { renderer: leaflet.canvas({ pane: 'tilePane', padding: 0.3 }), interactive: false };
  leaflet
    .polygon(
      data.parks.map((ring) => [toLatLngs(ring)]),
      { ...base, stroke: false, fillColor: colors.mapPark, fillOpacity: 1, fillRule: 'nonzero' },
    )
    .addTo(map);
  const streets = leaflet
    .polyline(
      listLines((street) => !street.isAvenue),
      { ...base, color: colors.mapStreet },
    )
    .addTo(map);
  const avenues = leaflet
    .polyline(
      listLines((street) => street.isAvenue),
      { ...base, color: colors.mapAvenue },
    )
    .addTo(map);

  function scaleStreets() {
    const weight = Math.min(7, Math.max(0.7, 1.8 ** (map.getZoom() - 13.8)));
    map.getPane('shadowPane').hidden = map.getZoom() < MIN_LABEL_ZOOM;
    streets.setStyle({ weight });
    avenues.setStyle({ weight: weight * 1.8 });
  }
  scaleStreets();
  map.on('zoomend', scaleStreets);

  for (const { name, coordinate } of data.districts) {
    const options = {
      icon: createAnchorIcon('district'),
      pane: 'shadowPane',
      interactive: false,
      keyboard: false,
    };
    leaflet
      .marker(toLatLngs([coordinate])[0], options)
      .addTo(map)
      .getElement().dataset.name = name;
  }
}
