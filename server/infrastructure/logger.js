import pino from 'pino';

// Errors from pg carry row values, so only these properties are logged.
function serializeError({ name, message, code, stack, cause }) {
  return { name, message, code, stack, cause: cause?.message };
}

/** Lines are written in groups, because each write is a round trip through the thread pool. */
export function createBufferedOutput() {
  return pino.destination({ sync: false, minLength: 8192, periodicFlush: 100 });
}

export function createLogger({ level = 'info', destination } = {}) {
  return pino({ level, errorKey: 'error', serializers: { error: serializeError } }, destination);
}
