import { createRuler } from '@flagfall/rules/geo.js';
import { StyleSheet, View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';
import { MAP_THEMES } from '../../constants/mapThemes.js';
import { MarkerAnchor } from './markers.js';

/** Returns a function from [lng, lat] to [x, y] in a view of `size`. */
function createProjection({ center, metersPerPoint, heading, offsetY }, size) {
  const ruler = createRuler(center[1]);
  return (coordinate) => {
    const radius = ruler.distance(center, coordinate) / metersPerPoint;
    const angle = ((ruler.bearing(center, coordinate) - heading) * Math.PI) / 180;
    return [
      size.width / 2 + radius * Math.sin(angle),
      size.height / 2 + offsetY - radius * Math.cos(angle),
    ];
  };
}

function MapContent({ lines, markers, size, camera }) {
  const project = createProjection(camera, size);
  return (
    <>
      <Svg aria-hidden width={size.width} height={size.height}>
        {lines.map(({ id, coordinates, color, width, dotSpacing }) => (
          <Polyline
            key={id}
            points={coordinates.map(project).join(' ')}
            fill="none"
            stroke={color}
            strokeWidth={width}
            strokeLinecap="round"
            strokeLinejoin="round"
            strokeDasharray={dotSpacing ? [1, dotSpacing] : undefined}
          />
        ))}
      </Svg>
      {markers.map(({ id, coordinate, element }) => {
        const [left, top] = project(coordinate);
        return (
          <MarkerAnchor key={id} left={left} top={top}>
            {element}
          </MarkerAnchor>
        );
      })}
    </>
  );
}

/** A MapView without tiles, for when there is no Mapbox token or its style cannot be loaded. */
export function PlainMap(props) {
  const { theme, size, camera } = props;
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: MAP_THEMES[theme].land }]}>
      {size && camera && <MapContent {...props} />}
    </View>
  );
}
