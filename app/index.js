import { platform } from './device/platform.js';
import { hideSplashScreen } from './device/splashScreen.js';
import { startApp } from './startApp.js';

startApp(platform, { onReady: hideSplashScreen });
