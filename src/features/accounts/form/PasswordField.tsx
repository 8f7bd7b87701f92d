import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ProviderInfo } from '@/api/providers';
import { SpringPressable } from '@/components/SpringPressable';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { useServices } from '@/services/ServicesProvider';
import { MIN_TOUCH_SIZE, spacing, useTheme } from '@/theme';

import type { AccountForm } from './useAccountForm';

interface PasswordFieldProps {
  form: AccountForm;
  provider: ProviderInfo | null;
  isRejected: boolean;
  placeholder?: string;
}

export function PasswordField({
  form,
  provider,
  isRejected,
  placeholder,
}: PasswordFieldProps): ReactElement {
  const { system } = useServices();
  const { colors } = useTheme();
  const isAppPassword = provider?.passwordKind === 'APP_PASSWORD';
  const helpUrl = provider?.appPasswordUrl;

  return (
    <View>
      <TextField
        ref={form.registerField('password')}
        placeholder={placeholder}
        label={isAppPassword ? 'App password' : 'Password'}
        value={form.values.password}
        error={form.errors.password}
        isInvalid={isRejected || form.errors.password !== undefined}
        hint={isAppPassword ? `${provider.name} gives each app its own password.` : undefined}
        isSecure
        autoComplete={isAppPassword ? 'off' : 'current-password'}
        returnKeyType="go"
        onChangeText={(password) => form.setValue('password', password)}
        onSubmitEditing={form.submit}
      />
      {helpUrl && (
        <SpringPressable
          role="link"
          pressedScale={0.98}
          style={styles.link}
          onPress={() =>
            system.openInBrowser(helpUrl, { toolbar: colors.background, controls: colors.primary })
          }
        >
          <Text variant="footnote" weight="heavy" color="primaryText">
            {isAppPassword ? 'How to get one' : 'Using two-step login? Get an app password'}
          </Text>
        </SpringPressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TOUCH_SIZE,
    alignSelf: 'flex-start',
    justifyContent: 'center',
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
    paddingHorizontal: spacing.xs,
  },
});
