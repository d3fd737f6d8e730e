import { t } from '@flagfall/rules/i18n/translate.js';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/Icon.js';
import { colors, fonts } from '../constants/theme.js';
import { EarningsScreen } from '../screens/earnings/EarningsScreen.js';
import { HistoryScreen } from '../screens/history/HistoryScreen.js';
import { HomeScreen } from '../screens/home/HomeScreen.js';
import { PerformanceScreen } from '../screens/performance/PerformanceScreen.js';
import { followLanguage } from './followLanguage.js';

const Tabs = createBottomTabNavigator();
// Labels clip at the default height.
const TAB_BAR_HEIGHT = 64;

const TABS = [
  { route: 'Home', getTitle: () => t('menu.tabs.home'), icon: 'home', component: HomeScreen },
  {
    route: 'Earnings',
    getTitle: () => t('menu.tabs.earnings'),
    icon: 'wallet',
    component: EarningsScreen,
  },
  {
    route: 'History',
    getTitle: () => t('menu.tabs.history'),
    icon: 'time',
    component: HistoryScreen,
  },
  {
    route: 'Performance',
    getTitle: () => t('menu.tabs.performance'),
    icon: 'stats-chart',
    component: PerformanceScreen,
  },
];

export function MainTabs() {
  const insets = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.amber,
        tabBarInactiveTintColor: colors.text,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarStyle: [styles.bar, { height: TAB_BAR_HEIGHT + insets.bottom }],
      }}
    >
      {TABS.map(({ route, getTitle, icon, component }) => (
        <Tabs.Screen
          key={route}
          name={route}
          component={followLanguage(component)}
          options={{
            title: getTitle(),
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={24}
                color={focused ? 'amber' : 'text'}
              />
            ),
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { paddingTop: 4, borderTopWidth: 0, backgroundColor: colors.tabBar },
  label: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
});
