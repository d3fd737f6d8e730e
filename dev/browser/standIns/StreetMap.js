import * as leaflet from 'leaflet';
import 'leaflet/dist/leaflet.css';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';
import { START_POSITION } from '../../seed/network.js';
import { createAnchorIcon, drawStreets, toLatLngs } from './streetLayers.js';

const MIN_VISIBLE_HEIGHT = 60;

function RouteLine({ map, coordinates, color, isDashed }) {
  useEffect(() => {
    const latLngs = toLatLngs(coordinates);
    const glow = leaflet.polyline(latLngs, {
      color,
      weight: 14,
      opacity: 0.15,
      interactive: false,
    });
    const line = leaflet.polyline(latLngs, {
      color,
      weight: 5,
      dashArray: isDashed ? '2 12' : null,
      interactive: false,
    });
    const layer = leaflet.layerGroup([glow, line]).addTo(map);
    return () => layer.remove();
  }, [map, coordinates, color, isDashed]);
  return null;
}

function MapMarker({ map, coordinate: [lng, lat], element, zIndex }) {
  const [container] = useState(() => document.createElement('div'));
  const [marker] = useState(() =>
    leaflet.marker([lat, lng], { icon: createAnchorIcon(), interactive: false, keyboard: false }),
  );
  useEffect(() => {
    marker.addTo(map).getElement()?.append(container);
    return () => marker.remove();
  }, [map, marker, container]);
  useEffect(() => {
    marker.setLatLng([lat, lng]).setZIndexOffset(1000 * zIndex);
  }, [marker, lat, lng, zIndex]);
  return createPortal(element, container);
}

function Camera({ map, bounds, padding, onUserMove }) {
  const reportMove = useEffectEvent(onUserMove);
  const fitBounds = useEffectEvent(() => {
    const { top, bottom, left, right } = padding;
    const height = map.invalidateSize().getSize().y;
    if (!bounds || height === 0) return;
    const scale = Math.min(1, (height - MIN_VISIBLE_HEIGHT) / (top + bottom));
    const options = {
      paddingTopLeft: [left, top * scale],
      paddingBottomRight: [right, bottom * scale],
      animate: false,
    };
    map.fitBounds(toLatLngs([bounds.southWest, bounds.northEast]), options);
  });

  const viewKey = JSON.stringify([bounds, padding]);
  useEffect(() => fitBounds(), [viewKey]);
  useEffect(() => {
    const observer = new ResizeObserver(() => fitBounds());
    observer.observe(map.getContainer());
    const handleDrag = () => reportMove();
    map.on('dragstart', handleDrag);
    return () => {
      observer.disconnect();
      map.off('dragstart', handleDrag);
    };
  }, [map]);
  return null;
}

/** A MapView that draws Montevideo with Leaflet, in place of Mapbox and its tiles. */
export function StreetMap({ lines, markers, attributionBottom, isInteractive, ...cameraProps }) {
  const [map, setMap] = useState(null);

  const mountMap = useCallback((container) => {
    const options = {
      zoomControl: false,
      attributionControl: false,
      keyboard: false,
      zoomAnimation: false,
      zoomSnap: 0.25,
    };
    const newMap = leaflet.map(container, options).setView(START_POSITION, 14);
    const unmountController = new AbortController();
    drawStreets(newMap, unmountController.signal);
    setMap(newMap);
    return () => {
      unmountController.abort();
      // The children's effects still use the map during this commit.
      setTimeout(() => newMap.remove());
    };
  }, []);

  return (
    <>
      <div
        ref={mountMap}
        className="street-map"
        style={{ pointerEvents: isInteractive ? 'auto' : 'none' }}
      />
      <div className="map-credit" style={{ bottom: attributionBottom }}>
        © OpenStreetMap contributors
      </div>
      {map && <Camera map={map} {...cameraProps} />}
      {map && lines.map((line) => <RouteLine key={line.id} map={map} {...line} />)}
      {map &&
        markers.map((marker, index) => (
          <MapMarker key={marker.id} map={map} zIndex={index} {...marker} />
        ))}
    </>
  );
}
