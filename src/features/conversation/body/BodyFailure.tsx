import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useIsOnline } from '@/hooks/useSyncStatus';
import { radius, spacing, useTheme } from '@/theme';

import { PAGE_MARGIN } from '../layout';
import { describeLoadFailure } from '../loadFailure';

interface BodyFailureProps {
  error: unknown;
  accountId: string;
  onRetry(): void;
}

export function BodyFailure({ error, accountId, onRetry }: BodyFailureProps): ReactElement {
  const { colors } = useTheme();
  const router = useRouter();
  const {
    icon: Icon,
    title,
    message,
    recovery,
  } = describeLoadFailure(error, useIsOnline(), 'message');

  function openAccount(): void {
    router.push({ pathname: '/settings/account/[accountId]', params: { accountId } });
  }

  return (
    <View role="alert" style={[styles.card, { backgroundColor: colors.surface }]}>
      <View style={[styles.tile, { backgroundColor: colors.warningTint }]}>
        <Icon size={26} color={colors.warningText} />
      </View>
      <Text variant="body" weight="heavy" align="center">
        {title}
      </Text>
      <Text variant="subhead" color="textSecondary" align="center">
        {message}
      </Text>
      {recovery !== null && (
        <View style={styles.buttons}>
          {recovery === 'signIn' && <Button label="Sign in" size="small" onPress={openAccount} />}
          <Button label="Retry" variant="tinted" size="small" onPress={onRetry} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: spacing.xs,
    marginHorizontal: PAGE_MARGIN,
    padding: spacing.xl,
    borderRadius: radius.card,
    borderCurve: 'continuous',
  },
  tile: { marginBottom: spacing.sm, padding: 14, borderRadius: 18, borderCurve: 'continuous' },
  buttons: { flexDirection: 'row', gap: spacing.sm, marginTop: spacing.md },
});
