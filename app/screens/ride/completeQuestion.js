import { hasDropOff } from '@flagfall/rules/destinations.js';
import { isAtDropOff, needsDropOffAnswer } from '@flagfall/rules/meter.js';
import { parseAccurateFixes } from '@flagfall/rules/pings.js';

/** Returns what Complete must ask first, or null at the end of an ordinary ride. */
export function findCompleteQuestion({ store, clock, tracking }) {
  const { trip, track, overdueDropOffAt } = store.getState();
  if (!hasDropOff(trip)) return null;
  if (overdueDropOffAt) return 'endTime';
  if (needsDropOffAnswer(trip, track, clock.now())) return 'dropOff';
  // Without a good fix now, GPS was lost at the drop-off or only just, so the last one decides.
  const position = tracking.getGoodPosition() ?? parseAccurateFixes(track).at(-1);
  return position && isAtDropOff(trip, position) ? null : 'earlyEnd';
}
