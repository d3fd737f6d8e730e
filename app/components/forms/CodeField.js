import { t } from '@flagfall/rules/i18n/translate.js';
import { CODE_LENGTH, CODE_RESEND_INTERVAL_S } from '@flagfall/rules/schemas/accounts.js';
import { SECOND_MS } from '@flagfall/rules/time.js';
import { useEffect, useState } from 'react';
import { useController } from 'react-hook-form';
import { formatTimer } from '../../format/units.js';
import { Column } from '../Layout.js';
import { Text } from '../Text.js';
import { DigitBoxes } from './DigitBoxes.js';
import { MutationButton } from './MutationButton.js';

export function CodeField({ form }) {
  const { field, fieldState } = useController({ control: form.control, name: 'code' });
  const label = t('forms.code.label');
  return (
    <Column gap={6}>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      <DigitBoxes
        label={label}
        length={CODE_LENGTH}
        value={field.value}
        onChange={field.onChange}
        errorMessage={fieldState.error?.message}
        autoComplete="one-time-code"
        autoFocus
      />
    </Column>
  );
}

/** `delivery` is from useCodeDelivery. `initialResendAtMs` is for a code that another screen sent. */
export function ResendCodeButton({ delivery, recipient, initialResendAtMs = 0 }) {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), 500);
    return () => clearInterval(timer);
  }, []);

  const remainingMs = (delivery.data ?? initialResendAtMs) - nowMs;
  const secondsLeft = Math.min(CODE_RESEND_INTERVAL_S, Math.ceil(remainingMs / SECOND_MS));
  return (
    <MutationButton
      mutation={delivery}
      variant="link"
      title={
        secondsLeft > 0
          ? t('forms.code.resendIn', { time: formatTimer(secondsLeft) })
          : t('forms.code.resend')
      }
      isDisabled={secondsLeft > 0}
      onPress={() => delivery.mutate(recipient)}
    />
  );
}
