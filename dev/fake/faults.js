import { EventEmitter, once } from 'node:events';
import { parseInput, Refusal } from '@flagfall/rules/refusals.js';
import { HOUR_MS } from '@flagfall/rules/time.js';
import * as z from 'zod';

export const ALL_CALLS = 'All calls';

/**
 * Holds the delay and the error of each of `callNames`, such as 'GET /trips/:id' or 'offer.accept'.
 * A call's own fault takes precedence over that of ALL_CALLS.
 */
export function createFaults(callNames) {
  const faultsByCall = new Map();
  const changes = new EventEmitter().setMaxListeners(Infinity);
  const calls = [ALL_CALLS, ...callNames];
  const faultSchema = z.strictObject({
    call: z.enum(calls),
    delayMs: z.int().min(0).max(HOUR_MS).default(0),
    errorCode: z
      .enum(['internal_error', 'unavailable', 'rate_limited', 'signed_out'])
      .nullable()
      .default(null),
  });
  const getFault = (call) => faultsByCall.get(call) ?? faultsByCall.get(ALL_CALLS);

  /** Resolves after the call's delay, or as soon as its fault is replaced. */
  async function waitForDelay(call) {
    const fault = getFault(call);
    if (!fault?.delayMs) return;
    const timeoutController = new AbortController();
    const { signal } = timeoutController;
    const timer = setTimeout(() => timeoutController.abort(), fault.delayMs);
    while (!signal.aborted && getFault(call) === fault) {
      await once(changes, 'change', { signal }).catch(() => {});
    }
    clearTimeout(timer);
  }

  return {
    calls,
    listFaults: () => [...faultsByCall.values()],

    /** Replaces the fault of `call`. Without `delayMs` and `errorCode`, it removes the fault. */
    setFault(call, options) {
      const fault = parseInput(faultSchema, { ...options, call });
      if (fault.delayMs || fault.errorCode) faultsByCall.set(call, fault);
      else faultsByCall.delete(call);
      changes.emit('change');
    },

    clearFaults() {
      faultsByCall.clear();
      changes.emit('change');
    },

    /** Runs before the call's handler, so a failed call changes nothing. */
    async applyFault(call) {
      await waitForDelay(call);
      const errorCode = getFault(call)?.errorCode;
      if (errorCode) throw new Refusal(errorCode);
    },
  };
}
