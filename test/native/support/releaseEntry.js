import { afterEach, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render } from '@testing-library/react-native';
import { defineTask } from 'expo-task-manager';
import { AppRegistry, AppState } from 'react-native';
import '../../../app/index.js';
import { serveResponses } from './nativeNetwork.js';

// A module is evaluated once, so the entry's call to `startApp` is recorded and run for each launch.
jest.mock('../../../app/startApp.js', () => ({ startApp: jest.fn() }));
const startArguments = jest.requireMock('../../../app/startApp.js').startApp.mock.lastCall;
const { startApp } = jest.requireActual('../../../app/startApp.js');

const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
let runtime = null;

function stopApp() {
  runtime?.store.getState().session?.stop();
  jest.clearAllTimers();
}

afterEach(async () => {
  act(stopApp);
  await AsyncStorage.clear();
});

/** Advances the fake timers. The default is enough for pending requests to complete. */
export function advanceTime(durationMs = 100) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs the release entry with no views mounted, as a background launch does. */
export async function launchHeadless() {
  runtime = startApp(...startArguments);
  await advanceTime();
  return runtime;
}

export function renderRootComponent() {
  const [, getRootComponent] = registerComponent.mock.lastCall;
  const RootComponent = getRootComponent();
  render(<RootComponent />);
}

export async function launchApp() {
  await launchHeadless();
  renderRootComponent();
  await advanceTime();
}

/** Leaves in storage what a run that has received `snapshot` leaves, and cuts the network. */
export async function storeSession(snapshot) {
  serveResponses({ '/me': snapshot });
  await launchHeadless();
  await Promise.all([
    runtime.signIn({ token: 'test-token', driver: snapshot.driver }),
    advanceTime(),
  ]);
  stopApp();
  jest.clearAllMocks();
  serveResponses({});
}

/** Resolves to {isFinished}, which follows the task's state. */
export async function runLocationTask({ lat, lng }) {
  const [, executeTask] = defineTask.mock.lastCall;
  const coords = { latitude: lat, longitude: lng, heading: 90, speed: 10, accuracy: 5 };
  const data = { locations: [{ coords, timestamp: Date.now() }] };
  const task = { isFinished: false };
  await act(() => {
    executeTask({ data }).then(() => (task.isFinished = true));
    return jest.advanceTimersByTimeAsync(100);
  });
  return task;
}

export async function setAppState(state) {
  AppState.currentState = state;
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
  await advanceTime();
}
