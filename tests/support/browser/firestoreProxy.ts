import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';

import { EMULATOR_PORTS, LOOPBACK_HOST } from '../../../dev/emulatorConfig';
import { bindServer } from '../../../dev/server/ports';

export interface FirestoreProxy {
  port: number;
  /** Discards all bytes in both directions and keeps every socket open. */
  dropTraffic: () => void;
  /** Forwards new connections, and closes the existing ones because their streams have gaps. */
  restoreTraffic: () => void;
  /** Counts the documents of a top-level collection that Firestore has sent to clients. */
  countDocumentReads: (collectionName: string) => number;
  closeProxy: () => Promise<void>;
}

/** Starts a TCP proxy to the Firestore emulator on a free loopback port. */
export async function startFirestoreProxy(): Promise<FirestoreProxy> {
  const sockets: Socket[] = [];
  const responseStreams: Buffer[][] = [];
  let isDropping = false;

  function forwardBytes(source: Socket, destination: Socket): void {
    sockets.push(source);
    source.on('data', (chunk) => {
      if (!isDropping) {
        destination.write(chunk);
      }
    });
    source.on('close', () => {
      if (!isDropping) {
        destination.end();
      }
    });
    // A reset is expected when a page closes, and the close event follows it.
    source.on('error', () => {});
  }

  function destroySockets(): void {
    sockets.splice(0).forEach((socket) => socket.destroy());
  }

  const server = createServer({ noDelay: true }, (client) => {
    const upstream = connect({
      host: LOOPBACK_HOST,
      port: EMULATOR_PORTS.firestore,
      noDelay: true,
    });
    const responseChunks: Buffer[] = [];
    responseStreams.push(responseChunks);
    upstream.on('data', (chunk) => responseChunks.push(chunk));
    forwardBytes(client, upstream);
    forwardBytes(upstream, client);
  });

  return {
    port: await bindServer(server, 0),
    dropTraffic: () => {
      isDropping = true;
    },
    restoreTraffic: () => {
      destroySockets();
      isDropping = false;
    },
    countDocumentReads: (collectionName) => {
      const responseText = Buffer.concat(responseStreams.flat()).toString();
      const documentName = new RegExp(`"name":\\s*"[^"]+/documents/${collectionName}/[^/"]+"`, 'g');
      return responseText.match(documentName)?.length ?? 0;
    },
    closeProxy: async () => {
      destroySockets();
      await once(server.close(), 'close');
    },
  };
}
