import * as z from 'zod';

// Later releases must read this format; docs/trips.md describes it.
// An entry is stored under `outbox/<sequence>`, as one of:
//   {sequence, action: {type, tripId, body}, isPinRefused}
//   {sequence, tripId, pings, sentCount}
// Sent pings of the current trip stay stored, because they are also the meter's track.
//
// In memory, an action that carries a PIN may have a `pinState`:
//   'checking':   the driver awaits the server's response, and the meter has not started;
//   'refused':    the meter is running on a wrong PIN, and later actions are held;
//   'rechecking': the driver awaits the response to a retyped PIN.
// Nobody awaits a response after a restart, so only 'refused' is stored.

export const KEY_PREFIX = 'outbox/';

const sequence = z.int();
export const storedEntrySchema = z.union([
  z.object({ sequence, action: z.object({ type: z.string(), body: z.object({}) }) }),
  z.object({ sequence, pings: z.array(z.object({ recordedAt: z.string() })), sentCount: z.int() }),
]);

export function getKey(entry) {
  return KEY_PREFIX + entry.sequence;
}

export function toStoredEntry({ pinState, ...entry }) {
  return pinState === 'refused' ? { ...entry, isPinRefused: true } : entry;
}

export function parseStoredEntry({ isPinRefused, ...entry }) {
  return isPinRefused ? { ...entry, pinState: 'refused' } : entry;
}

export function hasUnsentPings(entry) {
  return Boolean(entry.pings) && entry.sentCount < entry.pings.length;
}
