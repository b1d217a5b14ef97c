import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '../shared/theme/useTheme';
import type { StackRoutes } from './routes';

export const Stack = createNativeStackNavigator<StackRoutes>();

/** Owns its navigation state, so that no screen of one session stays open in the next. */
export function StackContainer({ children }: { children: ReactNode }): ReactNode {
  const { colors, isDark } = useTheme();
  const animation = useReducedMotion() ? 'none' : 'default';
  const theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        {children}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
