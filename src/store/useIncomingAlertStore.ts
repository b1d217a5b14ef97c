import { create } from 'zustand';

import type { Alert } from '../../domain/schemas/alert';

interface IncomingAlertState {
  /** The server time of the last notification, for each alert that still has one on this device. */
  notifiedAtByAlertId: Record<string, number>;
  /** The notified alerts that the user has not looked at. The in-app banner shows the first. */
  unseenAlertIds: string[];
  /** The alert whose notification or banner was tapped. The navigator opens it and clears this. */
  tappedAlertId: string | null;
}

export const useIncomingAlertStore = create<IncomingAlertState>(() => ({
  notifiedAtByAlertId: {},
  unseenAlertIds: [],
  tappedAlertId: null,
}));

export function recordIncomingAlerts(alerts: Alert[], notifiedAt: number): void {
  const alertIds = alerts.map((alert) => alert.id);
  useIncomingAlertStore.setState((state) => ({
    unseenAlertIds: [...new Set([...state.unseenAlertIds, ...alertIds])],
    notifiedAtByAlertId: {
      ...state.notifiedAtByAlertId,
      ...Object.fromEntries(alertIds.map((alertId) => [alertId, notifiedAt])),
    },
  }));
}

export function clearIncomingAlert(alertId: string): void {
  useIncomingAlertStore.setState((state) => ({
    unseenAlertIds: state.unseenAlertIds.filter((id) => id !== alertId),
    notifiedAtByAlertId: Object.fromEntries(
      Object.entries(state.notifiedAtByAlertId).filter(([id]) => id !== alertId),
    ),
  }));
}

export function markAlertsSeen(alertIds: string[]): void {
  useIncomingAlertStore.setState((state) => ({
    unseenAlertIds: state.unseenAlertIds.filter((id) => !alertIds.includes(id)),
  }));
}

export function hasNotification(alert: Alert): boolean {
  return alert.id in useIncomingAlertStore.getState().notifiedAtByAlertId;
}
