import { createNativeConfig } from '@flagfall/app/nativeConfig.js';

// With its own application id, it installs beside the release build and shares no data with it.
export default createNativeConfig({
  name: 'Flagfall Dev',
  slug: 'flagfall-dev',
  applicationId: 'app.flagfall.driver.dev',
  appDirectory: '../../app',
});
