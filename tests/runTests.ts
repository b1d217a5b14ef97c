import { runProcess } from '../dev/server/childProcesses';
import { runTask } from '../dev/server/lifecycle';
import { runPlaywright, startTestServices } from '../dev/server/testServices';
import { EMULATOR_WORKER_COUNT } from './support/workerCount';

function runJest(args: string[]): Promise<void> {
  return runProcess({
    name: 'Jest',
    command: process.execPath,
    args: [require.resolve('jest/bin/jest'), ...args],
  });
}

runTask(async () => {
  const [{ previewUrl }] = await Promise.all([
    startTestServices(),
    runJest(['--selectProjects', 'node', 'ios', 'android']),
  ]);
  await runJest(['--selectProjects', 'emulator', `--maxWorkers=${EMULATOR_WORKER_COUNT}`]);
  await runPlaywright('e2e', previewUrl, []);
  await runPlaywright('e2e-exclusive', previewUrl, []);
});
