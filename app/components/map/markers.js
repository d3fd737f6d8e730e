import { t } from '@flagfall/rules/i18n/translate.js';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors } from '../../constants/theme.js';

const ARROW_PATH = 'M0-10 8 9 0 4.5-8 9z';
const PIN_PATH = 'M0 9Q-6.5 1.5-6.5-2.5a6.5 6.5 0 0 1 13 0Q6.5 1.5 0 9z';
const ANCHOR_SIZE = 240;

/** Centres a marker on a point of its parent. */
export function MarkerAnchor({ left, top, children }) {
  return <View style={[styles.anchor, { left, top }]}>{children}</View>;
}

/** `isSearching` adds the rings that show a driver waiting for offers. */
export function CarMarker({ heading, isSearching }) {
  const radius = isSearching ? 110 : 28;
  const viewBox = `${-radius} ${-radius} ${2 * radius} ${2 * radius}`;
  return (
    <View accessible role="img" aria-label={t('components.map.position')} style={styles.marker}>
      <Svg width={2 * radius} height={2 * radius} viewBox={viewBox}>
        {isSearching && <Circle r={110} fill={colors.amberHalo} opacity={0.6} />}
        {isSearching && <Circle r={64} fill={colors.amberHalo} />}
        <Circle r={28} fill={colors.amber} opacity={0.25} />
        <Circle r={18} fill={colors.amber} stroke={colors.page} strokeWidth={3} />
        <Path d={ARROW_PATH} fill={colors.onAmber} transform={`rotate(${heading})`} />
      </Svg>
    </View>
  );
}

function StopMarker({ label, radius, children }) {
  const size = 2 * radius + 3;
  return (
    <View accessible role="img" aria-label={label} style={styles.marker}>
      <Svg width={size} height={size} viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}>
        <Circle r={radius} fill={colors.text} stroke={colors.page} strokeWidth={3} />
        {children}
      </Svg>
    </View>
  );
}

export function PickupMarker() {
  return (
    <StopMarker label={t('components.map.pickup')} radius={12}>
      <Circle r={5} fill={colors.page} />
    </StopMarker>
  );
}

export function DropOffMarker() {
  return (
    <StopMarker label={t('components.map.dropOff')} radius={16}>
      <Path d={PIN_PATH} fill={colors.page} />
      <Circle cy={-2.5} r={2.3} fill={colors.text} />
    </StopMarker>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    width: ANCHOR_SIZE,
    height: ANCHOR_SIZE,
    margin: -ANCHOR_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  marker: { pointerEvents: 'none' },
});
