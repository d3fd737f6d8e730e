import { t } from '@flagfall/rules/i18n/translate.js';
import { useMutation } from '@tanstack/react-query';
import { EmptyState } from '../components/EmptyState.js';
import { Spinner } from '../components/QueryState.js';
import { Screen } from '../components/Screen.js';
import { useSession, useSessionState } from '../context/SessionContext.js';
import { getErrorMessage } from '../format/errors.js';

/** Shown while a signed-in phone has no copy of the driver's state yet. */
export function LoadingScreen() {
  const retry = useMutation({ mutationFn: useSession().refreshState });
  const refreshError = useSessionState((state) => state.refreshError);
  return (
    <Screen>
      {refreshError && !retry.isPending ? (
        <EmptyState
          icon="cloud-offline-outline"
          title={t('components.loading.accountFailed')}
          message={getErrorMessage(refreshError)}
          actionTitle={t('common.retry')}
          onAction={retry.mutate}
        />
      ) : (
        <Spinner />
      )}
    </Screen>
  );
}
