import { FIRST_APP_VERSION } from '@flagfall/server/infrastructure/appVersions.js';

export const LOOPBACK_HOST = '127.0.0.1';
export const DEV_DISPATCH_API_KEY = 'development-only-dispatch-api-key';

/** Returns server settings with fixed, public keys. `overrides` must hold `databaseUrl`. */
export function createDevSettings(overrides) {
  return {
    dispatchApiKey: DEV_DISPATCH_API_KEY,
    dataKey: 'de'.repeat(32),
    mailFrom: 'Flagfall <no-reply@example.com>',
    host: LOOPBACK_HOST,
    port: 0,
    minAppVersion: FIRST_APP_VERSION,
    ...overrides,
  };
}
