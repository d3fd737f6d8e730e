import { setTimeout as sleep } from 'node:timers/promises';
import { parseInput, Refusal } from '@flagfall/rules/refusals.js';
import { HOUR_MS } from '@flagfall/rules/time.js';
import * as z from 'zod';

export const ALL_CALLS = 'All calls';
const ERROR_CODES = ['internal_error', 'unavailable', 'rate_limited', 'signed_out'];
const POLL_INTERVAL_MS = 20;

/**
 * Holds the delay and the error of each of `callNames`, such as 'GET /trips/:id' or 'offer.accept'.
 * A call's own fault takes precedence over that of ALL_CALLS.
 */
export function createFaults(callNames) {
  const faultsByCall = new Map();
  const calls = [ALL_CALLS, ...callNames];
  const faultSchema = z.strictObject({
    call: z.enum(calls),
    delayMs: z.int().min(0).max(HOUR_MS).default(0),
    errorCode: z.enum(ERROR_CODES).nullable().default(null),
  });
  const getFault = (call) => faultsByCall.get(call) ?? faultsByCall.get(ALL_CALLS);

  return {
    calls,
    listFaults: () => [...faultsByCall.values()],
    clearFaults: () => faultsByCall.clear(),

    /** Replaces the fault of `call`. Without `delayMs` and `errorCode`, it removes the fault. */
    setFault(call, options) {
      const fault = parseInput(faultSchema, { ...options, call });
      if (fault.delayMs || fault.errorCode) faultsByCall.set(call, fault);
      else faultsByCall.delete(call);
      return fault;
    },

    /** Runs before the call's handler. The delay ends early if its fault is replaced. */
    async applyFault(call) {
      const fault = getFault(call);
      const endMs = Date.now() + (fault?.delayMs ?? 0);
      while (Date.now() < endMs && getFault(call) === fault) await sleep(POLL_INTERVAL_MS);
      const errorCode = getFault(call)?.errorCode;
      if (errorCode) throw new Refusal(errorCode);
    },
  };
}
