import { t } from '@flagfall/rules/i18n/translate.js';
import { PIN_LENGTH } from '@flagfall/rules/stages.js';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useSessionState } from '../../context/SessionContext.js';
import { getErrorMessage } from '../../format/errors.js';
import { useIsBefore } from '../../hooks/useServerTime.js';

function describePinError(error) {
  if (!error || error.code === 'pin_locked') return null;
  if (error.code !== 'wrong_pin') return getErrorMessage(error);
  return t('ride.pin.wrong', { count: error.details.attemptsLeft });
}

/** Returns the props of a PinField and of the button that calls `submitPin(pin)`. */
export function usePinEntry(submitPin) {
  const [pin, setPin] = useState('');
  const mutation = useMutation({ mutationFn: submitPin, onError: () => setPin('') });
  const lockedUntil = useSessionState((state) => state.trip?.pinLockedUntil);
  const isLocked = useIsBefore(lockedUntil);
  return {
    fieldProps: {
      value: pin,
      onChange: setPin,
      errorMessage: describePinError(mutation.error),
      lockedUntil: isLocked ? lockedUntil : null,
    },
    buttonProps: {
      isDisabled: isLocked || pin.length < PIN_LENGTH,
      isLoading: mutation.isPending,
      onPress: () => mutation.mutate(pin),
    },
  };
}
