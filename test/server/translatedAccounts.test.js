import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { SAMPLE_DOCUMENTS } from '@flagfall/dev/seed/sampleDocuments.js';
import { createConfirmedDriver, takeMessage } from '../support/accounts.js';
import {
  createApprovedDriver,
  createCity,
  createProfile,
  createUploadForm,
  registerDriver,
} from '../support/drivers.js';
import { startSharedTestServer } from '../support/testServer.js';
import { openTestSocket } from '../support/testSocket.js';
import { requestInLanguage } from './support/languages.js';

const server = await startSharedTestServer();

function postForm(path, language, body) {
  return fetch(server.url + path, {
    method: 'POST',
    headers: { 'Accept-Language': language },
    body,
  });
}

async function registerInLanguage(language, files) {
  const profile = createProfile({ city: await createCity(server) });
  return (await postForm('/drivers', language, createUploadForm(files, { profile }))).json();
}

test('a registration stores the language of its request', async () => {
  const { driver } = await registerInLanguage('pt-BR', SAMPLE_DOCUMENTS);

  assert.equal(driver.language, 'pt');
});

test('the problem with an upload is in the language of the request', async () => {
  const files = { ...SAMPLE_DOCUMENTS, licence: Buffer.from('%PDF-1.7 cut off') };

  const { error } = await registerInLanguage('es', files);

  assert.match(error.fields.licence, /^Ese archivo está dañado/);
});

for (const channel of ['email', 'phone']) {
  test(`a code to the ${channel} is in the driver’s stored language`, async () => {
    const { api, profile } = await createConfirmedDriver(server);
    await api.patch('/me', { language: 'es' });

    await server.publicApi.post('/codes', { identifier: profile[channel] });

    const { text } = await takeMessage(server, profile[channel]);
    assert.match(text, /^\d{6} es tu código de Flagfall para iniciar sesión\./);
  });
}

test('a refusal formats its amount in the language of the request', async () => {
  const driver = await createApprovedDriver(server);

  const response = await requestInLanguage(server, driver, 'es', '/payouts', {
    actionId: randomUUID(),
  });

  assert.equal((await response.json()).error.message, 'El retiro mínimo es de $\u00a0500.');
});

test('an error frame is in the driver’s stored language', async () => {
  const { api, token } = await registerDriver(server);
  await api.patch('/me', { language: 'pt' });
  const socket = await openTestSocket(server.url, token);

  socket.sendFrame('offer.snooze');

  assert.equal((await socket.takeFrame('error')).message, 'Esse tipo de mensagem não é aceito.');
});

test('the deletion page and its error follow the browser’s language', async () => {
  const body = new URLSearchParams({ identifier: 'nobody@example.com', password: 'wrong' });

  const html = await (await postForm('/delete-account', 'es-UY,es;q=0.9', body)).text();

  assert.match(html, /<html lang="es">.*<h1>Elimina tu cuenta<\/h1>/s);
  assert.match(html, /role="alert">El correo y la contraseña no coinciden\./);
});
