import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { TapShield } from '../components/TapShield.js';
import { colors } from '../constants/theme.js';
import { useLanguage, usePlatform } from '../context/RuntimeContext.js';
import { useIsOnline, useSession, useSessionState } from '../context/SessionContext.js';
import { OfferSheet } from '../screens/ride/OfferSheet.js';
import { openAlertTarget } from './alertTargets.js';
import { followLanguage } from './followLanguage.js';
import { getSignedInMode, SCREENS_BY_MODE } from './modes.js';
import { useNoticeExpiry } from './useNoticeExpiry.js';

const Stack = createNativeStackNavigator();
const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.amber,
    background: colors.page,
    card: colors.sheet,
  },
};

function useScreenAwakeWhileOnline() {
  const { setScreenAwake } = usePlatform();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!isOnline) return undefined;
    setScreenAwake(true);
    return () => setScreenAwake(false);
  }, [isOnline, setScreenAwake]);
}

export function RootNavigator() {
  const { alerts } = usePlatform();
  const session = useSession();
  const signedInMode = useSessionState(getSignedInMode);
  const mode = session ? signedInMode : 'signedOut';
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const handleNavigation = useNoticeExpiry(mode);
  useScreenAwakeWhileOnline();
  // For the offer sheet, which is outside every screen.
  useLanguage();

  useEffect(() => {
    if (!session || !isReady) return undefined;
    return alerts.subscribeToPresses((alert) => openAlertTarget(navigationRef, session, alert));
  }, [alerts, isReady, navigationRef, session]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={NAVIGATION_THEME}
      documentTitle={{ enabled: false }}
      onReady={() => setIsReady(true)}
      onStateChange={handleNavigation}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {/* The key drops the previous mode's routes, including those that both modes have. */}
        <Stack.Group navigationKey={mode}>
          {Object.entries(SCREENS_BY_MODE[mode]).map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={followLanguage(component)} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
      <OfferSheet />
      <TapShield />
    </NavigationContainer>
  );
}
