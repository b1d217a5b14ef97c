import { z } from 'zod';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { getPersistOptions } from './persistence';

const persistedSchema = z.object({
  /** Server time minus device time. */
  clockOffsetMs: z.number(),
});

/** `connecting` lasts until the first attempt ends. Later attempts keep the status `offline`. */
export type ConnectionStatus = 'connecting' | 'online' | 'offline';

interface ConnectionState extends z.infer<typeof persistedSchema> {
  status: ConnectionStatus;
  /** The server time of the next attempt. Null while online or during an attempt. */
  retryAt: number | null;
  /** The server time of the last heartbeat that returned. */
  lastHeartbeatAt: number | null;
  /** When this number changes, the monitor sends a heartbeat or reconnects at once. */
  checkRequestCount: number;
}

export const useConnectionStore = create<ConnectionState>()(
  persist(
    (): ConnectionState => ({
      status: 'connecting',
      retryAt: null,
      lastHeartbeatAt: null,
      checkRequestCount: 0,
      clockOffsetMs: 0,
    }),
    getPersistOptions('connection', persistedSchema),
  ),
);

export function getServerTime(): number {
  return Date.now() + useConnectionStore.getState().clockOffsetMs;
}

export function requestConnectionCheck(): void {
  useConnectionStore.setState((state) => ({
    checkRequestCount: state.checkRequestCount + 1,
  }));
}

export function useIsOnline(): boolean {
  return useConnectionStore((state) => state.status === 'online');
}

/** False while connecting, as `useIsOnline` is. */
export function useIsOffline(): boolean {
  return useConnectionStore((state) => state.status === 'offline');
}
