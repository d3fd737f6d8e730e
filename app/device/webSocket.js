// partysocket re-dispatches every message as a MessageEvent, which React Native does not expose.
globalThis.MessageEvent ??= class MessageEvent extends Event {
  constructor(type, { data }) {
    super(type);
    this.data = data;
  }
};

export function createWebSocket(url, token) {
  return new WebSocket(url, null, { headers: { Authorization: `Bearer ${token}` } });
}
