import { useIsFocused } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ContactPhotosCard } from '@/components/avatar/ContactPhotosCard';
import { DraftList } from '@/components/DraftList';
import { OutboxBanner } from '@/components/OutboxBanner';
import { Screen } from '@/components/Screen';
import { ThreadListProvider } from '@/components/thread/ThreadListProvider';
import { useAndroidBack } from '@/components/useAndroidBack';
import { useLocalDrafts } from '@/hooks/useDrafts';
import { isTopBarView, useListSelection } from '@/hooks/useListSelection';
import { runInBackground } from '@/sync/context';
import { spacing } from '@/theme';

import { AccountChips } from './AccountChips';
import { ListPlaceholder } from './ListPlaceholder';
import { ListToolbar } from './ListToolbar';
import { SelectionHeader } from './SelectionHeader';
import { SelectionToolbar } from './SelectionToolbar';
import { SyncBanners } from './SyncBanners';
import { SyncProgressBar } from './SyncProgressBar';
import { ThreadListView } from './ThreadListView';
import { TopBar } from './TopBar';
import { useListHeading } from './useListHeading';
import { useMailList } from './useMailList';
import { useMultiSelect } from './useMultiSelect';
import { useRevertToasts } from './useRevertToasts';

export function MailListScreen({ onShowFolders }: { onShowFolders(): void }): ReactElement {
  const selection = useListSelection();
  const { selector, accounts, scopeAccounts, account, selectAccount, selectView } = selection;
  const heading = useListHeading(selection);
  const { title, scopeName, isMailboxMissing } = heading;
  const mailList = useMailList(selector, `${title} (${scopeName})`);
  const { list, visibleRows, openThread, refresh, markAllRead } = mailList;
  const multiSelect = useMultiSelect(selector, visibleRows);
  const isSelecting = multiSelect.selectedIds !== null;
  const isDrafts = selector.view === 'drafts';
  const hasLocalDrafts = useLocalDrafts(account?.id ?? null).length > 0;
  const isFocused = useIsFocused();

  useRevertToasts(accounts);
  useAndroidBack(isFocused && isSelecting, multiSelect.exit);
  useAndroidBack(isFocused && !isSelecting && !isTopBarView(selector.view), () =>
    selectView('inbox'),
  );
  useEffect(() => {
    if (isMailboxMissing) selectView('inbox');
  }, [isMailboxMissing, selectView]);

  function renderListHeader(): ReactElement | null {
    if (isDrafts) return <DraftList accountId={account?.id ?? null} />;
    return selector.view === 'inbox' && list.rows.length > 0 ? <ContactPhotosCard /> : null;
  }

  return (
    <Screen>
      <ThreadListProvider
        source={selector}
        onOpen={openThread}
        onToggleSelection={multiSelect.toggle}
      >
        {isSelecting ? (
          <SelectionHeader multiSelect={multiSelect} rows={visibleRows} />
        ) : (
          <TopBar
            view={selector.view}
            heading={heading}
            onSelectView={selectView}
            onShowFolders={onShowFolders}
            onRefresh={() => runInBackground(refresh())}
          />
        )}
        {accounts.length > 1 && (
          <AccountChips
            accounts={accounts}
            selectedAccountId={account?.id}
            isDisabled={isSelecting}
            onSelect={selectAccount}
          />
        )}
        <SyncBanners accounts={scopeAccounts} onRetry={() => runInBackground(refresh())} />
        <OutboxBanner style={styles.banner} />
        <SyncProgressBar accounts={scopeAccounts} />
        <View style={styles.list}>
          <ThreadListView
            key={JSON.stringify(selector)}
            mailList={mailList}
            selectedIds={multiSelect.selectedIds}
            header={renderListHeader()}
            placeholder={
              isDrafts && hasLocalDrafts ? null : (
                <ListPlaceholder selector={selector} accounts={scopeAccounts} list={list} />
              )
            }
          />
        </View>
        {isSelecting ? (
          <SelectionToolbar items={multiSelect.selectedItems} onApplied={multiSelect.exit} />
        ) : (
          <ListToolbar
            accountId={account?.id}
            onMarkAllRead={markAllRead}
            onStartSelection={() => multiSelect.select([])}
          />
        )}
      </ThreadListProvider>
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
  list: { flex: 1 },
});
