import { t } from '@flagfall/rules/i18n/translate.js';
import { useSession, useSessionState } from '../../context/SessionContext.js';

export function useLastRide() {
  const { shiftActions, showNotice } = useSession();
  const isLastRide = useSessionState((state) => Boolean(state.shift?.isLastRide));

  function toggleLastRide() {
    shiftActions.setLastRide(!isLastRide);
    showNotice(isLastRide ? t('alerts.lastRide.disabled') : t('alerts.lastRide.enabled'), 'good');
  }

  return { isLastRide, toggleLastRide };
}
