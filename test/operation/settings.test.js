import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseSettings } from '@flagfall/server/infrastructure/settings.js';
import { assertProperties } from '../support/assertProperties.js';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://flagfall@db.example.com/flagfall',
  DISPATCH_API_KEY: 'k'.repeat(32),
  DATA_KEY: '0a'.repeat(32),
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'Flagfall <no-reply@example.com>',
};

const BAD_SETTINGS = [
  ['DATABASE_URL', 'mysql://db.example.com/flagfall', 'must be a postgres:// URL'],
  ['DISPATCH_API_KEY', 'k'.repeat(31), 'must have 32 characters or more'],
  ['DISPATCH_API_KEY', 'ñ'.repeat(32), 'must be ASCII, because it is sent in a header'],
  ['DATA_KEY', '0a'.repeat(16), 'must be 64 hex digits'],
  ['DATA_KEY', '  ', 'is required'],
  ['SMTP_URL', 'mail.example.com:587', 'is required, as an smtp(s):// URL'],
  ['MAIL_FROM', 'Flagfall', 'must be an email address'],
  ['PORT', '70000', 'must be a port number'],
  ['TRUST_PROXY', 'true', 'must be the number of proxies, such as 1'],
  ['OSRM_URL', 'router.example.com:5000', 'must be an http(s):// URL'],
  ['DISPATCH_WEBHOOK_SECRET', 'whsec_c2hvcnQ=', 'must be base64 of 24 bytes or more'],
  ['DISPATCH_WEBHOOK_SECRET', 'A'.repeat(33), 'must be base64 of 24 bytes or more'],
  ['MIN_APP_VERSION', '1.1', 'must be a version, such as 1.1.0'],
  ['LOG_LEVEL', 'verbose', 'must be one of debug, info, warn, error'],
];

for (const [name, value, expectedReason] of BAD_SETTINGS) {
  test(`${name}="${value}" is refused by name`, () => {
    assert.throws(() => parseSettings({ ...ENVIRONMENT, [name]: value }), {
      message: `${name} ${expectedReason}`,
    });
  });
}

test('a webhook URL is refused without its secret', () => {
  const environment = { ...ENVIRONMENT, DISPATCH_WEBHOOK_URL: 'https://example.com/hooks' };

  assert.throws(() => parseSettings(environment), {
    message: 'DISPATCH_WEBHOOK_SECRET is required with DISPATCH_WEBHOOK_URL',
  });
});

test('by default the server listens on loopback and has no proxy count', () => {
  const settings = parseSettings({ ...ENVIRONMENT, HOST: '', PORT: '' });

  assertProperties(settings, { host: '127.0.0.1', port: 4000, trustedProxyCount: undefined });
});

test('whitespace around a pasted key is ignored', () => {
  const settings = parseSettings({ ...ENVIRONMENT, DATA_KEY: ` ${ENVIRONMENT.DATA_KEY}\r\n` });

  assert.equal(settings.dataKey, ENVIRONMENT.DATA_KEY);
});
