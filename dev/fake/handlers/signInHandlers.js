import { randomUUID } from 'node:crypto';
import { getContactChannel, normalizeEmail, normalizePhone } from '@flagfall/rules/contacts.js';
import { createFieldRefusal, Refusal } from '@flagfall/rules/refusals.js';
import { CODE_LENGTH } from '@flagfall/rules/schemas/accounts.js';
import { generateDigits } from '@flagfall/server/infrastructure/randomDigits.js';
import { FAKE_CITY } from '../drivers.js';
import { endShift } from '../trips.js';

const CONFIRMATION_FIELDS = { phone: 'isPhoneConfirmed', email: 'isEmailConfirmed' };

function findDriver({ drivers }, identifier) {
  const contact = normalizePhone(identifier, FAKE_CITY.country) ?? normalizeEmail(identifier);
  return drivers.find(({ phone, email }) => contact === phone || contact === email);
}

function sendCode({ inbox }, driver, channel) {
  driver.code = generateDigits(CODE_LENGTH);
  inbox.messages.unshift({
    channel: channel === 'phone' ? 'sms' : 'email',
    to: driver[channel],
    text: `${driver.code} is your Flagfall code.`,
  });
}

function redeemCode(driver, code) {
  if (code !== driver?.code) throw createFieldRefusal('wrong_code', 'code');
  driver.code = null;
}

export function requirePassword(driver, password) {
  if (password !== driver.password) throw createFieldRefusal('wrong_password', 'password');
}

/** The newest sign-in takes over. */
export function openSession({ socket }, driver) {
  if (driver.status === 'deletion_requested') throw new Refusal('account_deleted');
  socket.disconnectDriver(driver.id);
  driver.token = randomUUID();
  return { driver, token: driver.token };
}

export function signOut(context, driver) {
  endShift(context, driver);
  driver.token = null;
}

export const SIGN_IN_HANDLERS = {
  'POST /sessions'(context, { body: { identifier, password, code } }) {
    const driver = findDriver(context, identifier);
    if (code) redeemCode(driver, code);
    else if (password !== driver?.password) throw new Refusal('wrong_credentials');
    return openSession(context, driver);
  },

  'DELETE /sessions/current': (context, { driver }) => signOut(context, driver),

  'POST /codes'(context, { body: { identifier } }) {
    const driver = findDriver(context, identifier);
    if (driver) sendCode(context, driver, getContactChannel(identifier));
  },

  'POST /password-resets'(context, { body: { identifier, password, code } }) {
    const driver = findDriver(context, identifier);
    redeemCode(driver, code);
    driver.password = password;
    return openSession(context, driver);
  },

  'PUT /me/password'(context, { driver, body }) {
    requirePassword(driver, body.password);
    driver.password = body.newPassword;
  },

  'POST /me/contacts/:channel/codes': (context, { driver, params }) =>
    sendCode(context, driver, params.channel),

  'POST /me/contacts/:channel/confirmation'(context, { driver, params, body }) {
    redeemCode(driver, body.code);
    driver[CONFIRMATION_FIELDS[params.channel]] = true;
    return { driver };
  },
};
