import { SECOND_MS } from '@flagfall/rules/time.js';
import { useCity } from '../context/SessionContext.js';
import { toLocalDate } from '../format/dates.js';
import { useServerTimeValue } from './useServerTime.js';

/** Returns the current date in the driver's city, as YYYY-MM-DD. */
export function useToday() {
  const city = useCity();
  return useServerTimeValue((nowMs) => toLocalDate(nowMs, city), 10 * SECOND_MS);
}
