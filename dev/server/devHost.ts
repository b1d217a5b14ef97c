import { isIPv4 } from 'node:net';

import { LOOPBACK_HOST } from '../emulatorConfig';
import { getErrorMessage } from './lifecycle';
import { forwardPort } from './ports';

/** Returns the address at which devices reach this machine. The default is loopback. */
export function parseDevHost(value: string | undefined): string {
  const host = value?.trim() || LOOPBACK_HOST;
  if (!isIPv4(host) || host === '0.0.0.0') {
    throw new Error(
      `BECKON_DEV_HOST must be one IPv4 address of this machine, such as 192.168.1.20; received "${host}"`,
    );
  }
  return host;
}

/** Makes loopback `ports` reachable at `devHost` too, and on no other interface. */
export async function exposePorts(devHost: string, ports: number[]): Promise<void> {
  if (devHost === LOOPBACK_HOST) {
    return;
  }
  try {
    await Promise.all(ports.map((port) => forwardPort(devHost, port)));
  } catch (error) {
    throw new Error(`Cannot listen on BECKON_DEV_HOST=${devHost}: ${getErrorMessage(error)}`);
  }
  console.log(`Ports ${ports.join(', ')} are open on ${devHost}, with no authentication.`);
}
