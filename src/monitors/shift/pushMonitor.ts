import type { Backend, Unsubscribe } from '../../shared/services/backend';
import type { PushChannel } from '../../shared/services/handheldServices';
import { logFailure } from '../../shared/utils/logFailure';
import { requestConnectionCheck } from '../../store/useConnectionStore';
import { useSessionStore } from '../../store/useSessionStore';

async function registerPushToken(backend: Backend, pushChannel: PushChannel): Promise<void> {
  const pushToken = await pushChannel.register();
  const { device } = useSessionStore.getState();
  if (pushToken && device) {
    await backend.database.savePushToken(device.id, pushToken);
  }
}

/** A push only prompts a connection check. The listener notifies, so no alert is notified twice. */
export function startPushMonitor(backend: Backend, pushChannel: PushChannel): Unsubscribe {
  logFailure('registerPushToken', registerPushToken(backend, pushChannel));
  return pushChannel.onMessage(({ alertId }) => {
    requestConnectionCheck();
    logFailure('PushChannel.ack', pushChannel.ack(alertId));
  });
}
