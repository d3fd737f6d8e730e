import { hide, preventAutoHideAsync } from 'expo-splash-screen';

// By default it hides at the first render, before the fonts and the stored session have loaded.
preventAutoHideAsync();

export function hideSplashScreen() {
  hide();
}
