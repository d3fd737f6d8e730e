import { useEffect, useState } from 'react';

const GUARD_DURATION_MS = 700;

/**
 * Returns true for a moment after a control with `label` appears, while a tap is probably meant for
 * what was there before. A null `label` turns the guard off.
 */
export function useTapGuard(label) {
  const [settledLabel, setSettledLabel] = useState(null);
  useEffect(() => {
    if (label === null) return undefined;
    const timer = setTimeout(() => setSettledLabel(label), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [label]);
  return label !== null && label !== settledLabel;
}
