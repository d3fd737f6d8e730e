import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../constants/theme.js';
import { useRuntime, useRuntimeState } from '../context/RuntimeContext.js';
import { Banner } from './Banner.js';

const DISPLAY_DURATIONS_MS = { good: 3000, neutral: 4000, warning: 6000 };
const ICONS = { good: 'checkmark-circle', neutral: 'notifications', warning: 'alert-circle' };

function TimedNotice({ notice, style }) {
  const { dismissNotice } = useRuntime();
  useEffect(() => {
    const timer = setTimeout(dismissNotice, DISPLAY_DURATIONS_MS[notice.tone]);
    return () => clearTimeout(timer);
  }, [notice, dismissNotice]);

  return (
    <View style={[styles.toast, style]}>
      <Banner {...notice} icon={ICONS[notice.tone]} actionTitle="OK" onAction={dismissNotice} />
    </View>
  );
}

/** Shows the current notice on the focused screen, which places it clear of its main controls. */
export function NoticeToast({ style }) {
  const notice = useRuntimeState((state) => state.notice);
  const isFocused = useIsFocused();
  return notice && isFocused ? <TimedNotice notice={notice} style={style} /> : null;
}

const styles = StyleSheet.create({
  toast: { borderRadius: radii.button, boxShadow: `0 0 12px ${colors.scrim}` },
});
