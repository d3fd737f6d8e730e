import { StyleSheet, View } from 'react-native';
import { IconButton } from '../IconButton.js';

const GAP = 8;

export function MapButton(props) {
  return <IconButton size={46} background="raised" {...props} />;
}

/** A column of buttons at the right of the visible map, which wraps leftwards if that is low. */
export function MapControls({ insetTop, insetBottom, children }) {
  return (
    <View style={[styles.controls, { top: insetTop + GAP, bottom: insetBottom + GAP }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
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
