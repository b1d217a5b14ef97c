import type { PushChannel, PushMessage } from '../src/shared/services/handheldServices';
import { createListenerSet } from './listenerSet';

export interface FakePushChannel extends PushChannel {
  emitMessage: (message: PushMessage) => void;
  acknowledgedAlertIds: string[];
}

/** Delivers only the messages that its caller emits. */
export function createFakePushChannel(): FakePushChannel {
  const messageListeners = createListenerSet<PushMessage>();
  const acknowledgedAlertIds: string[] = [];
  return {
    register: async () => 'fake-push-token',
    onMessage: messageListeners.addListener,
    ack: async (alertId) => {
      acknowledgedAlertIds.push(alertId);
    },
    emitMessage: messageListeners.emitValue,
    acknowledgedAlertIds,
  };
}
