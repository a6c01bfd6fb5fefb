import { vi } from 'vitest';
import type { MailSink } from '../../mailSink.ts';
import type { ServerProcess } from './serverProcess.ts';

/** An upper bound for a loaded machine; a wait ends as soon as its condition holds. */
export const WAIT_OPTIONS = { timeout: 90_000, interval: 100 };

export async function requestCode(
  instance: ServerProcess,
  email: string,
): Promise<void> {
  await instance.api.post('/auth/login').send({ email }).expect(202);
}

export function waitForCode(sink: MailSink, email: string): Promise<string> {
  return vi.waitUntil(
    () =>
      sink.mails
        .findLast(({ to }) => [to].flat()[0]?.text === email)
        ?.subject?.match(/\d{6}/)?.[0] ?? '',
    WAIT_OPTIONS,
  );
}
