import { Dimensions, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

const DOUBLE_TAP_INTERVAL_MS = 400;
const DOUBLE_TAP_RADIUS = 40;

// `area` is the horizontal band of the window that ignores taps, as {top, height}.
const useBlockedArea = create(() => ({ area: null }));
let unblockTimer;

/** Ignores taps in `area` for `durationMs`, whichever screen or sheet is there by then. */
function blockTaps(area, durationMs) {
  clearTimeout(unblockTimer);
  unblockTimer = setTimeout(() => useBlockedArea.setState({ area: null }), durationMs);
  useBlockedArea.setState({ area });
}

export function blockAllTaps(durationMs) {
  blockTaps({ top: 0, height: Dimensions.get('screen').height }, durationMs);
}

/** Returns false for a blocked tap. Any other tap blocks its own repetition. */
export function claimTap(pressEvent) {
  const pageY = pressEvent?.nativeEvent.pageY;
  // A press by a keyboard or a screen reader has no position.
  if (pageY === undefined) return true;
  const { area } = useBlockedArea.getState();
  // While the JavaScript thread is busy, a second tap gets its target before the shield is drawn.
  if (area && pageY > area.top && pageY < area.top + area.height) return false;
  const tappedArea = { top: pageY - DOUBLE_TAP_RADIUS, height: 2 * DOUBLE_TAP_RADIUS };
  blockTaps(tappedArea, DOUBLE_TAP_INTERVAL_MS);
  return true;
}

/** Absorbs taps in the blocked area. It is the last child of the app, and of every modal. */
export function TapShield() {
  const area = useBlockedArea((state) => state.area);
  // React Native removes a view that draws nothing, unless it is told not to.
  return area && <View collapsable={false} style={[styles.shield, area]} />;
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', left: 0, right: 0 },
});
