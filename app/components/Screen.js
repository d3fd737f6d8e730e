import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes } from '../constants/theme.js';
import { useRefreshControl } from '../hooks/useRefreshControl.js';
import { ConnectionBanner } from './ConnectionBanner.js';
import { Column } from './Layout.js';
import { NoticeToast } from './NoticeToast.js';

/** A page with a fixed `header` and `footer`. Pass `isScrollable={false}` when it holds a list. */
export function Screen({ header, footer, onRefresh, isScrollable = true, isInTabs, children }) {
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const insetStyle = { paddingTop: insets.top + 8, paddingBottom: isInTabs ? 0 : insets.bottom };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <Column isFlexible style={insetStyle}>
        <Column gap={10} style={styles.header}>
          <ConnectionBanner />
          {header}
        </Column>
        <Column isFlexible>
          {isScrollable ? (
            <ScrollView
              tabIndex={0}
              contentContainerStyle={styles.content}
              keyboardShouldPersistTaps="handled"
              refreshControl={refreshControl}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          <NoticeToast style={styles.toast} />
        </Column>
        {footer && (
          <Column gap={8} style={styles.footer}>
            {footer}
          </Column>
        )}
      </Column>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  header: { paddingHorizontal: sizes.pagePadding, paddingBottom: 12 },
  content: { flexGrow: 1, gap: 14, paddingHorizontal: sizes.pagePadding, paddingBottom: 20 },
  toast: { position: 'absolute', left: 12, right: 12, bottom: 8 },
  footer: { paddingHorizontal: sizes.pagePadding, paddingTop: 8, paddingBottom: 12 },
});
