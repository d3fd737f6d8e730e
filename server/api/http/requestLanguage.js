import { DEFAULT_LANGUAGE, matchLanguage } from '@flagfall/rules/i18n/languages.js';

/** Follows Accept-Language, except on dispatch's routes, where a browser would add it unasked. */
export function getRequestLanguage(request) {
  if (request.originalUrl.startsWith('/dispatch/')) return DEFAULT_LANGUAGE;
  return matchLanguage(request.acceptsLanguages());
}
