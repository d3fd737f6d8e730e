import { isContactConfirmed, isDriverRestricted } from '@flagfall/rules/drivers.js';
import { useDriver, useSessionState } from '../context/SessionContext.js';

/** `codeChannels` are those on which the driver could be sent a confirmation code. */
export function useContactStatus() {
  const driver = useDriver();
  const isSmsEnabled = useSessionState((state) => state.isSmsEnabled);
  const networkChannels = isSmsEnabled ? ['email', 'phone'] : ['email'];
  const codeChannels = isDriverRestricted(driver) ? [] : networkChannels;
  return {
    codeChannels,
    unconfirmedChannels: codeChannels.filter(
      (channel) => driver[channel] && !isContactConfirmed(driver, channel),
    ),
    canResetPassword: networkChannels.some((channel) => isContactConfirmed(driver, channel)),
  };
}
