import { Platform } from 'react-native';

import { createSerialQueue } from '../../../utils/createSerialQueue';
import type { BackgroundService } from '../../handheldServices';
import { createAndroidExecution } from './createAndroidExecution';
import { createIosExecution } from './createIosExecution';

export function createBackgroundService(): BackgroundService {
  const execution = Platform.OS === 'android' ? createAndroidExecution() : createIosExecution();
  // A start awaits a permission check, during which a later stop could otherwise complete.
  const enqueueOperation = createSerialQueue();

  return {
    ...execution,
    startExecution: (text) => enqueueOperation(() => execution.startExecution(text)),
    stopExecution: () => enqueueOperation(() => execution.stopExecution()),
  };
}
