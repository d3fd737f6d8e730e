import { randomUUID } from 'node:crypto';
import { createPingBatcher } from './features/pings/pingBatcher.js';
import { createPingThrottle } from './features/pings/pingThrottle.js';
import { createAttemptLimits } from './infrastructure/attemptLimits.js';
import { createCipher } from './infrastructure/cipher.js';
import { openDatabase } from './infrastructure/database/database.js';
import { createEventRecords } from './infrastructure/events/eventRecords.js';
import { createFailedRows } from './infrastructure/tasks/failedRows.js';
import './infrastructure/texts.js';
import { createUptime } from './infrastructure/uptime.js';
import { startWebhookQueue } from './infrastructure/webhooks/webhookQueue.js';

/** Creates the first argument of every feature function: the dependencies and shared resources. */
export async function createContext(dependencies) {
  const { settings, logger, clock } = dependencies;
  const db = openDatabase(settings.databaseUrl, logger);
  const cipher = createCipher(settings.dataKey);
  const webhookQueue = await startWebhookQueue({ db, settings, logger });
  const pingBatcher = createPingBatcher(db, clock);

  const context = {
    ...dependencies,
    db,
    cipher,
    webhookQueue,
    attemptLimits: createAttemptLimits(db, cipher),
    eventRecords: createEventRecords(),
    failedRows: createFailedRows(dependencies),
    uptime: createUptime(clock),
    pingBatcher,
    pingThrottle: createPingThrottle(pingBatcher),

    /** Calls `work` with `tx`: a context whose `db` is one transaction and whose `now` is fixed. */
    runTransaction(work) {
      return db.runTransaction((txDb) =>
        work({ id: randomUUID(), now: clock.now(), ...context, db: txDb }),
      );
    },

    async close() {
      await webhookQueue.stop();
      await db.close();
    },
  };
  return context;
}
