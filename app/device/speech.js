import * as Speech from 'expo-speech';

const SPEECH_OPTIONS = {
  // Android passes this to Locale(language), which does not parse a region such as "en-GB".
  language: 'en',
  // iOS then lowers other audio for each sentence, and restores it afterwards.
  useApplicationAudioSession: false,
};

export const speech = {
  /** Speaks `text` after anything that is still being spoken. */
  speak: (text) => Speech.speak(text, SPEECH_OPTIONS),
  stop: () => Speech.stop(),
};
