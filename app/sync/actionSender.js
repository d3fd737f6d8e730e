/** Returns the function that sends a queued {type, tripId, body}, and rejects with a Refusal. */
export function createActionSender({ api }, { socketRequests }) {
  return async function sendAction({ type, tripId, body }) {
    if (!tripId) return api.post(`/shifts/${type}`, body);
    const reply = await socketRequests.sendRequest('trip.action', { type, tripId, body });
    // The server performs an `actionId` once, so a refused or unanswered frame is safe to repeat.
    return reply?.trip ? reply : api.post(`/trips/${tripId}/${type}`, body);
  };
}
