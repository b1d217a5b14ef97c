import type { ReactNode } from 'react';

import type { Shift } from '../../domain/schemas/shift';
import { AlertDetailScreen } from '../features/alerts/detail/AlertDetailScreen';
import { ShiftAnnouncer } from '../features/alerts/ShiftAnnouncer';
import { AssistanceFormScreen } from '../features/assistance/AssistanceFormScreen';
import { AssistanceStatusScreen } from '../features/assistance/AssistanceStatusScreen';
import { DndScreen } from '../features/dnd/DndScreen';
import { DeviceCheckScreen } from '../features/settings/DeviceCheckScreen';
import { ZonePickerScreen } from '../features/zones/ZonePickerScreen';
import { ShiftContext } from '../shared/hooks/useShift';
import { Stack, StackContainer } from './StackContainer';
import { TabNavigator } from './TabNavigator';

export function ShiftNavigator({ shift }: { shift: Shift }): ReactNode {
  return (
    <ShiftContext value={shift}>
      <ShiftAnnouncer />
      <StackContainer>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen
          name="AlertDetail"
          component={AlertDetailScreen}
          getId={({ params }) => params.alertId}
        />
        <Stack.Screen name="AssistanceForm" component={AssistanceFormScreen} />
        <Stack.Screen name="AssistanceStatus" component={AssistanceStatusScreen} />
        <Stack.Screen name="Dnd" component={DndScreen} />
        <Stack.Screen name="DeviceCheck" component={DeviceCheckScreen} />
        <Stack.Screen name="ZonePicker" component={ZonePickerScreen} />
      </StackContainer>
    </ShiftContext>
  );
}
