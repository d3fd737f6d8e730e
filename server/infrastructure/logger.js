import pino from 'pino';

// Errors from pg carry row values, so only these properties are logged.
function serializeError({ name, message, code, stack, cause }) {
  return { name, message, code, stack, cause: cause?.message };
}

export function createLogger({ level = 'info', destination } = {}) {
  return pino({ level, errorKey: 'error', serializers: { error: serializeError } }, destination);
}
