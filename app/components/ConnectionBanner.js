import { t } from '@flagfall/rules/i18n/translate.js';
import { useIsDisconnected, useSessionState } from '../context/SessionContext.js';
import { useDelayedFlag } from '../hooks/useDelayedFlag.js';
import { Badge } from './Badge.js';
import { Banner } from './Banner.js';

// On a good connection an action syncs within this time, and the layout stays still.
const SYNC_NOTICE_DELAY_MS = 1500;

function describeDisconnection({ isMeterRunning, hasUnsentTrip }) {
  if (isMeterRunning) return t('components.connection.meterRunning');
  return hasUnsentTrip
    ? t('components.connection.tripSaved')
    : t('components.connection.reconnecting');
}

export function ConnectionBanner() {
  const isDisconnected = useIsDisconnected();
  const isMeterRunning = useSessionState((state) => state.trip?.status === 'in_progress');
  const hasUnsentTrip = useSessionState((state) => state.hasUnsentTrip);
  const isSyncing = useSessionState((state) => state.queuedActionCount > 0 && !state.pinState);
  const isSyncSlow = useDelayedFlag(isSyncing, SYNC_NOTICE_DELAY_MS);
  if (!isDisconnected) {
    return (
      isSyncSlow && (
        <Banner icon="sync" tone="neutral" message={t('components.connection.slowSync')} />
      )
    );
  }
  return (
    <Banner icon="cloud-offline" message={describeDisconnection({ isMeterRunning, hasUnsentTrip })}>
      {isSyncing && <Badge label={t('components.connection.syncing')} />}
    </Banner>
  );
}
