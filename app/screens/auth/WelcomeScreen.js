import { t } from '@flagfall/rules/i18n/translate.js';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { LanguageButton } from '../../components/LanguageButton.js';
import { Column, Row } from '../../components/Layout.js';
import { Logo } from '../../components/Logo.js';
import { Text } from '../../components/Text.js';
import { sizes } from '../../constants/theme.js';
import { useRuntimeState } from '../../context/RuntimeContext.js';
import { describeSignOut } from '../../format/signOuts.js';
import { CityIllustration } from './CityIllustration.js';

const MIN_HERO_WIDTH = 380;

export function WelcomeScreen({ navigation }) {
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const signOutReason = useRuntimeState((state) => state.signOutReason);
  return (
    <ScrollView bounces={false} contentContainerStyle={styles.page}>
      <Column gap={16} style={[styles.illustration, { paddingTop: insets.top + 20 }]}>
        <CityIllustration />
        <Row isSpread style={styles.header}>
          <Logo />
          <LanguageButton />
        </Row>
        {signOutReason && (
          <Banner icon="information-circle" message={describeSignOut(signOutReason)} />
        )}
      </Column>
      <Column gap={12} style={[styles.content, { paddingBottom: insets.bottom + 20 }]}>
        <Text role="heading" variant={width < MIN_HERO_WIDTH ? 'title' : 'hero'}>
          {t('auth.welcome.title')}
        </Text>
        <Text color="muted" style={styles.pitch}>
          {t('auth.welcome.pitch')}
        </Text>
        <Button title={t('auth.createAccount')} onPress={() => navigation.navigate('Register')} />
        <Button
          variant="outline"
          title={t('auth.signIn')}
          onPress={() => navigation.navigate('SignIn')}
        />
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  illustration: { flexGrow: 1, minHeight: 220, paddingHorizontal: sizes.pagePadding },
  header: { flexWrap: 'wrap' },
  content: { paddingHorizontal: sizes.pagePadding },
  pitch: { marginBottom: 10, fontSize: 17, lineHeight: 22 },
});
