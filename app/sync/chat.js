import { isTripActive } from '@flagfall/rules/stages.js';
import { toEpochMs, toIsoString } from '@flagfall/rules/time.js';

const STORAGE_KEY = 'cache/chat';
const ACK_TIMEOUT_MS = 8000;

function isUnread(message) {
  return message.sender === 'passenger' && !message.isRead;
}

/** Holds the current trip's messages, so that they survive a restart without signal. */
export async function loadChat(
  { storage, store, api, clock, events, platform, signal },
  { socket },
) {
  const ackTimers = new Map();
  const setDraft = (messageDraft) => store.setState({ messageDraft });
  const getMessages = () => store.getState().messages;
  signal.addEventListener('abort', () => ackTimers.forEach((timer) => clearTimeout(timer)));

  function setMessages(allMessages) {
    if (signal.aborted) return;
    // A message that was missed without signal can arrive after later ones.
    const messages = allMessages
      .filter(({ tripId }) => tripId === store.getState().trip?.id)
      .sort((first, second) => toEpochMs(first.sentAt) - toEpochMs(second.sentAt));
    store.setState({ messages, unreadMessageCount: messages.filter(isUnread).length });
    storage.cacheValue(STORAGE_KEY, messages);
  }

  function updateMessages(shouldUpdate, changes) {
    if (!getMessages().some(shouldUpdate)) return;
    setMessages(
      getMessages().map((message) =>
        shouldUpdate(message) ? { ...message, ...changes } : message,
      ),
    );
  }

  function receiveMessage(message) {
    if (getMessages().some(({ id }) => id === message.id)) {
      updateMessages(({ id, delivery }) => id === message.id && delivery !== 'sent', message);
      return;
    }
    setMessages([...getMessages(), message]);
    if (isUnread(message)) events.emit('passengerMessage', message);
  }

  function failUnacknowledged(messageId) {
    const isAffected = ({ id, delivery }) =>
      delivery === 'sending' && (!messageId || id === messageId);
    updateMessages(isAffected, { delivery: 'failed' });
  }

  /** The id stays the same on a retry, so a lost acknowledgement creates no duplicate. */
  function transmitMessage({ id, tripId, body }) {
    const isSent = socket.sendFrame('message.send', { id, tripId, body });
    updateMessages((message) => message.id === id, { delivery: isSent ? 'sending' : 'failed' });
    clearTimeout(ackTimers.get(id));
    if (isSent) {
      ackTimers.set(
        id,
        setTimeout(() => failUnacknowledged(id), ACK_TIMEOUT_MS),
      );
    }
  }

  setMessages((await storage.readValue(STORAGE_KEY)) ?? []);
  failUnacknowledged();
  store.subscribe(
    (state) => state.trip?.id,
    () => {
      setMessages(getMessages());
      setDraft('');
    },
  );
  events.on('message.new', receiveMessage);
  events.on('message.ack', receiveMessage);
  events.on('disconnected', () => failUnacknowledged());
  events.on('error', ({ id }) => id && failUnacknowledged(id));

  return {
    async fetchMessages() {
      const { trip } = store.getState();
      if (!isTripActive(trip)) return;
      const { messages } = await api.get(`/trips/${trip.id}/messages`);
      messages.forEach(receiveMessage);
    },

    sendMessage(body) {
      const message = {
        id: platform.createId(),
        tripId: store.getState().trip.id,
        sender: 'driver',
        body,
        sentAt: toIsoString(clock.now()),
        delivery: 'sending',
      };
      setMessages([...getMessages(), message]);
      transmitMessage(message);
    },

    setDraft,
    retryMessage: transmitMessage,
    markMessagesRead: () => updateMessages(isUnread, { isRead: true }),
  };
}
