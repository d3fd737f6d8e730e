import { hash } from 'node:crypto';
import { t } from '@flagfall/rules/i18n/translate.js';
import { Refusal } from '@flagfall/rules/refusals.js';
import { CODE_RESEND_INTERVAL_S } from '@flagfall/rules/schemas/accounts.js';
import { RateLimiterMemory, RateLimiterPostgres } from 'rate-limiter-flexible';

const HOUR_S = 3600;
const MAX_MEMORY_KEY_LENGTH = 64;

// `points` attempts per `duration` seconds, counted in PostgreSQL across all processes.
const SHARED_LIMITS = {
  password: { points: 10, duration: 15 * 60 },
  codeResend: { points: 1, duration: CODE_RESEND_INTERVAL_S },
  codeRequest: { points: 6, duration: HOUR_S },
  // Carriers put many phones behind one address.
  addressSignIn: { points: 1000, duration: HOUR_S },
  addressRegistration: { points: 300, duration: HOUR_S },
  upload: { points: 30, duration: HOUR_S },
};

// Counted in memory, because every ping passes through them. They stop a runaway client, and leave
// room for a phone that sends hours of queued work at once.
export const PER_PROCESS_LIMITS = {
  driverRequest: { points: 6000, duration: 60 },
  addressErrorReport: { points: 60, duration: HOUR_S },
  socketFrame: { points: 600, duration: 60 },
};

function describeLimit(seconds) {
  return seconds < 60
    ? t('refusals.retryInSeconds', { seconds })
    : t('refusals.retryInMinutes', { minutes: Math.ceil(seconds / 60) });
}

function createLimitRefusal({ msBeforeNext }) {
  const retryAfterS = Math.max(1, Math.ceil(msBeforeNext / 1000));
  return new Refusal('rate_limited', { message: () => describeLimit(retryAfterS), retryAfterS });
}

export function createAttemptLimits(db, cipher) {
  const limiters = {};
  for (const [name, limit] of Object.entries(SHARED_LIMITS)) {
    limiters[name] = new RateLimiterPostgres({
      ...limit,
      keyPrefix: name,
      storeClient: db,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
    });
  }
  for (const [name, limit] of Object.entries(PER_PROCESS_LIMITS)) {
    limiters[name] = new RateLimiterMemory({ ...limit, keyPrefix: '' });
  }

  // A keyed hash keeps contacts and IP addresses out of the table. A key in memory only needs
  // a bounded size.
  function hashKey(name, key) {
    if (name in SHARED_LIMITS) return cipher.hashText(key);
    return key.length > MAX_MEMORY_KEY_LENGTH ? hash('sha256', key, 'base64') : key;
  }

  return {
    /** Counts one attempt, and throws `rate_limited` when the limit is exceeded. */
    async consume(name, key) {
      await limiters[name].consume(hashKey(name, key)).catch((rejection) => {
        throw rejection instanceof Error ? rejection : createLimitRefusal(rejection);
      });
    },
    reset: (name, key) => limiters[name].delete(hashKey(name, key)),
  };
}
