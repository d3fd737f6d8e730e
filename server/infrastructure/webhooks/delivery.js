import { Webhook } from 'standardwebhooks';
import { postJson } from '../httpClient.js';

const TIMEOUT_MS = 10_000;

/** Posts `event`, signed as Standard Webhooks specifies. Rejects unless the status is 2xx. */
export async function deliverWebhook({ webhookUrl, webhookSecret }, webhookId, event) {
  const body = JSON.stringify(event);
  // Receivers compare the signature's timestamp with their own clock.
  const sentAt = new Date();
  const headers = {
    'webhook-id': webhookId,
    'webhook-timestamp': Math.floor(sentAt.getTime() / 1000),
    'webhook-signature': new Webhook(webhookSecret).sign(webhookId, sentAt, body),
  };
  await postJson(webhookUrl, { headers, body, timeoutMs: TIMEOUT_MS });
}
