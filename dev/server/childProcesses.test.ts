import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { signalProcessGroup } from './childProcesses';

let logPath;

/** Runs `taskSource` in a new process, after it has started a server that logs its own pid. */
function runTaskBesideServer(taskSource) {
  const source = `
    const { runProcess, startServerProcess } = require('./childProcesses');
    const logPath = ${JSON.stringify(logPath)};
    const waitForExit = () => new Promise(() => {});
    require('./lifecycle').runTask(async () => {
      const args = ['-c', 'echo $$ ready; exec sleep 50'];
      await startServerProcess({ name: 'Server', command: 'sh', args, logPath, readyText: 'ready' });
      const serverPid = parseInt(require('node:fs').readFileSync(logPath, 'utf8'));
      ${taskSource}
    });`;
  const { status, stderr } = spawnSync(
    process.execPath,
    ['--require', 'tsx/cjs', '--eval', source],
    {
      cwd: __dirname,
      encoding: 'utf8',
    },
  );
  const serverPid = parseInt(readFileSync(logPath, 'utf8'));
  return { status, stderr, isServerRunning: signalProcessGroup(serverPid, 0) };
}

beforeEach(() => {
  logPath = path.join(mkdtempSync(path.join(tmpdir(), 'beckon-logs-')), 'server.log');
});

afterEach(() => rmSync(path.dirname(logPath), { recursive: true }));

it('stops the server when the task succeeds', () => {
  expect(runTaskBesideServer('')).toMatchObject({ status: 0, isServerRunning: false });
});

it.each([
  ['SIGINT', 130],
  ['SIGTERM', 143],
])('stops the server on %s', (signal, expectedStatus) => {
  const result = runTaskBesideServer(
    `process.kill(process.pid, '${signal}'); await waitForExit();`,
  );

  expect(result).toMatchObject({ status: expectedStatus, isServerRunning: false });
});

it('exits with code 1 when a command of the task fails', () => {
  const result = runTaskBesideServer(
    `await runProcess({ name: 'Tests', command: 'false', args: [] });`,
  );

  expect(result).toMatchObject({ status: 1, isServerRunning: false });
});

it('names the server and its log when the server exits', () => {
  const result = runTaskBesideServer(`process.kill(serverPid, 'SIGKILL'); await waitForExit();`);

  expect(result.stderr).toContain(`Server exited with status SIGKILL. See ${logPath}`);
});
