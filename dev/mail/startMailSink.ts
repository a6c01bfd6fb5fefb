import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express from 'express';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface Mail {
  id: number;
  recipients: string[];
  subject: string;
  text: string;
  html: string;
  receivedAt: string;
}

export interface MailSinkOptions {
  host: string;
  smtpPort: number;
  inboxPort: number;
  onMail?(mail: Mail): void;
}

export interface MailSink {
  smtpUrl: string;
  inboxUrl: string;
  close(): Promise<void>;
}

function createInboxApp(mails: Mail[]): express.Express {
  const app = express();
  app.get('/', (_request, response) => {
    response.sendFile('inbox.html', { root: __dirname });
  });
  app.get('/messages', (request, response) => {
    const { to } = request.query;
    response.json(
      typeof to === 'string'
        ? mails.filter(mail => mail.recipients.includes(to.toLowerCase()))
        : mails,
    );
  });
  return app;
}

/** Accepts every mail and delivers none. The inbox lists them, newest first, as a page and as JSON. */
export async function startMailSink({
  host,
  smtpPort,
  inboxPort,
  onMail,
}: MailSinkOptions): Promise<MailSink> {
  const mails: Mail[] = [];

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        const mail = {
          id: mails.length + 1,
          recipients: envelope.rcptTo.map(({ address }) =>
            address.toLowerCase(),
          ),
          subject,
          text,
          html: html || '',
          receivedAt: new Date().toISOString(),
        };
        mails.unshift(mail);
        onMail?.(mail);
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', error => console.warn(`Mail sink: ${error.message}`));
  const smtpListener = smtpServer.listen(smtpPort, host);
  await once(smtpListener, 'listening');

  const inboxListener = createInboxApp(mails).listen(inboxPort, host);
  await once(inboxListener, 'listening');

  return {
    smtpUrl: `smtp://${host}:${(smtpListener.address() as AddressInfo).port}`,
    inboxUrl: `http://${host}:${(inboxListener.address() as AddressInfo).port}`,
    async close() {
      inboxListener.close();
      inboxListener.closeAllConnections();
      await new Promise<void>(resolve => smtpServer.close(resolve));
    },
  };
}
