import { matchLanguage } from '@flagfall/rules/i18n/languages.js';
import { getLanguage, setLanguage } from '@flagfall/rules/i18n/translate.js';

// The choice belongs to the phone, not to a session, so it outlives a sign-out.
const LANGUAGE_KEY = 'language';

/** Keeps `language` in the runtime's store: the driver's choice, or else the phone's language. */
export function createLanguageSetting({ platform, storage, store }) {
  function applyLanguage(language) {
    setLanguage(language);
    // A notice is stored as text, in the previous language.
    store.setState({ language: getLanguage(), notice: null });
  }

  // The server writes pushes, mail and SMS in it. A failed upload is repeated after the next refresh.
  function uploadLanguage(session) {
    return session.api.patch('/me', { language: store.getState().language }).catch(() => {});
  }

  applyLanguage(matchLanguage(platform.localization.listLanguageTags()));

  return {
    async restoreLanguage() {
      const chosenLanguage = await storage.readValue(LANGUAGE_KEY);
      if (chosenLanguage) applyLanguage(chosenLanguage);
    },

    async chooseLanguage(language) {
      applyLanguage(language);
      await storage.cacheValue(LANGUAGE_KEY, language);
      const { session } = store.getState();
      if (!session) return;
      await uploadLanguage(session);
      // Texts that the server has written, such as the inbox, are fetched again.
      session.events.emit('dataChanged');
    },

    async reconcileLanguage(session) {
      const { driver } = session.store.getState();
      if (driver.language !== store.getState().language) await uploadLanguage(session);
    },
  };
}
