import { once } from 'node:events';
import { createServer } from 'node:net';

import { bindServer, checkPortsAreFree } from './ports';

let server;
let port;

beforeEach(async () => {
  server = createServer();
  port = await bindServer(server, 0);
});

afterEach(() => {
  server.close();
});

it('names a port that is in use', async () => {
  await expect(checkPortsAreFree([port])).rejects.toThrow(`Port ${port} on 127.0.0.1 is in use`);
});

it('releases a free port after the check', async () => {
  await once(server.close(), 'close');

  await checkPortsAreFree([port]);

  await expect(bindServer(server, port)).resolves.toBe(port);
});
