import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createOnlineDriver } from '../support/drivers.js';
import { startSharedTestServer } from '../support/testServer.js';
import { createAssignedRide } from '../support/trips.js';

const server = await startSharedTestServer();
const pageUrl = `${server.url}/delete-account`;

async function submitForm(identifier, password) {
  const body = new URLSearchParams({ identifier, password });
  const response = await fetch(pageUrl, { method: 'POST', body });
  return { status: response.status, html: await response.text() };
}

test('the deletion page needs no sign-in, and gives the support number', async () => {
  const driver = await createOnlineDriver(server);
  const { city } = await driver.api.get('/me');

  const response = await fetch(pageUrl);

  assert.match(response.headers.get('content-type'), /^text\/html/);
  assert.ok((await response.text()).includes(`href="tel:${city.supportPhone}"`));
});

test('the right password records the deletion request', async () => {
  const { id, profile } = await createOnlineDriver(server);

  const { html } = await submitForm(` ${profile.email.toUpperCase()} `, profile.password);

  assert.match(html, /We’ve received your request/);
  const { driver } = await server.dispatchApi.get(`/dispatch/drivers/${id}`);
  assert.equal(driver.status, 'deletion_requested');
});

test('a wrong password changes nothing, and keeps the typed number', async () => {
  const { api, profile } = await createOnlineDriver(server);

  const { html } = await submitForm(profile.phone, 'wrong password');

  assert.match(html, /don’t match/);
  assert.ok(html.includes(`value="${profile.phone}"`));
  assert.equal((await api.get('/me')).driver.status, 'approved');
});

test('repeated wrong passwords reach the attempt limit', async () => {
  const { profile } = await createOnlineDriver(server);
  let status;

  for (let attempt = 0; attempt < 20 && status !== 429; attempt++) {
    ({ status } = await submitForm(profile.phone, 'wrong password'));
  }

  assert.equal(status, 429);
});

test('a request during a trip is refused, and the phone stays signed in', async () => {
  const { driver } = await createAssignedRide(server);

  const { status } = await submitForm(driver.profile.phone, driver.profile.password);

  assert.equal(status, 409);
  assert.equal((await driver.api.get('/me')).driver.onlineState, 'on_trip');
});

test('typed markup stays text', async () => {
  const { html } = await submitForm('"><b>', 'password');

  assert.match(html, /Enter a full phone number or email/);
  assert.ok(html.includes('value="&quot;&gt;&lt;b&gt;"'));
});
