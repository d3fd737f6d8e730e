import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';
import { colors } from '../../constants/theme.js';

const MARKER_BOX_SIZE = 240;
const MIN_VIEWPORT_SIZE = 40;

/** Returns a function from [lng, lat] to [x, y] that fits `bounds` inside the padded `size`. */
function createProjection({ southWest, northEast }, size, padding) {
  const width = Math.max(MIN_VIEWPORT_SIZE, size.width - padding.left - padding.right);
  const height = Math.max(MIN_VIEWPORT_SIZE, size.height - padding.top - padding.bottom);
  const centerLng = (southWest[0] + northEast[0]) / 2;
  const centerLat = (southWest[1] + northEast[1]) / 2;
  const lngScale = Math.cos((centerLat * Math.PI) / 180);
  const pointsPerDegree = Math.min(
    width / ((northEast[0] - southWest[0]) * lngScale),
    height / (northEast[1] - southWest[1]),
  );
  return ([lng, lat]) => [
    padding.left + width / 2 + (lng - centerLng) * lngScale * pointsPerDegree,
    padding.top + height / 2 - (lat - centerLat) * pointsPerDegree,
  ];
}

function MapContent({ lines, markers, size, project }) {
  return (
    <>
      <Svg aria-hidden width={size.width} height={size.height}>
        {lines.map(({ id, coordinates, color, isDashed }) => (
          <Polyline
            key={id}
            points={coordinates.map(project).join(' ')}
            fill="none"
            stroke={color}
            strokeWidth={5}
            strokeLinecap="round"
            strokeLinejoin="round"
            strokeDasharray={isDashed ? '2 12' : undefined}
          />
        ))}
      </Svg>
      {markers.map(({ id, coordinate, element }) => {
        const [left, top] = project(coordinate);
        return (
          <View key={id} style={[styles.markerBox, { left, top }]}>
            {element}
          </View>
        );
      })}
    </>
  );
}

/** A MapView without tiles, for when there is no Mapbox token or its style cannot be loaded. */
export function PlainMap({ lines, markers, bounds, padding }) {
  const [size, setSize] = useState(null);
  return (
    <View style={styles.map} onLayout={(event) => setSize(event.nativeEvent.layout)}>
      {size && bounds && (
        <MapContent
          lines={lines}
          markers={markers}
          size={size}
          project={createProjection(bounds, size, padding)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { position: 'absolute', inset: 0, backgroundColor: colors.map },
  markerBox: {
    position: 'absolute',
    width: MARKER_BOX_SIZE,
    height: MARKER_BOX_SIZE,
    margin: -MARKER_BOX_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
