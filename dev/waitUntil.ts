import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 50;
const TIMEOUT_MS = 60_000;

/** Calls poll until it resolves a value other than undefined, and resolves that value. */
export async function waitUntil<Value>(
  description: string,
  poll: () => Promise<Value | undefined>,
): Promise<Value> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    const value = await poll();
    if (value !== undefined) {
      return value;
    }
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(
    `Timed out after ${TIMEOUT_MS} ms waiting for ${description}`,
  );
}
