import { isDriverRestricted } from '@flagfall/rules/drivers.js';
import { isTripActive } from '@flagfall/rules/stages.js';
import { toEpochMs, toIsoString } from '@flagfall/rules/time.js';
import { translateQuickReply } from '../format/quickReplies.js';

const MESSAGES_KEY = 'cache/chat';
const DRAFT_KEY = 'cache/chatDraft';
const ACK_TIMEOUT_MS = 8000;

function isUnread(message) {
  return message.sender === 'passenger' && !message.isRead;
}

function isUnsent(message) {
  return message.delivery !== 'sent';
}

/** The server stamps a message when it arrives, so unsent ones stay last, as they were written. */
function getSortKey(message) {
  return isUnsent(message) ? Number.MAX_SAFE_INTEGER : toEpochMs(message.sentAt);
}

/** Holds the current trip's messages and draft, so that they survive a restart without signal. */
export async function loadChat(
  { storage, store, api, clock, events, platform, signal },
  { socket },
) {
  let ackTimer;
  // True for an earlier trip that has returned for its cash. The driver has seen its messages.
  let isTripReopened = false;
  const getTrip = () => store.getState().trip;
  const getMessages = () => store.getState().messages;
  events.on('stopped', () => clearTimeout(ackTimer));

  function setDraft(text) {
    if (signal.aborted) return;
    store.setState({ messageDraft: text });
    storage.cacheValue(DRAFT_KEY, { tripId: getTrip()?.id, text });
  }

  function setMessages(allMessages) {
    if (signal.aborted) return;
    // A message that was missed without signal can arrive after later ones.
    const messages = allMessages
      .filter(({ tripId }) => tripId === getTrip()?.id)
      .sort((first, second) => getSortKey(first) - getSortKey(second));
    store.setState({ messages, unreadMessageCount: messages.filter(isUnread).length });
    storage.cacheValue(MESSAGES_KEY, messages);
  }

  function updateMessages(shouldUpdate, changes) {
    if (!getMessages().some(shouldUpdate)) return;
    setMessages(
      getMessages().map((message) =>
        shouldUpdate(message) ? { ...message, ...changes } : message,
      ),
    );
  }

  function failUnacknowledged() {
    updateMessages(({ delivery }) => delivery === 'sending', { delivery: 'failed' });
  }

  /**
   * Messages go one at a time, so that none overtakes another. The id stays the same on a retry,
   * so a lost acknowledgement creates no duplicate.
   */
  function transmitNextMessage() {
    const { id, tripId, body } = getMessages().find(isUnsent) ?? {};
    if (!id) return;
    const isSent =
      isTripActive(getTrip()) && socket.sendFrame('message.send', { id, tripId, body });
    if (!isSent) failUnacknowledged();
  }

  function sendUnsentMessages() {
    updateMessages(isUnsent, { delivery: 'sending' });
    clearTimeout(ackTimer);
    ackTimer = setTimeout(failUnacknowledged, ACK_TIMEOUT_MS);
    transmitNextMessage();
  }

  function enqueueMessage(content) {
    const message = {
      ...content,
      id: platform.createId(),
      tripId: getTrip().id,
      sender: 'driver',
      sentAt: toIsoString(clock.now()),
      delivery: 'sending',
    };
    setMessages([...getMessages(), message]);
    sendUnsentMessages();
  }

  function receiveMessage(message) {
    const knownMessage = getMessages().find(({ id }) => id === message.id);
    if (!knownMessage) {
      setMessages([...getMessages(), message]);
      if (isUnread(message)) events.emit('passengerMessage', message);
    } else if (isUnsent(knownMessage)) {
      updateMessages((other) => other === knownMessage, message);
      transmitNextMessage();
    }
  }

  function handleTripChange() {
    isTripReopened = !isTripActive(getTrip());
    setMessages(getMessages());
    setDraft('');
  }

  setMessages((await storage.readValue(MESSAGES_KEY)) ?? []);
  failUnacknowledged();
  const draft = await storage.readValue(DRAFT_KEY);
  if (draft?.text && draft.tripId === getTrip()?.id) store.setState({ messageDraft: draft.text });

  store.subscribe((state) => state.trip?.id, handleTripChange);
  events.on('message.new', receiveMessage);
  events.on('message.ack', receiveMessage);
  events.on('connected', transmitNextMessage);
  events.on('heartbeat', transmitNextMessage);
  events.on('disconnected', failUnacknowledged);
  events.on('error', (error) => {
    if (getMessages().some(({ id }) => id === error.id)) failUnacknowledged();
  });

  return {
    async fetchMessages() {
      const { driver, trip } = store.getState();
      if (!trip || isDriverRestricted(driver)) return;
      const { messages } = await api.get(`/trips/${trip.id}/messages`);
      for (const message of messages) receiveMessage({ ...message, isRead: isTripReopened });
    },

    sendMessage: (body) => enqueueMessage({ body }),

    /** Only the phone keeps `quickReplyId`, to show the message in the driver's language. */
    sendQuickReply(quickReplyId) {
      enqueueMessage({ body: translateQuickReply(quickReplyId, getTrip()), quickReplyId });
    },

    setDraft,
    sendUnsentMessages,
    markMessagesRead: () => updateMessages(isUnread, { isRead: true }),
  };
}
