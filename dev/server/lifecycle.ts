import { constants } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';

type Cleanup = () => Promise<void> | void;

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;
const SIGNAL_EXIT_CODE_BASE = 128;

const cleanups: Cleanup[] = [];
let isExiting = false;

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** Registers work to do before the process exits. Cleanups run in reverse order. */
export function registerCleanup(cleanup: Cleanup): void {
  cleanups.push(cleanup);
}

async function exitAfterCleanup(exitCode: number): Promise<void> {
  if (isExiting) {
    return;
  }
  isExiting = true;
  // Start-up steps that are still in flight can register more cleanups during this loop.
  while (cleanups.length > 0) {
    try {
      await cleanups.pop()?.();
    } catch (error) {
      console.error(`Cleanup failed: ${getErrorMessage(error)}`);
    }
  }
  process.exit(exitCode);
}

/** Prints the error, runs every cleanup and exits with code 1. No-op during an exit. */
export function exitWithError(error: unknown): void {
  if (!isExiting) {
    console.error(getErrorMessage(error));
    void exitAfterCleanup(1);
  }
}

/** Runs `start`, then keeps what it started alive until a stop signal or a failure. */
export function runService(start: () => Promise<void>): void {
  for (const signal of STOP_SIGNALS) {
    process.on(signal, () => {
      void exitAfterCleanup(SIGNAL_EXIT_CODE_BASE + constants.signals[signal]);
    });
  }
  process.on('uncaughtException', (error) => exitWithError(error.stack));
  start().catch(exitWithError);
}

/** Runs `task`, stops what it started, and exits with code 0 unless it rejected. */
export function runTask(task: () => Promise<void>): void {
  runService(async () => {
    await task();
    await exitAfterCleanup(0);
  });
}

/**
 * Runs `job` until the process exits, `intervalMs` after each run ends, so runs never overlap.
 * A failure is printed once, until the job succeeds or fails differently.
 */
export async function repeatJob(
  name: string,
  intervalMs: number,
  job: () => Promise<void> | void,
): Promise<void> {
  let lastErrorMessage: string | null = null;
  while (!isExiting) {
    try {
      await job();
      lastErrorMessage = null;
    } catch (error) {
      const message = getErrorMessage(error);
      if (message !== lastErrorMessage && !isExiting) {
        console.warn(`${name} failed: ${message}`);
      }
      lastErrorMessage = message;
    }
    await sleep(intervalMs);
  }
}
