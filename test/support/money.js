import { randomUUID } from 'node:crypto';
import { parse } from 'csv-parse/sync';
import { createApprovedDriver } from './drivers.js';

export const BANK_ACCOUNT = { holderName: 'Ana Torres', kind: 'bank', accountRef: '001234564821' };

/** Posts a bonus unless `fields` gives another `type`. */
export async function postEntry(server, driver, fields) {
  const body = { reference: randomUUID(), type: 'bonus', ...fields };
  return (await server.dispatchApi.post(`/dispatch/drivers/${driver.id}/entries`, body)).entry;
}

export async function savePayoutMethod(driver, overrides) {
  const body = { ...BANK_ACCOUNT, password: driver.profile.password, ...overrides };
  return (await driver.api.put('/payout-method', body)).payoutMethod;
}

export async function requestPayout(driver, actionId = randomUUID()) {
  return (await driver.api.post('/payouts', { actionId })).payout;
}

export async function setPayoutState(server, payout, state, providerRef) {
  const body = { state, providerRef };
  return (await server.dispatchApi.patch(`/dispatch/payouts/${payout.id}`, body)).payout;
}

export function getEarnings(driver, params) {
  return driver.api.get('/earnings', { params });
}

export async function getBalance(driver) {
  return (await getEarnings(driver)).balance;
}

/** Returns an approved driver who has `balance` and a saved bank account. */
export async function createPayableDriver(server, balance = 60_000) {
  const driver = await createApprovedDriver(server);
  await postEntry(server, driver, { amount: balance });
  await savePayoutMethod(driver);
  return driver;
}

/** Returns the rows below a statement's header. */
export function parseStatement(csv) {
  const keys = ['date', 'description', 'pickup', 'dropOff', 'note', 'amount', 'balance'];
  return parse(csv, { bom: true, columns: () => keys });
}

/** Resolves to the rows of a year's statement, with the headings as keys. */
export async function getYearRows(driver, offset = 0) {
  const csv = await driver.api.get('/earnings/statement', { params: { period: 'year', offset } });
  return parse(csv, { bom: true, columns: true });
}

/** Follows `nextCursor` to the end, and returns every page. */
export async function listPages(api, path, params) {
  const pages = [];
  let cursor;
  do {
    pages.push(await api.get(path, { params: { ...params, cursor } }));
    cursor = pages.at(-1).nextCursor;
  } while (cursor);
  return pages;
}

export async function listEntries(driver) {
  return (await listPages(driver.api, '/earnings/entries')).flatMap((page) => page.entries);
}

export async function correctBill(server, { trip }, correction) {
  return (await server.dispatchApi.patch(`/dispatch/trips/${trip.id}/bill`, correction)).trip;
}

export async function recordPayment(server, { trip }, payment) {
  return (await server.dispatchApi.post(`/dispatch/trips/${trip.id}/payment`, payment)).trip;
}
