import { useState } from 'react';

/** A stationary receiver reports no heading, so the previous one is kept. */
export function useLastKnownHeading(heading) {
  const [lastHeading, setLastHeading] = useState(heading ?? 0);
  const knownHeading = heading ?? lastHeading;
  if (knownHeading !== lastHeading) setLastHeading(knownHeading);
  return knownHeading;
}
