/** Speaks through the browser, and keeps the last sentence in `data-spoken` on the root element. */
export const speech = {
  speak(text) {
    document.documentElement.dataset.spoken = text;
    speechSynthesis.speak(Object.assign(new SpeechSynthesisUtterance(text), { lang: 'en' }));
  },
  stop: () => speechSynthesis.cancel(),
};
