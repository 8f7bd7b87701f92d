import { useRouter } from 'expo-router';
import { CloudOff, KeyRound, ShieldAlert, WifiOff, type LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/Banner';
import type { Account } from '@/db/schema/accounts';
import { useNow } from '@/hooks/useNow';
import { useIsOnline } from '@/hooks/useSyncStatus';
import { getAccountProblem, type AccountProblemKind } from '@/lib/accountProblems';
import { formatSyncTime } from '@/lib/formatDate';
import { spacing } from '@/theme';

interface SyncBannersProps {
  accounts: Account[];
  onRetry(): void;
}

/** With more failing accounts than this, one banner stands for all of them. */
const MAX_BANNER_COUNT = 2;

const PROBLEM_ICONS: Record<AccountProblemKind, LucideIcon> = {
  signIn: KeyRound,
  security: ShieldAlert,
  connection: CloudOff,
  server: CloudOff,
};

function isUnanswered({ lastError }: Account): boolean {
  return lastError?.code === 'gateway_unreachable' || lastError?.code === 'timeout';
}

function describeLastSync(accounts: Account[], nowMs: number): string {
  const lastSyncAt = Math.max(0, ...accounts.map((account) => account.lastSyncAt ?? 0));
  return lastSyncAt === 0 ? 'Not synced yet' : `Last synced ${formatSyncTime(lastSyncAt, nowMs)}`;
}

export function SyncBanners({ accounts, onRetry }: SyncBannersProps): ReactElement {
  const router = useRouter();
  const isOnline = useIsOnline();
  const nowMs = useNow('day');
  const retryAction = { label: 'Retry', onPress: onRetry };

  if (!isOnline || (accounts.length > 0 && accounts.every(isUnanswered))) {
    return (
      <Banner
        tone="warning"
        icon={WifiOff}
        message={`${isOnline ? 'Can’t connect' : 'You’re offline'} · ${describeLastSync(accounts, nowMs)}`}
        action={isOnline ? retryAction : undefined}
        style={styles.banner}
      />
    );
  }

  const problems = accounts.flatMap((account) => {
    const problem = getAccountProblem(account);
    return problem ? [{ ...problem, accountId: account.id }] : [];
  });
  if (problems.length > MAX_BANNER_COUNT) {
    return (
      <Banner
        tone="danger"
        icon={CloudOff}
        message={`${problems.length} accounts can’t sync`}
        action={{ label: 'Review', onPress: () => router.push('/settings') }}
        style={styles.banner}
      />
    );
  }

  return (
    <>
      {problems.map(({ accountId, kind, message }) => {
        const needsUser = kind === 'signIn' || kind === 'security';
        const fixAction = {
          label: 'Fix',
          onPress: () =>
            router.push({ pathname: '/settings/account/[accountId]', params: { accountId } }),
        };
        return (
          <Banner
            key={accountId}
            tone={needsUser ? 'danger' : 'warning'}
            icon={PROBLEM_ICONS[kind]}
            message={message}
            action={needsUser ? fixAction : retryAction}
            style={styles.banner}
          />
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
});
