import { Refusal } from '@flagfall/rules/refusals.js';

export const PIN_REFUSAL_CODES = ['wrong_pin', 'pin_locked'];

/** Returns the function that sends a queued {type, tripId, body}, and rejects with a Refusal. */
export function createActionSender({ api }, { socketRequests }) {
  return async function sendAction({ type, tripId, body }) {
    if (!tripId) return api.post(`/shifts/${type}`, body);
    const reply = await socketRequests.sendRequest('trip.action', { type, tripId, body });
    if (reply?.trip) return reply;
    // The driver waits for this answer, so it is not worth a second request.
    if (PIN_REFUSAL_CODES.includes(reply?.code)) throw new Refusal(reply.code, reply);
    // The server performs an `actionId` once, so a refused or unanswered frame is safe to repeat.
    return api.post(`/trips/${tripId}/${type}`, body);
  };
}
