import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../constants/theme.js';

/** Without `label` the bar is decorative, and a nearby text gives its value. */
export function ProgressBar({ ratio, label, color = 'amber', style }) {
  const percent = Math.round(Math.min(1, Math.max(0, ratio)) * 100);
  const accessibilityProps = label
    ? {
        accessible: true,
        role: 'progressbar',
        'aria-label': label,
        'aria-valuemin': 0,
        'aria-valuemax': 100,
        'aria-valuenow': percent,
      }
    : { 'aria-hidden': true };
  return (
    <View style={[styles.track, style]} {...accessibilityProps}>
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.track },
  fill: { height: '100%', borderRadius: radii.pill },
});
