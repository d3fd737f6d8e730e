import { t } from '@flagfall/rules/i18n/translate.js';
import { useRuntime } from '../context/RuntimeContext.js';

/** Opens other apps, and tells the driver when the phone has none for the job. */
export function useLinks() {
  const { platform, showNotice } = useRuntime();
  const { callNumber, openNavigation, openWebPage, shareText } = platform.links;
  return {
    callNumber: (phone) =>
      callNumber(phone).catch(() => showNotice(t('components.links.callFailed', { phone }))),
    /** Resolves to true if the maps app has opened. */
    openNavigation: (mapsAppId, destination) =>
      openNavigation(mapsAppId, destination).then(
        () => true,
        () => showNotice(t('components.links.mapsFailed')),
      ),
    openWebPage: (url) =>
      openWebPage(url).catch(() => showNotice(t('components.links.pageFailed', { url }))),
    shareText: (text) =>
      shareText(text).catch(() => showNotice(t('components.links.sharingFailed'))),
  };
}
