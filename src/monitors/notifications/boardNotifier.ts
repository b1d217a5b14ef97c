import type { Alert } from '../../../domain/schemas/alert';
import type { AppServices } from '../../shared/services/appServices';
import type { Unsubscribe } from '../../shared/services/backend';
import { usePreferenceStore } from '../../store/usePreferenceStore';
import { combineUnsubscribes } from '../monitorLifecycle';
import { startAlertNotifier } from './alertNotifier';
import { playFirstAlertTone } from './playFirstAlertTone';
import { startToneRepeater } from './toneRepeater';

function isAudible(alert: Alert): boolean {
  return usePreferenceStore.getState().boardToneOn || alert.escalationLevel === 3;
}

export function startBoardNotifier({ backend, tonePlayer }: AppServices): Unsubscribe {
  function playTone(alerts: Alert[]): void {
    playFirstAlertTone(tonePlayer, alerts.filter(isAudible));
  }

  async function presentAlerts(alerts: Alert[]): Promise<Alert[]> {
    playTone(alerts);
    return alerts;
  }

  return combineUnsubscribes([
    startAlertNotifier(backend, { presentAlerts }),
    startToneRepeater(playTone),
  ]);
}
