import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startSharedTestServer } from '../support/testServer.js';

const server = await startSharedTestServer();

async function postEmptyBody(path, acceptLanguage) {
  const headers = { 'Accept-Language': acceptLanguage };
  const response = await fetch(server.url + path, { method: 'POST', headers, body: '{}' });
  return (await response.json()).error;
}

test('a refusal and its fields follow Accept-Language, and its code does not', async () => {
  assert.deepEqual(await postEmptyBody('/sessions', 'de, en;q=0.5, pt-BR;q=0.8'), {
    code: 'invalid_input',
    message: 'Alguns dados precisam de correção.',
    fields: { identifier: 'Digite seu celular ou e-mail.' },
  });
});

test('concurrent requests each get their own language, or English', async () => {
  const errors = await Promise.all(
    ['es', '', 'pt', ';;q=x,'].map((language) => postEmptyBody('/pings', language)),
  );
  assert.deepEqual(
    errors.map(({ message }) => message),
    [
      'Inicia sesión para continuar.',
      'Sign in to continue.',
      'Entre para continuar.',
      'Sign in to continue.',
    ],
  );
});

test('dispatch is answered in English, whatever its Accept-Language', async () => {
  const { message } = await postEmptyBody('/dispatch/trips', 'es');
  assert.equal(message, 'Sign in to continue.');
});
