import '@expo/metro-runtime';
import { startApp } from '@flagfall/app/startApp.js';
import { addCatalogue } from '@flagfall/rules/i18n/translate.js';
import { createPseudoCatalogue, PSEUDO_LANGUAGE } from '../pseudoLanguage.js';
import { watchSessions } from '../sessionWatcher.js';
import { browserPlatform } from './browserPlatform.js';
import { followUnsyncedStarts } from './standIns/car.js';
import { emulatePhoneFrame } from './standIns/phoneFrame.js';

const MIN_DESK_WIDTH = 900;

if (window.top === window && window.innerWidth >= MIN_DESK_WIDTH) {
  window.location.replace('/desk/');
} else {
  emulatePhoneFrame();
  if (browserPlatform.localization.listLanguageTags().includes(PSEUDO_LANGUAGE)) {
    addCatalogue(PSEUDO_LANGUAGE, createPseudoCatalogue());
  }
  const runtime = startApp(browserPlatform);
  browserPlatform.pushChannel.followRuntime(runtime);
  watchSessions(runtime, followUnsyncedStarts);
}
