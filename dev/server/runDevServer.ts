import { EMULATOR_PORTS, getFunctionsUrl } from '../emulatorConfig';
import { exposePorts, parseDevHost } from './devHost';
import { startDevServer } from './devServer';
import { checkEmulatorsCanStart } from './emulators';
import { runService } from './lifecycle';

runService(async () => {
  const devHost = parseDevHost(process.env.BECKON_DEV_HOST);
  await checkEmulatorsCanStart();
  await exposePorts(devHost, Object.values(EMULATOR_PORTS));
  await startDevServer();
  console.log(`\nThe server is running at ${getFunctionsUrl(devHost)}. Ctrl-C stops it.`);
});
