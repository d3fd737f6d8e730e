import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../../constants/theme.js';
import { IconButton } from '../IconButton.js';

const GAP = 8;

export function MapButton({ style, ...props }) {
  return <IconButton background="sheet" style={[styles.button, style]} {...props} />;
}

/** A column of buttons at the right of the visible map, which wraps leftwards if that is low. */
export function MapControls({ insetTop, insetBottom, children }) {
  return (
    <View style={[styles.controls, { top: insetTop + GAP, bottom: insetBottom + GAP }]}>
      {children}
    </View>
  );
}

/** Goes between a map's overlay and its panel, so that they leave room for a row of controls. */
export function MapControlsSpacer() {
  return <View style={styles.spacer} />;
}

const styles = StyleSheet.create({
  button: { borderWidth: 1, borderColor: colors.placeholder, borderRadius: radii.pill },
  spacer: { height: sizes.touchTarget + 2 * GAP, pointerEvents: 'none' },
  controls: {
    position: 'absolute',
    left: 16,
    right: 16,
    flexWrap: 'wrap-reverse',
    alignContent: 'flex-start',
    gap: GAP,
    pointerEvents: 'box-none',
  },
});
