import PgBoss from 'pg-boss';
import sql from 'sql-template-tag';
import { explainSetupFailure } from '../database/migrate.js';
import { deliverWebhook } from './delivery.js';

const QUEUE_NAME = 'webhooks';
const MAX_CONCURRENT_DELIVERIES = 100;
// Urgent events may exceed that limit by this many, so that stalled deliveries cannot delay them.
const RESERVED_URGENT_DELIVERIES = 20;
// Exponential backoff from 2 s: 16 retries span about two days.
const RETRY_OPTIONS = { retryLimit: 16, retryDelay: 2, retryBackoff: true, expireInSeconds: 30 };
// Maintenance requeues the expired jobs of a process that died during their delivery.
const MAINTENANCE_INTERVAL_S = 15;
const OWNER_ID = sql`data ->> 'personalDataOwnerId'`;

/** For pg-boss's insert, which takes as long to plan as to run. */
function toPreparingDatabase(db) {
  return { executeSql: async (text, values) => ({ rows: await db.queryRows({ text, values }) }) };
}

/** With pg-boss's own indexes, each poll sorts the whole backlog, and each erasure reads it. */
async function createBacklogIndexes(db) {
  // `if not exists` would first lock out the other processes' writes.
  const { index } = await db.queryRow(sql`select to_regclass('pgboss.job_by_owner') as index`);
  if (index) return;
  await db.execute(sql`
    create index job_in_fetch_order on pgboss.job (priority desc, created_on, id, start_after)
    where state < 'active'`);
  await db.execute(sql`
    create index job_by_owner on pgboss.job ((${OWNER_ID})) where ${OWNER_ID} is not null`);
}

async function countDueUrgentJobs(db) {
  const { count } = await db.queryRow(sql`
    select count(*) from pgboss.job
    where name = ${QUEUE_NAME} and state < 'active' and priority > 0 and start_after < now()`);
  return count;
}

/** pg-boss's schema and queue creation fail when two processes run them at once. */
function installQueue(db, boss) {
  return db.runTransaction(async (txDb) => {
    await txDb.execute(sql`select pg_advisory_xact_lock(hashtext(${QUEUE_NAME}))`);
    await boss.start();
    await boss.createQueue(QUEUE_NAME);
    await createBacklogIndexes(txDb);
  });
}

export async function startWebhookQueue({ db, settings, logger }) {
  const deliveries = new Set();
  const deliveredJobIds = [];
  const logQueueError = (error) => logger.error({ error }, 'webhook queue failed');
  const boss = new PgBoss({
    db: { executeSql: db.query },
    schedule: false,
    maintenanceIntervalSeconds: MAINTENANCE_INTERVAL_S,
  });
  boss.on('error', logQueueError);
  await installQueue(db, boss).catch((cause) => {
    throw explainSetupFailure(cause);
  });

  async function processJob({ id, data: { event }, retryCount, retryLimit }) {
    try {
      await deliverWebhook(settings, id, event);
      deliveredJobIds.push(id);
    } catch (error) {
      const fields = { error, webhookId: id, type: event.type, retryCount };
      if (retryCount < retryLimit) logger.warn(fields, 'webhook delivery failed');
      else logger.error(fields, 'webhook abandoned');
      await boss.fail(QUEUE_NAME, id);
    }
  }

  // One statement per poll. One per job would take every pooled connection at once.
  async function deleteDeliveredJobs() {
    const jobIds = deliveredJobIds.splice(0);
    if (jobIds.length > 0) await boss.deleteJob(QUEUE_NAME, jobIds).catch(logQueueError);
  }

  async function getBatchSize() {
    const freeCount = MAX_CONCURRENT_DELIVERIES - deliveries.size;
    if (freeCount > 0) return freeCount;
    return Math.min(await countDueUrgentJobs(db), freeCount + RESERVED_URGENT_DELIVERIES);
  }

  return {
    async enqueue(txDb, data, { isUrgent } = {}) {
      if (!settings.webhookUrl) return;
      await boss.send(QUEUE_NAME, data, {
        ...RETRY_OPTIONS,
        priority: isUrgent ? 1 : 0,
        db: toPreparingDatabase(txDb),
      });
    },

    // `boss.work` leaves its completion query unawaited, so a database fault would end the
    // process. It also holds every later job until the slowest one of a batch has finished.
    async startDueDeliveries() {
      await deleteDeliveredJobs();
      if (!settings.webhookUrl) return;
      const batchSize = await getBatchSize();
      if (batchSize <= 0) return;
      for (const job of await boss.fetch(QUEUE_NAME, { batchSize, includeMetadata: true })) {
        const delivery = processJob(job)
          .catch(logQueueError)
          .finally(() => deliveries.delete(delivery));
        deliveries.add(delivery);
      }
    },

    async stop() {
      await Promise.all(deliveries);
      await deleteDeliveredJobs();
      await boss.stop();
    },
  };
}

export function sendDueWebhooks({ webhookQueue }) {
  return webhookQueue.startDueDeliveries();
}

/**
 * Queues a webhook in the transaction that causes it. If `data` holds a driver's personal data,
 * `personalDataOwnerId` is that driver's id, and anonymisation deletes the job. An event that
 * `isUrgent` is sent ahead of all others.
 */
export function queueWebhook(tx, type, data, { personalDataOwnerId, isUrgent } = {}) {
  const event = { type, timestamp: tx.now.toISOString(), data };
  return tx.webhookQueue.enqueue(tx.db, { event, personalDataOwnerId }, { isUrgent });
}

export async function deletePersonalWebhooks(db, driverId) {
  const isOwned = sql`name = ${QUEUE_NAME} and ${OWNER_ID} = ${driverId}`;
  await db.execute(sql`delete from pgboss.job where ${isOwned}`);
  await db.execute(sql`delete from pgboss.archive where ${isOwned}`);
}
