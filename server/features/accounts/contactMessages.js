export function createCodeMessage(purpose, code) {
  const action = purpose === 'confirm_contact' ? 'confirm this contact' : 'sign in';
  return {
    subject: 'Your Flagfall code',
    text: `${code} is your Flagfall code to ${action}. It works once, for 10 minutes. Never share it.`,
  };
}

export const UNCONFIRMED_CONTACT_MESSAGE = {
  subject: 'Signing in to Flagfall',
  text:
    'Someone asked for a Flagfall code here, but this contact is not confirmed yet. ' +
    'Sign in with your password and confirm it, or contact your network. ' +
    'If this was not you, ignore this message.',
};

/**
 * Sends in the background: awaiting would reveal by timing whether an account exists, and a
 * queue would store the code. After a failure the driver asks for a new code.
 */
export function sendToContact({ mailer, smsGateway, logger }, driver, channel, message) {
  const delivery =
    channel === 'email'
      ? mailer.sendMail({ to: driver.email, ...message })
      : smsGateway.sendSms({ to: driver.phone, text: message.text });
  // The error's message can quote the recipient, so only its codes are logged.
  delivery.catch(({ code, responseCode, status }) => {
    logger.error({ channel, errorCode: code, status: responseCode ?? status }, 'message not sent');
  });
}
