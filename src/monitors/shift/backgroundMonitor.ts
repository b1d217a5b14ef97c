import { shallow } from 'zustand/shallow';

import { i18n } from '../../shared/i18n/i18n';
import type { DeviceEvents } from '../../shared/services/appServices';
import type { Unsubscribe } from '../../shared/services/backend';
import type { BackgroundService } from '../../shared/services/handheldServices';
import { logFailure } from '../../shared/utils/logFailure';
import { useDeviceCheckStore } from '../../store/useDeviceCheckStore';
import { combineUnsubscribes } from '../monitorLifecycle';

/** Starting needs the foreground and depends on permissions, so either change starts it again. */
export function startBackgroundMonitor(
  deviceEvents: DeviceEvents,
  background: BackgroundService,
): Unsubscribe {
  function startExecution(): void {
    const text = {
      title: i18n.t('notifications.onShiftTitle'),
      body: i18n.t('notifications.onShiftBody'),
    };
    logFailure('startExecution', background.startExecution(text));
  }

  startExecution();
  return combineUnsubscribes([
    deviceEvents.onForeground(startExecution),
    useDeviceCheckStore.subscribe((state, previousState) => {
      if (!shallow(state.permissions, previousState.permissions)) {
        startExecution();
      }
    }),
    () => logFailure('stopExecution', background.stopExecution()),
  ]);
}
