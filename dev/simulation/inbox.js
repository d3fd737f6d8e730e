import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { LOOPBACK_HOST } from '../settings.js';

/** Collects, newest first, the mail sent to its local SMTP server and the SMS given to its gateway. */
export async function startInbox() {
  const messages = [];

  async function receiveMail(stream, { envelope }) {
    const { subject, text } = await PostalMime.parse(await buffer(stream));
    messages.unshift({
      channel: 'email',
      to: envelope.rcptTo[0].address,
      subject,
      text: text.trim(),
    });
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, session, callback) =>
      receiveMail(stream, session).then(() => callback(), callback),
  });
  const listener = smtpServer.listen(0, LOOPBACK_HOST);
  await once(listener, 'listening');

  return {
    messages,
    smtpUrl: `smtp://${LOOPBACK_HOST}:${listener.address().port}`,
    smsGateway: { sendSms: async ({ to, text }) => messages.unshift({ channel: 'sms', to, text }) },
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
