import Ionicons from '@expo/vector-icons/Ionicons';
import { Barlow_500Medium } from '@expo-google-fonts/barlow/500Medium';
import { Barlow_600SemiBold } from '@expo-google-fonts/barlow/600SemiBold';
import { Barlow_700Bold } from '@expo-google-fonts/barlow/700Bold';
import { t } from '@flagfall/rules/i18n/translate.js';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { EmptyState } from './components/EmptyState.js';
import { colors } from './constants/theme.js';
import { RuntimeContext, useRuntime, useRuntimeState } from './context/RuntimeContext.js';
import { SessionProvider } from './context/SessionContext.js';
import { RootNavigator } from './navigation/RootNavigator.js';
import { CrashScreen } from './screens/CrashScreen.js';

const FONTS = { Barlow_500Medium, Barlow_600SemiBold, Barlow_700Bold, ...Ionicons.font };

function AppContent({ onReady }) {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const isReady = useRuntimeState((state) => state.isReady);
  const { restoreSession } = useRuntime();
  const hasStartupFailed = useRuntimeState((state) => state.hasStartupFailed);
  const session = useRuntimeState((state) => state.session);
  const canRender = isReady && (areFontsLoaded || Boolean(fontError));

  useEffect(() => {
    if (canRender) onReady?.();
  }, [canRender, onReady]);

  if (!canRender) return null;
  if (hasStartupFailed) {
    return (
      <EmptyState
        icon="construct-outline"
        title={t('components.crash.startupTitle')}
        message={t('components.crash.startupMessage')}
        actionTitle={t('common.reopen')}
        onAction={restoreSession}
      />
    );
  }
  return (
    <SessionProvider key={session?.driverId} session={session}>
      <RootNavigator />
    </SessionProvider>
  );
}

/** Calls `onReady` once there is a screen to show, even if that is the crash screen. */
export function App({ runtime, onReady }) {
  function handleRenderError(error) {
    runtime.reportError(error, 'screen');
    onReady?.();
  }

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <SafeAreaProvider>
        <RuntimeContext value={runtime}>
          <ErrorBoundary FallbackComponent={CrashScreen} onError={handleRenderError}>
            <AppContent onReady={onReady} />
          </ErrorBoundary>
        </RuntimeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden', backgroundColor: colors.page },
});
