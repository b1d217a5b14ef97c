import { BackendError } from '../../shared/services/backend';

export const HEARTBEAT_INTERVAL_MS = 10_000;
export const HEARTBEAT_TIMEOUT_MS = 5_000;

interface HeartbeatOptions {
  writePresence: () => Promise<void>;
  onReturn: (serverTime: number, clockOffsetMs: number) => void;
  onFailure: (error: unknown) => void;
}

export interface Heartbeat {
  /** Sends one now, then one every interval. No-op while one is in flight. */
  sendHeartbeat: () => void;
  /** Takes each value from the presence listener. */
  handlePresence: (lastSeenAt: number | null) => void;
  stopHeartbeat: () => void;
}

/**
 * Firestore reports no error when its connection drops, and a write acknowledgement says nothing
 * about the listen stream. Only a write that returns through a listener proves that alerts arrive.
 */
export function createHeartbeat({
  writePresence,
  onReturn,
  onFailure,
}: HeartbeatOptions): Heartbeat {
  let sentAt: number | null = null;
  let previousLastSeenAt: number | null = null;
  /** The timeout while a heartbeat is in flight, and otherwise the wait for the next one. */
  let timer: ReturnType<typeof setTimeout> | undefined;

  function sendHeartbeat(): void {
    if (sentAt !== null) {
      return;
    }
    sentAt = Date.now();
    clearTimeout(timer);
    timer = setTimeout(() => {
      onFailure(
        new BackendError('unreachable', `Heartbeat timed out after ${HEARTBEAT_TIMEOUT_MS} ms`),
      );
    }, HEARTBEAT_TIMEOUT_MS);
    writePresence().catch(onFailure);
  }

  function handlePresence(lastSeenAt: number | null): void {
    const hasChanged = lastSeenAt !== previousLastSeenAt;
    previousLastSeenAt = lastSeenAt;
    if (sentAt === null || lastSeenAt === null || !hasChanged) {
      return;
    }
    const receivedAt = Date.now();
    // The device clock can move backwards during the round trip.
    const roundTripMs = Math.max(0, receivedAt - sentAt);
    sentAt = null;
    if (roundTripMs > HEARTBEAT_TIMEOUT_MS) {
      // The app was suspended or its clock jumped, so `lastSeenAt` is not the current server time.
      sendHeartbeat();
      return;
    }
    clearTimeout(timer);
    timer = setTimeout(sendHeartbeat, HEARTBEAT_INTERVAL_MS - roundTripMs);
    onReturn(lastSeenAt, Math.round(lastSeenAt + roundTripMs / 2 - receivedAt));
  }

  return { sendHeartbeat, handlePresence, stopHeartbeat: () => clearTimeout(timer) };
}
