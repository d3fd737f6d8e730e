import { once } from 'node:events';
import { joinUrl, sendRequest } from '../infrastructure/httpClient.js';
import { DEFAULT_PORT } from '../infrastructure/settings.js';
import { CommandError, createUsageError, EXIT_CODES } from './errors.js';

const TIMEOUT_MS = 30_000;
const MAX_PAGE_SIZE = 100;
// The timeout does not keep Node running, so a request that has lost its socket would exit silently.
const emptyEventLoop = once(process, 'beforeExit');

function parseConnectionSettings({ DISPATCH_API_URL, DISPATCH_API_KEY, PORT }) {
  const apiUrl = DISPATCH_API_URL?.trim() || `http://127.0.0.1:${PORT?.trim() || DEFAULT_PORT}`;
  const apiKey = DISPATCH_API_KEY?.trim();
  if (!/^https?:\/\//i.test(apiUrl) || !URL.canParse(apiUrl)) {
    throw createUsageError('DISPATCH_API_URL must be an http(s):// URL.');
  }
  if (!apiKey) throw createUsageError('DISPATCH_API_KEY is not set in .env or the environment.');
  return { apiUrl, apiKey };
}

function createUnavailableError(apiUrl, reason) {
  const message = `Flagfall does not answer at ${apiUrl} (${reason}). Start it, or set DISPATCH_API_URL.`;
  return new CommandError(message, EXIT_CODES.unavailable);
}

async function toCommandError({ statusCode, body }, apiUrl) {
  const refusal = (await body.json().catch(() => null))?.error;
  if (!refusal?.code) return createUnavailableError(apiUrl, `HTTP ${statusCode}`);
  const fieldLines = Object.entries(refusal.fields ?? {}).map(
    ([name, text]) => `  ${name}: ${text}`,
  );
  const message = [`${refusal.message} (${refusal.code})`, ...fieldLines].join('\n');
  return new CommandError(message, statusCode >= 500 ? EXIT_CODES.unavailable : EXIT_CODES.failure);
}

async function requestBody(method, path, { data, params = {} } = {}) {
  const { apiUrl, apiKey } = parseConnectionSettings(process.env);
  const request = sendRequest(joinUrl(apiUrl, path), {
    method: method.toUpperCase(),
    query: Object.fromEntries(Object.entries(params).filter(([, value]) => value !== undefined)),
    headers: { authorization: `Bearer ${apiKey}` },
    body: JSON.stringify(data),
    timeoutMs: TIMEOUT_MS,
  });
  const lostConnection = emptyEventLoop.then(() => Promise.reject(new Error('connection lost')));
  const response = await Promise.race([request, lostConnection]).catch((error) => {
    throw createUnavailableError(apiUrl, error.message || error.code);
  });
  if (response.statusCode >= 300) throw await toCommandError(response, apiUrl);
  return response.body;
}

/** Resolves to the parsed response. `input` is {data, params}: the JSON body and the query. */
export async function callApi(method, path, input) {
  return (await requestBody(method, path, input)).json();
}

export async function downloadFile(path, params) {
  return Buffer.from(await (await requestBody('get', path, { params })).arrayBuffer());
}

/** Follows cursors until it has `limit` rows. Resolves to {[listName]: rows, nextCursor}. */
export async function fetchList(path, listName, { limit, ...filters }) {
  const rows = [];
  let cursor;
  do {
    const params = { ...filters, cursor, limit: Math.min(limit - rows.length, MAX_PAGE_SIZE) };
    const page = await callApi('get', path, { params });
    rows.push(...page[listName]);
    cursor = page.nextCursor;
  } while (cursor && rows.length < limit);
  return { [listName]: rows, nextCursor: cursor };
}

export async function fetchCitiesById() {
  const { cities } = await callApi('get', '/cities');
  return new Map(cities.map((city) => [city.id, city]));
}
