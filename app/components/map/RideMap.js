import { toCoordinate } from '@flagfall/rules/geo.js';
import { t } from '@flagfall/rules/i18n/translate.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAP_THEMES } from '../../constants/mapThemes.js';
import { colors } from '../../constants/theme.js';
import { usePlatform } from '../../context/RuntimeContext.js';
import { useLastKnownHeading } from '../../hooks/useLastKnownHeading.js';
import { useMapTheme } from '../../hooks/useMapTheme.js';
import { getOverviewCamera, getTrackingCamera } from './camera.js';
import { MapButton, MapControls } from './MapControls.js';
import { CarMarker, DropOffMarker, MarkerAnchor, PickupMarker } from './markers.js';
import { listRouteLines } from './routeLines.js';

// Keeps a stop at the edge of the overview from lying under a button.
const CONTROLS_INSET = 42;

function toMarker(id, position, element) {
  return position && { id, element, coordinate: toCoordinate(position) };
}

function getCamera({ trackedCar, markers, lines }, viewport) {
  if (trackedCar) return getTrackingCamera(trackedCar, viewport);
  const markerCoordinates = markers.map((marker) => marker.coordinate);
  const lineCoordinates = lines.flatMap((line) => line.coordinates);
  return getOverviewCamera([...markerCoordinates, ...lineCoordinates], viewport);
}

/**
 * Draws the car, the stops and the routes. Until the driver moves the map it keeps them all in view
 * or, with `tracksCar`, follows the car. `insetTop` and `insetBottom` are the heights that other
 * views cover, and `controls` are MapButtons.
 *
 * The platform's MapView takes `theme`, `size`, `lines`, `markers`, `camera` (null leaves it alone),
 * `attributionBottom`, `isInteractive` and `onUserMove`.
 */
export function RideMap({
  position,
  isSearching,
  pickup,
  dropOff,
  route,
  approachRoute,
  tracksCar = false,
  controls,
  insetTop = 0,
  insetBottom = 0,
  isInteractive = true,
}) {
  const { MapView } = usePlatform();
  const theme = useMapTheme();
  const palette = MAP_THEMES[theme];
  const heading = useLastKnownHeading(position?.heading);
  const [size, setSize] = useState(null);
  // The camera takes over again when it has something else to show.
  const viewKey = JSON.stringify([pickup, dropOff, tracksCar]);
  const [movedViewKey, setMovedViewKey] = useState(null);
  if (movedViewKey && movedViewKey !== viewKey) setMovedViewKey(null);
  const isMoved = movedViewKey === viewKey;
  const trackedCar = tracksCar && !isMoved && position ? { ...position, heading } : null;

  const lineStyle = { edgeColor: palette.routeEdge, isTracked: tracksCar };
  const lines = [
    ...listRouteLines('route', route, { ...lineStyle, color: colors.amber }),
    ...listRouteLines('approach', approachRoute, { ...lineStyle, color: palette.approach }),
  ];
  const markers = [
    toMarker('pickup', pickup, <PickupMarker />),
    toMarker('dropOff', dropOff, <DropOffMarker />),
    !trackedCar &&
      toMarker('car', position, <CarMarker heading={heading} isSearching={isSearching} />),
  ].filter(Boolean);
  const viewport = { ...size, insetTop, insetBottom, insetSides: controls ? CONTROLS_INSET : 0 };
  const camera = size && !isMoved ? getCamera({ trackedCar, markers, lines }, viewport) : null;

  function handleLayout({ nativeEvent: { layout } }) {
    // A screen that is covered by another can report no size.
    if (layout.height > 0) setSize({ width: layout.width, height: layout.height });
  }

  return (
    <View style={[styles.map, { backgroundColor: palette.land }]} onLayout={handleLayout}>
      <MapView
        theme={theme}
        size={size}
        lines={lines}
        markers={markers}
        camera={camera}
        attributionBottom={insetBottom}
        isInteractive={isInteractive}
        onUserMove={() => setMovedViewKey(viewKey)}
      />
      {/* A tracked car stands still on the screen, and the map glides under it. */}
      {camera?.isTracking && (
        <MarkerAnchor left={size.width / 2} top={size.height / 2 + camera.offsetY}>
          <CarMarker heading={0} />
        </MarkerAnchor>
      )}
      <MapControls mapHeight={size?.height} insetTop={insetTop} insetBottom={insetBottom}>
        {controls}
        {isMoved && (
          <MapButton
            icon="locate"
            label={t('components.map.recentre')}
            color="amber"
            onPress={() => setMovedViewKey(null)}
            style={styles.recenter}
          />
        )}
      </MapControls>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { position: 'absolute', inset: 0, overflow: 'hidden' },
  recenter: { marginTop: 'auto' },
});
