import { getFirstName } from '@flagfall/rules/contacts.js';
import { useNavigation } from '@react-navigation/native';
import { DriverAvatar } from '../../components/Avatar.js';
import { IconButton } from '../../components/IconButton.js';
import { Column, Row } from '../../components/Layout.js';
import { Text } from '../../components/Text.js';
import { Touchable } from '../../components/Touchable.js';
import { useCity, useDriver, useSessionState } from '../../context/SessionContext.js';

export function GreetingBar() {
  const navigation = useNavigation();
  const driver = useDriver();
  const city = useCity();
  const unreadCount = useSessionState((state) => state.unreadNotificationCount);
  return (
    <Row gap={10}>
      <Touchable aria-label="Profile" onPress={() => navigation.navigate('Profile')}>
        <DriverAvatar />
      </Touchable>
      <Column isFlexible>
        <Text role="heading" variant="subheading" numberOfLines={1}>
          Hello, {getFirstName(driver.fullName)}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {city.name}
        </Text>
      </Column>
      <IconButton
        icon="notifications-outline"
        label="Notifications"
        count={unreadCount}
        onPress={() => navigation.navigate('Inbox')}
      />
      <IconButton icon="menu" label="Menu" onPress={navigation.openDrawer} />
    </Row>
  );
}
