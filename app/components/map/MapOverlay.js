import { t } from '@flagfall/rules/i18n/translate.js';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePlatform } from '../../context/RuntimeContext.js';
import { useIsDisconnected } from '../../context/SessionContext.js';
import { useIsGpsLost } from '../../hooks/useIsGpsLost.js';
import { useMapTheme } from '../../hooks/useMapTheme.js';
import { useMeasuredHeight } from '../../hooks/useMeasuredHeight.js';
import { Banner } from '../Banner.js';
import { ConnectionBanner } from '../ConnectionBanner.js';
import { Fade } from '../Fade.js';
import { NoticeToast } from '../NoticeToast.js';

const FADE_HEIGHT = 110;
const BANNER_HEIGHT = 70;

function GpsBanner() {
  const { links } = usePlatform();
  const isGpsLost = useIsGpsLost();
  if (!isGpsLost) return null;
  return (
    <Banner
      icon="locate"
      tone="bad"
      message={t('components.map.noGps')}
      actionTitle={t('common.settings')}
      onAction={links.openSettings}
    />
  );
}

/** Keeps the status bar legible: dark on the day map, and on a fade to black at night. */
function StatusBarContrast() {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const bannerHeight = useIsDisconnected() ? BANNER_HEIGHT : 0;
  if (useMapTheme() === 'day') return isFocused && <StatusBar style="dark" />;
  return <Fade edge="top" height={insets.top + bannerHeight + FADE_HEIGHT} />;
}

/** The warnings and `children` at the top of a full-screen map, and the notice below them. */
export function MapOverlay({ children, ...props }) {
  const insets = useSafeAreaInsets();
  const [noticeHeight, onNoticeLayout] = useMeasuredHeight(0);
  return (
    <>
      <StatusBarContrast />
      <View style={[styles.overlay, { minHeight: insets.top + noticeHeight }]} {...props}>
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          style={styles.scroll}
          contentContainerStyle={[styles.content, { paddingTop: insets.top + 8 }]}
        >
          <ConnectionBanner />
          <GpsBanner />
          {children}
        </ScrollView>
        <View onLayout={onNoticeLayout}>
          <NoticeToast style={styles.notice} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // When space runs out it shrinks before the panel does, and all but the notice scrolls.
  overlay: { flexShrink: 1000 },
  scroll: { flexGrow: 0 },
  content: { gap: 10, paddingHorizontal: 16, paddingBottom: 4 },
  notice: { marginHorizontal: 16, marginTop: 6, marginBottom: 4 },
});
