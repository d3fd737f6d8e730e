import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, sizes } from '../constants/theme.js';
import { Column } from './Layout.js';

export const panelSurfaceStyle = {
  backgroundColor: colors.sheet,
  borderTopLeftRadius: radii.sheet,
  borderTopRightRadius: radii.sheet,
  borderColor: colors.amber,
  borderTopWidth: 1,
};

/** The amber-edged sheet at the foot of a screen. `children` scroll, and `footer` stays in view. */
export function Panel({ footer, isInTabs, children, ...props }) {
  const insets = useSafeAreaInsets();
  const paddingBottom = isInTabs ? 16 : Math.max(insets.bottom, 16);
  return (
    <Column gap={12} style={[styles.panel, { paddingBottom }]} {...props}>
      <ScrollView
        bounces={false}
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
        style={styles.scroll}
      >
        {children}
      </ScrollView>
      {footer && (
        <Column gap={8} style={styles.footer}>
          {footer}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  panel: { ...panelSurfaceStyle, flexShrink: 1, paddingTop: 20 },
  scroll: { flexGrow: 0 },
  content: { gap: 14, paddingHorizontal: sizes.pagePadding },
  footer: { paddingHorizontal: sizes.pagePadding },
});
