import { hash } from 'node:crypto';
import pg from 'pg';
import { createConnectionPool } from './connectionPool.js';
import { toRowObjects } from './rows.js';

const NOTIFY_RETRY_DELAY_MS = 1000;

const statementNamesByText = new Map();

function getStatementName(text) {
  if (!statementNamesByText.has(text)) {
    statementNamesByText.set(text, hash('sha256', text, 'base64url'));
  }
  return statementNamesByText.get(text);
}

/**
 * A statement is {text, values}, as the `sql` tag returns it. It is prepared once per connection,
 * unless `isPrepared` is false because its best plan depends on its values.
 */
function toQueryConfig({ text, values, isPrepared = true }) {
  const name = isPrepared ? getStatementName(text) : undefined;
  return { name, text, values, rowMode: 'array' };
}

function createQueryMethods(query) {
  async function queryRows(statement) {
    return toRowObjects(await query(toQueryConfig(statement)));
  }
  return {
    /** pg's own interface, for libraries that bring their SQL. */
    query,
    queryRows,
    queryRow: async (statement) => (await queryRows(statement))[0] ?? null,
    /** Returns the number of affected rows. */
    execute: async (statement) => (await query(toQueryConfig(statement))).rowCount,
  };
}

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
      await query('begin');
      const result = await work({
        ...createQueryMethods(query),
        /**
         * Takes {channel, payload, fallbackPayload}. If the connection fails during the commit,
         * which may then have succeeded, `fallbackPayload` is sent on another connection.
         */
        notifyAfterCommit: (notification) => notifications.push(notification),
      });
      await commitAndNotify(query, notifications);
      return result;
    });
  }

  return { ...createQueryMethods(queryPool), runTransaction, close: pool.close };
}
