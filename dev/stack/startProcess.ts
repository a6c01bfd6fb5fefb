import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { waitUntil } from '../waitUntil';

export interface ProcessOptions {
  name: string;
  nodeArguments: string[];
  workingDirectory: string;
  environment: NodeJS.ProcessEnv;
  /** The process is ready when this address answers with a 2xx status. */
  healthUrl: string;
  /** Standard error is always shown. */
  stdout: 'inherit' | 'ignore';
}

export interface RunningProcess {
  /** Resolves when the process has ended, for any reason. */
  exited: Promise<unknown>;
  close(): Promise<void>;
}

/** Starts a Node program that serves HTTP, and waits until it is ready. */
export async function startProcess(
  options: ProcessOptions,
): Promise<RunningProcess> {
  const child = spawn(process.execPath, options.nodeArguments, {
    cwd: options.workingDirectory,
    env: { ...process.env, ...options.environment },
    stdio: ['ignore', options.stdout, 'inherit'],
  });
  const terminateChild = (): boolean => child.kill();
  process.once('exit', terminateChild);
  const exited = once(child, 'exit').finally(() =>
    process.off('exit', terminateChild),
  );

  async function close(): Promise<void> {
    terminateChild();
    await exited;
  }

  try {
    await waitUntil(options.healthUrl, async () => {
      const exitStatus = child.exitCode ?? child.signalCode;
      if (exitStatus !== null) {
        throw new Error(
          `${options.name} exited with ${exitStatus} while starting`,
        );
      }
      const response = await fetch(options.healthUrl).catch(() => undefined);
      return response?.ok ? response : undefined;
    });
  } catch (error) {
    await close();
    throw error;
  }
  return { exited, close };
}
