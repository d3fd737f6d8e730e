import { timingSafeEqual } from 'node:crypto';
import { hashToken } from '../sessions/sessions.js';
import { resolveIdentifier } from './identifiers.js';

/** Returns the proof that a phone has been signed in to the account. It grants no access. */
export function getDeviceToken({ cipher }, driverId) {
  return cipher.hashText(`device:${driverId}`);
}

function hasDeviceToken(context, driver, deviceTokens) {
  const expectedHash = hashToken(getDeviceToken(context, driver.id));
  return deviceTokens.some((token) => timingSafeEqual(hashToken(token), expectedHash));
}

/**
 * Returns resolveIdentifier's result with the `purpose` of its sign-in codes. Known phones have
 * their own limits and their own code, which a stranger can neither use up nor replace.
 */
export async function resolveAccount(context, { identifier, deviceTokens = [] }) {
  const account = await resolveIdentifier(context, identifier);
  const { driver } = account;
  return driver && hasDeviceToken(context, driver, deviceTokens)
    ? { ...account, purpose: 'known_device_sign_in', limitKey: `${driver.id}:device` }
    : { ...account, purpose: 'sign_in' };
}
