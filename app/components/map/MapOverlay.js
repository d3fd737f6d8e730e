import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePlatform } from '../../context/RuntimeContext.js';
import { useSessionState } from '../../context/SessionContext.js';
import { Banner } from '../Banner.js';
import { ConnectionBanner } from '../ConnectionBanner.js';
import { Fade } from '../Fade.js';
import { Column } from '../Layout.js';

function GpsBanner() {
  const { links } = usePlatform();
  const isGpsStale = useSessionState((state) => state.isGpsStale);
  if (!isGpsStale) return null;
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
      <Column gap={10} style={[styles.overlay, { paddingTop: insets.top + 8 }]} {...props}>
        <ConnectionBanner />
        <GpsBanner />
        {children}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', top: 0, left: 16, right: 16, pointerEvents: 'box-none' },
});
