import { useEffect, useState } from 'react';

import { useIsOnline } from '../../store/useConnectionStore';
import type { Watch } from '../services/backend';

const RESUBSCRIBE_DELAY_MS = 5_000;

/** Listens while online and keeps the last value while offline. A null `id` listens to nothing. */
export function useSubscription<Value>(watch: Watch<Value>, id: string | null): Value | undefined {
  const isOnline = useIsOnline();
  const [snapshot, setSnapshot] = useState<{ id: string; value: Value }>();
  const [errorCount, setErrorCount] = useState(0);

  useEffect(() => {
    if (id === null || !isOnline) {
      return;
    }
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = watch(id, {
      onData: (value) => setSnapshot({ id, value }),
      onError: () => {
        retryTimer = setTimeout(() => setErrorCount(errorCount + 1), RESUBSCRIBE_DELAY_MS);
      },
    });
    return () => {
      clearTimeout(retryTimer);
      unsubscribe();
    };
  }, [watch, id, isOnline, errorCount]);

  return snapshot?.id === id ? snapshot.value : undefined;
}
