import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../constants/theme.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

export function IconCircle({
  icon,
  size = sizes.touchTarget,
  color,
  background = 'card',
  count = 0,
}) {
  return (
    <View
      style={[styles.circle, { width: size, height: size, backgroundColor: colors[background] }]}
    >
      <Icon name={icon} size={Math.round(size / 2)} color={color} />
      {count > 0 && (
        <View style={styles.count}>
          <Text variant="badge" color="onAmber" allowFontScaling={false} numberOfLines={1}>
            {count > 99 ? '99+' : count}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  count: {
    position: 'absolute',
    top: -3,
    right: -3,
    minWidth: 19,
    height: 19,
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.amber,
  },
});
