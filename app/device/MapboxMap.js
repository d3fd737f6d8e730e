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
import { PlainMap } from '../components/map/PlainMap.js';

const STYLE_URL = 'mapbox://styles/mapbox/dark-v11';
const CAMERA_ANIMATION_MS = 800;

let isTelemetryDisabled = false;

// On Android each call builds a native map, so it is made once and never in a background launch.
function disableTelemetry() {
  if (!isTelemetryDisabled) setTelemetryEnabled(false);
  isTelemetryDisabled = true;
}

function RouteLine({ id, coordinates, color, isDashed }) {
  const style = {
    lineColor: color,
    lineWidth: 5,
    lineCap: 'round',
    lineJoin: 'round',
    lineDasharray: isDashed ? [0.4, 2.4] : [1, 0],
  };
  return (
    <ShapeSource id={id} shape={{ type: 'LineString', coordinates }}>
      <LineLayer id={`${id}-line`} style={style} />
    </ShapeSource>
  );
}

// Padding that is sent without bounds stays on the map, and every later fit would add to it.
function toCameraStop({ southWest, northEast }, { top, bottom, left, right }) {
  return {
    bounds: { sw: southWest, ne: northEast },
    padding: { paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right },
  };
}

function MapboxMap(props) {
  const { lines, markers, bounds, padding, attributionBottom, isInteractive, onUserMove } = props;
  const isMotionReduced = useReducedMotion();
  // Loading errors also fire beside a good load, so only a loaded style is taken as a signal.
  const [isStyleLoaded, setIsStyleLoaded] = useState(false);
  useEffect(disableTelemetry, []);

  return (
    <>
      <MapView
        style={StyleSheet.absoluteFill}
        styleURL={STYLE_URL}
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
        <Camera
          {...(bounds && toCameraStop(bounds, padding))}
          animationMode="easeTo"
          animationDuration={isStyleLoaded && !isMotionReduced ? CAMERA_ANIMATION_MS : 0}
        />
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
