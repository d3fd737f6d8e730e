import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../constants/theme.js';
import { useRuntime, useRuntimeState } from '../context/RuntimeContext.js';
import { Banner } from './Banner.js';

const ICONS = { good: 'checkmark-circle', neutral: 'notifications', warning: 'alert-circle' };
// A longer one would hide the next turn until it is dismissed. The inbox has the whole text.
const MAX_PERSISTENT_LINE_COUNT = 5;

/** Shows the current notice on the focused screen, which places it clear of its main controls. */
export function NoticeToast({ style }) {
  const { dismissNotice } = useRuntime();
  const notice = useRuntimeState((state) => state.notice);
  const isFocused = useIsFocused();
  if (!notice || !isFocused) return null;
  return (
    <View style={[styles.toast, style]}>
      <Banner
        {...notice}
        icon={ICONS[notice.tone]}
        numberOfLines={notice.isPersistent ? MAX_PERSISTENT_LINE_COUNT : undefined}
        actionTitle="OK"
        onAction={dismissNotice}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toast: { borderRadius: radii.button, boxShadow: `0 0 12px ${colors.scrim}` },
});
