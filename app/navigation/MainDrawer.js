import { t } from '@flagfall/rules/i18n/translate.js';
import { createDrawerNavigator } from '@react-navigation/drawer';
import { StyleSheet } from 'react-native';
import { colors } from '../constants/theme.js';
import { DrawerMenu } from './DrawerMenu.js';
import { followLanguage } from './followLanguage.js';
import { MainTabs } from './MainTabs.js';

const Drawer = createDrawerNavigator();

export function MainDrawer() {
  return (
    <Drawer.Navigator
      drawerContent={({ navigation }) => <DrawerMenu navigation={navigation} />}
      screenOptions={{
        headerShown: false,
        drawerPosition: 'right',
        drawerType: 'front',
        drawerStyle: styles.drawer,
        overlayColor: colors.scrim,
        overlayAccessibilityLabel: t('menu.close'),
        // An edge swipe would compete with panning the map.
        swipeEnabled: false,
      }}
    >
      <Drawer.Screen name="Tabs" component={followLanguage(MainTabs)} />
    </Drawer.Navigator>
  );
}

const styles = StyleSheet.create({
  drawer: { width: 290, backgroundColor: colors.sheet },
});
