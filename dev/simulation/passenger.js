const REPLIES = new Map([
  ['On my way', 'Great. I’m by the main door, in a blue jacket.'],
  ['Arrived', 'Coming out now!'],
  ['In traffic', 'No problem, I’ll wait.'],
  ['Where are you?', 'Right at the entrance, by the kiosk.'],
]);
const DEFAULT_REPLY = 'Okay, thanks!';

/** Returns what the passenger writes next in a chat of `messages`, or null. */
export function getPassengerReply(trip, messages) {
  const pinMessage = `I can see you. My PIN is ${trip.pin}.`;
  if (trip.status === 'arrived' && !messages.some(({ body }) => body === pinMessage)) {
    return pinMessage;
  }
  const lastMessage = messages.at(-1);
  return lastMessage?.sender === 'driver' ? (REPLIES.get(lastMessage.body) ?? DEFAULT_REPLY) : null;
}
