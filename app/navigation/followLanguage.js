import { useLanguage } from '../context/RuntimeContext.js';

const wrappersByScreen = new Map();

/**
 * Returns `Screen` wrapped so that it renders again, with its state intact, when the language
 * changes. React Navigation memoises screens, so rendering their navigator does not reach them.
 */
export function followLanguage(Screen) {
  if (!wrappersByScreen.has(Screen)) {
    wrappersByScreen.set(Screen, function LocalizedScreen(props) {
      useLanguage();
      return <Screen {...props} />;
    });
  }
  return wrappersByScreen.get(Screen);
}
