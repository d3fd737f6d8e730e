import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii } from '../constants/theme.js';
import { useRuntime, useRuntimeState } from '../context/RuntimeContext.js';
import { Banner } from './Banner.js';

const DISPLAY_DURATIONS_MS = { good: 3000, neutral: 4000, warning: 6000 };
// The toast sits below the header, so that Back stays in reach.
const HEADER_HEIGHT = 60;
const ICONS = { good: 'checkmark-circle', neutral: 'notifications', warning: 'alert-circle' };

export function NoticeToast() {
  const { dismissNotice } = useRuntime();
  const notice = useRuntimeState((state) => state.notice);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!notice) return undefined;
    AccessibilityInfo.announceForAccessibility(notice.message);
    const timer = setTimeout(dismissNotice, DISPLAY_DURATIONS_MS[notice.tone]);
    return () => clearTimeout(timer);
  }, [notice, dismissNotice]);

  if (!notice) return null;
  return (
    <View style={[styles.toast, { top: insets.top + HEADER_HEIGHT }]}>
      <Banner {...notice} icon={ICONS[notice.tone]} actionTitle="OK" onAction={dismissNotice} />
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: 12,
    right: 12,
    borderRadius: radii.button,
    boxShadow: `0 4px 20px 6px ${colors.scrim}`,
  },
});
