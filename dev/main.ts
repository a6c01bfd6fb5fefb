import path from 'node:path';
import { signIn } from './client/accounts';
import type { Mail } from './mail/startMailSink';
import { CACHE_DIRECTORY } from './paths';
import { startPreview } from './preview/startPreview';
import { readSettings } from './readSettings';
import { FRIEND_EMAILS } from './seed/friends';
import { SAMPLE_EMAIL, seedSampleData } from './seed/main';
import { SetupError } from './SetupError';
import { getDatabaseName, hasUsers } from './stack/database';
import { startStack } from './stack/startStack';
import { startMetro } from './startMetro';

function printMail(mail: Mail): void {
  console.log(`Mail to ${mail.recipients.join(', ')}: ${mail.subject}`);
}

/** Starts every service, and settles when one of them has ended. */
async function runServices(resources: AsyncDisposableStack): Promise<void> {
  const settings = await readSettings();
  const { databaseUrl, host, ports } = settings;
  let isReady = false;

  const stack = await startStack({
    databaseUrl,
    host,
    ports,
    mediaDirectory: path.join(
      CACHE_DIRECTORY,
      'media',
      getDatabaseName(databaseUrl),
    ),
    // Seeding signs in too, with codes that nobody needs to see.
    onMail: mail => isReady && printMail(mail),
  });
  resources.defer(stack.close);

  if (!(await hasUsers(databaseUrl))) {
    console.log('Seeding the sample accounts…');
    await seedSampleData(stack, await signIn(stack, SAMPLE_EMAIL));
  }

  const preview = await startPreview({ ...stack, port: ports.preview });
  resources.defer(preview.close);

  const metro = await startMetro(settings);
  resources.defer(metro.close);

  isReady = true;
  console.log(`
Houselights is running. Ctrl-C stops it.

  Preview      ${preview.url}
  Inbox        ${stack.inboxUrl}
  Server       ${stack.apiUrl}
  Metro        http://${host}:${ports.metro}
  setlist.fm   ${stack.setlistFmUrl} (stand-in)

  Test logins  ${[SAMPLE_EMAIL, ...FRIEND_EMAILS].join('\n               ')}

Any other address creates a new account. Codes appear here and in the inbox.
`);
  await Promise.race([stack.serverExited, preview.exited, metro.exited]);
  throw new SetupError('A service has ended, so the others are stopping.');
}

async function runUntilInterrupted(): Promise<void> {
  const resources = new AsyncDisposableStack();
  const interrupted = new Promise(resolve => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
      process.on(signal, resolve);
    }
  });
  try {
    await Promise.race([interrupted, runServices(resources)]);
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
    process.exitCode = 1;
  }
  await resources.disposeAsync();
  // Ends a start that is still in progress; startProcess terminates its child on exit.
  process.exit();
}

runUntilInterrupted();
