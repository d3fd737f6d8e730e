import { TRACKING_INTERVAL_MS } from '@flagfall/app/components/map/camera.js';
import { MAP_THEMES } from '@flagfall/app/constants/mapThemes.js';
import { linear } from 'ol/easing.js';
import LineString from 'ol/geom/LineString.js';
import VectorLayer from 'ol/layer/Vector.js';
import OpenLayersMap from 'ol/Map.js';
import Overlay from 'ol/Overlay.js';
import { fromLonLat } from 'ol/proj.js';
import VectorSource from 'ol/source/Vector.js';
import { Stroke, Style } from 'ol/style.js';
import View from 'ol/View.js';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { createPortal } from 'react-dom';
import { START_POSITION } from '../../seed/network.js';
import { createFeature, createStreetLayer } from './streetLayers.js';

const INITIAL_ZOOM = 14;

function useLayer(map, layer) {
  useEffect(() => {
    map.addLayer(layer);
    return () => map.removeLayer(layer);
  }, [map, layer]);
}

function createLineFeature({ coordinates, color, width, dotSpacing }, zIndex) {
  const feature = createFeature(new LineString(coordinates));
  const stroke = new Stroke({ color, width, lineDash: dotSpacing && [1, dotSpacing] });
  feature.setStyle(new Style({ stroke, zIndex }));
  return feature;
}

function Streets({ map, theme }) {
  const [layer] = useState(() => createStreetLayer(MAP_THEMES[theme]));
  useLayer(map, layer);
  return null;
}

function RouteLines({ map, lines }) {
  const [layer] = useState(
    () => new VectorLayer({ source: new VectorSource(), updateWhileAnimating: true, zIndex: 1 }),
  );
  const linesJson = JSON.stringify(lines);
  useLayer(map, layer);
  useEffect(() => {
    layer.getSource().addFeatures(JSON.parse(linesJson).map(createLineFeature));
    return () => layer.getSource().clear();
  }, [layer, linesJson]);
  return null;
}

function MapMarker({ map, coordinate: [lng, lat], element }) {
  const [overlay] = useState(
    () =>
      new Overlay({
        element: Object.assign(document.createElement('div'), { className: 'marker-anchor' }),
        stopEvent: false,
        insertFirst: false,
      }),
  );
  useEffect(() => {
    map.addOverlay(overlay);
    return () => map.removeOverlay(overlay);
  }, [map, overlay]);
  useEffect(() => overlay.setPosition(fromLonLat([lng, lat])), [overlay, lng, lat]);
  return createPortal(element, overlay.getElement());
}

function moveView(view, { center, metersPerPoint, heading, offsetY }, durationMs) {
  view.cancelAnimations();
  view.padding = [Math.max(0, 2 * offsetY), 0, Math.max(0, -2 * offsetY), 0];
  view.animate({
    center: fromLonLat(center),
    resolution: metersPerPoint / Math.cos((center[1] * Math.PI) / 180),
    rotation: (-heading * Math.PI) / 180,
    duration: durationMs,
    easing: linear,
  });
}

function Camera({ map, camera, onUserMove }) {
  const wasTracking = useRef(false);
  const reportMove = useEffectEvent(onUserMove);
  const applyCamera = useEffectEvent(() => {
    const isMotionReduced = matchMedia('(prefers-reduced-motion: reduce)').matches;
    const isGliding = camera?.isTracking && wasTracking.current && !isMotionReduced;
    wasTracking.current = camera?.isTracking;
    if (camera) moveView(map.getView(), camera, isGliding ? TRACKING_INTERVAL_MS : 0);
  });

  const cameraJson = JSON.stringify(camera);
  useEffect(() => applyCamera(), [cameraJson]);
  useEffect(() => {
    const handleDrag = () => reportMove();
    map.on('pointerdrag', handleDrag);
    return () => map.un('pointerdrag', handleDrag);
  }, [map]);
  return null;
}

function createMap() {
  const center = fromLonLat([START_POSITION.lng, START_POSITION.lat]);
  const view = new View({ center, zoom: INITIAL_ZOOM, constrainRotation: false });
  return new OpenLayersMap({ view, controls: [] });
}

/** A MapView that draws Montevideo with OpenLayers, in place of Mapbox and its tiles. */
export function StreetMap(props) {
  const { theme, lines, markers, camera, attributionBottom, isInteractive, onUserMove } = props;
  const { land, label } = MAP_THEMES[theme];
  const [map] = useState(createMap);
  const mountMap = useCallback(
    (container) => {
      map.setTarget(container);
      return () => map.setTarget(undefined);
    },
    [map],
  );

  return (
    <>
      <div
        ref={mountMap}
        className="street-map"
        data-theme={theme}
        style={{ pointerEvents: isInteractive ? 'auto' : 'none' }}
      />
      <div
        className="map-credit"
        style={{ bottom: attributionBottom, background: land, color: label }}
      >
        © OpenStreetMap contributors
      </div>
      <Camera map={map} camera={camera} onUserMove={onUserMove} />
      <Streets key={theme} map={map} theme={theme} />
      <RouteLines map={map} lines={lines} />
      {markers.map((marker) => (
        <MapMarker key={marker.id} map={map} {...marker} />
      ))}
    </>
  );
}
