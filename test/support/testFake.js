import { createTokenClient } from '@flagfall/dev/apiClient.js';
import { startFakeStack } from '@flagfall/dev/fake/fakeStack.js';
import { LOGINS } from '@flagfall/dev/seed/network.js';
import { openTestSocket } from './testSocket.js';

/** Starts the API fake until `testContext` ends. It serves as `server` for drivers.js and trips.js. */
export async function startTestFake(testContext) {
  const stack = await startFakeStack({
    appHandler: (request, response) => response.sendStatus(404),
  });
  testContext.after(stack.stop);
  return { ...stack, url: stack.apiUrl, publicApi: createTokenClient(stack.apiUrl) };
}

export async function signInToFake(fake, profile = LOGINS.experienced) {
  const credentials = { identifier: profile.email, password: profile.password };
  const { token, driver } = await fake.publicApi.post('/sessions', credentials);
  return { id: driver.id, token, profile, api: createTokenClient(fake.url, token) };
}

/** Returns a canned driver who is online, with an open `socket`. */
export async function goOnlineOnFake(fake, profile) {
  const driver = await signInToFake(fake, profile);
  await driver.api.post('/shifts');
  return { ...driver, socket: await openTestSocket(fake.url, driver.token) };
}
