import { getLanguage } from '@flagfall/rules/i18n/translate.js';
import * as Speech from 'expo-speech';

export const speech = {
  /** Speaks `text` after anything that is still being spoken. */
  speak(text) {
    Speech.speak(text, {
      // Android passes this to Locale(language), which does not parse a region such as "pt-BR".
      language: getLanguage(),
      // iOS then lowers other audio for each sentence, and restores it afterwards.
      useApplicationAudioSession: false,
    });
  },
  stop: () => Speech.stop(),
};
