import { MINUTE_MS } from '@flagfall/rules/time.js';
import { getPosition as getSunPosition } from 'suncalc';

// The apparent altitude of the sun's centre, in degrees, when its upper edge meets the horizon.
const SUNSET_ALTITUDE = -0.35;
const DEFAULT_SUNRISE_HOUR = 7;
const DEFAULT_SUNSET_HOUR = 19;

/** Without a `position`, it goes by the hour on the phone. */
export function isDaylight(position, timeMs) {
  const time = new Date(timeMs);
  if (position) return getSunPosition(time, position.lat, position.lng).altitude > SUNSET_ALTITUDE;
  return time.getHours() >= DEFAULT_SUNRISE_HOUR && time.getHours() < DEFAULT_SUNSET_HOUR;
}

/** Keeps the store's `isDaylight` true from sunrise to sunset where the car is. */
export function watchDaylight({ store, clock, events }) {
  function updateDaylight() {
    store.setState({ isDaylight: isDaylight(store.getState().position, clock.now()) });
  }

  store.subscribe((state) => Boolean(state.position), updateDaylight, { fireImmediately: true });
  const timer = setInterval(updateDaylight, MINUTE_MS);
  events.on('stopped', () => clearInterval(timer));
}
