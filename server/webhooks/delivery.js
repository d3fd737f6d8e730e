import axios from 'axios';
import { Webhook } from 'standardwebhooks';

const TIMEOUT_MS = 10_000;
const MAX_RESPONSE_BYTES = 1024 * 1024;

/** Posts `event`, signed as Standard Webhooks specifies. Rejects unless the answer is a 2xx. */
export async function deliverWebhook({ webhookUrl, webhookSecret }, webhookId, event) {
  const body = JSON.stringify(event);
  // Receivers compare the signature's timestamp with their own clock.
  const sentAt = new Date();
  await axios.post(webhookUrl, body, {
    headers: {
      'content-type': 'application/json',
      'webhook-id': webhookId,
      'webhook-timestamp': Math.floor(sentAt.getTime() / 1000),
      'webhook-signature': new Webhook(webhookSecret).sign(webhookId, sentAt, body),
    },
    signal: AbortSignal.timeout(TIMEOUT_MS),
    maxContentLength: MAX_RESPONSE_BYTES,
    maxRedirects: 0,
  });
}
