import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { getLanguage, setLanguage } from '@flagfall/rules/i18n/translate.js';
import { startSharedTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';
import { createOnlinePhone, createPhone } from './support/phones.js';

const server = await startSharedTestServer();

// The server shares this process, and with it the current language.
afterEach(() => setLanguage('en'));

function waitForStoredLanguage(phone, language) {
  return waitUntil(async () => (await phone.session.api.get('/me')).driver.language === language);
}

test('the phone’s language applies at first, and reaches the server', async (t) => {
  const { phone } = await createOnlinePhone(t, server, { languageTags: ['es-UY'] });
  await waitForStoredLanguage(phone, 'es');
  assert.equal(getLanguage(), 'es');
});

test('a choice made without signal applies at once, and reaches the server later', async (t) => {
  const { phone } = await createOnlinePhone(t, server);
  phone.network.setSignal(false);
  await phone.runtime.chooseLanguage('pt');
  assert.equal(getLanguage(), 'pt');

  phone.network.setSignal(true);
  phone.setForeground(true);
  await waitForStoredLanguage(phone, 'pt');
});

test('a choice survives a sign-out and a restart', async (t) => {
  const { phone } = await createOnlinePhone(t, server);
  await phone.runtime.chooseLanguage('pt');
  await phone.runtime.signOut();
  await phone.restartApp();
  assert.equal(getLanguage(), 'pt');
});

test('requests carry the chosen language', async (t) => {
  const phone = await createPhone(t, server);
  await phone.runtime.chooseLanguage('es');
  await assert.rejects(phone.runtime.publicApi.get('/me'), {
    message: 'Inicia sesión para continuar.',
  });
});

test('a notice in the previous language is dismissed', async (t) => {
  const phone = await createPhone(t, server);
  phone.runtime.showNotice('Your details are saved.', 'good');
  await phone.runtime.chooseLanguage('es');
  assert.equal(phone.runtime.store.getState().notice, null);
});
