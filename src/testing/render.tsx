import { QueryClientProvider } from '@tanstack/react-query';
import {
  render,
  renderHook,
  type RenderHookResult,
  type RenderResult,
} from '@testing-library/react-native';
import { useEffect, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { OverlayProvider } from '@/components/overlay/OverlayProvider';
import { createQueryClient, subscribeToChanges } from '@/hooks/queryClient';
import { MailReactContext } from '@/hooks/useMailContext';
import { ServicesProvider } from '@/services/ServicesProvider';
import { ThemeProvider, type ThemePreference } from '@/theme';

import { createTestHarness, type TestHarness } from './harness';

interface RenderOptions {
  harness?: TestHarness;
  theme?: ThemePreference;
}

/** The app's providers without the scheduler, so that a test decides when to sync. */
function createWrapper(
  { context }: TestHarness,
  theme: ThemePreference = 'light',
): ComponentType<{ children: ReactNode }> {
  // An infinite gcTime starts no timer that would outlive the test.
  const queryClient = createQueryClient({ gcTime: Infinity });
  return function Providers({ children }) {
    useEffect(() => subscribeToChanges(queryClient, context), []);
    return (
      <GestureHandlerRootView>
        <ServicesProvider value={context.services}>
          <MailReactContext.Provider value={context}>
            <QueryClientProvider client={queryClient}>
              <ThemeProvider preference={theme}>
                <OverlayProvider>{children}</OverlayProvider>
              </ThemeProvider>
            </QueryClientProvider>
          </MailReactContext.Provider>
        </ServicesProvider>
      </GestureHandlerRootView>
    );
  };
}

export function renderWithProviders(
  element: ReactElement,
  { harness = createTestHarness(), theme }: RenderOptions = {},
): RenderResult & { harness: TestHarness } {
  return { ...render(element, { wrapper: createWrapper(harness, theme) }), harness };
}

export function renderHookWithProviders<Result, Props>(
  useHook: (props: Props) => Result,
  { harness = createTestHarness(), initialProps }: RenderOptions & { initialProps?: Props } = {},
): RenderHookResult<Result, Props> & { harness: TestHarness } {
  return { ...renderHook(useHook, { wrapper: createWrapper(harness), initialProps }), harness };
}
