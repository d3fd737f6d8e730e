import { DEVICE_TOKENS_HEADER } from '@flagfall/rules/protocol.js';

const STORAGE_KEY = 'deviceTokens';
// Drivers who share a car may share its phone.
const MAX_TOKEN_COUNT = 10;

/**
 * Keeps, past a sign-out, the tokens that prove which accounts this phone has had. With them, a
 * stranger's failed tries do not count against its next sign-in.
 */
export function createDeviceTokens({ storage, publicApi }) {
  const readTokens = async () => (await storage.readValue(STORAGE_KEY).catch(() => null)) ?? [];

  publicApi.interceptors.request.use(async (config) => {
    const tokens = await readTokens();
    if (tokens.length > 0) config.headers[DEVICE_TOKENS_HEADER] = tokens.join(',');
    return config;
  });

  return {
    async saveDeviceToken(token) {
      const tokens = await readTokens();
      if (!token || tokens.includes(token)) return;
      await storage.cacheValue(STORAGE_KEY, [token, ...tokens].slice(0, MAX_TOKEN_COUNT));
    },
  };
}
