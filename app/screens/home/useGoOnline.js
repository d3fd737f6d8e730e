import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { useLanguage, usePlatform } from '../../context/RuntimeContext.js';
import { useSession } from '../../context/SessionContext.js';
import { isLocationGranted, usePermission } from '../../hooks/usePermission.js';

/** Going online: explain why location is needed, ask for the permissions, then start the shift. */
export function useGoOnline() {
  const { shiftActions, events } = useSession();
  const { getPermission } = usePlatform().location;
  const location = usePermission('location');
  const alerts = usePermission('alerts');
  const language = useLanguage();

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

  // An error from before the reconnection no longer applies.
  useEffect(() => {
    if (!error) return undefined;
    events.on('connected', reset);
    return () => events.off('connected', reset);
  }, [error, events, reset]);

  // An error's message stays in the language of its request.
  useEffect(() => reset(), [language, reset]);

  return {
    error,
    isPending,
    explanation: { isOpen: outcome === 'needsExplanation', close: reset },
    isLocationRefused: outcome === 'locationRefused' && !isLocationGranted(location.permission),
    // iOS's prompt holds the explanation, and App Review rejects a dismissible one before it.
    beginGoingOnline: () => mutate({ isExplained: Platform.OS === 'ios' }),
    continueGoingOnline: () => mutate({ isExplained: true }),
  };
}
