import { PIN_LENGTH, PIN_LOCK_MS } from '@flagfall/rules/stages.js';
import { DigitBoxes } from '../../components/forms/DigitBoxes.js';
import { useSecondsUntil } from '../../hooks/useServerTime.js';

function LockMessage({ lockedUntil }) {
  const secondsLeft = Math.min(PIN_LOCK_MS / 1000, useSecondsUntil(lockedUntil));
  return `Three wrong PINs. Start is locked for ${secondsLeft} s.`;
}

export function PinField({ lockedUntil, errorMessage, ...props }) {
  return (
    <DigitBoxes
      label="Passenger PIN"
      length={PIN_LENGTH}
      autoComplete="off"
      isDisabled={Boolean(lockedUntil)}
      errorMessage={lockedUntil ? <LockMessage lockedUntil={lockedUntil} /> : errorMessage}
      errorAnnouncement={lockedUntil ? 'Three wrong PINs. Start is locked.' : errorMessage}
      {...props}
    />
  );
}
