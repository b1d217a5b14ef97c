import type { AppServices } from '../../shared/services/appServices';
import { hasErrorCode, type Unsubscribe } from '../../shared/services/backend';
import { logFailure } from '../../shared/utils/logFailure';
import { getServerTime, useConnectionStore } from '../../store/useConnectionStore';
import { useSessionStore } from '../../store/useSessionStore';
import { combineUnsubscribes, runMonitorPerKey } from '../monitorLifecycle';
import { HEARTBEAT_INTERVAL_MS, HEARTBEAT_TIMEOUT_MS } from './heartbeat';
import { openConnection, type Connection } from './openConnection';

const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

/** False after a suspension or a jump of the device clock, when `online` is no longer known. */
function hasRecentHeartbeat(): boolean {
  const { lastHeartbeatAt } = useConnectionStore.getState();
  const maxAgeMs = HEARTBEAT_INTERVAL_MS + HEARTBEAT_TIMEOUT_MS;
  return lastHeartbeatAt !== null && Math.abs(getServerTime() - lastHeartbeatAt) <= maxAgeMs;
}

function maintainConnection(services: AppServices): Unsubscribe {
  let connection: Connection | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let wasDenied = false;
  let isRetryingAfterNetworkChange = false;

  function stopAttempts(): void {
    clearTimeout(retryTimer);
    connection?.closeConnection();
  }

  function startAttempt(status: 'connecting' | 'offline'): void {
    stopAttempts();
    useConnectionStore.setState({ status, retryAt: null });
    connection = openConnection(services, {
      wasDenied,
      onOnline: handleOnline,
      onFailure: handleFailure,
    });
  }

  /** The SDK would keep using a dead stream. The next attempt opens new ones. */
  function discardStreams(): void {
    logFailure('disableNetwork', services.backend.connection.disableNetwork());
  }

  function handleOnline(): void {
    retryDelayMs = FIRST_RETRY_DELAY_MS;
    wasDenied = false;
    isRetryingAfterNetworkChange = false;
    useConnectionStore.setState({ status: 'online' });
  }

  function handleFailure(error: unknown): void {
    discardStreams();
    wasDenied ||= hasErrorCode(error, 'permissionDenied');
    isRetryingAfterNetworkChange = false;
    useConnectionStore.setState({ status: 'offline', retryAt: getServerTime() + retryDelayMs });
    retryTimer = setTimeout(() => startAttempt('offline'), retryDelayMs);
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  function checkConnection(): void {
    const { status } = useConnectionStore.getState();
    if (status === 'offline') {
      discardStreams();
      startAttempt('offline');
    } else if (status === 'online' && hasRecentHeartbeat()) {
      connection?.sendHeartbeat();
    } else if (status === 'online') {
      discardStreams();
      startAttempt('connecting');
    }
  }

  /** Android also reports each change of signal strength, which must not abort every attempt. */
  function handleNetworkChange(): void {
    if (isRetryingAfterNetworkChange) {
      retryDelayMs = FIRST_RETRY_DELAY_MS;
    } else {
      isRetryingAfterNetworkChange = useConnectionStore.getState().status === 'offline';
      checkConnection();
    }
  }

  startAttempt('connecting');
  return combineUnsubscribes([
    stopAttempts,
    services.deviceEvents.onForeground(checkConnection),
    services.deviceEvents.onNetworkChange(handleNetworkChange),
    useConnectionStore.subscribe((state, previousState) => {
      if (state.checkRequestCount !== previousState.checkRequestCount) {
        checkConnection();
      }
    }),
  ]);
}

/** Null for an unprovisioned device. While restoring, the connection looks for a credential. */
function getSessionKey(): string | null {
  const { isRestored, device, shift } = useSessionStore.getState();
  return isRestored && !device ? null : [device?.id, shift?.id].join('/');
}

/** Keeps one connection open for the current device and shift. */
export function startConnectionMonitor(services: AppServices): Unsubscribe {
  return runMonitorPerKey([useSessionStore], getSessionKey, () => maintainConnection(services));
}
