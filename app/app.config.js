import { createNativeConfig } from './nativeConfig.js';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;

if (!/^https:\/\/\S+$/.test(apiUrl) || !URL.canParse(apiUrl)) {
  throw new Error(
    `EXPO_PUBLIC_API_URL must be the server's https:// URL, but it is ${apiUrl ? `"${apiUrl}"` : 'not set'}.\n` +
      'Set it in the environment or in app/.env. For a local server, use `npm run dev:phone`.',
  );
}

export default createNativeConfig({
  name: 'Flagfall',
  slug: 'flagfall',
  applicationId: 'app.flagfall.driver',
  appDirectory: '.',
});
