import { getLanguage } from '@flagfall/rules/i18n/translate.js';
import { APP_VERSION_HEADER } from '@flagfall/rules/protocol.js';
import { Refusal } from '@flagfall/rules/refusals.js';
import axios from 'axios';
import { APP_VERSION } from '../constants/version.js';

export const REQUEST_TIMEOUT_MS = 15_000;
const STATUSES_WITH_BODY = [200, 201];

/** A refused download's JSON body arrives as bytes, like the file that was requested. */
function readErrorBody(response) {
  if (response?.config.responseType !== 'arraybuffer') return response?.data;
  try {
    return JSON.parse(new TextDecoder().decode(response.data));
  } catch {
    return null;
  }
}

function toRefusal({ response }) {
  const { code, ...details } = readErrorBody(response)?.error ?? {};
  // A response without our error body comes from a proxy or a captive portal, so it is retryable.
  if (!code || !details.message) return new Refusal('no_connection');
  return new Refusal(code, { ...details, status: response.status });
}

/** A proxy's own page or a truncated body must not pass for an acknowledgement. */
function readBody({ data, status, headers }) {
  const isJsonExpected = STATUSES_WITH_BODY.includes(status) && !headers['content-disposition'];
  if (isJsonExpected && typeof data === 'string') throw new Refusal('no_connection');
  return data;
}

/**
 * Creates an axios client whose calls resolve to the response body and reject with a Refusal.
 * `getToken` and `onUnauthorized` are omitted for calls made before sign-in.
 */
export function createApiClient({ apiUrl, getToken, onUnauthorized }) {
  const client = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: { [APP_VERSION_HEADER]: APP_VERSION },
  });

  client.interceptors.request.use(async (config) => {
    config.headers['Accept-Language'] = getLanguage();
    if (getToken) config.headers.Authorization = `Bearer ${await getToken()}`;
    return config;
  });

  client.interceptors.response.use(readBody, (error) => {
    const refusal = toRefusal(error);
    if (refusal.status === 401) onUnauthorized?.(refusal);
    throw refusal;
  });
  return client;
}
