import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../constants/theme.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

/** A switch whose track is `size` high. */
export function Toggle({ label, icon, size = 32, isOn, isLoading, isDisabled, onPress }) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.track, isOn && styles.trackOn, { width: size * 1.75, height: size }]}>
        <View style={[styles.thumb, isDisabled && styles.thumbDisabled]}>
          {isLoading && <ActivityIndicator aria-hidden color={colors.page} />}
          {icon && !isLoading && <Icon name={icon} color="page" />}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  track: {
    flexDirection: 'row',
    padding: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.mapAvenue,
  },
  trackOn: { justifyContent: 'flex-end', backgroundColor: colors.good },
  thumb: {
    height: '100%',
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
  thumbDisabled: { backgroundColor: colors.placeholder },
});
