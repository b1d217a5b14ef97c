import type { AppServices } from '../../shared/services/appServices';
import type { Unsubscribe } from '../../shared/services/backend';
import type { HandheldServices } from '../../shared/services/handheldServices';
import { combineUnsubscribes } from '../monitorLifecycle';
import { startHandheldNotifier } from '../notifications/handheldNotifier';
import { startBackgroundMonitor } from './backgroundMonitor';
import { startDeviceCheckMonitor } from './deviceCheckMonitor';
import { startPushMonitor } from './pushMonitor';
import { startReminderMonitor } from './reminderMonitor';
import { startShiftEndNotifier } from './shiftEndNotifier';
import { startWatchdogMonitor } from './watchdogMonitor';
import { startWifiMonitor } from './wifiMonitor';

/** Starts everything that runs on a handheld for the length of a shift. */
export function startShiftMonitors(services: AppServices, handheld: HandheldServices): Unsubscribe {
  const { backend, deviceEvents } = services;
  const { notifications } = handheld;
  return combineUnsubscribes([
    startHandheldNotifier(services, handheld),
    startReminderMonitor(notifications),
    startWatchdogMonitor(notifications),
    startWifiMonitor(handheld),
    startPushMonitor(backend, handheld.pushChannel),
    startDeviceCheckMonitor(deviceEvents, handheld),
    startShiftEndNotifier(services, notifications),
    startBackgroundMonitor(deviceEvents, handheld.background),
  ]);
}
