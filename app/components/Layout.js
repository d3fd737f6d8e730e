import { StyleSheet, View } from 'react-native';
import { colors } from '../constants/theme.js';

/** `isSpread` pushes the children apart. */
export function Row({ gap = 12, isSpread, style, ...props }) {
  return <View style={[styles.row, isSpread && styles.spread, { gap }, style]} {...props} />;
}

/** `isFlexible` takes up the parent's remaining space. */
export function Column({ gap = 0, isFlexible, isCentered, style, ...props }) {
  return (
    <View
      style={[isFlexible && styles.flexible, isCentered && styles.centered, { gap }, style]}
      {...props}
    />
  );
}

export function Divider() {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  flexible: { flex: 1, minWidth: 0 },
  centered: { alignItems: 'center' },
  divider: { height: 1, backgroundColor: colors.track },
});
