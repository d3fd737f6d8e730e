import { parseInput } from '@flagfall/rules/refusals.js';
import express from 'express';
import { getAddressLimitKey } from '../../infrastructure/ipAddresses.js';
import { ACCESS_CHECKS } from './access.js';
import { createMultipartParser, queueUploads } from './multipart.js';
import { getRequestLanguage } from './requestLanguage.js';
import { createUnknownFieldCheck } from './unknownFields.js';

// A body with another Content-Type would be ignored, and its fields would take their defaults.
const parseJson = express.json({ limit: '256kb', type: () => true });

function parseRequest(route, request) {
  const input = { files: request.files, language: getRequestLanguage(request), ...request.caller };
  for (const part of ['headers', 'params', 'query', 'body']) {
    if (route[part]) input[part] = parseInput(route[part], request[part] ?? {});
  }
  return input;
}

function sendFile(response, { fileName, contentType, content }) {
  response.attachment(fileName).type(contentType).send(content);
}

/**
 * Returns the Express handlers of a route definition:
 * - `method`, `path`, `summary`, and `access`, a key of ACCESS_CHECKS;
 * - `addressLimit` and `driverLimit`, optional: attempt limits to consume per IP address or driver;
 * - `headers` (in lower case), `params`, `query` and `body`, optional zod schemas;
 * - `multipart`, for an upload;
 * - `handle(context, input)`, whose result is sent with `status` (default 200);
 *   `input.language` is the language in which to answer;
 * - `response`, a zod schema that also strips undeclared properties, or `fileTypes` for a download.
 */
export function createRouteHandlers(context, route) {
  async function checkAccess(request, response, next) {
    request.caller = await ACCESS_CHECKS[route.access](context, request);
    const { consume } = context.attemptLimits;
    if (route.addressLimit) await consume(route.addressLimit, getAddressLimitKey(request.ip));
    if (route.driverLimit) await consume(route.driverLimit, request.caller.driver.id);
    next();
  }

  async function handleRequest(request, response) {
    const result = await route.handle(context, parseRequest(route, request));
    response.status(route.status ?? 200).setHeader('Cache-Control', 'no-store');
    if (route.fileTypes) sendFile(response, result);
    else response.json(route.response.parse(result ?? {}));
  }

  const parseBody = route.multipart ? createMultipartParser(route.multipart) : parseJson;
  // A newer app may send fields that this server does not know, so only dispatch is held to them.
  const isDispatchRoute = ['dispatch', 'accountOrDispatch'].includes(route.access);
  const inputChecks = isDispatchRoute ? [createUnknownFieldCheck(route)] : [];
  const respond = route.multipart ? queueUploads(handleRequest) : handleRequest;
  return [checkAccess, parseBody, ...inputChecks, respond];
}
