import { CODE_LENGTH, CODE_RESEND_INTERVAL_S } from '@flagfall/rules/schemas/accounts.js';
import { useEffect, useState } from 'react';
import { useController } from 'react-hook-form';
import { formatTimer } from '../../format/units.js';
import { DigitBoxes } from './DigitBoxes.js';
import { MutationButton } from './MutationButton.js';

export function CodeField({ form }) {
  const { field, fieldState } = useController({ control: form.control, name: 'code' });
  return (
    <DigitBoxes
      label="One-time code"
      length={CODE_LENGTH}
      value={field.value}
      onChange={field.onChange}
      errorMessage={fieldState.error?.message}
      autoComplete="one-time-code"
      autoFocus
    />
  );
}

/** Calls `mutation` with `recipient`, once the interval since the previous code has passed. */
export function ResendCodeButton({ mutation, recipient }) {
  const [sentAtMs, setSentAtMs] = useState(Date.now);
  const [nowMs, setNowMs] = useState(sentAtMs);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), 500);
    return () => clearInterval(timer);
  }, []);

  const secondsLeft = Math.ceil(CODE_RESEND_INTERVAL_S - Math.max(0, nowMs - sentAtMs) / 1000);
  return (
    <MutationButton
      mutation={mutation}
      variant="link"
      title={secondsLeft > 0 ? `Resend code in ${formatTimer(secondsLeft)}` : 'Resend code'}
      isDisabled={secondsLeft > 0}
      onPress={() => mutation.mutate(recipient, { onSuccess: () => setSentAtMs(Date.now()) })}
    />
  );
}
