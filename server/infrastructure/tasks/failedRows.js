import { SECOND_MS } from '@flagfall/rules/time.js';
import {
  DatabaseUnavailableError,
  STATEMENT_TIMEOUT_SQLSTATE,
} from '../database/connectionPool.js';

const RETRY_DELAY_MS = 30 * SECOND_MS;

function isOutage(error) {
  return (
    error instanceof DatabaseUnavailableError && error.cause.code !== STATEMENT_TIMEOUT_SQLSTATE
  );
}

/** The rows that this process's tasks have recently failed on, and skip for now. */
export function createFailedRows({ clock, logger }) {
  let failures = [];

  return {
    /** Rethrows an `error` that is not the row's fault. */
    addFailure(task, rowId, error) {
      if (isOutage(error)) throw error;
      logger.error({ error, task, rowId }, 'row failed');
      failures.push({ task, rowId, failedAt: clock.now() });
    },

    listIds(task) {
      const now = clock.now();
      failures = failures.filter(({ failedAt }) => Math.abs(now - failedAt) < RETRY_DELAY_MS);
      return failures.filter((failure) => failure.task === task).map(({ rowId }) => rowId);
    },
  };
}
