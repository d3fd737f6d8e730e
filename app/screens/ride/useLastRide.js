import { useSession, useSessionState } from '../../context/SessionContext.js';

export function useLastRide() {
  const { shiftActions, showNotice } = useSession();
  const isLastRide = useSessionState((state) => Boolean(state.shift?.isLastRide));

  function toggleLastRide() {
    shiftActions.setLastRide(!isLastRide);
    showNotice(
      isLastRide ? 'You’ll stay online after this trip.' : 'You’ll go offline after this trip.',
      'good',
    );
  }

  return { isLastRide, toggleLastRide };
}
