import { useEffect, type ReactNode } from 'react';

import { AlertBoardScreen } from '../features/board/AlertBoardScreen';
import { BoardSetupScreen } from '../features/board/BoardSetupScreen';
import { useServices } from '../shared/hooks/useServices';
import { usePreferenceStore } from '../store/usePreferenceStore';
import { Stack, StackContainer } from './StackContainer';

export function BoardNavigator({ hasZones }: { hasZones: boolean }): ReactNode {
  const { display } = useServices();
  const isConfigured = usePreferenceStore((state) => state.isBoardConfigured) || hasZones;

  useEffect(() => display.keepScreenAwake(), [display]);

  return (
    <StackContainer key={String(isConfigured)}>
      {isConfigured && <Stack.Screen name="AlertBoard" component={AlertBoardScreen} />}
      <Stack.Screen name="BoardSetup" component={BoardSetupScreen} />
    </StackContainer>
  );
}
