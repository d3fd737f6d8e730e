import { hasDropOff } from '@flagfall/rules/destinations.js';
import { getDropOff } from '@flagfall/rules/geo.js';
import { driveCarTo } from './simulatedDevice.js';

/** Drives the car off when a trip starts without signal, which the dispatch stand-in cannot see. */
export function followUnsyncedStarts({ store }) {
  store.subscribe(
    ({ trip, queuedActionCount }) =>
      trip?.status === 'in_progress' && hasDropOff(trip) && queuedActionCount > 0,
    (isUnsynced) => isUnsynced && driveCarTo(getDropOff(store.getState().trip)),
  );
}
