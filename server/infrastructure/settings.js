import { createIntegerSchema } from '@flagfall/rules/schemas/fields.js';
import * as z from 'zod';
import { appVersionSchema } from './appVersions.js';

export const DEFAULT_PORT = 4000;
const HTTP_URL_SCHEMA = z.url({ protocol: /^https?$/, error: 'must be an http(s):// URL' });
const MIN_SECRET_LENGTH = 32;
const WEBHOOK_SECRET_PATTERN = /^(whsec_)?([A-Za-z\d+/]{4}){8,}([A-Za-z\d+/]{2}[A-Za-z\d+/=]=)?$/;
const LOG_LEVELS = ['debug', 'info', 'warn', 'error'];

const environmentSchema = z
  .object({
    DATABASE_URL: z.string('is required').regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
    DISPATCH_API_KEY: z
      .string('is required')
      .min(MIN_SECRET_LENGTH, `must have ${MIN_SECRET_LENGTH} characters or more`)
      .regex(/^[ -~]*$/, 'must be ASCII, because it is sent in a header'),
    DATA_KEY: z.string('is required').regex(/^[0-9a-f]{64}$/i, 'must be 64 hex digits'),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'is required, as an smtp(s):// URL' }),
    MAIL_FROM: z.string('is required').includes('@', 'must be an email address'),
    PORT: createIntegerSchema(0, 65535, 'must be a port number').default(DEFAULT_PORT),
    HOST: z.string().default('127.0.0.1'),
    TRUST_PROXY: createIntegerSchema(0, 10, 'must be the number of proxies, such as 1').optional(),
    SMS_GATEWAY_URL: HTTP_URL_SCHEMA.optional(),
    OSRM_URL: HTTP_URL_SCHEMA.optional(),
    DISPATCH_WEBHOOK_URL: HTTP_URL_SCHEMA.optional(),
    DISPATCH_WEBHOOK_SECRET: z
      .string()
      .regex(WEBHOOK_SECRET_PATTERN, 'must be base64 of 24 bytes or more')
      .optional(),
    MIN_APP_VERSION: appVersionSchema,
    LOG_LEVEL: z
      .string()
      .toLowerCase()
      .pipe(z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`))
      .default('info'),
  })
  .refine((values) => !values.DISPATCH_WEBHOOK_URL || values.DISPATCH_WEBHOOK_SECRET, {
    path: ['DISPATCH_WEBHOOK_SECRET'],
    message: 'is required with DISPATCH_WEBHOOK_URL',
    when: () => true,
  });

/** Parses environment variables. Throws an error that names each missing or weak one. */
export function parseSettings(environment) {
  const nonEmptyEntries = Object.entries(environment)
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (error) {
    throw new Error(error.issues.map(({ path, message }) => `${path[0]} ${message}`).join('\n'));
  }
  return {
    databaseUrl: data.DATABASE_URL,
    dispatchApiKey: data.DISPATCH_API_KEY,
    dataKey: data.DATA_KEY,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM,
    port: data.PORT,
    host: data.HOST,
    trustedProxyCount: data.TRUST_PROXY,
    smsGatewayUrl: data.SMS_GATEWAY_URL,
    osrmUrl: data.OSRM_URL,
    webhookUrl: data.DISPATCH_WEBHOOK_URL,
    webhookSecret: data.DISPATCH_WEBHOOK_SECRET,
    minAppVersion: data.MIN_APP_VERSION,
    logLevel: data.LOG_LEVEL,
  };
}
