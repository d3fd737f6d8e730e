import { platform } from '@flagfall/app/device/platform.js';
import { hideSplashScreen } from '@flagfall/app/device/splashScreen.js';
import { startApp } from '@flagfall/app/startApp.js';
import { createLocalPushChannel } from '../localPushChannel.js';

const pushChannel = createLocalPushChannel();
const runtime = startApp({ ...platform, pushChannel }, { onReady: hideSplashScreen });
pushChannel.followRuntime(runtime);
