import { QueryClientProvider } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashScreen, MissingConfigurationScreen } from './src/navigation/FailureScreens';
import { RootNavigator } from './src/navigation/RootNavigator';
import { Toast } from './src/shared/components/Toast';
import { useAppFonts } from './src/shared/hooks/useAppFonts';
import { ServicesContext } from './src/shared/hooks/useServices';
import { i18n } from './src/shared/i18n/i18n';
import type { AppServices } from './src/shared/services/appServices';
import { queryClient } from './src/shared/services/queryClient';

interface AppProps {
  /** Null when the build has no Firebase configuration. */
  services: AppServices | null;
}

export function App({ services }: AppProps): ReactNode {
  const areFontsSettled = useAppFonts();

  useEffect(() => {
    if (areFontsSettled) {
      SplashScreen.hide();
    }
  }, [areFontsSettled]);

  if (!areFontsSettled) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <QueryClientProvider client={queryClient}>
            <ServicesContext value={services}>
              {/* Every screen is dark behind the status bar, in every theme. */}
              <StatusBar style="light" />
              <ErrorBoundary FallbackComponent={CrashScreen}>
                {services ? <RootNavigator /> : <MissingConfigurationScreen />}
                <Toast />
              </ErrorBoundary>
            </ServicesContext>
          </QueryClientProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
