import { useRouter } from 'expo-router';
import { TriangleAlert } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Banner, type LabeledAction } from '@/components/Banner';
import { spacing } from '@/theme';

import type { SearchFailure } from './serverStatus';

interface FailureBannersProps {
  failures: SearchFailure[];
  onRetry(accountId: string): void;
}

export function FailureBanners({ failures, onRetry }: FailureBannersProps): ReactElement[] {
  const router = useRouter();

  function getAction({ accountId, remedy }: SearchFailure): LabeledAction | undefined {
    if (remedy === null) return undefined;
    if (remedy === 'retry') return { label: 'Retry', onPress: () => onRetry(accountId) };
    return {
      label: 'Sign in',
      onPress: () =>
        router.navigate({ pathname: '/settings/sign-in/[accountId]', params: { accountId } }),
    };
  }

  return failures.map((failure) => (
    <Banner
      key={failure.accountId}
      tone="warning"
      icon={TriangleAlert}
      message={failure.message}
      action={getAction(failure)}
      style={styles.banner}
    />
  ));
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginTop: spacing.xs, marginBottom: spacing.xs },
});
