import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProvisioningScreen } from '../features/provisioning/ProvisioningScreen';
import { PinSignInScreen } from '../features/signIn/PinSignInScreen';
import { ZonePickerScreen } from '../features/zones/ZonePickerScreen';
import { LoadingView } from '../shared/components/LoadingView';
import { useIsOffline } from '../store/useConnectionStore';
import { useSessionStore } from '../store/useSessionStore';
import { BoardNavigator } from './BoardNavigator';
import { ShiftNavigator } from './ShiftNavigator';
import { Stack, StackContainer } from './StackContainer';

/** Selects the screens from the device and shift state. No screen navigates between these states. */
export function RootNavigator(): ReactNode {
  const { isRestored, device, shift } = useSessionStore();
  if (!isRestored) {
    return <RestoringScreen />;
  }
  if (!device) {
    return <ProvisioningScreen />;
  }
  const hasZones = device.zoneIds.length > 0;
  if (device.kind === 'display') {
    return <BoardNavigator hasZones={hasZones} />;
  }
  if (shift) {
    return <ShiftNavigator key={shift.id} shift={shift} />;
  }
  return (
    <StackContainer key={String(hasZones)}>
      {hasZones && <Stack.Screen name="PinSignIn" component={PinSignInScreen} />}
      <Stack.Screen name="ZonePicker" component={ZonePickerScreen} />
    </StackContainer>
  );
}

function RestoringScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <LoadingView isFullScreen label={useIsOffline() ? t('errors.serverUnreachable') : undefined} />
  );
}
