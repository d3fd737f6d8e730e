import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createApprovedDriver } from '../support/drivers.js';
import { postEntry } from '../support/money.js';
import { startSharedTestServer } from '../support/testServer.js';
import { createCompletedRide } from '../support/trips.js';
import { requestInLanguage } from './support/languages.js';

const server = await startSharedTestServer();

async function getStatementLines(driver, language, period = 'day') {
  const path = `/earnings/statement?period=${period}`;
  const response = await requestInLanguage(server, driver, language, path);
  return (await response.text()).trimEnd().split('\r\n');
}

const { driver } = await createCompletedRide(server, { paymentMethod: 'online' });

test('a Spanish statement has semicolons between its cells, and decimal commas', async () => {
  assert.deepEqual(await getStatementLines(driver, 'es'), [
    'Fecha;Concepto;Origen;Destino;Nota;Monto (UYU);Saldo (UYU)',
    '2027-01-13;Saldo inicial;;;;;0,00',
    '2027-01-13 12:20;Tarifa del viaje;Av. 18 de Julio 1360;Ellauri 650;;210,00;210,00',
    '2027-01-13 12:20;Comisión del 20%;Av. 18 de Julio 1360;Ellauri 650;;-42,00;168,00',
    '2027-01-13;Saldo final;;;;;168,00',
  ]);
});

test('a Portuguese year has a decimal comma in its kilometres too', async () => {
  const [headings, january] = await getStatementLines(driver, 'pt', 'year');

  assert.match(headings, /^Mês;Corridas;Km em corridas;Moeda;Ganhos;Saldo inicial;Tarifas;/);
  assert.match(january, /^2027-01;1;10,00;UYU;168,00;0,00;210,00;/);
});

test('a large amount has no thousands separator', async () => {
  const bonusDriver = await createApprovedDriver(server);
  await postEntry(server, bonusDriver, { amount: 1_234_550 });

  const [, , line] = await getStatementLines(bonusDriver, 'pt');

  assert.match(line, /;Bônus;;;;12345,50;12345,50$/);
});

test('a note stays one cell of text, whichever delimiter a spreadsheet splits at', async () => {
  const bonusDriver = await createApprovedDriver(server);
  await postEntry(server, bonusDriver, { amount: 100, note: '=1;=2,=3' });

  const [, , line] = await getStatementLines(bonusDriver, 'es');

  assert.match(line, /;Bono;;;"'=1;'=2,'=3";1,00;1,00$/);
});
