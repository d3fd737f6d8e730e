import { platform } from './device/platform.js';
import { startApp } from './startApp.js';

startApp(platform);
