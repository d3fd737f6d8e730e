import nodemailer from 'nodemailer';
import { isLoopbackHost } from '../ipAddresses.js';

const TIMEOUT_MS = 10_000;

export function createMailer({ smtpUrl, mailFrom }) {
  const url = new URL(smtpUrl);
  // nodemailer ignores an options object when it is given a URL.
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    url.searchParams.set(option, TIMEOUT_MS);
  }
  // Otherwise a host that offers no STARTTLS gets the password and the codes in plaintext.
  if (!isLoopbackHost(url.hostname)) url.searchParams.set('requireTLS', true);
  const transport = nodemailer.createTransport(url.href);
  return {
    async sendMail({ to, subject, text }) {
      await transport.sendMail({ from: mailFrom, to: { address: to }, subject, text });
    },
  };
}
