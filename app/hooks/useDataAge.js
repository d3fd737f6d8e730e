import { t } from '@flagfall/rules/i18n/translate.js';
import { useCity, useIsDisconnected, useSession } from '../context/SessionContext.js';
import { formatClockTime, formatShortDate, toLocalDate } from '../format/dates.js';
import { useDelayedFlag } from './useDelayedFlag.js';
import { useToday } from './useToday.js';

// On a good connection a query is fetched again within this time, and the layout stays still.
const SLOW_FETCH_MS = 1500;

/** Returns "Updated at 14:05" while the data of `query` cannot be refreshed, and otherwise null. */
export function useDataAge({ dataUpdatedAt, isRefetching, isRefetchError }) {
  const { clock, platform } = useSession();
  const city = useCity();
  const today = useToday();
  const isDisconnected = useIsDisconnected();
  const isFetchSlow = useDelayedFlag(isRefetching, SLOW_FETCH_MS);
  if (!dataUpdatedAt || !(isDisconnected || isFetchSlow || isRefetchError)) return null;

  // react-query stamps data with the phone's clock, which may be wrong.
  const updatedAtMs = clock.now() - (platform.deviceClock.getWallMs() - dataUpdatedAt);
  const date = toLocalDate(updatedAtMs, city);
  const time = formatClockTime(updatedAtMs, city);
  return date === today
    ? t('components.loading.updatedToday', { time })
    : t('components.loading.updatedOnDate', { date: formatShortDate(date, today), time });
}
