// Plays the native side of XMLHttpRequest and WebSocket. Nothing is sent anywhere.
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

const { Networking, WebSocketModule } = NativeModules;

let lastIosRequestId = 0;

const parseNativeRequest = Platform.select({
  android: (method, url, id, headers, data) => ({
    id,
    method,
    url,
    data,
    headers: Object.fromEntries(headers),
  }),
  ios(request, setRequestId) {
    setRequestId(++lastIosRequestId);
    return { ...request, id: lastIosRequestId };
  },
});

function completeRequest({ id, url }, body) {
  if (body) {
    DeviceEventEmitter.emit('didReceiveNetworkResponse', [id, 200, {}, url]);
    DeviceEventEmitter.emit('didReceiveNetworkData', [id, JSON.stringify(body)]);
  }
  DeviceEventEmitter.emit('didCompleteNetworkResponse', [id, body ? null : 'No network', false]);
}

/** Answers the paths in `bodiesByPath` and fails the others. Returns a growing list of requests. */
export function serveResponses(bodiesByPath) {
  const requests = [];
  Networking.sendRequest.mockImplementation((...nativeArguments) => {
    const request = parseNativeRequest(...nativeArguments);
    const path = new URL(request.url).pathname;
    requests.push({ ...request, path });
    setTimeout(() => completeRequest(request, bodiesByPath[path]));
  });
  return requests;
}

/** Emits a native event for the newest socket. */
export function emitSocketEvent(eventName, fields) {
  const id = WebSocketModule.connect.mock.lastCall.at(-1);
  DeviceEventEmitter.emit(eventName, { id, ...fields });
}

export function receiveFrame(type, data) {
  emitSocketEvent('websocketMessage', { type: 'text', data: JSON.stringify({ type, data }) });
}
