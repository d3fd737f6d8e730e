import { hash, randomBytes } from 'node:crypto';
import { t } from '@flagfall/rules/i18n/translate.js';
import { Refusal } from '@flagfall/rules/refusals.js';
import { publishEvent } from '../../infrastructure/events/events.js';
import { lockDriver } from '../drivers/queries.js';
import {
  deleteSession,
  findDriverByTokenHash,
  findEndedSession,
  insertEndedSession,
  insertSession,
} from './queries.js';

const MESSAGES_BY_END_REASON = {
  sign_out: () => t('refusals.signedOutByDriver'),
  deletion: () => t('refusals.signedOutByDeletion'),
};

export function hashToken(token) {
  return hash('sha256', token, 'buffer');
}

export async function authenticateToken({ db }, token) {
  const driver = await findDriverByTokenHash(db, hashToken(token));
  if (driver) return driver;
  const reason = (await findEndedSession(db, hashToken(token)))?.reason;
  throw new Refusal('signed_out', { reason, message: MESSAGES_BY_END_REASON[reason] });
}

/** `reason` is a key of MESSAGES_BY_END_REASON. Without one, another sign-in has taken over. */
export async function endSession(tx, driverId, reason) {
  const session = await deleteSession(tx.db, driverId);
  if (!session) return;
  if (reason) await insertEndedSession(tx.db, { ...session, reason, endedAt: tx.now });
  publishEvent(tx, driverId, 'session.ended', session.id);
}

/** Replaces the driver's session. The shift and the trip carry over to the new phone. */
export async function openSession(tx, driverId) {
  const driver = await lockDriver(tx.db, driverId);
  if (driver.status === 'deletion_requested') throw new Refusal('account_deleted');
  await endSession(tx, driverId);
  const token = randomBytes(32).toString('base64url');
  await insertSession(tx.db, { driverId, tokenHash: hashToken(token), createdAt: tx.now });
  return { token, driver: { ...driver, pushToken: null } };
}
