import { create } from 'zustand';

interface IncomingAlertState {
  /** The most recently notified alert, which the in-app banner shows. */
  bannerAlertId: string | null;
  /** The alert whose notification was tapped. The navigator opens it and clears this field. */
  tappedAlertId: string | null;
  /** The server time of this device's last notification for each alert. It starts the flash. */
  notifiedAtByAlertId: Record<string, number>;
}

export const useIncomingAlertStore = create<IncomingAlertState>(() => ({
  bannerAlertId: null,
  tappedAlertId: null,
  notifiedAtByAlertId: {},
}));
