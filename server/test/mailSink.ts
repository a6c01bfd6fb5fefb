import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { afterAll } from 'vitest';

export interface MailSink {
  /** For SMTP_URL. */
  url: string;
  mails: ParsedMail[];
  /** While false, the sink refuses every recipient. */
  isAvailable: boolean;
}

/** A real SMTP server on loopback, which stops after the file's last test. */
export async function startMailSink(): Promise<MailSink> {
  const sink: MailSink = { url: '', mails: [], isAvailable: true };
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, callback) =>
      callback(
        sink.isAvailable ? null : new Error(`<${address}> is unavailable`),
      ),
    onData(stream, _session, callback) {
      simpleParser(stream).then(mail => {
        sink.mails.push(mail);
        callback();
      }, callback);
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  afterAll(() => server.close());
  sink.url = `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`;
  return sink;
}
