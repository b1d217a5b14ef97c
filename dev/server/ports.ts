import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Server } from 'node:net';
import { pipeline } from 'node:stream';

import { LOOPBACK_HOST } from '../emulatorConfig';

export const CONSOLE_PORT = 8090;
export const METRO_PORT = 8081;

/** Resolves with the bound port, which the system chooses when `port` is 0. */
export async function bindServer(
  server: Server,
  port: number,
  host: string = LOOPBACK_HOST,
): Promise<number> {
  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'EADDRINUSE') {
      throw new Error(
        `Port ${port} on ${host} is in use. Stop the process that holds it, such as another "npm run dev".`,
      );
    }
    throw error;
  }
  return (server.address() as AddressInfo).port;
}

export async function checkPortsAreFree(ports: number[]): Promise<void> {
  for (const port of ports) {
    const server = createServer((socket) => socket.destroy());
    await bindServer(server, port);
    await once(server.close(), 'close');
  }
}

/** Forwards TCP connections from `host:port` to the same port on the loopback address. */
export async function forwardPort(host: string, port: number): Promise<Server> {
  const server = createServer({ noDelay: true }, (client) => {
    const upstream = connect({ host: LOOPBACK_HOST, port, noDelay: true });
    // On an error, pipeline destroys both sockets, which is how the client learns of it.
    pipeline(client, upstream, client, () => {});
  });
  await bindServer(server, port, host);
  return server;
}
