import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, Row } from '../../components/Layout.js';
import { Logo } from '../../components/Logo.js';
import { BackButton } from '../../components/ScreenHeader.js';
import { Text } from '../../components/Text.js';
import { colors, radii } from '../../constants/theme.js';

const CARD_OVERLAP = 32;

function LogoBanner() {
  return (
    <>
      <Row>
        <BackButton background="shade" />
      </Row>
      <Column isCentered>
        <Logo size={40} />
      </Column>
    </>
  );
}

/** A navy banner under a rounded black card. Without `banner`, it shows the logo and centres the title. */
export function AuthShell({ banner, title, subtitle, footer, children }) {
  const insets = useSafeAreaInsets();
  const align = banner ? 'left' : 'center';
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.page, { paddingTop: insets.top }]}>
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scroll}
        contentContainerStyle={styles.content}
      >
        <Column gap={12} style={styles.banner}>
          {banner ?? <LogoBanner />}
        </Column>
        <Column gap={14} style={[styles.card, { paddingBottom: insets.bottom + 16 }]}>
          <Column gap={4}>
            <Text role="heading" variant="title" align={align}>
              {title}
            </Text>
            <Text color="muted" align={align}>
              {subtitle}
            </Text>
          </Column>
          {children}
          <Column gap={8} style={styles.footer}>
            {footer}
          </Column>
        </Column>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.banner },
  scroll: { backgroundColor: colors.page },
  content: { flexGrow: 1 },
  banner: {
    padding: 20,
    paddingTop: 12,
    paddingBottom: CARD_OVERLAP + 28,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    backgroundColor: colors.banner,
  },
  card: {
    flexGrow: 1,
    marginTop: -CARD_OVERLAP,
    marginHorizontal: 8,
    paddingHorizontal: 16,
    paddingTop: 24,
    borderTopLeftRadius: 36,
    borderTopRightRadius: 36,
    backgroundColor: colors.page,
  },
  footer: { marginTop: 'auto' },
});
