import { DrawerContentScrollView, useDrawerStatus } from '@react-navigation/drawer';
import { StyleSheet } from 'react-native';
import { DriverIdentity } from '../components/DriverIdentity.js';
import { IconButton } from '../components/IconButton.js';
import { Column, Row } from '../components/Layout.js';
import { Logo } from '../components/Logo.js';
import { GroupRow, RowGroup } from '../components/RowGroup.js';
import { useCity } from '../context/SessionContext.js';
import { useLinks } from '../hooks/useLinks.js';

const DESTINATIONS = [
  { route: 'Profile', icon: 'person-outline', title: 'Profile and settings' },
  { route: 'Inbox', icon: 'notifications-outline', title: 'Notifications' },
  { route: 'Documents', icon: 'document-text-outline', title: 'Documents' },
  { route: 'Payouts', icon: 'card-outline', title: 'Payouts' },
  { route: 'Readiness', icon: 'pulse-outline', title: 'Ready to drive?' },
];

export function DrawerMenu({ navigation }) {
  const { supportPhone } = useCity();
  const links = useLinks();
  // A closed drawer stays mounted off screen, where its controls could still take the focus.
  if (useDrawerStatus() === 'closed') return null;

  function openRoute(route) {
    navigation.closeDrawer();
    navigation.navigate(route);
  }

  return (
    <DrawerContentScrollView>
      <Column gap={20} style={styles.content}>
        <Row isSpread>
          <Logo size={30} />
          <IconButton icon="close" label="Close the menu" onPress={navigation.closeDrawer} />
        </Row>
        <DriverIdentity avatarSize={56} />
        <RowGroup>
          {DESTINATIONS.map(({ route, ...row }) => (
            <GroupRow key={route} {...row} onPress={() => openRoute(route)} />
          ))}
          {supportPhone && (
            <GroupRow
              icon="headset-outline"
              title="Call support"
              onPress={() => links.callNumber(supportPhone)}
            />
          )}
        </RowGroup>
      </Column>
    </DrawerContentScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 4 },
});
