import { Platform } from 'react-native';

import type { BackgroundService } from '../../handheldServices';
import { createAndroidExecution } from './createAndroidExecution';
import { createIosExecution } from './createIosExecution';

export function createBackgroundService(): BackgroundService {
  const execution = Platform.OS === 'android' ? createAndroidExecution() : createIosExecution();
  let lastOperation = Promise.resolve();

  // A start awaits a permission check, during which a later stop could otherwise complete.
  function enqueueOperation(operation: () => Promise<void>): Promise<void> {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  }

  return {
    ...execution,
    startExecution: (text) => enqueueOperation(() => execution.startExecution(text)),
    stopExecution: () => enqueueOperation(() => execution.stopExecution()),
  };
}
