import { useRouter } from 'expo-router';
import { Plus, RefreshCw, Settings } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AccountAvatar } from '@/components/avatar/AccountAvatar';
import { ROW_AVATAR_SIZE } from '@/components/avatar/Avatar';
import { BraidMark } from '@/components/BraidMark';
import { IconButton } from '@/components/IconButton';
import { Screen, ScreenHeader, useBottomBarInset } from '@/components/Screen';
import type { Account } from '@/db/schema/accounts';
import { useListSelection } from '@/hooks/useListSelection';
import { useUnreadCounts } from '@/hooks/useMailboxes';
import { useMailContext } from '@/hooks/useMailContext';
import { useNow } from '@/hooks/useNow';
import { getAccountProblem } from '@/lib/accountProblems';
import { formatElapsedTime } from '@/lib/formatDate';
import { runInBackground } from '@/sync/context';
import { syncAllAccounts } from '@/sync/syncAccount';
import { spacing, useTheme } from '@/theme';

import { AccountCard } from './AccountCard';
import { PaneRow } from './PaneRow';

function describeLastSync(accounts: Account[], nowMs: number): string {
  if (accounts.some((account) => account.syncState === 'SYNCING')) return 'Checking for mail…';
  const lastSyncAt = Math.max(0, ...accounts.map((account) => account.lastSyncAt ?? 0));
  return lastSyncAt === 0 ? 'Not updated yet' : `Updated ${formatElapsedTime(lastSyncAt, nowMs)}`;
}

export function AccountsPane({ onShowList }: { onShowList(): void }): ReactElement {
  const router = useRouter();
  const context = useMailContext();
  const { colors } = useTheme();
  const bottomInset = useBottomBarInset();
  const nowMs = useNow('minute');
  const { accounts, account: selectedAccount, selectAccount, selectView } = useListSelection();
  const counts = useUnreadCounts().data;

  function openInbox(accountId: string | null): void {
    selectAccount(accountId);
    selectView('inbox');
    onShowList();
  }

  return (
    <Screen style={{ backgroundColor: colors.surface }}>
      <ScreenHeader
        title="Accounts"
        trailing={
          <IconButton
            icon={RefreshCw}
            label="Check for mail"
            onPress={() => runInBackground(syncAllAccounts(context))}
            style={{ backgroundColor: colors.surfaceRaised }}
          />
        }
      />
      <ScrollView scrollsToTop={false} contentContainerStyle={styles.cards}>
        {accounts.length > 1 && (
          <AccountCard
            picture={<BraidMark size={ROW_AVATAR_SIZE} shape="circle" />}
            title="All inboxes"
            subtitle={describeLastSync(accounts, nowMs)}
            unreadCount={counts?.unified.inbox ?? 0}
            isSelected={selectedAccount === undefined}
            onPress={() => openInbox(null)}
          />
        )}
        {accounts.map((account) => {
          const problem = getAccountProblem(account);
          return (
            <AccountCard
              key={account.id}
              picture={<AccountAvatar account={account} />}
              title={account.shortName}
              subtitle={problem?.status ?? account.email}
              isSubtitleAlert={problem !== null}
              unreadCount={counts?.byAccount[account.id]?.inbox ?? 0}
              isSelected={account.id === selectedAccount?.id}
              onPress={() => openInbox(account.id)}
            />
          );
        })}
      </ScrollView>
      <View style={[styles.footer, { paddingBottom: bottomInset }]}>
        <PaneRow title="Add account" icon={Plus} onPress={() => router.push('/add-account')} />
        <PaneRow title="Settings" icon={Settings} onPress={() => router.push('/settings')} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.sm, paddingVertical: spacing.sm, paddingHorizontal: spacing.md },
  footer: { paddingHorizontal: spacing.md },
});
