import { compact } from 'es-toolkit';
import { createTransport } from 'nodemailer';
import { renderMessagePage } from './renderMessagePage.js';

const IMPLICIT_TLS_PORT = 465;
const SMTP_TIMEOUT_MS = 10_000;

// A server can also refuse the login (530), the sender (5.1.7, 5.1.8) or relaying (5.7.x) in its answer to a recipient.
const SENDER_FAULT = /^530|^\d{3}[ -]5\.(7\.\d+|1\.[78])\b/;

/** True when the mail server has permanently refused the recipient's address. */
export function isAddressRefused({ responseCode, command, response }) {
  return responseCode >= 500 && command === 'RCPT TO' && !SENDER_FAULT.test(response);
}

/** True when repeating the message cannot succeed. A refused login or sender can, once the parameters are corrected. */
export function isPermanentFailure(error) {
  return isAddressRefused(error) || (error.responseCode >= 500 && error.command === 'DATA');
}

export function createMailer({ host, port, user, password, from }) {
  /** `url` is the target of the message's one button, if it has one. */
  async function sendEmail({ to, ...message }) {
    const { subject, body, actionLabel, url, footer } = message;
    const transport = createTransport({
      host,
      port,
      secure: port === IMPLICIT_TLS_PORT,
      requireTLS: true,
      auth: { user, pass: password },
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    });
    await transport.sendMail({
      from,
      to,
      subject,
      text: compact([body, url && `${actionLabel}: ${url}`, footer]).join('\n\n'),
      html: renderMessagePage(message),
    });
  }

  return { sendEmail };
}
