import { EmptyState } from '../components/EmptyState.js';
import { Spinner } from '../components/QueryState.js';
import { Screen } from '../components/Screen.js';
import { useSession } from '../context/SessionContext.js';
import { useDelayedFlag } from '../hooks/useDelayedFlag.js';
import { REQUEST_TIMEOUT_MS } from '../services/apiClient.js';

/** Shown while a signed-in phone has no copy of the driver's state yet. */
export function LoadingScreen() {
  const { refreshState } = useSession();
  const isOverdue = useDelayedFlag(true, REQUEST_TIMEOUT_MS);
  return (
    <Screen>
      {isOverdue ? (
        <EmptyState
          icon="cloud-offline-outline"
          title="We couldn’t load your account"
          message="Check your signal. We’ll keep trying."
          actionTitle="Retry"
          onAction={refreshState}
        />
      ) : (
        <Spinner />
      )}
    </Screen>
  );
}
