import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertProperties } from '../support/assertProperties.js';
import { startSharedTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';
import { createOnlinePhone, createPhone } from './support/phones.js';

const server = await startSharedTestServer();

function waitForLogLine(errorName) {
  return waitUntil(() => server.logLines.find((line) => line.includes(`"name":"${errorName}"`)));
}

test('an error before sign-in is logged with its stack, and without its message', async (t) => {
  const phone = await createPhone(t, server);

  await phone.runtime.reportError(new RangeError('Ana Torres\n    at Sarandí 690'), 'screen');

  const line = await waitForLogLine('RangeError');
  assert.match(JSON.parse(line).report.frames[0], /errorReports\.test\.js/);
  assert.doesNotMatch(line, /Torres|Sarandí/);
});

test('a crash without signal is logged after a restart, once signal returns', async (t) => {
  const { phone } = await createOnlinePhone(t, server);
  phone.network.setSignal(false);
  await phone.runtime.reportError(new URIError('URI malformed'), 'uncaught');
  await phone.restartApp();

  await phone.synchronize();

  assertProperties(JSON.parse(await waitForLogLine('URIError')).report, { source: 'uncaught' });
});

test('a damaged stored value is logged without its content', async (t) => {
  const { phone, driver } = await createOnlinePhone(t, server);
  phone.killApp();
  phone.device.storage.values.set(`v1/drivers/${driver.id}/cache/chat`, 'Blue door');

  await phone.launchApp();

  assert.doesNotMatch(await waitForLogLine('SyntaxError'), /Blue door/);
});
