import { QUICK_REPLY_IDS, translateQuickReply } from '@flagfall/app/format/quickReplies.js';
import { CATALOGUES } from '@flagfall/rules/i18n/languages.js';

const REPLIES_BY_QUICK_REPLY_ID = {
  onMyWay: 'Great. I’m by the main door, in a blue jacket.',
  arrived: 'Coming out now!',
  inTraffic: 'No problem, I’ll wait.',
  whereAreYou: 'Right at the entrance, by the kiosk.',
};
const DEFAULT_REPLY = 'Okay, thanks!';

function findReply({ body }) {
  const quickReplyId = QUICK_REPLY_IDS.find((id) =>
    Object.keys(CATALOGUES).some(
      (passengerLanguage) => translateQuickReply(id, { passengerLanguage }) === body,
    ),
  );
  return REPLIES_BY_QUICK_REPLY_ID[quickReplyId] ?? DEFAULT_REPLY;
}

/** Returns what the passenger writes next in a chat of `messages`, or null. */
export function getPassengerReply(trip, messages) {
  const pinMessage = `I can see you. My PIN is ${trip.pin}.`;
  if (trip.status === 'arrived' && !messages.some(({ body }) => body === pinMessage)) {
    return pinMessage;
  }
  const lastMessage = messages.at(-1);
  return lastMessage?.sender === 'driver' ? findReply(lastMessage) : null;
}
