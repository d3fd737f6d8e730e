/** The browser's languages, unless the address names one, as in `?lang=es`. */
export const localization = {
  listLanguageTags() {
    const languageTag = new URLSearchParams(window.location.search).get('lang');
    return languageTag ? [languageTag] : navigator.languages;
  },
};
