import {
  Camera,
  LineLayer,
  MapView,
  MarkerView,
  setAccessToken,
  setTelemetryEnabled,
  ShapeSource,
} from '@rnmapbox/maps';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { TRACKING_INTERVAL_MS } from '../components/map/camera.js';
import { PlainMap } from '../components/map/PlainMap.js';
import { MAP_THEMES } from '../constants/mapThemes.js';
import { createMapboxStyle } from './mapboxStyle.js';

const STYLES_BY_THEME = {
  day: JSON.stringify(createMapboxStyle(MAP_THEMES.day)),
  night: JSON.stringify(createMapboxStyle(MAP_THEMES.night)),
};
const OVERVIEW_ANIMATION_MS = 800;
// At zoom 0, where the equator is 512 points long.
const EQUATOR_METERS_PER_POINT = 78_271.5;

let isTelemetryDisabled = false;

// On Android each call builds a native map, so it is made once and never in a background launch.
function disableTelemetry() {
  if (!isTelemetryDisabled) setTelemetryEnabled(false);
  isTelemetryDisabled = true;
}

function RouteLine({ id, coordinates, color, width, dotSpacing }) {
  const style = {
    lineColor: color,
    lineWidth: width,
    lineCap: 'round',
    lineJoin: 'round',
    // Mapbox measures dashes in line widths.
    lineDasharray: dotSpacing ? [1 / width, dotSpacing / width] : [1, 0],
  };
  return (
    <ShapeSource id={id} shape={{ type: 'LineString', coordinates }}>
      <LineLayer id={`${id}-line`} style={style} />
    </ShapeSource>
  );
}

function toCameraStop({ center, metersPerPoint, heading, offsetY, isTracking }, isAnimated) {
  const zoomZeroScale = EQUATOR_METERS_PER_POINT * Math.cos((center[1] * Math.PI) / 180);
  const durationMs = isTracking ? TRACKING_INTERVAL_MS : OVERVIEW_ANIMATION_MS;
  return {
    centerCoordinate: center,
    zoomLevel: Math.log2(zoomZeroScale / metersPerPoint),
    heading,
    // A side that is left out keeps its previous padding.
    padding: {
      paddingTop: Math.max(0, 2 * offsetY),
      paddingBottom: Math.max(0, -2 * offsetY),
      paddingLeft: 0,
      paddingRight: 0,
    },
    animationMode: isTracking ? 'linearTo' : 'easeTo',
    animationDuration: isAnimated ? durationMs : 0,
  };
}

function MapboxMap(props) {
  const { theme, lines, markers, camera, attributionBottom, isInteractive, onUserMove } = props;
  const isMotionReduced = useReducedMotion();
  // Loading errors also fire beside a good load, so only a loaded style is taken as a signal.
  const [isStyleLoaded, setIsStyleLoaded] = useState(false);
  useEffect(disableTelemetry, []);

  return (
    <>
      <MapView
        style={StyleSheet.absoluteFill}
        styleJSON={STYLES_BY_THEME[theme]}
        projection="mercator"
        // A SurfaceView ignores rounded clipping and screen transitions on Android.
        surfaceView={false}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        scaleBarEnabled={false}
        logoPosition={{ left: 12, bottom: attributionBottom + 8 }}
        attributionPosition={{ left: 100, bottom: attributionBottom + 8 }}
        onDidFinishLoadingStyle={() => setIsStyleLoaded(true)}
        onCameraChanged={({ gestures }) => gestures.isGestureActive && onUserMove()}
      >
        <Camera {...(camera && toCameraStop(camera, isStyleLoaded && !isMotionReduced))} />
        {lines.map((line) => (
          <RouteLine key={line.id} {...line} />
        ))}
        {isStyleLoaded &&
          markers.map(({ id, coordinate, element }) => (
            <MarkerView key={id} coordinate={coordinate} allowOverlap pointerEvents="none">
              {element}
            </MarkerView>
          ))}
      </MapView>
      {!isStyleLoaded && <PlainMap {...props} />}
    </>
  );
}

/** Mapbox can crash Android without a token, so it is not mounted then. */
export function createMapView(accessToken) {
  if (!accessToken) return PlainMap;
  setAccessToken(accessToken);
  return MapboxMap;
}
