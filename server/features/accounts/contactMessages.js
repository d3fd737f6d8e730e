import { renderInLanguage, t } from '@flagfall/rules/i18n/translate.js';

export function createCodeMessage(purpose, code) {
  return {
    subject: t('messages.code.subject'),
    text:
      purpose === 'confirm_contact'
        ? t('messages.code.confirmContact', { code })
        : t('messages.code.signIn', { code }),
  };
}

export function createUnconfirmedContactMessage() {
  return {
    subject: t('messages.unconfirmedContact.subject'),
    text: t('messages.unconfirmedContact.text'),
  };
}

/**
 * Sends in the background: awaiting would reveal by timing whether an account exists, and a
 * queue would store the code. After a failure the driver asks for a new code.
 */
export function sendToContact({ mailer, smsGateway, logger }, driver, channel, createMessage) {
  const message = renderInLanguage(driver.language, createMessage);
  const delivery =
    channel === 'email'
      ? mailer.sendMail({ to: driver.email, ...message })
      : smsGateway.sendSms({ to: driver.phone, text: message.text });
  // The error's message can quote the recipient, so only its codes are logged.
  delivery.catch(({ code, responseCode, status }) => {
    logger.error({ channel, errorCode: code, status: responseCode ?? status }, 'message not sent');
  });
}
