import { afterEach, describe, expect, jest, test } from '@jest/globals';
import * as notifeeModule from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { DeviceEventEmitter, NativeModules, Platform, Vibration } from 'react-native';
import { alerts } from '../../app/device/alerts.js';

const { EventType } = notifeeModule;
const nativeNotifee = NativeModules.NotifeeApiModule;
const [audioMode] = setAudioModeAsync.mock.lastCall;
const OFFER_ALERT = {
  id: 'offer-1',
  kind: 'offer',
  refId: 'offer-1',
  title: 'New ride',
  body: 'Colonia 1020',
};

describe('ringing', () => {
  afterEach(() => alerts.stopRinging());

  test('stopping destroys the player, so that expo-audio cannot resume it', () => {
    alerts.startRinging();
    alerts.stopRinging();
    expect(createAudioPlayer.mock.results[0].value.remove).toHaveBeenCalled();
  });

  test('plays on silent, behind another app', () => {
    expect(audioMode).toMatchObject({ playsInSilentMode: true, shouldPlayInBackground: true });
  });

  test('stops after an offer’s 20 s although timers are paused', () => {
    alerts.startRinging();
    const player = createAudioPlayer.mock.results[0].value;
    const [, emitStatus] = player.addListener.mock.lastCall;
    jest.setSystemTime(Date.now() + 19_000);
    emitStatus();
    expect(player.pause).not.toHaveBeenCalled();
    jest.setSystemTime(Date.now() + 1500);
    emitStatus();
    expect(player.pause).toHaveBeenCalled();
  });

  test('starting twice plays one sound', () => {
    alerts.startRinging();
    alerts.startRinging();
    expect(createAudioPlayer).toHaveBeenCalledTimes(1);
  });

  test('still vibrates when the audio session is refused', () => {
    const player = createAudioPlayer();
    player.play.mockImplementation(() => {
      throw new Error('Session activation failed');
    });
    createAudioPlayer.mockReturnValueOnce(player);
    alerts.startRinging();
    expect(Vibration.vibrate).toHaveBeenCalled();
  });
});

describe('notifications', () => {
  test('an offer plays the offer sound', async () => {
    await alerts.showNotification({ ...OFFER_ALERT, timeoutMs: 12_000 });
    const { createChannel, displayNotification } = nativeNotifee;
    const { sound } =
      Platform.OS === 'ios'
        ? displayNotification.mock.lastCall[0].ios
        : createChannel.mock.lastCall[0];
    expect(sound).toBe(
      Platform.select({ android: 'offer_notification', ios: 'offer_notification.wav' }),
    );
  });

  test('a passenger’s text is not parsed as HTML', async () => {
    await alerts.showNotification({ id: 'message-1', kind: 'message', title: 'Ana', body: '<b>' });
    expect(nativeNotifee.displayNotification.mock.lastCall[0].body).toBe(
      Platform.select({ android: '&lt;b&gt;', ios: '<b>' }),
    );
  });

  test.each([
    ['an offer with no time left', { ...OFFER_ALERT, timeoutMs: 0 }],
    ['an alert with no refId', { id: 'bonus-1', kind: 'payout', refId: null, title: 'Bonus' }],
  ])('notifee accepts %s', async (_, alert) => {
    await alerts.showNotification(alert);
    expect(nativeNotifee.displayNotification).toHaveBeenCalled();
  });

  test('a blocked offer channel, which only Android has, counts as denied', async () => {
    nativeNotifee.isChannelBlocked.mockResolvedValueOnce(true);
    expect(await alerts.getPermission()).toBe(
      Platform.select({ android: 'denied', ios: 'granted' }),
    );
  });
});

describe('presses', () => {
  const data = { kind: 'offer', refId: 'offer-1' };

  function emitEvent(type, id) {
    DeviceEventEmitter.emit('app.notifee.notification-event', {
      type,
      detail: { notification: { id, data } },
    });
  }

  function setInitialNotification(id) {
    nativeNotifee.getInitialNotification.mockResolvedValueOnce({ notification: { id, data } });
  }

  /** Evaluates the module again, over the same storage and notifee. */
  function importAfterRelaunch() {
    let relaunchedModule;
    jest.isolateModules(() => {
      jest.doMock('@react-native-async-storage/async-storage', () => AsyncStorage);
      jest.doMock('@notifee/react-native', () => notifeeModule);
      relaunchedModule = jest.requireActual('../../app/device/notifications.js');
    });
    return relaunchedModule.notifications;
  }

  async function collectPresses() {
    const presses = [];
    const unsubscribe = alerts.subscribeToPresses((press) => presses.push(press));
    await jest.runAllTimersAsync();
    unsubscribe();
    return presses;
  }

  test('a press before the subscription is delivered', async () => {
    emitEvent(EventType.PRESS, 'early');
    expect(await collectPresses()).toEqual([data]);
  });

  test('the press that launched the app is delivered', async () => {
    setInitialNotification('initial');
    expect(await collectPresses()).toEqual([data]);
  });

  test('a press that is reported both ways is delivered once', async () => {
    emitEvent(EventType.PRESS, 'duplicate');
    setInitialNotification('duplicate');
    expect(await collectPresses()).toEqual([data]);
  });

  test('the launch notification is not delivered again at a later launch', async () => {
    setInitialNotification('replayed');
    await collectPresses();
    const listener = jest.fn();
    setInitialNotification('replayed');
    importAfterRelaunch().subscribeToPresses(listener);
    await jest.runAllTimersAsync();
    expect(nativeNotifee.getInitialNotification).toHaveBeenCalledTimes(2);
    expect(listener).not.toHaveBeenCalled();
  });

  test('a dismissal is not a press', async () => {
    emitEvent(EventType.DISMISSED, 'dismissed');
    expect(await collectPresses()).toEqual([]);
  });
});
