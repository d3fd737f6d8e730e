import { postJson } from '../httpClient.js';

const TIMEOUT_MS = 10_000;

export function createSmsGateway(url) {
  return {
    sendSms: ({ to, text }) =>
      postJson(url, { body: JSON.stringify({ to, text }), timeoutMs: TIMEOUT_MS }),
  };
}
