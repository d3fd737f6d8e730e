import { watchSessions } from './sessionWatcher.js';

/** A PushChannel with no push service behind it: it delivers the socket's own notifications. */
export function createLocalPushChannel() {
  let messageHandler = null;
  return {
    register: async () => 'local-push-token',
    onMessage: (handler) => (messageHandler = handler),
    unregister: async () => (messageHandler = null),

    followRuntime(runtime) {
      watchSessions(runtime, (session) => {
        session.events.on('notification.new', (notification) => {
          // The app re-emits each push message under the same event type.
          if (!notification.isPushed) messageHandler?.({ ...notification, isPushed: true });
        });
      });
    },
  };
}
