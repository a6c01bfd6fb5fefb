import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import { createServer, type Server } from 'node:http';
import { createApp } from './app.ts';
import { runCommand } from './cli/runCommand.ts';
import { parseConfig } from './config.ts';
import { closeContext, openContext } from './context.ts';
import { workerPool } from './workers/WorkerPool.ts';
import { startWorkers } from './jobs/job.ts';
import { createLogger } from './logger.ts';
import { jobs, routes } from './registry.ts';

/** Long enough to upload an export with its photos. */
const REQUEST_TIMEOUT_MS = 3_600_000;
const SHUTDOWN_TIMEOUT_MS = 10_000;

await runCommand(async () => {
  const config = parseConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);
  await mkdir(config.MEDIA_DIRECTORY, { recursive: true });
  const context = await openContext(config, logger);
  await startWorkers(context, jobs);
  workerPool.start();

  const server = createServer(
    { requestTimeout: REQUEST_TIMEOUT_MS },
    createApp(context, routes),
  );
  await once(server.listen(config.PORT, config.HOST), 'listening');
  logger.info({ address: server.address() }, 'listening');

  await new Promise(resolve =>
    process.once('SIGINT', resolve).once('SIGTERM', resolve),
  );
  logger.info('shutting down');
  await closeServer(server);
  await closeContext(context);
});

/** Lets requests in flight finish, up to the timeout. */
async function closeServer(server: Server): Promise<void> {
  const timer = setTimeout(
    () => server.closeAllConnections(),
    SHUTDOWN_TIMEOUT_MS,
  );
  await once(server.close(), 'close');
  clearTimeout(timer);
}
