import type { Unsubscribe } from '../shared/services/backend';

interface Store {
  subscribe: (listener: () => void) => Unsubscribe;
}

export function combineUnsubscribes(unsubscribes: Unsubscribe[]): Unsubscribe {
  return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
}

/** Calls `listener` now and after each change to one of `stores`. */
export function watchStores(stores: Store[], listener: () => void): Unsubscribe {
  const unsubscribe = combineUnsubscribes(stores.map((store) => store.subscribe(listener)));
  listener();
  return unsubscribe;
}

/** Runs a monitor while `getKey` returns a key, and restarts it when the key changes. */
export function runMonitorPerKey<Key extends string | number>(
  stores: Store[],
  getKey: () => Key | null,
  startMonitor: (key: Key) => Unsubscribe,
): Unsubscribe {
  let currentKey: Key | null = null;
  let stopMonitor: Unsubscribe | null = null;

  const unsubscribe = watchStores(stores, () => {
    const key = getKey();
    if (key !== currentKey) {
      currentKey = key;
      stopMonitor?.();
      stopMonitor = key === null ? null : startMonitor(key);
    }
  });

  return combineUnsubscribes([unsubscribe, () => stopMonitor?.()]);
}
