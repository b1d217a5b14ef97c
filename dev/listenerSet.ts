import type { Unsubscribe } from '../src/shared/services/backend';

interface ListenerSet<Value> {
  addListener: (listener: (value: Value) => void) => Unsubscribe;
  emitValue: (value: Value) => void;
}

export function createListenerSet<Value = void>(): ListenerSet<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    addListener: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitValue: (value) => [...listeners].forEach((listener) => listener(value)),
  };
}
