import { spawn, type StdioOptions } from 'node:child_process';
import { closeSync, mkdirSync, openSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { EMULATOR_ENVIRONMENT } from '../emulatorConfig';
import { exitWithError, registerCleanup } from './lifecycle';
import { ROOT_DIRECTORY } from './paths';

const STOP_TIMEOUT_MS = 10_000;
const START_TIMEOUT_MS = 300_000;
const LOG_POLL_INTERVAL_MS = 200;

export interface ProcessOptions {
  /** Identifies the process in error messages. */
  name: string;
  command: string;
  args: string[];
  workingDirectory?: string;
  environment?: Record<string, string>;
  /** Receives stdout and stderr. Without it, they go to the terminal. */
  logPath?: string;
}

/** Returns false when the process group no longer exists. Signal 0 only tests for existence. */
export function signalProcessGroup(groupId: number, signal: NodeJS.Signals | 0): boolean {
  try {
    return process.kill(-groupId, signal);
  } catch {
    return false;
  }
}

function openLog(logPath: string): number {
  mkdirSync(path.dirname(logPath), { recursive: true });
  return openSync(logPath, 'w');
}

/** Resolves with the exit code, or with the signal that ended the process. */
function spawnProcess(options: ProcessOptions): Promise<number | string | null> {
  const logDescriptor = options.logPath === undefined ? null : openLog(options.logPath);
  const stdio: StdioOptions = ['ignore', logDescriptor ?? 'inherit', logDescriptor ?? 'inherit'];
  const child = spawn(options.command, options.args, {
    cwd: options.workingDirectory ?? ROOT_DIRECTORY,
    env: { ...process.env, ...EMULATOR_ENVIRONMENT, ...options.environment },
    stdio,
    // In its own process group, the child gets one signal on Ctrl-C: the cleanup's. A second one
    // makes the Firebase CLI exit without stopping Java.
    detached: true,
  });
  if (logDescriptor !== null) {
    closeSync(logDescriptor);
  }

  const exitStatus = new Promise<number | string | null>((resolve, reject) => {
    child.once('exit', (exitCode, signal) => resolve(exitCode ?? signal));
    child.once('error', (error) => reject(new Error(`${options.name}: ${error.message}`)));
  });
  const groupId = child.pid;
  if (groupId !== undefined) {
    child.once('exit', () => signalProcessGroup(groupId, 'SIGKILL'));
    registerCleanup(async () => {
      if (child.exitCode === null && child.signalCode === null) {
        signalProcessGroup(groupId, 'SIGINT');
        await Promise.race([exitStatus, sleep(STOP_TIMEOUT_MS)]);
        signalProcessGroup(groupId, 'SIGKILL');
      }
    });
  }
  return exitStatus;
}

function describeExit({ name, logPath }: ProcessOptions, status: number | string | null): string {
  return `${name} exited with status ${status}.${logPath ? ` See ${logPath}` : ''}`;
}

/** Runs a command to its end. Rejects unless it exits with code 0. */
export async function runProcess(options: ProcessOptions): Promise<void> {
  const status = await spawnProcess(options);
  if (status !== 0) {
    throw new Error(describeExit(options, status));
  }
}

/** Starts a server and waits for `readyText` in its log. If it ever exits, this process does too. */
export async function startServerProcess(
  options: ProcessOptions & { logPath: string; readyText: string },
): Promise<void> {
  spawnProcess(options).then(
    (status) => exitWithError(describeExit(options, status)),
    exitWithError,
  );
  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!readFileSync(options.logPath, 'utf8').includes(options.readyText)) {
    if (Date.now() > deadline) {
      throw new Error(
        `${options.name} did not start within ${START_TIMEOUT_MS} ms. See ${options.logPath}`,
      );
    }
    await sleep(LOG_POLL_INTERVAL_MS);
  }
}
