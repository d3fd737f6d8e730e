import { DAY_MS, MINUTE_MS } from '@flagfall/rules/time.js';
import { createContext } from '@flagfall/server/context.js';
import { confirmContact } from '@flagfall/server/features/accounts/contactConfirmation.js';
import { listDriversByContacts } from '@flagfall/server/features/accounts/queries.js';
import { toLocalDate } from '@flagfall/server/features/cities/calendar.js';
import { saveCity } from '@flagfall/server/features/cities/cities.js';
import { findCity } from '@flagfall/server/features/cities/queries.js';
import { reviewDocument } from '@flagfall/server/features/documents/documents.js';
import { listDocuments } from '@flagfall/server/features/documents/queries.js';
import { createPingBatcher } from '@flagfall/server/features/pings/pingBatcher.js';
import { registerDriver } from '@flagfall/server/features/profiles/registration.js';
import { setDriverStatus } from '@flagfall/server/features/profiles/review.js';
import { migrateDatabase } from '@flagfall/server/infrastructure/database/migrate.js';
import { createLogger } from '@flagfall/server/infrastructure/logger.js';
import { createDevSettings } from '../settings.js';
import { createManualClock } from '../simulation/clock.js';
import { streetRouter } from '../streets/streetRouter.js';
import { CITY, CITY_ID, LOGINS, RIVAL_LOGIN } from './network.js';
import { SAMPLE_DOCUMENTS } from './sampleDocuments.js';
import { HISTORY_DAYS, seedWorkHistory } from './seedWorkHistory.js';

const VALIDITY_DAYS = { licence: 1500, registration: 400 };

async function approveDriver(context, driverId, documents) {
  for (const { id, type } of documents) {
    const expiresOn =
      VALIDITY_DAYS[type] && toLocalDate(Date.now() + VALIDITY_DAYS[type] * DAY_MS, CITY);
    await reviewDocument(context, id, { state: 'approved', expiresOn });
    context.clock.advance(MINUTE_MS);
  }
  await confirmContact(context, driverId, 'email');
  await confirmContact(context, driverId, 'phone');
  await setDriverStatus(context, driverId, { status: 'approved' });
}

async function rejectDriver(context, driverId, [licence, registration]) {
  const rejectReason = 'The plate number is cut off. Show all four corners.';
  await reviewDocument(context, licence.id, { state: 'approved' });
  await reviewDocument(context, registration.id, { state: 'rejected', rejectReason });
  await setDriverStatus(context, driverId, {
    status: 'rejected',
    reason: 'We couldn’t verify your vehicle.',
  });
}

async function suspendDriver(context, driverId, documents) {
  await approveDriver(context, driverId, documents);
  await setDriverStatus(context, driverId, {
    status: 'suspended',
    reason: 'We’re looking into a passenger’s report.',
  });
}

const ACCOUNTS = [
  { login: LOGINS.newcomer, review: approveDriver },
  { login: LOGINS.pending },
  { login: LOGINS.rejected, review: rejectDriver },
  { login: LOGINS.suspended, review: suspendDriver },
  { login: RIVAL_LOGIN, review: approveDriver },
  { login: LOGINS.experienced, review: approveDriver, hasHistory: true },
];

async function seedAccount(context, { login, review, hasHistory }) {
  const { db, clock } = context;
  if ((await listDriversByContacts(db, [login.phone, login.email])).length > 0) return;
  clock.setTime(Date.now() - (hasHistory ? HISTORY_DAYS + 2 : 1) * DAY_MS);
  const session = await registerDriver(context, login, SAMPLE_DOCUMENTS);
  const driverId = session.driver.id;
  await review?.(context, driverId, await listDocuments(db, driverId, clock.now()));
  if (hasHistory) await seedWorkHistory(context, session);
}

/** Calls `work` with a context whose transactions are all part of one, which commits at the end. */
function runAtomically(context, work) {
  return context.db.runTransaction(async (db) => {
    // Building the street graph can outlast the server's idle timeout on a slow machine.
    await db.query('set local idle_in_transaction_session_timeout = 0');
    const atomicContext = {
      ...context,
      db,
      pingBatcher: createPingBatcher(db, context.clock),
      runTransaction: (nestedWork) => nestedWork({ ...atomicContext, now: context.clock.now() }),
    };
    return work(atomicContext);
  });
}

/**
 * Adds the city and the test logins that are missing, by running the server's logic in the past.
 * An account is stored whole or not at all, so the next run completes an interrupted one.
 */
export async function seedDatabase(databaseUrl, cityOptions) {
  const logger = createLogger({ level: 'warn' });
  await migrateDatabase(databaseUrl, logger);
  const settings = createDevSettings({ databaseUrl });
  const context = await createContext({
    settings,
    logger,
    clock: createManualClock(),
    router: streetRouter,
  });
  try {
    if (!(await findCity(context.db, CITY_ID))) {
      await saveCity(context, CITY_ID, { ...CITY, ...cityOptions });
    }
    for (const account of ACCOUNTS) {
      await runAtomically(context, (atomicContext) => seedAccount(atomicContext, account));
    }
  } finally {
    await context.close();
  }
}
