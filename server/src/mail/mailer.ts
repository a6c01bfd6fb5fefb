import { createTransport } from 'nodemailer';
import { z } from 'zod';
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
        throw new Error(`SMTP delivery failed: ${describeFailure(error)}`);
      }
    },
  };
}

const refusalSchema = z.object({
  command: z.string(),
  responseCode: z.number(),
});

/** Omits the text of a refusal, which can quote the recipient and the subject with its code. */
function describeFailure(error: unknown): string {
  const refusal = refusalSchema.safeParse(error).data;
  return refusal
    ? `${refusal.command} was answered with ${refusal.responseCode}`
    : String(error);
}
