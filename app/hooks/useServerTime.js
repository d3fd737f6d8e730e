import { toEpochMs } from '@flagfall/rules/time.js';
import { useCallback, useSyncExternalStore } from 'react';
import { useSession } from '../context/SessionContext.js';

/** Returns `select(serverTimeMs)`, polled every `intervalMs`. Re-renders only when it changes. */
export function useServerTimeValue(select, intervalMs = 250) {
  const { clock } = useSession();
  const subscribe = useCallback(
    (onTick) => {
      const timer = setInterval(onTick, intervalMs);
      return () => clearInterval(timer);
    },
    [intervalMs],
  );
  return useSyncExternalStore(subscribe, () => select(clock.now()));
}

/** Returns the whole seconds left until `deadline`, and 0 after it. */
export function useSecondsUntil(deadline) {
  return useServerTimeValue((nowMs) =>
    Math.max(0, Math.ceil((toEpochMs(deadline) - nowMs) / 1000)),
  );
}

/** Returns true until `deadline`, and false if it is null. */
export function useIsBefore(deadline) {
  return useServerTimeValue((nowMs) => Boolean(deadline) && nowMs < toEpochMs(deadline));
}
