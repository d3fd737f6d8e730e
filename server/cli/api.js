import axios from 'axios';
import { DEFAULT_PORT } from '../settings.js';
import { CommandError, createUsageError, EXIT_CODES } from './errors.js';

const TIMEOUT_MS = 30_000;
const MAX_PAGE_SIZE = 100;

function parseConnectionSettings({ DISPATCH_API_URL, DISPATCH_API_KEY, PORT }) {
  const apiUrl = DISPATCH_API_URL?.trim() || `http://127.0.0.1:${PORT?.trim() || DEFAULT_PORT}`;
  const apiKey = DISPATCH_API_KEY?.trim();
  if (!/^https?:\/\//i.test(apiUrl) || !URL.canParse(apiUrl)) {
    throw createUsageError('DISPATCH_API_URL must be an http(s):// URL.');
  }
  if (!apiKey) throw createUsageError('DISPATCH_API_KEY is not set in .env or the environment.');
  return { apiUrl, apiKey };
}

function toCommandError({ response, code }, apiUrl) {
  const refusal = response?.data?.error;
  if (!refusal?.code) {
    const reason = response ? `HTTP ${response.status}` : code;
    const message = `Flagfall does not answer at ${apiUrl} (${reason}). Start it, or set DISPATCH_API_URL.`;
    return new CommandError(message, EXIT_CODES.unavailable);
  }
  const fieldLines = Object.entries(refusal.fields ?? {}).map(
    ([name, text]) => `  ${name}: ${text}`,
  );
  const message = [`${refusal.message} (${refusal.code})`, ...fieldLines].join('\n');
  const exitCode = response.status >= 500 ? EXIT_CODES.unavailable : EXIT_CODES.failure;
  return new CommandError(message, exitCode);
}

/** Resolves to the response body. `config` is axios's. */
export async function callApi(method, path, config) {
  const { apiUrl, apiKey } = parseConnectionSettings(process.env);
  try {
    const response = await axios.request({
      ...config,
      method,
      baseURL: apiUrl,
      url: path,
      headers: { Authorization: `Bearer ${apiKey}` },
      timeout: TIMEOUT_MS,
      maxRedirects: 0,
    });
    return response.data;
  } catch (error) {
    throw toCommandError(error, apiUrl);
  }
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
