import type { Unsubscribe, Watch } from '../../shared/services/backend';

export interface ListenerGroup {
  /** Resolves after the first snapshot. Stays pending when the group is closed before that. */
  addListener: <Value>(
    watch: Watch<Value>,
    id: string,
    onData: (value: Value) => void,
  ) => Promise<void>;
  closeListeners: () => void;
}

/** Creates a set of listeners that share one error handler and are closed together. */
export function createListenerGroup(onError: (error: unknown) => void): ListenerGroup {
  const unsubscribes: Unsubscribe[] = [];
  let isClosed = false;

  return {
    addListener: (watch, id, onData) =>
      new Promise((resolve) => {
        if (isClosed) {
          return;
        }
        const unsubscribe = watch(id, {
          onData: (value) => {
            onData(value);
            resolve();
          },
          onError,
        });
        unsubscribes.push(unsubscribe);
      }),
    closeListeners: () => {
      isClosed = true;
      unsubscribes.splice(0).forEach((unsubscribe) => unsubscribe());
    },
  };
}
