import { watchDaylight } from './daylight.js';
import { getCurrentLeg } from './legs.js';
import { loadRouteCache } from './routeCache.js';
import { startRouteFollower } from './routeFollower.js';
import { startVoice } from './voice.js';

const SETTINGS_KEY = 'navigationSettings';

/** Starts turn-by-turn guidance and the voice, with the settings that this phone remembers. */
export async function loadGuidance(environment) {
  const { store, storage } = environment;
  const mergeSettings = (changes) => ({ ...store.getState().navigationSettings, ...changes });
  const setNavigatingElsewhere = (isNavigatingElsewhere) =>
    store.setState({ isNavigatingElsewhere });

  store.setState({ navigationSettings: mergeSettings(await storage.readValue(SETTINGS_KEY)) });
  // Another app guides only as far as the stop that it was given.
  store.subscribe(
    ({ trip }) => getCurrentLeg(trip)?.key ?? trip?.status,
    () => setNavigatingElsewhere(false),
  );
  // The voice subscribes first, so that it cuts off an accepted offer before the first turn is due.
  startVoice(environment);
  startRouteFollower(environment, { routeCache: await loadRouteCache(environment) });
  watchDaylight(environment);

  return {
    setNavigatingElsewhere,

    updateSettings(changes) {
      const navigationSettings = mergeSettings(changes);
      store.setState({ navigationSettings });
      return storage.cacheValue(SETTINGS_KEY, navigationSettings);
    },
  };
}
