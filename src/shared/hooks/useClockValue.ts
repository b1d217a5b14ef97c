import { startOfMinute } from 'date-fns';
import { useSyncExternalStore } from 'react';

import { getServerTime } from '../../store/useConnectionStore';
import type { Unsubscribe } from '../services/backend';

const TICK_INTERVAL_MS = 1_000;

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

/** One interval serves every subscriber, so that all timers advance together. */
function subscribeToClock(listener: () => void): Unsubscribe {
  if (listeners.size === 0) {
    timer = setInterval(() => listeners.forEach((onTick) => onTick()), TICK_INTERVAL_MS);
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      clearInterval(timer);
    }
  };
}

/** Derives a value from the server time. The component renders only when that value changes. */
export function useClockValue<Value extends string | number | boolean>(
  getValue: (now: number) => Value,
): Value {
  return useSyncExternalStore(subscribeToClock, () => getValue(getServerTime()));
}

/** Returns the server time at the start of the current minute. */
export function useCurrentMinute(): number {
  return useClockValue((now) => startOfMinute(now).getTime());
}
