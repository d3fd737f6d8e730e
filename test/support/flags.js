import { getDispatchView } from './trips.js';

/** Resolves to the reasons of the trip's flags, in alphabetical order. */
export async function listFlagReasons(server, trip) {
  return (await getDispatchView(server, trip)).flags.map((flag) => flag.reason).sort();
}
