import { matchLanguage } from '@flagfall/rules/i18n/languages.js';
import { getLanguage, renderInLanguage, t } from '@flagfall/rules/i18n/translate.js';

const QUICK_REPLIES = {
  onMyWay: () => t('chat.quickReplies.onMyWay'),
  arrived: () => t('chat.quickReplies.arrived'),
  inTraffic: () => t('chat.quickReplies.inTraffic'),
  whereAreYou: () => t('chat.quickReplies.whereAreYou'),
};

export const QUICK_REPLY_IDS = Object.keys(QUICK_REPLIES);

export function describeQuickReply(replyId) {
  return QUICK_REPLIES[replyId]();
}

/** A booking without a language gets the driver's. A language without a catalogue gets English. */
export function translateQuickReply(replyId, { passengerLanguage }) {
  const language = passengerLanguage ? matchLanguage([passengerLanguage]) : getLanguage();
  return renderInLanguage(language, QUICK_REPLIES[replyId]);
}
