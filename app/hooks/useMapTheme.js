import { useSessionState } from '../context/SessionContext.js';

/** Returns 'day' or 'night', by the sun unless the driver has chosen one. */
export function useMapTheme() {
  return useSessionState(({ navigationSettings: { mapTheme }, isDaylight }) => {
    if (mapTheme !== 'auto') return mapTheme;
    return isDaylight ? 'day' : 'night';
  });
}
