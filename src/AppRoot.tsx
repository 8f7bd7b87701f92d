import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorScreen } from '@/components/ErrorScreen';
import { AppProviders } from '@/features/shell/AppProviders';
import { ServicesProvider } from '@/services/ServicesProvider';
import type { Services } from '@/services/types';

const routes = require.context('../app', true, /\.tsx?$/);

void SplashScreen.preventAutoHideAsync();

interface AppRootProps {
  services: Services;
  /** Rendered above the screens, inside every provider. */
  children?: ReactNode;
}

/** The whole app. Each entry point renders it with its own `services`. */
export function AppRoot({ services, children }: AppRootProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ErrorBoundary
            onError={() => SplashScreen.hide()}
            fallbackRender={({ resetErrorBoundary }) => (
              <ErrorScreen onRetry={() => resetErrorBoundary()} />
            )}
          >
            <ServicesProvider value={services}>
              <AppProviders>
                <ExpoRoot context={routes} />
                {children}
              </AppProviders>
            </ServicesProvider>
          </ErrorBoundary>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
