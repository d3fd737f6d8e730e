import { urlToHttpOptions } from 'node:url';
import { Webhook } from 'standardwebhooks';
import { request } from 'undici';

const TIMEOUT_MS = 10_000;

// undici ignores the credentials in a URL.
function getBasicAuthorization(url) {
  const { auth } = urlToHttpOptions(url);
  return auth && `Basic ${Buffer.from(auth).toString('base64')}`;
}

/**
 * Posts `event`, signed as Standard Webhooks specifies. Rejects unless the answer is a 2xx.
 * It uses undici, because axios takes twice the CPU, and every trip causes several events.
 */
export async function deliverWebhook({ webhookUrl, webhookSecret }, webhookId, event) {
  const url = new URL(webhookUrl);
  const body = JSON.stringify(event);
  // Receivers compare the signature's timestamp with their own clock.
  const sentAt = new Date();
  const response = await request(url, {
    method: 'POST',
    headers: {
      authorization: getBasicAuthorization(url),
      'content-type': 'application/json',
      'user-agent': 'Flagfall',
      'webhook-id': webhookId,
      'webhook-timestamp': Math.floor(sentAt.getTime() / 1000),
      'webhook-signature': new Webhook(webhookSecret).sign(webhookId, sentAt, body),
    },
    body,
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  await response.body.dump();
  if (response.statusCode >= 300) {
    throw new Error(`The receiver responded with status ${response.statusCode}`);
  }
}
