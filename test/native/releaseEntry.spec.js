import { MINUTE_MS } from '@flagfall/rules/time.js';
import { describe, expect, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { createAudioPlayer } from 'expo-audio';
import { startLocationUpdatesAsync, stopLocationUpdatesAsync } from 'expo-location';
import { deleteItemAsync, getItemAsync } from 'expo-secure-store';
import { hide } from 'expo-splash-screen';
import { AppState, NativeModules, Platform } from 'react-native';
import { emitSocketEvent, receiveFrame, serveResponses } from './support/nativeNetwork.js';
import {
  advanceTime,
  launchApp,
  launchHeadless,
  renderRootComponent,
  runLocationTask,
  setAppState,
  storeSession,
} from './support/releaseEntry.js';
import { createAssignedTrip, createOffer, createSnapshot, START } from './support/snapshots.js';
import { layOutPlainMap, listRerenderedTexts } from './support/views.js';

const NEXT_POSITION = { ...START, lat: START.lat + 0.001 };
const { cancelAllNotifications, displayNotification } = NativeModules.NotifeeApiModule;

async function receiveOffer() {
  act(() => {
    emitSocketEvent('websocketOpen');
    receiveFrame('offer.new', createOffer());
  });
  await advanceTime();
}

function listSentPings(requests) {
  return requests
    .filter((request) => request.path === '/pings')
    .flatMap((request) => JSON.parse(request.data.string).pings);
}

describe('a launch in the foreground', () => {
  test('opens on Welcome when signed out', async () => {
    await launchApp();
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeTruthy();
  });

  test('keeps the splash screen until a screen is ready', async () => {
    await launchHeadless();
    expect(hide).not.toHaveBeenCalled();
    renderRootComponent();
    await advanceTime();
    expect(hide).toHaveBeenCalled();
  });

  test('reopens the active trip with no network', async () => {
    await storeSession(createSnapshot({ trip: createAssignedTrip() }));
    await launchApp();
    expect(screen.getByText('Colonia 1020')).toBeTruthy();
    expect(screen.getByRole('button', { name: 'Arrived' })).toBeTruthy();
  });

  test('rings for an offer', async () => {
    await storeSession(createSnapshot());
    await launchApp();
    await receiveOffer();
    expect(createAudioPlayer.mock.results[0].value.play).toHaveBeenCalled();
  });

  test('ends the location task without waiting for a stalled upload', async () => {
    await storeSession(createSnapshot());
    await launchHeadless();
    NativeModules.Networking.sendRequest.mockImplementation(() => {});
    const task = await runLocationTask(START);
    await advanceTime();
    expect(task.isFinished).toBe(true);
  });

  test('adds a notification to a ringing offer when the app goes to the background', async () => {
    await storeSession(createSnapshot());
    await launchHeadless();
    await receiveOffer();
    await setAppState('background');
    expect(displayNotification).toHaveBeenCalledWith(expect.objectContaining({ id: 'offer-1' }));
  });
});

describe('a launch in the background', () => {
  function launchInBackground() {
    AppState.currentState = 'background';
    startLocationUpdatesAsync.mockRejectedValue(new Error('Not allowed in the background'));
    return launchHeadless();
  }

  test('sends the task’s fix as a ping', async () => {
    await storeSession(createSnapshot());
    const requests = serveResponses({ '/pings': {} });
    await launchInBackground();
    await runLocationTask(START);
    expect(listSentPings(requests)).toMatchObject([
      { ...START, heading: 90, speedKmh: 36, accuracyM: 5 },
    ]);
  });

  test('shows a notification for an offer', async () => {
    await storeSession(createSnapshot());
    await launchInBackground();
    await runLocationTask(START);
    await receiveOffer();
    expect(displayNotification).toHaveBeenCalledWith(expect.objectContaining({ id: 'offer-1' }));
  });

  test('keeps the pings and the session while the token is unreadable', async () => {
    await storeSession(createSnapshot());
    const requests = serveResponses({ '/pings': {} });
    getItemAsync.mockRejectedValue(new Error('User interaction is not allowed'));
    await launchInBackground();
    await runLocationTask(START);
    expect(requests).toEqual([]);

    getItemAsync.mockResolvedValue('test-token');
    await advanceTime(5000);
    expect(listSentPings(requests)).toMatchObject([START]);
    expect(deleteItemAsync).not.toHaveBeenCalled();
  });

  test('sends no ping for an offline driver', async () => {
    await storeSession(createSnapshot({ shift: null }));
    const requests = serveResponses({ '/pings': {} });
    await launchInBackground();
    await runLocationTask(START);
    expect(listSentPings(requests)).toEqual([]);
  });

  test('stops location updates when nobody is signed in', async () => {
    await launchInBackground();
    await runLocationTask(START);
    expect(stopLocationUpdatesAsync).toHaveBeenCalled();
  });

  describe('on Android only, where Expo destroys the runtime after its last task', () => {
    const isAndroid = Platform.OS === 'android';

    async function launchForFix() {
      await storeSession(createSnapshot());
      await launchInBackground();
      const task = await runLocationTask(START);
      await advanceTime(5000);
      return task;
    }

    test('keeps the first task running, and ends later ones', async () => {
      const firstTask = await launchForFix();
      const secondTask = await runLocationTask(NEXT_POSITION);
      await advanceTime();
      expect([firstTask.isFinished, secondTask.isFinished]).toEqual([!isAndroid, true]);
    });

    test('ends that task within Expo’s 10 minutes, with no notification left', async () => {
      const task = await launchForFix();
      await advanceTime(9 * MINUTE_MS);
      expect(task.isFinished).toBe(true);
      expect(cancelAllNotifications).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
    });

    test('ends that task when the app is opened, and keeps the notifications', async () => {
      const task = await launchForFix();
      await setAppState('active');
      expect(task.isFinished).toBe(true);
      expect(cancelAllNotifications).not.toHaveBeenCalled();
    });

    test('delays a notification until a task is running', async () => {
      await storeSession(createSnapshot());
      await launchInBackground();
      await receiveOffer();
      expect(displayNotification).toHaveBeenCalledTimes(isAndroid ? 0 : 1);
      await runLocationTask(START);
      expect(displayNotification).toHaveBeenCalledTimes(1);
    });
  });
});

describe('re-rendering', () => {
  async function launchWithPosition(snapshot) {
    await storeSession(snapshot);
    await launchApp();
    await runLocationTask(START);
    layOutPlainMap();
    await advanceTime(2000);
  }

  test('a fix on Home re-renders the car and no text', async () => {
    await launchWithPosition(createSnapshot());
    const carProps = screen.getByLabelText('Your position').props;
    expect(await listRerenderedTexts(() => runLocationTask(NEXT_POSITION))).toEqual([]);
    expect(screen.getByLabelText('Your position').props).not.toBe(carProps);
  });

  test('a fix on a trip re-renders the remaining distance but not the panel', async () => {
    await launchWithPosition(createSnapshot({ trip: createAssignedTrip() }));
    const texts = await listRerenderedTexts(() => runLocationTask(NEXT_POSITION));
    expect(texts).toContainEqual(expect.stringMatching(/km/));
    expect(texts).not.toContainEqual(expect.stringMatching(/Sofía|Chat|Cancel|^Arrived$/));
  });

  test('a countdown tick re-renders only the seconds', async () => {
    await launchWithPosition(createSnapshot());
    await receiveOffer();
    await advanceTime(1500);
    expect(await listRerenderedTexts(() => advanceTime(1000))).toEqual(['18']);
  });
});
