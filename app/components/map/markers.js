import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors, radii } from '../../constants/theme.js';
import { IconCircle } from '../IconCircle.js';

const ARROW_PATH = 'M0-10 8 9 0 4.5-8 9z';

/** A stationary receiver reports no heading, so the previous one is kept. */
function useLastKnownHeading(heading) {
  const [lastHeading, setLastHeading] = useState(heading ?? 0);
  const knownHeading = heading ?? lastHeading;
  if (knownHeading !== lastHeading) setLastHeading(knownHeading);
  return knownHeading;
}

/** `isSearching` adds the rings that show a driver waiting for offers. */
export function CarMarker({ heading, isSearching }) {
  const rotation = useLastKnownHeading(heading);
  const radius = isSearching ? 110 : 28;
  const viewBox = `${-radius} ${-radius} ${2 * radius} ${2 * radius}`;
  return (
    <View accessible role="img" aria-label="Your position" style={styles.marker}>
      <Svg width={2 * radius} height={2 * radius} viewBox={viewBox}>
        {isSearching && <Circle r={110} fill={colors.amberHalo} opacity={0.6} />}
        {isSearching && <Circle r={64} fill={colors.amberHalo} />}
        <Circle r={28} fill={colors.amber} opacity={0.25} />
        <Circle r={18} fill={colors.amber} stroke={colors.page} strokeWidth={3} />
        <Path d={ARROW_PATH} fill={colors.onAmber} transform={`rotate(${rotation})`} />
      </Svg>
    </View>
  );
}

export function PickupMarker() {
  return (
    <View accessible role="img" aria-label="Pickup point" style={[styles.marker, styles.pickup]} />
  );
}

export function DropOffMarker() {
  return (
    <View accessible role="img" aria-label="Drop-off point" style={styles.marker}>
      <IconCircle icon="location" size={32} color="onAmber" background="text" />
    </View>
  );
}

const styles = StyleSheet.create({
  marker: { pointerEvents: 'none' },
  pickup: {
    width: 20,
    height: 20,
    borderWidth: 5,
    borderColor: colors.text,
    borderRadius: radii.pill,
    backgroundColor: colors.page,
  },
});
