import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { LOOPBACK_HOST } from '@flagfall/dev/settings.js';
import { waitUntil } from '../../support/waitUntil.js';

export async function startHttpServer(handleRequest) {
  const server = createServer(handleRequest);
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return {
    url: `http://${LOOPBACK_HOST}:${server.address().port}`,
    stop: () => server.close().closeAllConnections(),
  };
}

/** Records each delivery as {headers, body, event}, and answers with `getStatus(event)`. */
export async function startWebhookReceiver() {
  const deliveries = [];
  const server = await startHttpServer(async (request, response) => {
    const body = await text(request).catch(() => null);
    // A sender that is killed leaves its request incomplete.
    if (body === null) return;
    const event = JSON.parse(body);
    deliveries.push({ headers: request.headers, body, event });
    response.writeHead(await receiver.getStatus(event)).end();
  });

  function listDeliveries(type, expectedData) {
    const hasData = (data) =>
      Object.keys(expectedData).every((key) => data[key] === expectedData[key]);
    return deliveries.filter(({ event }) => event.type === type && hasData(event.data));
  }

  const receiver = {
    ...server,
    secret: `whsec_${randomBytes(32).toString('base64')}`,
    getStatus: () => 204,
    listDeliveries,
    waitForDelivery: (type, expectedData) => waitUntil(() => listDeliveries(type, expectedData)[0]),
  };
  return receiver;
}
