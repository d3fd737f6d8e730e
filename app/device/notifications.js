import { t } from '@flagfall/rules/i18n/translate.js';
import { OFFER_DURATION_MS } from '@flagfall/rules/stages.js';
// notifee is no longer maintained, so no other file imports it.
import notifee, { AndroidImportance, AuthorizationStatus, EventType } from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import escapeHtml from 'escape-html';
import { Platform } from 'react-native';
import { colors } from '../constants/theme.js';
import { createJsonStorage } from '../sync/jsonStorage.js';
import { waitForRetainedRuntime } from './headlessRuntime.js';

// Native resources, which plugins/withNotificationResources.js adds.
const ICON_NAME = 'notification_icon';
const OFFER_SOUND_NAME = 'offer_notification';

const CHANNELS = {
  offers: {
    id: 'offers',
    getName: () => t('native.channels.offers'),
    importance: AndroidImportance.HIGH,
    sound: OFFER_SOUND_NAME,
  },
  updates: {
    id: 'updates',
    getName: () => t('native.channels.updates'),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  },
};

const PRESSED_IDS_KEY = 'pressedNotificationIds';
const MAX_PRESSED_IDS = 100;

const storage = createJsonStorage(AsyncStorage, 'v1/', () => {});
const loadedPressedIds = storage.readValue(PRESSED_IDS_KEY).then((ids) => new Set(ids));
let pressListener = null;
let unhandledPress = null;

// A press that launches the app can arrive as an event, as the initial notification, or as both.
// Android also repeats the initial notification whenever it recreates the app's activity.
async function handlePress({ id, data }) {
  const pressedIds = await loadedPressedIds;
  if (pressedIds.has(id) || !data?.kind) return;
  pressedIds.add(id);
  storage.cacheValue(PRESSED_IDS_KEY, [...pressedIds].slice(-MAX_PRESSED_IDS));
  if (pressListener) pressListener(data);
  else unhandledPress = data;
}

function handleEvent({ type, detail }) {
  if (type === EventType.PRESS) handlePress(detail.notification);
}

notifee.onForegroundEvent(handleEvent);
notifee.onBackgroundEvent(async (event) => handleEvent(event));

async function toPermission({ authorizationStatus }) {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  if (authorizationStatus === AuthorizationStatus.DENIED) return 'denied';
  return (await notifee.isChannelBlocked(CHANNELS.offers.id)) ? 'denied' : 'granted';
}

/** Android renames a channel that exists, so its name follows the language. */
function createChannel({ getName, ...channel }) {
  return notifee.createChannel({ ...channel, name: getName() });
}

// On Android, notifee parses a title and a body as HTML.
function escapeText(text) {
  return Platform.OS === 'android' ? escapeHtml(text) : text;
}

export const notifications = {
  getPermission: async () => toPermission(await notifee.getNotificationSettings()),
  requestPermission: async () => toPermission(await notifee.requestPermission()),

  async showNotification({ id, kind, title, body, refId, timeoutMs = OFFER_DURATION_MS }) {
    const isOffer = kind === 'offer';
    await waitForRetainedRuntime();
    await notifee.displayNotification({
      id,
      title: escapeText(title),
      body: escapeText(body),
      data: { kind, refId: refId ?? '' },
      android: {
        channelId: await createChannel(isOffer ? CHANNELS.offers : CHANNELS.updates),
        smallIcon: ICON_NAME,
        color: colors.amber,
        pressAction: { id: 'default' },
        // notifee throws unless timeoutAfter is positive.
        ...(isOffer && { loopSound: true, timeoutAfter: Math.max(1, timeoutMs) }),
      },
      ios: isOffer
        ? { sound: `${OFFER_SOUND_NAME}.wav`, interruptionLevel: 'timeSensitive' }
        : { sound: 'default' },
    });
  },

  cancelNotification: (id) => notifee.cancelNotification(id),
  cancelAllNotifications: () => notifee.cancelAllNotifications(),

  /** `listener` takes {kind, refId}, including that of a press that launched the app. */
  subscribeToPresses(listener) {
    pressListener = listener;
    if (unhandledPress) listener(unhandledPress);
    unhandledPress = null;
    notifee.getInitialNotification().then((launch) => launch && handlePress(launch.notification));
    return () => {
      pressListener = null;
    };
  },
};
