import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/**
 * Starts an SMTP server that keeps its messages, and an HTTP inbox for them: GET /<address> returns the messages, and
 * PUT /<address> { responseCode } makes delivery to that address fail with that SMTP code, or succeed again with null.
 */
export async function startSmtpServer({ port, inboxPort, certificate, onEmail }) {
  const emails = [];
  const responseCodesByAddress = new Map();

  async function storeEmail(stream, session) {
    const { subject, text, html } = await simpleParser(stream);
    const email = {
      to: session.envelope.rcptTo[0].address,
      subject,
      text,
      html,
      link: /https?:\/\/\S+\/(open|delete)\/\S+/.exec(text)?.[0],
    };
    emails.push(email);
    onEmail?.(email);
  }

  const smtpServer = new SMTPServer({
    ...certificate,
    disableReverseLookup: true,
    onAuth: (credentials, session, callback) => callback(null, { user: credentials.username }),
    onRcptTo({ address }, session, callback) {
      const responseCode = responseCodesByAddress.get(address);
      callback(responseCode ? Object.assign(new Error('Recipient is not accepted'), { responseCode }) : null);
    },
    onData: (stream, session, callback) => storeEmail(stream, session).then(() => callback(), callback),
  });
  smtpServer.on('error', (error) => console.warn(`SMTP connection failed: ${error.message}`));

  const inboxServer = createServer(async (request, response) => {
    const address = decodeURIComponent(request.url.slice(1));
    if (request.method === 'PUT') {
      responseCodesByAddress.set(address, (await json(request)).responseCode);
    }
    response.end(JSON.stringify(emails.filter(({ to }) => to === address)));
  });

  await once(smtpServer.listen(port, '127.0.0.1'), 'listening');
  await once(inboxServer.listen(inboxPort, '127.0.0.1'), 'listening');
  return { close: () => [smtpServer, inboxServer].forEach((server) => server.close()) };
}
