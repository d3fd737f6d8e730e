import { once } from 'node:events';
import { urlToHttpOptions } from 'node:url';
import { request } from 'undici';

// undici ignores the credentials in a URL.
function getBasicAuthorization(url) {
  const { auth } = urlToHttpOptions(new URL(url));
  return auth && `Basic ${Buffer.from(auth).toString('base64')}`;
}

/** Appends `path` to `baseUrl`, keeping any path that `baseUrl` has. */
export function joinUrl(baseUrl, path) {
  return baseUrl.replace(/\/+$/, '') + path;
}

/** Resolves to undici's response, whatever its status. `body` is JSON text. */
export function sendRequest(url, { headers, timeoutMs, ...options }) {
  const signal = AbortSignal.timeout(timeoutMs);
  const response = request(url, {
    ...options,
    headers: {
      authorization: getBasicAuthorization(url),
      'content-type': options.body && 'application/json',
      'user-agent': 'Flagfall',
      ...headers,
    },
    signal,
  });
  // undici never settles a request whose connection is reset while its parser is still loading.
  const timeout = once(signal, 'abort').then(() => signal.throwIfAborted());
  return Promise.race([response, timeout]);
}

/** Posts `options.body` and discards the response. Rejects unless its status is 2xx. */
export async function postJson(url, options) {
  const { statusCode: status, body } = await sendRequest(url, { ...options, method: 'POST' });
  await body.dump();
  if (status >= 300) {
    const error = new Error(`The receiver responded with status ${status}`);
    throw Object.assign(error, { code: 'ERR_BAD_RESPONSE', status });
  }
}
