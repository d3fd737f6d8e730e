import { useMutation } from '@tanstack/react-query';
import { usePlatform } from '../../context/RuntimeContext.js';
import { useSession } from '../../context/SessionContext.js';
import { isLocationGranted, usePermission } from '../../hooks/usePermission.js';

/** Going online: explain why location is needed, ask for the permissions, then start the shift. */
export function useGoOnline() {
  const { shiftActions } = useSession();
  const { getPermission } = usePlatform().location;
  const location = usePermission('location');
  const alerts = usePermission('alerts');

  async function attemptGoingOnline({ isExplained }) {
    if (!isLocationGranted(await getPermission())) {
      if (!isExplained) return 'needsExplanation';
      if (!isLocationGranted(await location.requestPermission())) return 'locationRefused';
    }
    // The system shows no prompt once the driver has decided.
    await alerts.requestPermission();
    await shiftActions.goOnline();
    return 'online';
  }

  const {
    data: outcome,
    error,
    isPending,
    mutate,
    reset,
  } = useMutation({ mutationFn: attemptGoingOnline });
  return {
    error,
    isPending,
    explanation: { isOpen: outcome === 'needsExplanation', close: reset },
    isLocationRefused: outcome === 'locationRefused' && !isLocationGranted(location.permission),
    beginGoingOnline: () => mutate({ isExplained: false }),
    continueGoingOnline: () => mutate({ isExplained: true }),
  };
}
