import { isTripEnded } from '@flagfall/rules/stages.js';
import { useSessionState } from '../context/SessionContext.js';
import { projectQueuedActions } from '../sync/projection.js';

const getEmptyTrack = () => [];

/** Returns a fetched `trip` with the queued actions applied, if it has ended and so needs no track. */
export function useProjectedTrip(trip) {
  const queuedActions = useSessionState((state) => state.queuedActions);
  if (!isTripEnded(trip)) return trip;
  return projectQueuedActions({ trip, shift: null }, queuedActions, getEmptyTrack).trip;
}
