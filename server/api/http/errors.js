import { renderInLanguage } from '@flagfall/rules/i18n/translate.js';
import { Refusal } from '@flagfall/rules/refusals.js';
import { DatabaseUnavailableError } from '../../infrastructure/database/connectionPool.js';
import { getRequestLanguage } from './requestLanguage.js';

/** Converts any thrown value to the refusal that the caller receives, and logs server faults. */
export function toRefusal(error, logger) {
  if (error instanceof Refusal) return error;
  if (error.type === 'entity.too.large') return new Refusal('too_large');
  if (error.type === 'entity.parse.failed') {
    return new Refusal('malformed_request', { message: 'The request body isn’t valid JSON.' });
  }
  // Express reports an undecodable URL or body with a 4xx statusCode.
  if (error.statusCode >= 400 && error.statusCode < 500) return new Refusal('malformed_request');
  logger.error({ error }, 'request failed');
  return new Refusal(error instanceof DatabaseUnavailableError ? 'unavailable' : 'internal_error');
}

export function createErrorHandler(logger) {
  return (error, request, response, next) => {
    if (response.headersSent) return next(error);
    const refusal = toRefusal(error, logger.child({ requestId: request.id }));
    const body = renderInLanguage(getRequestLanguage(request), () => refusal.toJSON());
    if (body.retryAfterS) response.set('Retry-After', body.retryAfterS);
    response.status(refusal.status).json({ error: body });
  };
}
