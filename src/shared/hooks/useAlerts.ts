import { useShallow } from 'zustand/shallow';

import { isAssignedTo } from '../../../domain/alerts/state';
import { isAlertVisible } from '../../../domain/recipients';
import type { Alert } from '../../../domain/schemas/alert';
import type { AlertEvent } from '../../../domain/schemas/alertEvent';
import type { AssistanceRequest } from '../../../domain/schemas/assistanceRequest';
import { useAlertStore } from '../../store/useAlertStore';
import { getViewer, useSessionStore } from '../../store/useSessionStore';
import { useServices } from './useServices';
import { useShift } from './useShift';
import { useSubscription } from './useSubscription';

/** Returns the open alerts that this device shows, sorted by priority, then age. */
export function useVisibleAlerts(): Alert[] {
  const viewer = useSessionStore(useShallow(getViewer));
  return useAlertStore(
    useShallow((state) => state.alerts.filter((alert) => viewer && isAlertVisible(alert, viewer))),
  );
}

export function useAssignedAlerts(): Alert[] {
  const shift = useShift();
  return useVisibleAlerts().filter((alert) => isAssignedTo(alert, shift.id));
}

/** An open alert comes from the store at once, also offline. A resolved one has to load. */
export function useAlert(alertId: string | null): Alert | undefined {
  const openAlert = useAlertStore((state) => state.alerts.find((alert) => alert.id === alertId));
  const watchedAlert = useSubscription(useServices().backend.database.watchAlert, alertId);
  return openAlert ?? watchedAlert;
}

export function useAlertEvents(alertId: string): AlertEvent[] | undefined {
  return useSubscription(useServices().backend.database.watchAlertEvents, alertId);
}

export function useAssistanceRequest(requestId: string | null): AssistanceRequest | undefined {
  return useSubscription(useServices().backend.database.watchAssistanceRequest, requestId);
}
