import { CONSOLE_HOST } from '../console/consoleHost';
import { startConsole } from '../console/consoleServer';
import { EMULATOR_PORTS, getFunctionsUrl } from '../emulatorConfig';
import { exposePorts, parseDevHost } from './devHost';
import { startDevServer } from './devServer';
import { checkEmulatorsCanStart } from './emulators';
import { startExpo } from './expo';
import { runService } from './lifecycle';
import { EXPO_LOG_PATH } from './paths';
import { checkPortsAreFree, CONSOLE_PORT, METRO_PORT } from './ports';

runService(async () => {
  const devHost = parseDevHost(process.env.BECKON_DEV_HOST);
  await checkEmulatorsCanStart();
  await checkPortsAreFree([METRO_PORT, CONSOLE_PORT]);
  await exposePorts(devHost, [...Object.values(EMULATOR_PORTS), METRO_PORT]);

  console.log(`Bundling the app, which takes a few minutes the first time. Log: ${EXPO_LOG_PATH}`);
  await Promise.all([startExpo(devHost), startDevServer().then(() => startConsole(devHost))]);

  console.log(`
Beckon is running. Open the dev console; Ctrl-C stops everything.

  Dev console    http://${CONSOLE_HOST}:${CONSOLE_PORT}
  Phone preview  http://localhost:${METRO_PORT}
  Board preview  http://board.localhost:${METRO_PORT}/?device=display
  Server         ${getFunctionsUrl(devHost)}
`);
});
