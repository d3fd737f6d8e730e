// partysocket re-dispatches every message as a MessageEvent, which React Native does not expose.
globalThis.MessageEvent ??= class MessageEvent extends Event {
  constructor(type, { data }) {
    super(type);
    this.data = data;
  }
};

// React Native on Android ignores `close` during the handshake, so the connection would stay open.
class AbortableWebSocket extends WebSocket {
  close(code, reason) {
    if (this.readyState === WebSocket.CONNECTING) {
      this.addEventListener('open', () => super.close(code, reason));
    }
    super.close(code, reason);
  }
}

export function createWebSocket(url, token) {
  return new AbortableWebSocket(url, null, { headers: { Authorization: `Bearer ${token}` } });
}
