import '@expo/metro-runtime';
import { startApp } from '@flagfall/app/startApp.js';
import { browserPlatform } from './browserPlatform.js';
import { emulatePhoneFrame } from './standIns/phoneFrame.js';

const MIN_DESK_WIDTH = 900;

if (window.top === window && window.innerWidth >= MIN_DESK_WIDTH) {
  window.location.replace('/desk/');
} else {
  emulatePhoneFrame();
  browserPlatform.pushChannel.followRuntime(startApp(browserPlatform));
}
