import { useIsDisconnected, useSessionState } from '../context/SessionContext.js';
import { useDelayedFlag } from '../hooks/useDelayedFlag.js';
import { Badge } from './Badge.js';
import { Banner } from './Banner.js';

// On a good connection an action syncs within this time, and the layout stays still.
const SYNC_NOTICE_DELAY_MS = 1500;

function getAdvice({ isMeterRunning, hasUnsentTrip }) {
  if (isMeterRunning) return 'The meter keeps running.';
  return hasUnsentTrip ? 'Your trip is saved.' : 'Reconnecting…';
}

export function ConnectionBanner() {
  const isDisconnected = useIsDisconnected();
  const isMeterRunning = useSessionState((state) => state.trip?.status === 'in_progress');
  const hasUnsentTrip = useSessionState((state) => state.hasUnsentTrip);
  const isSyncing = useSessionState((state) => state.queuedActionCount > 0 && !state.pinState);
  const isSyncSlow = useDelayedFlag(isSyncing, SYNC_NOTICE_DELAY_MS);
  if (!isDisconnected) {
    return (
      isSyncSlow && <Banner icon="sync" tone="neutral" message="Syncing. Saved on this phone." />
    );
  }
  return (
    <Banner
      icon="cloud-offline"
      message={`No connection. ${getAdvice({ isMeterRunning, hasUnsentTrip })}`}
    >
      {isSyncing && <Badge label="Syncing" />}
    </Banner>
  );
}
