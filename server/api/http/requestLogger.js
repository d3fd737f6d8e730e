import { randomUUID } from 'node:crypto';

export function createRequestLogger(logger) {
  return (request, response, next) => {
    const startedAtMs = performance.now();
    request.id = randomUUID();
    response.setHeader('X-Request-Id', request.id);
    response.on('finish', () => {
      const { method, id: requestId } = request;
      const status = response.statusCode;
      // The route pattern, unlike the URL, holds no user input.
      const route = request.route?.path;
      const level = route === '/pings' && status < 400 ? 'debug' : 'info';
      const durationMs = Math.round(performance.now() - startedAtMs);
      logger[level]({ requestId, method, route, status, durationMs }, 'request');
    });
    next();
  };
}
