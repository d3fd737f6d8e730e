import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../../constants/theme.js';
import { IconButton } from '../IconButton.js';

const GAP = 8;

export function MapButton({ style, ...props }) {
  return <IconButton background="sheet" style={[styles.button, style]} {...props} />;
}

/**
 * A column of buttons at the right of the visible map. It wraps leftwards if that is low, and is
 * hidden if the panel would cover part of a button.
 */
export function MapControls({ mapHeight = Infinity, insetTop, insetBottom, children }) {
  const hasRoom = mapHeight - insetTop - insetBottom >= GAP + sizes.touchTarget;
  const insetStyle = { top: insetTop + GAP, bottom: insetBottom + GAP };
  return <View style={hasRoom ? [styles.controls, insetStyle] : styles.hidden}>{children}</View>;
}

/** Goes between a map's overlay and its panel, so that they leave room for a row of controls. */
export function MapControlsSpacer() {
  return <View style={styles.spacer} />;
}

const styles = StyleSheet.create({
  button: { borderWidth: 1, borderColor: colors.placeholder, borderRadius: radii.pill },
  spacer: { height: sizes.touchTarget + 2 * GAP, pointerEvents: 'none' },
  // Unmounting the buttons would close a dialog that one of them has opened.
  hidden: { display: 'none' },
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
