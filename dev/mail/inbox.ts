import { waitUntil } from '../waitUntil';
import type { Mail } from './startMailSink';

/** Resolves the mails to one address, newest first. */
export async function listMails(
  inboxUrl: string,
  email: string,
): Promise<Mail[]> {
  const response = await fetch(
    `${inboxUrl}/messages?to=${encodeURIComponent(email)}`,
  );
  return response.json();
}

/** Resolves the newest mail to email, once there are more than previousMailCount. */
export function waitForMail(
  inboxUrl: string,
  email: string,
  previousMailCount = 0,
): Promise<Mail> {
  return waitUntil(`a mail to ${email}`, async () => {
    const mails = await listMails(inboxUrl, email);
    return mails.length > previousMailCount ? mails[0] : undefined;
  });
}

function findInText(mail: Mail, pattern: RegExp): string {
  const match = pattern.exec(mail.text);
  if (match === null) {
    throw new Error(`The mail "${mail.subject}" does not match ${pattern}`);
  }
  return match[0];
}

export function getMailCode(mail: Mail): string {
  return findInText(mail, /\b\d{6}\b/);
}

export function getMailLink(mail: Mail): string {
  return findInText(mail, /\w+:\/\/\S+/);
}
