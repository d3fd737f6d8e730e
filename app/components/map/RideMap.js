import { createRuler, getBounds, toCoordinate } from '@flagfall/rules/geo.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/theme.js';
import { usePlatform } from '../../context/RuntimeContext.js';
import { IconButton } from '../IconButton.js';
import { CarMarker, DropOffMarker, PickupMarker } from './markers.js';

const MIN_VIEW_RADIUS_M = 220;
const IDLE_VIEW_RADIUS_M = 550;
const MARGIN = 36;

/** Returns bounds around `coordinates`, widened to a minimum size around their centre. */
function getCameraBounds(coordinates) {
  if (coordinates.length === 0) return null;
  const { southWest, northEast } = getBounds(coordinates);
  const center = [(southWest[0] + northEast[0]) / 2, (southWest[1] + northEast[1]) / 2];
  const radiusM = coordinates.length === 1 ? IDLE_VIEW_RADIUS_M : MIN_VIEW_RADIUS_M;
  const [west, south, east, north] = createRuler(center[1]).bufferPoint(center, radiusM);
  return getBounds([southWest, northEast, [west, south], [east, north]]);
}

function toLine(id, route, color) {
  const isDrawable = route?.coordinates.length > 1;
  return (
    isDrawable && {
      id,
      color,
      coordinates: route.coordinates,
      isDashed: Boolean(route.isApproximate),
    }
  );
}

function toMarker(id, position, element) {
  return position && { id, element, coordinate: toCoordinate(position) };
}

/**
 * Draws the car, the stops and the routes, and keeps them in view until the driver moves the map.
 * `insetTop` and `insetBottom` are the heights that other views cover.
 *
 * The platform's MapView takes `lines`, `markers`, `bounds` (null leaves the camera alone),
 * `padding`, `attributionBottom`, `isInteractive` and `onUserMove`.
 */
export function RideMap({
  position,
  isSearching,
  pickup,
  dropOff,
  route,
  approachRoute,
  insetTop = 0,
  insetBottom = 0,
  isInteractive = true,
}) {
  const { MapView } = usePlatform();
  // Following resumes by itself when the stops change.
  const stopsKey = JSON.stringify([pickup, dropOff]);
  const [movedStopsKey, setMovedStopsKey] = useState(null);
  const isFollowing = movedStopsKey !== stopsKey;

  const lines = [
    toLine('route', route, colors.amber),
    toLine('approach', approachRoute, colors.text),
  ].filter(Boolean);
  const markers = [
    toMarker('pickup', pickup, <PickupMarker />),
    toMarker('dropOff', dropOff, <DropOffMarker />),
    toMarker('car', position, <CarMarker heading={position?.heading} isSearching={isSearching} />),
  ].filter(Boolean);
  const coordinates = [
    ...markers.map((marker) => marker.coordinate),
    ...lines.flatMap((line) => line.coordinates),
  ];

  return (
    <View style={styles.map}>
      <MapView
        lines={lines}
        markers={markers}
        bounds={isFollowing ? getCameraBounds(coordinates) : null}
        padding={{
          top: insetTop + MARGIN,
          bottom: insetBottom + MARGIN,
          left: MARGIN,
          right: MARGIN,
        }}
        attributionBottom={insetBottom}
        isInteractive={isInteractive}
        onUserMove={() => setMovedStopsKey(stopsKey)}
      />
      {!isFollowing && (
        <IconButton
          icon="locate"
          label="Recentre the map"
          color="amber"
          size={48}
          onPress={() => setMovedStopsKey(null)}
          style={[styles.recenter, { bottom: insetBottom + 24 }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { position: 'absolute', inset: 0, overflow: 'hidden', backgroundColor: colors.map },
  recenter: { position: 'absolute', right: 16 },
});
