import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { notificationAsync } from 'expo-haptics';
import { Vibration } from 'react-native';
import offerSound from '../assets/offer.wav';
import { notifications } from './notifications.js';

const VIBRATION_PATTERN_MS = [0, 500, 1100];

let player = null;

export const alerts = {
  ...notifications,
  vibrate: () => notificationAsync(),

  startRinging() {
    // An offer must be heard with the silent switch on, and over a navigation app.
    setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'duckOthers' });
    player ??= createAudioPlayer(offerSound);
    player.loop = true;
    player.seekTo(0);
    player.play();
    Vibration.vibrate(VIBRATION_PATTERN_MS, true);
  },

  stopRinging() {
    player?.pause();
    Vibration.cancel();
  },
};
