import { OFFER_DURATION_MS } from '@flagfall/rules/stages.js';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { notificationAsync } from 'expo-haptics';
import { Vibration } from 'react-native';
import offerSound from '../assets/offer.wav';
import { notifications } from './notifications.js';

const VIBRATION_PATTERN_MS = [0, 500, 1100];

let player = null;

// An offer must be heard with the silent switch on, and from behind a navigation app.
setAudioModeAsync({
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  interruptionMode: 'duckOthers',
});

function startRinging() {
  if (player) return;
  Vibration.vibrate(VIBRATION_PATTERN_MS, true);
  player = createAudioPlayer(offerSound);
  player.loop = true;
  // Android pauses timers in the background, but not the player's events.
  const deadlineMs = Date.now() + OFFER_DURATION_MS;
  player.addListener('playbackStatusUpdate', () => {
    if (Date.now() > deadlineMs) stopRinging();
  });
  try {
    player.play();
  } catch {
    // iOS refuses the audio session during a phone call. The offer still shows and vibrates.
  }
}

function stopRinging() {
  if (!player) return;
  Vibration.cancel();
  // Pausing gives up the audio focus. The player is then destroyed, because after an interruption
  // such as a call, expo-audio resumes every player that was playing when it began.
  player.pause();
  player.remove();
  player.release();
  player = null;
}

export const alerts = {
  ...notifications,
  startRinging,
  stopRinging,
  vibrate: () => notificationAsync(),
};
