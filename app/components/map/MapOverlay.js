import { TRIP_PING_INTERVAL_MS } from '@flagfall/rules/pings.js';
import { isTripActive } from '@flagfall/rules/stages.js';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePlatform } from '../../context/RuntimeContext.js';
import { useSession, useSessionState } from '../../context/SessionContext.js';
import { useServerTimeValue } from '../../hooks/useServerTime.js';
import { Banner } from '../Banner.js';
import { ConnectionBanner } from '../ConnectionBanner.js';
import { Fade } from '../Fade.js';
import { NoticeToast } from '../NoticeToast.js';

// On a trip the meter and Arrived depend on GPS, so its loss is reported before tracking restarts.
const MAX_TRIP_FIX_AGE_MS = 4 * TRIP_PING_INTERVAL_MS;

function GpsBanner() {
  const { links } = usePlatform();
  const isGpsStale = useSessionState((state) => state.isGpsStale);
  const { store } = useSession();
  const isTripFixOverdue = useServerTimeValue((nowMs) => {
    const { trip, position } = store.getState();
    return isTripActive(trip) && Boolean(position) && nowMs - position.timeMs > MAX_TRIP_FIX_AGE_MS;
  });
  if (!isGpsStale && !isTripFixOverdue) return null;
  return (
    <Banner
      icon="locate"
      tone="bad"
      message="No GPS signal. Check that location is on."
      actionTitle="Settings"
      onAction={links.openSettings}
    />
  );
}

/** The warnings and `children` at the top of a full-screen map. */
export function MapOverlay({ children, ...props }) {
  const insets = useSafeAreaInsets();
  return (
    <>
      <Fade edge="top" height={insets.top + 110} />
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        style={styles.overlay}
        contentContainerStyle={[styles.content, { paddingTop: insets.top + 8 }]}
        {...props}
      >
        <ConnectionBanner />
        <GpsBanner />
        {children}
        <NoticeToast />
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  // When space runs out it shrinks before the panel does, and scrolls.
  overlay: { flexGrow: 0, flexShrink: 1000 },
  content: { gap: 10, paddingHorizontal: 16, paddingBottom: 4 },
});
