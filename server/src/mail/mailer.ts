import { createTransport } from 'nodemailer';
import type { Config } from '../config.ts';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Call it from a job, so that an SMTP outage delays the mail instead of losing it. */
  sendMail(mail: Mail): Promise<void>;
}

export function createMailer(config: Config): Mailer {
  const transport = createTransport(config.SMTP_URL, {
    from: config.MAIL_FROM,
  });
  return {
    async sendMail(mail) {
      try {
        await transport.sendMail(mail);
      } catch (error) {
        // An SMTP refusal quotes the recipient, who must stay out of the log.
        const reason = String(error).replaceAll(mail.to, '[recipient]');
        throw new Error(`SMTP delivery failed: ${reason}`);
      }
    },
  };
}
