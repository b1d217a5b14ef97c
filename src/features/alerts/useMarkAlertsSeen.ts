import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { markAlertsSeen, useIncomingAlertStore } from '../../store/useIncomingAlertStore';

/** Takes one alert, or `all`, off the incoming-alert banner while the calling screen shows it. */
export function useMarkAlertsSeen(alertId: string | 'all'): void {
  const isFocused = useIsFocused();
  const unseenAlertIds = useIncomingAlertStore((state) => state.unseenAlertIds);

  useEffect(() => {
    const shownAlertIds = unseenAlertIds.filter((id) => alertId === 'all' || id === alertId);
    if (isFocused && shownAlertIds.length > 0) {
      markAlertsSeen(shownAlertIds);
    }
  }, [alertId, isFocused, unseenAlertIds]);
}
