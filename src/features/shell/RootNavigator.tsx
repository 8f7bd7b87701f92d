import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useAccounts } from '@/hooks/useAccounts';
import { useTheme } from '@/theme';

// The screen draws and animates a sheet of its own.
const SHEET_OPTIONS = {
  presentation: 'transparentModal',
  animation: 'none',
  contentStyle: { backgroundColor: 'transparent' },
} as const;

// From iOS 26 the back swipe starts anywhere, which competes with these screens' own swipes.
const EDGE_BACK_SWIPE_OPTIONS = { fullScreenGestureEnabled: false };

export function RootNavigator(): ReactElement {
  const { colors, scheme } = useTheme();
  const hasAccounts = Boolean(useAccounts().data?.length);
  const prefersReducedMotion = useReducedMotion();

  useEffect(() => SplashScreen.hide(), []);
  useEffect(() => void setBackgroundColorAsync(colors.background), [colors.background]);

  return (
    <>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <Stack
        screenOptions={{
          headerShown: false,
          animation: prefersReducedMotion ? 'fade' : 'default',
          contentStyle: { backgroundColor: colors.background },
        }}
      >
        <Stack.Protected guard={hasAccounts}>
          <Stack.Screen name="index" options={{ animation: 'fade' }} />
          <Stack.Screen name="thread/[threadId]" options={EDGE_BACK_SWIPE_OPTIONS} />
          <Stack.Screen
            name="attachment"
            options={{ presentation: 'fullScreenModal', animation: 'fade' }}
          />
          <Stack.Screen name="sender" options={SHEET_OPTIONS} />
          <Stack.Screen name="compose" options={{ presentation: 'fullScreenModal' }} />
          <Stack.Screen name="outbox" />
          <Stack.Screen name="search" options={EDGE_BACK_SWIPE_OPTIONS} />
          <Stack.Screen name="settings/index" />
          <Stack.Screen name="settings/aliases/[accountId]" />
          <Stack.Screen name="settings/account/[accountId]" />
          <Stack.Screen name="settings/sign-in/[accountId]" />
        </Stack.Protected>
        <Stack.Protected guard={!hasAccounts}>
          <Stack.Screen name="welcome" options={{ animation: 'fade' }} />
        </Stack.Protected>
      </Stack>
    </>
  );
}
