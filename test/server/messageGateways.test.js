import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { LOOPBACK_HOST } from '@flagfall/dev/settings.js';
import { createSmsGateway } from '@flagfall/server/infrastructure/gateways/smsGateway.js';
import { createConfirmedDriver, takeMessage } from '../support/accounts.js';
import { registerDriver } from '../support/drivers.js';
import { startSharedTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

const UNREACHABLE_PHONE = '+59899000503';

const smsRequests = [];
const smsServer = createServer(async (request, response) => {
  const body = await json(request);
  smsRequests.push({ request, body });
  response.writeHead(body.to === UNREACHABLE_PHONE ? 503 : 202).end();
});
await once(smsServer.listen(0, LOOPBACK_HOST), 'listening');
after(() => smsServer.close());

const smsUrl = `http://flagfall:secret@${LOOPBACK_HOST}:${smsServer.address().port}/send?from=cabs`;
const [server, emailOnlyServer] = await Promise.all([
  startSharedTestServer({ smsGateway: createSmsGateway(smsUrl) }),
  startSharedTestServer({ smsGateway: null }),
]);

async function requestSmsCode(overrides) {
  const { profile } = await createConfirmedDriver(server, overrides);
  await server.publicApi.post('/codes', { identifier: profile.phone });
  return waitUntil(() => smsRequests.find(({ body }) => body.to === profile.phone));
}

test('an SMS is a POST of {to, text} to the gateway’s URL', async () => {
  const { request, body } = await requestSmsCode();

  assert.deepEqual([request.method, request.url], ['POST', '/send?from=cabs']);
  assert.deepEqual(Object.keys(body), ['to', 'text']);
  assert.match(body.text, /^\d{6} is your Flagfall code/);
});

test('credentials in the gateway’s URL are sent as basic authentication', async () => {
  const { request } = await requestSmsCode();

  assert.equal(request.headers.authorization, `Basic ${btoa('flagfall:secret')}`);
});

test('a gateway failure is logged with its status, and without the SMS', async () => {
  await requestSmsCode({ phone: UNREACHABLE_PHONE });

  const line = await waitUntil(() => server.logLines.find((text) => text.includes('not sent')));

  const { level, time, pid, hostname, msg, ...fields } = JSON.parse(line);
  assert.deepEqual(fields, { channel: 'phone', errorCode: 'ERR_BAD_RESPONSE', status: 503 });
});

test('without a gateway, a code still goes by SMTP', async () => {
  const { profile } = await createConfirmedDriver(emailOnlyServer);

  await emailOnlyServer.publicApi.post('/codes', { identifier: profile.email });

  const { subject, text } = await takeMessage(emailOnlyServer, profile.email);
  assert.equal(subject, 'Your Flagfall code');
  assert.match(text, /^\d{6} is your Flagfall code/);
});

test('without a gateway, a code request by phone is told to use the email', async () => {
  await assert.rejects(emailOnlyServer.publicApi.post('/codes', { identifier: '+59894231234' }), {
    code: 'sms_unavailable',
  });
});

test('without a gateway, a registration needs an email', async () => {
  await assert.rejects(registerDriver(emailOnlyServer, { email: '' }), {
    details: { fields: { email: 'Enter an email such as name@example.com.' } },
  });
});
