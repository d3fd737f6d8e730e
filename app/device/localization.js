// Hermes has no Intl.PluralRules, and without it i18next uses English plurals for every language.
import 'intl-pluralrules';
import { getLocales } from 'expo-localization';

export const localization = {
  /** Returns the phone's languages in order of preference, as tags such as "es-UY". */
  listLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
};
