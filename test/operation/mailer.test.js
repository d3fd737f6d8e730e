import assert from 'node:assert/strict';
import dns from 'node:dns';
import { once } from 'node:events';
import { test } from 'node:test';
import { LOOPBACK_HOST } from '@flagfall/dev/settings.js';
import { createMailer } from '@flagfall/server/infrastructure/gateways/mailer.js';
import { SMTPServer } from 'smtp-server';

/** Starts a mail server that offers no TLS, and resolves every host name to it. */
async function startPlaintextServer(context) {
  const passwords = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth({ username, password }, session, callback) {
      passwords.push(password);
      callback(null, { user: username });
    },
    onData: (stream, session, callback) => stream.resume().on('end', callback),
  });
  const listener = smtpServer.listen(0, LOOPBACK_HOST);
  await once(listener, 'listening');
  context.after(() => smtpServer.close());
  const resolver = dns.Resolver.prototype;
  context.mock.method(resolver, 'resolve4', (name, callback) => callback(null, [LOOPBACK_HOST]));
  context.mock.method(resolver, 'resolve6', (name, callback) => callback(null, []));
  context.mock.method(dns, 'lookup', (name, options, callback) =>
    callback(null, [{ address: LOOPBACK_HOST, family: 4 }]),
  );

  function sendMail(host, query = '') {
    const smtpUrl = `smtp://ana:secret@${host}:${listener.address().port}${query}`;
    const mailer = createMailer({ smtpUrl, mailFrom: 'no-reply@example.com' });
    return mailer.sendMail({ to: 'driver@example.com', subject: 'Code', text: '123456' });
  }
  return { passwords, sendMail };
}

for (const query of ['', '?requireTLS=false&ignoreTLS=true']) {
  test(`a remote host without TLS gets no password, with the query "${query}"`, async (context) => {
    const { passwords, sendMail } = await startPlaintextServer(context);

    await assert.rejects(sendMail('mail.test', query), { code: 'ETLS' });

    assert.deepEqual(passwords, []);
  });
}

for (const host of [LOOPBACK_HOST, 'LocalHost']) {
  test(`${host} needs no TLS`, async (context) => {
    const { passwords, sendMail } = await startPlaintextServer(context);

    await sendMail(host);

    assert.deepEqual(passwords, ['secret']);
  });
}
