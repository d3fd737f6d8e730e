/**
 * The interface that a network implements for its push service, and passes as `pushChannel`.
 *
 * @typedef {object} PushChannel
 * @property {() => Promise<string | null>} register Resolves to the device's token, if it has one.
 * @property {(handler: (notification: object) => void) => void} onMessage Sets the handler, which
 *   takes the `data` of a `notification.created` webhook.
 * @property {() => Promise<void>} unregister Drops the token and the handler.
 */

/** Registers the platform's PushChannel, if it has one, for the length of the session. */
export function connectPushChannel({ driverId, api, store, events, platform }) {
  const { pushChannel } = platform;
  if (!pushChannel) return;

  async function uploadPushToken() {
    const pushToken = await pushChannel.register();
    if (pushToken && pushToken !== store.getState().driver.pushToken) {
      await api.patch('/me', { pushToken });
    }
  }

  // A failed upload is repeated after the next refresh.
  events.on('refreshed', () => uploadPushToken().catch(() => {}));
  pushChannel.onMessage((notification) => {
    if (notification.driverId === driverId) events.emit('notification.new', notification);
  });
  events.on('stopped', () => pushChannel.unregister());
}
