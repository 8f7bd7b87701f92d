import { useRef, type ComponentRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { Button } from '@/components/Button';
import { Screen, ScreenHeader, ScreenScrollView, useBottomBarInset } from '@/components/Screen';
import { useGoBack } from '@/hooks/useGoBack';
import { spacing } from '@/theme';

import { LoginSteps } from './LoginSteps';
import type { LoginTestState } from './useLoginTest';

interface AccountFormLayoutProps {
  title: string;
  loginState: LoginTestState | null;
  /** Null when nothing can be submitted. */
  submitLabel: string | null;
  isBusy: boolean;
  onSubmit(): void;
  /** Rendered above the login steps. */
  children: ReactNode;
  /** Rendered below the login steps. */
  serverSettings: ReactNode;
}

export function AccountFormLayout({
  title,
  loginState,
  submitLabel,
  isBusy,
  onSubmit,
  children,
  serverSettings,
}: AccountFormLayoutProps): ReactElement {
  const scrollRef = useRef<ComponentRef<typeof ScreenScrollView>>(null);
  const viewportHeight = useRef(0);
  const scrolledLoginState = useRef<LoginTestState | null>(null);
  const paddingBottom = useBottomBarInset();
  const goBack = useGoBack();

  /** Scrolls once per `loginState`, so that a later layout change does not interrupt typing. */
  function scrollToLoginSteps({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (scrolledLoginState.current === loginState) return;
    scrolledLoginState.current = loginState;
    const bottomAlignedOffset = layout.y + layout.height + spacing.md - viewportHeight.current;
    scrollRef.current?.scrollTo({ y: Math.max(0, Math.min(layout.y, bottomAlignedOffset)) });
  }

  return (
    <Screen>
      <ScreenHeader title={title} onBack={goBack} />
      <ScreenScrollView
        ref={scrollRef}
        onLayout={(event) => (viewportHeight.current = event.nativeEvent.layout.height)}
      >
        {children}
        {loginState && (
          <View onLayout={scrollToLoginSteps}>
            <LoginSteps state={loginState} />
          </View>
        )}
        {serverSettings}
      </ScreenScrollView>
      {submitLabel !== null && (
        <View style={[styles.footer, { paddingBottom }]}>
          <Button
            label={loginState?.failure && !isBusy ? 'Try again' : submitLabel}
            isLoading={isBusy}
            onPress={onSubmit}
          />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
