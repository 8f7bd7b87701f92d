import { useEffect, useRef, type ComponentRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Screen, ScreenHeader, ScreenScrollView, useBottomBarInset } from '@/components/Screen';
import { spacing } from '@/theme';

import type { AccountForm } from './useAccountForm';
import type { LoginTestState } from './useLoginTest';

interface AccountFormLayoutProps {
  title: string;
  form: AccountForm;
  loginState: LoginTestState | null;
  /** Null when nothing can be submitted. */
  submitLabel: string | null;
  onBack(): void;
  children: ReactNode;
}

export function AccountFormLayout({
  title,
  form,
  loginState,
  submitLabel,
  onBack,
  children,
}: AccountFormLayoutProps): ReactElement {
  const scrollRef = useRef<ComponentRef<typeof ScreenScrollView>>(null);
  const paddingBottom = useBottomBarInset();

  // The login steps are near the top, above the server fields.
  useEffect(() => {
    if (loginState) scrollRef.current?.scrollTo({ y: 0 });
  }, [loginState]);

  return (
    <Screen>
      <ScreenHeader title={title} onBack={onBack} />
      <ScreenScrollView ref={scrollRef}>{children}</ScreenScrollView>
      {submitLabel !== null && (
        <View style={[styles.footer, { paddingBottom }]}>
          <Button
            label={loginState?.failure ? 'Try again' : submitLabel}
            isLoading={form.isSubmitting}
            onPress={form.submit}
          />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
