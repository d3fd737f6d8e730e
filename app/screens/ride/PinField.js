import { t } from '@flagfall/rules/i18n/translate.js';
import { PIN_LENGTH, PIN_LOCK_MS } from '@flagfall/rules/stages.js';
import { DigitBoxes } from '../../components/forms/DigitBoxes.js';
import { useSecondsUntil } from '../../hooks/useServerTime.js';

function LockMessage({ lockedUntil }) {
  const secondsLeft = Math.min(PIN_LOCK_MS / 1000, useSecondsUntil(lockedUntil));
  return t('ride.pin.lockedFor', { secondsLeft });
}

export function PinField({ lockedUntil, errorMessage, ...props }) {
  return (
    <DigitBoxes
      label={t('ride.pin.label')}
      length={PIN_LENGTH}
      autoComplete="off"
      isDisabled={Boolean(lockedUntil)}
      errorMessage={lockedUntil ? <LockMessage lockedUntil={lockedUntil} /> : errorMessage}
      errorAnnouncement={lockedUntil ? t('ride.pin.locked') : errorMessage}
      {...props}
    />
  );
}
