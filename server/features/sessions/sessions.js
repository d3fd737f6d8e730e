import { hash, randomBytes } from 'node:crypto';
import { Refusal } from '@flagfall/rules/refusals.js';
import { publishEvent } from '../../infrastructure/events/events.js';
import { lockDriver } from '../drivers/queries.js';
import { deleteSession, findDriverByTokenHash, insertSession } from './queries.js';

export function hashToken(token) {
  return hash('sha256', token, 'buffer');
}

export async function authenticateToken({ db }, token) {
  const driver = await findDriverByTokenHash(db, hashToken(token));
  if (!driver) throw new Refusal('signed_out');
  return driver;
}

export async function endSession(tx, driverId) {
  const session = await deleteSession(tx.db, driverId);
  if (session) await publishEvent(tx, driverId, 'session.ended', session.id);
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
