import { useRouter } from 'expo-router';
import { ChevronLeft, CloudUpload } from 'lucide-react-native';
import { Fragment, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AccountDot } from '@/components/AccountDot';
import { IconButton } from '@/components/IconButton';
import { VIEW_APPEARANCE } from '@/components/mailViews';
import { Screen, ScreenHeader, useBottomBarInset } from '@/components/Screen';
import { Text } from '@/components/Text';
import { isPriorityShown } from '@/db/listSources';
import { useListSelection } from '@/hooks/useListSelection';
import { useUnreadCounts } from '@/hooks/useMailboxes';
import { useOutboxSummary } from '@/hooks/useOutbox';
import { formatQuantity } from '@/lib/formatQuantity';
import { MAIL_VIEWS } from '@/lib/mailTypes';
import { getAccountColor, maxFontScale, spacing, useTheme } from '@/theme';

import { AccountFolders } from './AccountFolders';
import { PaneRow } from './PaneRow';
import { useDraftCount } from './useDraftCount';

interface FoldersPaneProps {
  onShowAccounts(): void;
  onShowList(): void;
}

export function FoldersPane({ onShowAccounts, onShowList }: FoldersPaneProps): ReactElement {
  const router = useRouter();
  const { colors } = useTheme();
  const bottomInset = useBottomBarInset();
  const selection = useListSelection();
  const { selector, account, scopeAccounts, selectView, selectMailbox } = selection;
  const allCounts = useUnreadCounts().data;
  const counts = account ? allCounts?.byAccount[account.id] : allCounts?.unified;
  const draftCount = useDraftCount(selection);
  const outbox = useOutboxSummary();
  const views = MAIL_VIEWS.filter(
    (view) => view !== 'priority' || scopeAccounts.some(isPriorityShown),
  );

  return (
    <Screen style={{ backgroundColor: colors.surface }}>
      <ScreenHeader>
        <View style={styles.header}>
          <IconButton
            icon={ChevronLeft}
            label="Accounts"
            onPress={onShowAccounts}
            style={{ backgroundColor: colors.surfaceRaised }}
          />
          <View style={styles.titles}>
            <Text variant="title" role="heading" numberOfLines={1}>
              {account?.shortName ?? 'All inboxes'}
            </Text>
            <View style={styles.subtitle}>
              {scopeAccounts.map((each) => (
                <AccountDot key={each.id} color={getAccountColor(each)} />
              ))}
              <Text
                variant="caption"
                color="textTertiary"
                numberOfLines={1}
                maxFontSizeMultiplier={maxFontScale.control}
                style={styles.subtitleText}
              >
                {account?.email ?? formatQuantity(scopeAccounts.length, 'account')}
              </Text>
            </View>
          </View>
        </View>
      </ScreenHeader>
      <ScrollView
        scrollsToTop={false}
        contentContainerStyle={[styles.rows, { paddingBottom: bottomInset }]}
      >
        {views.map((view) => (
          <Fragment key={view}>
            {view === 'sent' && outbox.count > 0 && (
              <PaneRow
                title="Outbox"
                icon={CloudUpload}
                count={outbox.count}
                countNoun="unsent"
                isAlert={outbox.failedCount > 0}
                onPress={() => router.push('/outbox')}
              />
            )}
            <PaneRow
              {...VIEW_APPEARANCE[view]}
              count={view === 'drafts' ? draftCount : counts?.[view]}
              countNoun={view === 'drafts' ? 'saved' : 'unread'}
              isSelected={selector.view === view}
              onPress={() => {
                selectView(view);
                onShowList();
              }}
            />
          </Fragment>
        ))}
        {account && (
          <AccountFolders
            account={account}
            selectedMailboxId={selector.view === 'mailbox' ? selector.mailboxId : undefined}
            onSelect={(mailbox) => {
              selectMailbox(mailbox);
              onShowList();
            }}
          />
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  subtitle: { flexDirection: 'row', alignItems: 'center', gap: 3, marginTop: -2 },
  subtitleText: { flexShrink: 1, marginLeft: 3 },
  rows: { paddingTop: spacing.sm, paddingHorizontal: spacing.md },
});
