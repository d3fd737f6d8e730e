import { useEffect, useRef } from 'react';
import { useRuntime, useRuntimeState } from '../context/RuntimeContext.js';

const DISPLAY_DURATIONS_MS = { good: 3000, neutral: 5000, warning: 6000 };

/** Times each notice across screens, and returns the navigation container's `onStateChange`. */
export function useNoticeExpiry(mode) {
  const { dismissNotice } = useRuntime();
  const notice = useRuntimeState((state) => state.notice);
  const previousModeRef = useRef(mode);

  useEffect(() => {
    if (!notice || notice.isPersistent) return undefined;
    const timer = setTimeout(dismissNotice, DISPLAY_DURATIONS_MS[notice.tone]);
    return () => clearTimeout(timer);
  }, [notice, dismissNotice]);

  // A warning is about the screen that the driver has left, unless it explains a change of mode.
  return function dismissWarning() {
    if (notice?.tone === 'warning' && mode === previousModeRef.current) dismissNotice();
    previousModeRef.current = mode;
  };
}
