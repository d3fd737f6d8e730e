import { getLanguage } from '@flagfall/rules/i18n/translate.js';

/** Speaks through the browser, and keeps the last sentence in `data-spoken` on the root element. */
export const speech = {
  speak(text) {
    document.documentElement.dataset.spoken = text;
    speechSynthesis.speak(
      Object.assign(new SpeechSynthesisUtterance(text), { lang: getLanguage() }),
    );
  },
  stop: () => speechSynthesis.cancel(),
};
