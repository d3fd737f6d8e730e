import { formatDecimal } from '@flagfall/rules/i18n/formats.js';
import { t } from '@flagfall/rules/i18n/translate.js';
import { MINUTE_MS } from '@flagfall/rules/time.js';

export const NO_DATA = '—';

export function formatDistance(distanceKm) {
  const distanceM = Math.round(distanceKm * 1000);
  return distanceM < 1000 ? `${distanceM} m` : `${formatDecimal(distanceKm, 1)} km`;
}

export function formatMinutes(minutes) {
  if (minutes < 60) return `${minutes} min`;
  const hours = `${Math.floor(minutes / 60)} h`;
  return minutes % 60 === 0 ? hours : `${hours} ${minutes % 60} min`;
}

export function formatDuration(durationMs) {
  return formatMinutes(Math.max(0, Math.floor(durationMs / MINUTE_MS)));
}

/** Formats seconds as "1:24". */
export function formatTimer(totalSeconds) {
  const seconds = Math.max(0, Math.floor(totalSeconds));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function formatRoute({ distanceKm, durationMin, isApproximate }) {
  const summary = `${formatDistance(distanceKm)} · ${formatMinutes(durationMin)}`;
  return isApproximate ? t('common.approximateRoute', { summary }) : summary;
}

/** Rounds to a whole percentage, but shows 0% and 100% only when they are exact. */
export function formatPercent(ratio) {
  if (ratio === null) return NO_DATA;
  const percent = Math.round(ratio * 100);
  return `${Number.isInteger(ratio) ? percent : Math.min(99, Math.max(1, percent))}%`;
}

export function formatFileSize(sizeBytes) {
  const sizeKb = Math.max(1, Math.round(sizeBytes / 1024));
  return sizeKb < 1000 ? `${sizeKb} KB` : `${formatDecimal(sizeKb / 1024, 1)} MB`;
}

/** Formats a duration for a narrow tile, as "38 h 20". */
export function formatShortDuration(durationMs) {
  const minutes = Math.floor(durationMs / MINUTE_MS);
  if (minutes < 60 || minutes % 60 === 0) return formatMinutes(minutes);
  return `${Math.floor(minutes / 60)} h ${String(minutes % 60).padStart(2, '0')}`;
}
