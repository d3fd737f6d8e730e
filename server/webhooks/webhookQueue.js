import axios from 'axios';
import PgBoss from 'pg-boss';
import sql from 'sql-template-tag';
import { Webhook } from 'standardwebhooks';

const QUEUE_NAME = 'webhooks';
const DELIVERY_TIMEOUT_MS = 10_000;
// Exponential backoff from 2 s: 16 retries span about two days.
const RETRY_OPTIONS = { retryLimit: 16, retryDelay: 2, retryBackoff: true, expireInSeconds: 60 };

function toPgBossDatabase(db) {
  return { executeSql: db.query };
}

async function deliverWebhook({ webhookUrl, webhookSecret }, job) {
  const body = JSON.stringify(job.data.event);
  // Receivers compare the signature's timestamp with their own clock.
  const sentAt = new Date();
  await axios.post(webhookUrl, body, {
    headers: {
      'content-type': 'application/json',
      'webhook-id': job.id,
      'webhook-timestamp': Math.floor(sentAt.getTime() / 1000),
      'webhook-signature': new Webhook(webhookSecret).sign(job.id, sentAt, body),
    },
    signal: AbortSignal.timeout(DELIVERY_TIMEOUT_MS),
    maxRedirects: 0,
  });
}

export async function startWebhookQueue({ db, settings, logger }) {
  const boss = new PgBoss({ db: toPgBossDatabase(db), schedule: false });
  boss.on('error', (error) => logger.error({ error }, 'webhook queue failed'));
  await boss.start();
  await boss.createQueue(QUEUE_NAME);

  async function processJob(job) {
    try {
      await deliverWebhook(settings, job);
    } catch (error) {
      logger.warn({ error, webhookId: job.id }, 'webhook delivery failed');
      await boss.fail(QUEUE_NAME, job.id);
    }
  }

  if (settings.webhookUrl) {
    const options = { batchSize: 200, pollingIntervalSeconds: 0.5 };
    await boss.work(QUEUE_NAME, options, async (jobs) => {
      await Promise.all(jobs.map(processJob));
    });
  }

  return {
    async enqueue(txDb, data) {
      if (!settings.webhookUrl) return;
      await boss.send(QUEUE_NAME, data, { ...RETRY_OPTIONS, db: toPgBossDatabase(txDb) });
    },
    stop: () => boss.stop({ timeout: DELIVERY_TIMEOUT_MS }),
  };
}

/**
 * Queues a webhook in the transaction that causes it. If `data` holds a driver's personal data,
 * `personalDataOwnerId` is that driver's id, and anonymisation deletes the job.
 */
export function queueWebhook(tx, type, data, { personalDataOwnerId } = {}) {
  const event = { type, timestamp: tx.now.toISOString(), data };
  return tx.webhookQueue.enqueue(tx.db, { event, personalDataOwnerId });
}

export async function deletePersonalWebhooks(db, driverId) {
  const isOwned = sql`name = ${QUEUE_NAME} and data ->> 'personalDataOwnerId' = ${driverId}`;
  await db.execute(sql`delete from pgboss.job where ${isOwned}`);
  await db.execute(sql`delete from pgboss.archive where ${isOwned}`);
}
