import { compact } from 'es-toolkit';
import { createTransport } from 'nodemailer';
import { renderMessagePage } from './renderMessagePage.js';

const IMPLICIT_TLS_PORT = 465;
const SMTP_TIMEOUT_MS = 10_000;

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
