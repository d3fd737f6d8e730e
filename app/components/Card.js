import { StyleSheet } from 'react-native';
import { colors, radii } from '../constants/theme.js';
import { Column } from './Layout.js';

/** `background` and `border` are keys of `colors`. */
export function Card({
  background = 'card',
  border = background,
  gap = 12,
  isCompact,
  style,
  ...props
}) {
  const colorStyle = { backgroundColor: colors[background], borderColor: colors[border] };
  return (
    <Column
      gap={gap}
      style={[styles.card, isCompact && styles.compact, colorStyle, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: 15, borderWidth: 1, borderRadius: radii.card },
  compact: { padding: 12 },
});
