import sql from 'sql-template-tag';
import { createUploadForm, registerDriver } from './drivers.js';
import { waitUntil } from './waitUntil.js';

/** Removes the newest mail or SMS to `contact` from the inbox, once there is one. */
export async function takeMessage({ inbox: { messages } }, contact) {
  const message = await waitUntil(() => messages.find(({ to }) => to === contact));
  messages.splice(messages.indexOf(message), 1);
  return message;
}

export async function takeCode(server, contact) {
  return /\b\d{6}\b/.exec((await takeMessage(server, contact)).text)[0];
}

/** `contact` is an email or an E.164 number. */
export async function requestSignInCode(server, contact) {
  await server.publicApi.post('/codes', { identifier: contact });
  return takeCode(server, contact);
}

/** Returns `count` distinct codes other than `code`. */
export function createWrongCodes(code, count) {
  return Array.from({ length: count }, (_, index) =>
    String((Number(code) + index + 1) % 1e6).padStart(6, '0'),
  );
}

function confirmAsDispatch(server, driver, channel) {
  return server.dispatchApi.post(`/dispatch/drivers/${driver.id}/contacts/${channel}/confirmation`);
}

export async function createConfirmedDriver(server, overrides) {
  const driver = await registerDriver(server, overrides);
  for (const channel of ['email', 'phone']) await confirmAsDispatch(server, driver, channel);
  return driver;
}

/** The attempt limits run on the system clock, so this ages their rows instead. */
export function ageAttemptLimits(server, durationMs) {
  return server.db.execute(sql`update rate_limits set expire = expire - ${durationMs}`);
}

export function setStatus(server, driver, status, reason) {
  return server.dispatchApi.patch(`/dispatch/drivers/${driver.id}`, { status, reason });
}

export async function listDocuments(driver, type) {
  return (await driver.api.get('/me')).documents.filter((document) => document.type === type);
}

export async function reviewDocument(server, { id }, review) {
  return (await server.dispatchApi.patch(`/dispatch/documents/${id}`, review)).document;
}

export async function uploadDocument(driver, type, file) {
  return (await driver.api.put(`/me/documents/${type}`, createUploadForm({ file }))).document;
}
