import { CODE_RESEND_INTERVAL_S } from '@flagfall/rules/schemas/accounts.js';
import { SECOND_MS } from '@flagfall/rules/time.js';
import { useMutation } from '@tanstack/react-query';

async function getResendDelayS(codeRequest) {
  try {
    await codeRequest;
    return CODE_RESEND_INTERVAL_S;
  } catch (error) {
    // A refusal within the resend interval means that a usable code has just been sent.
    if (error.details?.retryAfterS <= CODE_RESEND_INTERVAL_S) return error.details.retryAfterS;
    throw error;
  }
}

/** A mutation that calls `requestCode(recipient)`, and resolves to the epoch ms of the next resend. */
export function useCodeDelivery(requestCode) {
  return useMutation({
    async mutationFn(recipient) {
      const delayS = await getResendDelayS(requestCode(recipient));
      return Date.now() + delayS * SECOND_MS;
    },
  });
}
