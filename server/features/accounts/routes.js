import { DEVICE_TOKENS_HEADER } from '@flagfall/rules/protocol.js';
import {
  codeRequestSchema,
  contactConfirmationSchema,
  passwordChangeSchema,
  passwordResetSchema,
  signInSchema,
} from '@flagfall/rules/schemas/accounts.js';
import * as z from 'zod';
import { emptyResponseSchema, idParamsSchema } from '../../infrastructure/routeSchemas.js';
import { driverResponseSchema, sessionResponseSchema } from '../drivers/schemas.js';
import {
  confirmContact,
  confirmContactByCode,
  requestConfirmationCode,
} from './contactConfirmation.js';
import { changePassword } from './passwords.js';
import { requestSignInCode, resetPassword, signIn } from './signIn.js';
import { signOut } from './signOut.js';

const channelParamsSchema = z.object({ channel: z.enum(['phone', 'email']) });

const DEVICE_TOKENS_KEY = DEVICE_TOKENS_HEADER.toLowerCase();
const deviceHeadersSchema = z.object({
  [DEVICE_TOKENS_KEY]: z
    .string()
    .max(1000)
    .default('')
    .describe('The `deviceToken` of each account that the phone has had, separated by commas'),
});

function withDeviceTokens({ body, headers }) {
  return { ...body, deviceTokens: headers[DEVICE_TOKENS_KEY].split(/, */) };
}

export const accountRoutes = [
  {
    method: 'post',
    path: '/sessions',
    summary: 'Sign in with a password or a one-time code',
    access: 'public',
    addressLimit: 'addressSignIn',
    headers: deviceHeadersSchema,
    body: signInSchema,
    status: 201,
    response: sessionResponseSchema,
    handle: (context, input) => signIn(context, withDeviceTokens(input)),
  },
  {
    method: 'delete',
    path: '/sessions/current',
    summary: 'Go offline and sign out',
    access: 'account',
    response: emptyResponseSchema,
    handle: (context, { driver }) => signOut(context, driver.id),
  },
  {
    method: 'post',
    path: '/codes',
    summary: 'Send a one-time sign-in code, if the account exists',
    access: 'public',
    addressLimit: 'addressSignIn',
    headers: deviceHeadersSchema,
    body: codeRequestSchema,
    status: 202,
    response: emptyResponseSchema,
    handle: (context, input) => requestSignInCode(context, withDeviceTokens(input)),
  },
  {
    method: 'post',
    path: '/password-resets',
    summary: 'Set a new password with a one-time code, and sign in',
    access: 'public',
    addressLimit: 'addressSignIn',
    headers: deviceHeadersSchema,
    body: passwordResetSchema,
    status: 201,
    response: sessionResponseSchema,
    handle: (context, input) => resetPassword(context, withDeviceTokens(input)),
  },
  {
    method: 'put',
    path: '/me/password',
    summary: 'Change the password',
    access: 'driver',
    body: passwordChangeSchema,
    response: emptyResponseSchema,
    handle: (context, { driver, body }) => changePassword(context, driver, body),
  },
  {
    method: 'post',
    path: '/me/contacts/:channel/codes',
    summary: 'Send a code that confirms the phone number or the email',
    access: 'driver',
    params: channelParamsSchema,
    status: 202,
    response: emptyResponseSchema,
    handle: (context, { driver, params }) =>
      requestConfirmationCode(context, driver, params.channel),
  },
  {
    method: 'post',
    path: '/me/contacts/:channel/confirmation',
    summary: 'Confirm the phone number or the email with its code',
    access: 'driver',
    params: channelParamsSchema,
    body: contactConfirmationSchema,
    response: driverResponseSchema,
    handle: async (context, { driver, params, body }) => ({
      driver: await confirmContactByCode(context, driver, params.channel, body.code),
    }),
  },
  {
    method: 'post',
    path: '/dispatch/drivers/:id/contacts/:channel/confirmation',
    summary: 'Confirm a contact that the network has verified itself',
    access: 'dispatch',
    params: idParamsSchema.extend(channelParamsSchema.shape),
    response: driverResponseSchema,
    handle: async (context, { params }) => ({
      driver: await confirmContact(context, params.id, params.channel),
    }),
  },
];
