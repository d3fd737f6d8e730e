import { AppState, Platform } from 'react-native';

export const appState = {
  isActive: () => AppState.currentState === 'active',

  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },

  /** Also reports a return from Android's quick settings, behind which the app stays active. */
  subscribeToFocus(listener) {
    if (Platform.OS !== 'android') return appState.subscribe((isActive) => isActive && listener());
    const subscription = AppState.addEventListener('focus', listener);
    return () => subscription.remove();
  },
};
