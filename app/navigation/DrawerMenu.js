import { t } from '@flagfall/rules/i18n/translate.js';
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
  { route: 'Profile', icon: 'person-outline', getTitle: () => t('menu.profile') },
  { route: 'Inbox', icon: 'notifications-outline', getTitle: () => t('menu.notifications') },
  { route: 'Documents', icon: 'document-text-outline', getTitle: () => t('menu.documents') },
  { route: 'Payouts', icon: 'card-outline', getTitle: () => t('menu.payouts') },
  { route: 'Readiness', icon: 'pulse-outline', getTitle: () => t('menu.readiness') },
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
          <IconButton icon="close" label={t('menu.close')} onPress={navigation.closeDrawer} />
        </Row>
        <DriverIdentity avatarSize={56} />
        <RowGroup>
          {DESTINATIONS.map(({ route, icon, getTitle }) => (
            <GroupRow key={route} icon={icon} title={getTitle()} onPress={() => openRoute(route)} />
          ))}
          {supportPhone && (
            <GroupRow
              icon="headset-outline"
              title={t('common.callSupport')}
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
