import { MINUTE_MS } from '@flagfall/rules/time.js';
import { Platform } from 'react-native';
import { appState } from './appState.js';

// When Android starts the app for a fix, Expo destroys the JavaScript runtime 2 s after its last
// task. That drops the socket, and notifee then crashes on a notification's press or dismissal.

// Expo stops the timers of a task that has run for 10 minutes.
const RETENTION_MS = 9 * MINUTE_MS;

let isHeadless = false;
let releaseRuntime = null;
const waitingCallbacks = [];

function runWaitingCallbacks() {
  for (const callback of waitingCallbacks.splice(0)) callback();
}

/** Call it at launch. The runtime counts as headless until the driver has opened the app. */
export function detectHeadlessLaunch() {
  releaseRuntime = null;
  isHeadless = Platform.OS === 'android' && !appState.isActive();
  appState.subscribe((isActive) => {
    if (!isActive) return;
    isHeadless = false;
    releaseRuntime?.();
    runWaitingCallbacks();
  });
}

/**
 * Keeps a headless runtime alive while a task awaits this. Only one task waits at a time, and
 * Android is told that its job has ended after 15 s. `cleanUp` runs if the runtime may be destroyed.
 */
export async function retainHeadlessRuntime(cleanUp) {
  if (!isHeadless || releaseRuntime) return;
  await new Promise((resolve) => {
    releaseRuntime = resolve;
    setTimeout(resolve, RETENTION_MS);
    runWaitingCallbacks();
  });
  releaseRuntime = null;
  if (isHeadless) await cleanUp();
}

/** Resolves at once, unless the runtime is about to be destroyed. */
export async function waitForRetainedRuntime() {
  if (isHeadless && !releaseRuntime) await new Promise((resolve) => waitingCallbacks.push(resolve));
}
