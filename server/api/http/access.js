import { timingSafeEqual } from 'node:crypto';
import { isDriverRestricted } from '@flagfall/rules/drivers.js';
import { Refusal } from '@flagfall/rules/refusals.js';
import { authenticateToken, hashToken } from '../../features/sessions/sessions.js';

export function getBearerToken(request) {
  const token = /^Bearer +(.+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw new Refusal('missing_token');
  return token;
}

function hasDispatchKey({ settings }, request) {
  return timingSafeEqual(hashToken(getBearerToken(request)), hashToken(settings.dispatchApiKey));
}

/** Counts the request by its token, which needs no query. A driver has one token at a time. */
async function getRateLimitedToken({ attemptLimits }, request) {
  const token = getBearerToken(request);
  await attemptLimits.consume('driverRequest', token);
  return token;
}

async function authenticateDriver(context, request) {
  return authenticateToken(context, await getRateLimitedToken(context, request));
}

/** The values of a route's `access`. Each check returns properties for the handler's input. */
export const ACCESS_CHECKS = {
  public: () => ({}),

  /** The handler verifies the token itself. */
  token: async (context, request) => ({ token: await getRateLimitedToken(context, request) }),

  /** Any signed-in driver, including a rejected or suspended one. */
  account: async (context, request) => ({ driver: await authenticateDriver(context, request) }),

  async driver(context, request) {
    const driver = await authenticateDriver(context, request);
    if (isDriverRestricted(driver)) throw new Refusal('account_restricted');
    return { driver };
  },

  dispatch(context, request) {
    if (!hasDispatchKey(context, request)) throw new Refusal('invalid_dispatch_key');
    return {};
  },

  accountOrDispatch(context, request) {
    return hasDispatchKey(context, request) ? {} : ACCESS_CHECKS.account(context, request);
  },
};
