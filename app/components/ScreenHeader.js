import { t } from '@flagfall/rules/i18n/translate.js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { sizes } from '../constants/theme.js';
import { IconButton } from './IconButton.js';
import { Row } from './Layout.js';
import { Text } from './Text.js';

export function BackButton(props) {
  const navigation = useNavigation();
  return (
    <IconButton icon="arrow-back" label={t('common.back')} onPress={navigation.goBack} {...props} />
  );
}

/** `isRoot` is for a tab, which has a larger title and no Back. `children` are trailing actions. */
export function ScreenHeader({ title, isRoot, children }) {
  return (
    <Row style={styles.header}>
      {!isRoot && <BackButton />}
      <Text role="heading" variant={isRoot ? 'title' : 'heading'} style={styles.title}>
        {title}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget },
  title: { flexGrow: 1 },
});
