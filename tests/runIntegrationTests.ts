import { runProcess } from '../dev/server/childProcesses';
import { runTask } from '../dev/server/lifecycle';
import { runPlaywright, startTestServices } from '../dev/server/testServices';

runTask(async () => {
  const { previewUrl } = await startTestServices();
  await runProcess({
    name: 'Jest',
    command: process.execPath,
    args: [require.resolve('jest/bin/jest'), '--selectProjects', 'emulator', '--maxWorkers=2'],
  });
  await runPlaywright('e2e-exclusive', previewUrl, []);
  await runPlaywright('e2e', previewUrl, process.argv.slice(2));
});
