import { i18n } from '../../shared/i18n/i18n';
import type { Unsubscribe } from '../../shared/services/backend';
import type { HandheldServices, WifiState } from '../../shared/services/handheldServices';
import { logFailure } from '../../shared/utils/logFailure';
import { useDeviceCheckStore } from '../../store/useDeviceCheckStore';
import { usePreferenceStore } from '../../store/usePreferenceStore';
import { getSiteSettings, useSiteStore } from '../../store/useSiteStore';
import { runMonitorPerKey } from '../monitorLifecycle';

const NOTIFICATION_ID = 'wifi-warning';
const POLL_INTERVAL_MS = 2_000;
const WARNING_DELAY_MS = 30_000;

function isWarningEnabled(): boolean {
  return (
    getSiteSettings(useSiteStore.getState()).wifiWarningAllowed &&
    usePreferenceStore.getState().wifiWarning &&
    useDeviceCheckStore.getState().permissions?.wifi === 'granted'
  );
}

function classifyNetwork(wifiState: WifiState): 'onSite' | 'offSite' | 'unknown' {
  if (!wifiState.isOnWifi) {
    return 'offSite';
  }
  if (wifiState.ssid === null) {
    return 'unknown';
  }
  const { wifiSsids } = getSiteSettings(useSiteStore.getState());
  return wifiSsids.includes(wifiState.ssid) ? 'onSite' : 'offSite';
}

function pollNetwork({ notifications, wifi }: HandheldServices): Unsubscribe {
  // Counted in polls, because the device clock can jump.
  let offSiteDurationMs = 0;
  let isWarningShown = false;
  let isStopped = false;

  async function endAbsence(): Promise<void> {
    offSiteDurationMs = 0;
    if (isWarningShown) {
      isWarningShown = false;
      await notifications.removeNotification(NOTIFICATION_ID);
    }
  }

  async function continueAbsence(): Promise<void> {
    offSiteDurationMs += POLL_INTERVAL_MS;
    if (!isWarningShown && offSiteDurationMs > WARNING_DELAY_MS) {
      isWarningShown = true;
      await notifications.showNotification({
        id: NOTIFICATION_ID,
        channel: 'warning',
        title: i18n.t('settings.wifiWarning'),
        body: i18n.t('notifications.wifiWarning'),
      });
    }
  }

  async function checkNetwork(): Promise<void> {
    const network = classifyNetwork(await wifi.getWifiState());
    if (isStopped || network === 'unknown') {
      return;
    }
    await (network === 'onSite' ? endAbsence() : continueAbsence());
  }

  const timer = setInterval(() => logFailure('checkNetwork', checkNetwork()), POLL_INTERVAL_MS);
  return () => {
    isStopped = true;
    clearInterval(timer);
    logFailure('endAbsence', endAbsence());
  };
}

/** Warns once for each absence from the site's networks. */
export function startWifiMonitor(handheld: HandheldServices): Unsubscribe {
  // A warning from before a restart would otherwise never be removed.
  logFailure('removeNotification', handheld.notifications.removeNotification(NOTIFICATION_ID));
  return runMonitorPerKey(
    [useDeviceCheckStore, usePreferenceStore, useSiteStore],
    () => (isWarningEnabled() ? 'enabled' : null),
    () => pollNetwork(handheld),
  );
}
