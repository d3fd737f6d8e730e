import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { colors } from '../constants/theme.js';

/** Fades what lies under it into the page colour, towards the 'top' or 'bottom' `edge`. */
export function Fade({ edge, height }) {
  const gradientId = useId();
  const isTop = edge === 'top';
  return (
    <View aria-hidden style={[styles.fade, { [edge]: 0, height }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1={0} x2={0} y1={isTop ? 0 : 1} y2={isTop ? 1 : 0}>
            <Stop offset={0.2} stopColor={colors.page} stopOpacity={1} />
            <Stop offset={1} stopColor={colors.page} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
});
