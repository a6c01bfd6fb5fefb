import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { SERVER_DIRECTORY } from '../paths';

/** Runs one of the server's command-line programs, such as src/cli/migrate.ts, and resolves its output. */
export async function runServerScript(
  serverEnvironment: Record<string, string>,
  nodeArguments: string[],
): Promise<string> {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    nodeArguments,
    {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, ...serverEnvironment },
    },
  );
  return stdout;
}
