import { StyleSheet, View } from 'react-native';
import { colors, radii, tones } from '../constants/theme.js';
import { Text } from './Text.js';

export function Badge({ label, tone = 'warning' }) {
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.badge, { borderColor: colors[foreground], backgroundColor: background }]}>
      <Text variant="badge" color={foreground}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 10, paddingVertical: 3, borderWidth: 1, borderRadius: radii.pill },
});
