import type { AppServices } from '../../shared/services/appServices';
import { BackendError } from '../../shared/services/backend';
import { useAlertStore } from '../../store/useAlertStore';
import { useConnectionStore } from '../../store/useConnectionStore';
import { authenticateSession } from '../session/authenticateSession';
import { attachStoreListeners, canReadAlerts } from './attachStoreListeners';
import { createHeartbeat, type Heartbeat } from './heartbeat';
import { createListenerGroup } from './listenerGroup';

const FIRST_SNAPSHOT_TIMEOUT_MS = 10_000;

interface ConnectionOptions {
  /** True when the server refused the token on the previous connection. */
  wasDenied: boolean;
  onOnline: () => void;
  /** Called at most once, after the connection has closed itself. */
  onFailure: (error: unknown) => void;
}

export interface Connection {
  /** Call it only while online. */
  sendHeartbeat: () => void;
  closeConnection: () => void;
}

/** Makes one attempt: signs in, attaches the listeners, then sends heartbeats until one fails. */
export function openConnection(services: AppServices, options: ConnectionOptions): Connection {
  const { connection, database } = services.backend;
  const listeners = createListenerGroup(handleFailure);
  let heartbeat: Heartbeat | undefined;
  let snapshotTimer: ReturnType<typeof setTimeout> | undefined;
  let isClosed = false;

  function closeConnection(): void {
    isClosed = true;
    clearTimeout(snapshotTimer);
    heartbeat?.stopHeartbeat();
    listeners.closeListeners();
  }

  function handleFailure(error: unknown): void {
    if (!isClosed) {
      closeConnection();
      options.onFailure(error);
    }
  }

  function handleHeartbeat(serverTime: number, clockOffsetMs: number): void {
    useConnectionStore.setState({ lastHeartbeatAt: serverTime, clockOffsetMs });
    useAlertStore.setState({ updatedAt: serverTime });
    options.onOnline();
  }

  async function establishConnection(): Promise<void> {
    await connection.enableNetwork();
    const claims = await authenticateSession(services, options.wasDenied);
    if (isClosed) {
      return;
    }

    snapshotTimer = setTimeout(() => {
      const message = `No server snapshot after ${FIRST_SNAPSHOT_TIMEOUT_MS} ms`;
      handleFailure(new BackendError('unreachable', message));
    }, FIRST_SNAPSHOT_TIMEOUT_MS);
    const firstSnapshots = [attachStoreListeners(listeners, database, claims)];
    if (canReadAlerts(claims)) {
      heartbeat = createHeartbeat({
        writePresence: () => connection.writePresence(claims.siteId, claims.deviceId),
        onReturn: handleHeartbeat,
        onFailure: handleFailure,
      });
      firstSnapshots.push(
        listeners.addListener(connection.watchPresence, claims.deviceId, heartbeat.handlePresence),
      );
    }
    await Promise.all(firstSnapshots);
    clearTimeout(snapshotTimer);
    if (isClosed) {
      return;
    }

    if (heartbeat) {
      heartbeat.sendHeartbeat();
    } else {
      options.onOnline();
    }
  }

  establishConnection().catch(handleFailure);
  return { sendHeartbeat: () => heartbeat?.sendHeartbeat(), closeConnection };
}
