import { runTask } from '../dev/server/lifecycle';
import { runPlaywright, startTestServices } from '../dev/server/testServices';

runTask(async () => {
  const { previewUrl } = await startTestServices();
  await runPlaywright('screenshots', previewUrl, process.argv.slice(2));
});
