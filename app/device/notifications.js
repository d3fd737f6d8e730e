// notifee is no longer maintained, so no other file imports it.
import notifee, { AndroidImportance, AuthorizationStatus, EventType } from '@notifee/react-native';
import { colors } from '../constants/theme.js';

const CHANNELS = {
  offers: { id: 'offers', name: 'Ride offers', importance: AndroidImportance.HIGH, sound: 'offer' },
  updates: {
    id: 'updates',
    name: 'Messages and updates',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  },
};

let pressListener = null;
let unhandledPress = null;

function handleEvent({ type, detail }) {
  if (type !== EventType.PRESS) return;
  if (pressListener) pressListener(detail.notification.data);
  else unhandledPress = detail.notification.data;
}

notifee.onForegroundEvent(handleEvent);
notifee.onBackgroundEvent(async (event) => handleEvent(event));

function toPermission({ authorizationStatus }) {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

export const notifications = {
  getPermission: async () => toPermission(await notifee.getNotificationSettings()),
  requestPermission: async () => toPermission(await notifee.requestPermission()),

  async showNotification({ id, kind, title, body, refId, timeoutMs }) {
    const isOffer = kind === 'offer';
    await notifee.displayNotification({
      id,
      title,
      body,
      data: { kind, refId: refId ?? '' },
      android: {
        channelId: await notifee.createChannel(isOffer ? CHANNELS.offers : CHANNELS.updates),
        smallIcon: 'notification_icon',
        color: colors.amber,
        pressAction: { id: 'default' },
        ...(isOffer && { loopSound: true, timeoutAfter: timeoutMs }),
      },
      ios: { sound: isOffer ? 'offer.wav' : 'default' },
    });
  },

  cancelNotification: (id) => notifee.cancelNotification(id),
  cancelAllNotifications: () => notifee.cancelAllNotifications(),

  /** `listener` takes {kind, refId}, including that of a press that launched the app. */
  subscribeToPresses(listener) {
    pressListener = listener;
    if (unhandledPress) listener(unhandledPress);
    unhandledPress = null;
    return () => {
      pressListener = null;
    };
  },
};
