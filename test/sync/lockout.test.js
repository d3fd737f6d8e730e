import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CODE_RESEND_INTERVAL_S } from '@flagfall/rules/schemas/accounts.js';
import { SECOND_MS } from '@flagfall/rules/time.js';
import {
  ageAttemptLimits,
  createConfirmedDriver,
  createWrongCodes,
  requestSignInCode,
  takeCode,
} from '../support/accounts.js';
import { savePayoutMethod } from '../support/money.js';
import { startSharedTestServer } from '../support/testServer.js';
import { startFaultyNetwork } from './support/faultyNetwork.js';
import { TestPhone } from './support/TestPhone.js';

const server = await startSharedTestServer();

/** Returns the sign-in API of a phone on which each of `drivers` has signed in and out. */
async function createKnownPhoneApi(t, drivers) {
  const phone = new TestPhone(server, await startFaultyNetwork(server));
  t.after(phone.network.stop);
  await phone.launchApp();
  for (const driver of drivers) {
    await phone.signIn(driver);
    await phone.runtime.signOut();
  }
  await phone.restartApp();
  return phone.runtime.publicApi;
}

function signIn(api, { profile }, secret = { password: profile.password }) {
  return api.post('/sessions', { identifier: profile.email, ...secret });
}

async function useUpPasswordTries(api, driver) {
  for (let index = 0; index < 10; index++) {
    await assert.rejects(signIn(api, driver, { password: 'wrong' }), { code: 'wrong_credentials' });
  }
}

async function useUpCodesAsStranger(driver) {
  let code;
  for (let index = 0; index < 6; index++) {
    code = await requestSignInCode(server, driver.profile.email);
    await ageAttemptLimits(server, CODE_RESEND_INTERVAL_S * SECOND_MS);
  }
  for (const wrongCode of createWrongCodes(code, 5)) {
    await assert.rejects(signIn(server.publicApi, driver, { code: wrongCode }));
  }
}

test('a stranger’s wrong passwords do not lock out a shared phone’s earlier driver', async (t) => {
  const driver = await createConfirmedDriver(server);
  const api = await createKnownPhoneApi(t, [driver, await createConfirmedDriver(server)]);

  await useUpPasswordTries(server.publicApi, driver);

  assert.equal((await signIn(api, driver)).driver.id, driver.id);
});

test('a stranger can neither replace nor use up the code of a known phone', async (t) => {
  const driver = await createConfirmedDriver(server);
  const identifier = driver.profile.email;
  const api = await createKnownPhoneApi(t, [driver]);
  await api.post('/codes', { identifier });
  const code = await takeCode(server, identifier);

  await useUpCodesAsStranger(driver);

  const reset = { identifier, code, password: 'a new password' };
  assert.equal((await api.post('/password-resets', reset)).driver.id, driver.id);
});

test('a known phone gets a code after a stranger has used up the requests', async (t) => {
  const driver = await createConfirmedDriver(server);
  const api = await createKnownPhoneApi(t, [driver]);
  await useUpCodesAsStranger(driver);

  await api.post('/codes', { identifier: driver.profile.email });

  const code = await takeCode(server, driver.profile.email);
  assert.equal((await signIn(api, driver, { code })).driver.id, driver.id);
});

test('a stranger’s wrong passwords do not stop a signed-in driver’s payout change', async () => {
  const driver = await createConfirmedDriver(server);

  await useUpPasswordTries(server.publicApi, driver);

  await assert.doesNotReject(savePayoutMethod(driver));
});

test('a known phone’s own password tries are limited too', async (t) => {
  const driver = await createConfirmedDriver(server);
  const api = await createKnownPhoneApi(t, [driver]);

  await useUpPasswordTries(api, driver);

  await assert.rejects(signIn(api, driver), { code: 'rate_limited' });
});

test('a phone that is known to another account gains no tries', async (t) => {
  const driver = await createConfirmedDriver(server);
  const api = await createKnownPhoneApi(t, [await createConfirmedDriver(server)]);

  await useUpPasswordTries(server.publicApi, driver);

  await assert.rejects(signIn(api, driver), { code: 'rate_limited' });
});
