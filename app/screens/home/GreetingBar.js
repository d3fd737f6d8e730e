import { t } from '@flagfall/rules/i18n/translate.js';
import { getFirstName } from '@flagfall/rules/names.js';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { DriverAvatar } from '../../components/Avatar.js';
import { IconButton } from '../../components/IconButton.js';
import { Column, Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { colors, radii } from '../../constants/theme.js';
import { useCity, useDriver, useSessionState } from '../../context/SessionContext.js';
import { useMapTheme } from '../../hooks/useMapTheme.js';

export function GreetingBar() {
  const navigation = useNavigation();
  const driver = useDriver();
  const city = useCity();
  const unreadCount = useSessionState((state) => state.unreadNotificationCount);
  const isOnDayMap = useMapTheme() === 'day';
  return (
    <Row gap={10} style={isOnDayMap && styles.pill}>
      <Touchable aria-label={t('home.profile')} onPress={() => navigation.navigate('Profile')}>
        <DriverAvatar />
      </Touchable>
      <Column isFlexible>
        <Text role="heading" variant="subheading" numberOfLines={1}>
          {t('home.greeting', { name: getFirstName(driver.fullName) })}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {city.name}
        </Text>
      </Column>
      <IconButton
        icon="notifications-outline"
        label={t('menu.notifications')}
        count={unreadCount}
        onPress={() => navigation.navigate('Inbox')}
      />
      <IconButton icon="menu" label={t('home.menu')} onPress={navigation.openDrawer} />
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    marginHorizontal: -6,
    padding: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.page,
  },
});
