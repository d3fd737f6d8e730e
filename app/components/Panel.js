import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, sizes } from '../constants/theme.js';
import { useIsShort } from '../hooks/useIsShort.js';
import { Column } from './Layout.js';

const REGULAR_SPACING = { paddingTop: 20, gap: 14 };
const COMPACT_SPACING = { paddingTop: 14, gap: 10 };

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
  const { paddingTop, gap } = useIsShort() ? COMPACT_SPACING : REGULAR_SPACING;
  return (
    <Column gap={12} style={[styles.panel, { paddingTop, paddingBottom }]} {...props}>
      <ScrollView
        bounces={false}
        contentContainerStyle={[styles.content, { gap }]}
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
  panel: { ...panelSurfaceStyle, flexShrink: 1 },
  scroll: { flexGrow: 0 },
  content: { paddingHorizontal: sizes.pagePadding },
  footer: { paddingHorizontal: sizes.pagePadding },
});
