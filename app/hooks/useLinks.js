import { useRuntime } from '../context/RuntimeContext.js';

/** Opens other apps, and tells the driver when the phone has none for the job. */
export function useLinks() {
  const { platform, showNotice } = useRuntime();
  const { callNumber, openNavigation, openWebPage, shareText } = platform.links;
  return {
    callNumber: (phone) => callNumber(phone).catch(() => showNotice(`We couldn’t call ${phone}.`)),
    /** Resolves to true if the maps app has opened. */
    openNavigation: (mapsAppId, destination) =>
      openNavigation(mapsAppId, destination).then(
        () => true,
        () => showNotice('We couldn’t open a maps app.'),
      ),
    openWebPage: (url) => openWebPage(url).catch(() => showNotice(`We couldn’t open ${url}.`)),
    shareText: (text) => shareText(text).catch(() => showNotice('We couldn’t open sharing.')),
  };
}
