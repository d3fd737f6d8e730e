import pg from 'pg';
import { createConnectionPool } from './connectionPool.js';
import { createPipeline } from './pipeline.js';
import { createQueryMethods, toQueryConfig } from './queryMethods.js';

const NOTIFY_RETRY_DELAY_MS = 1000;

function toNotifyCommand(channel, payload) {
  return `notify ${pg.escapeIdentifier(channel)}, ${pg.escapeLiteral(payload)}`;
}

export function openDatabase(databaseUrl, logger) {
  const pool = createConnectionPool(databaseUrl, logger);
  const queryPool = (config, values) => pool.withConnection((query) => query(config, values));

  function sendFallbackNotification(notification) {
    if (pool.isClosed()) return;
    queryPool(toNotifyCommand(notification.channel, notification.fallbackPayload)).catch(() => {
      setTimeout(sendFallbackNotification, NOTIFY_RETRY_DELAY_MS, notification).unref();
    });
  }

  // Inside a transaction, NOTIFY holds a cluster-wide lock during the commit's disk flush, which
  // serializes commits. So it follows COMMIT, in the same message.
  async function commitAndNotify(query, notifications) {
    const commands = notifications.map(({ channel, payload }) => toNotifyCommand(channel, payload));
    try {
      await query(['commit', ...commands].join('; '));
    } catch (error) {
      for (const notification of notifications) sendFallbackNotification(notification);
      throw error;
    }
  }

  function runTransaction(work) {
    return pool.withConnection(async (query) => {
      const notifications = [];
      const pipeline = createPipeline(query);
      pipeline.enqueue('begin');
      const result = await work({
        /** Sends a statement without waiting. If it fails, the next query or the commit throws. */
        enqueue: (statement) => pipeline.enqueue(toQueryConfig(statement)),
        /** Waits for the enqueued statements. */
        flush: pipeline.flush,
        /**
         * Takes {channel, payload, fallbackPayload}. If the connection fails during the commit,
         * which may then have succeeded, `fallbackPayload` is sent on another connection.
         */
        notifyAfterCommit: (notification) => notifications.push(notification),
        ...createQueryMethods(pipeline.query),
      });
      await pipeline.flush();
      await commitAndNotify(query, notifications);
      return result;
    });
  }

  return { ...createQueryMethods(queryPool), runTransaction, close: pool.close };
}
