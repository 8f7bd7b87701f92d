import { memo, useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { Chip } from '@/components/Chip';
import type { Account } from '@/db/schema/accounts';
import { useUnreadCounts } from '@/hooks/useMailboxes';
import { useServices } from '@/services/ServicesProvider';
import { getAccountColor, spacing } from '@/theme';

interface AccountChipsProps {
  accounts: Account[];
  /** Undefined in All inboxes. */
  selectedAccountId: string | undefined;
  isDisabled: boolean;
  onSelect(accountId: string | null): void;
}

/** Memoized, because the screen renders for each page that a scroll loads. */
export const AccountChips = memo(function AccountChips({
  accounts,
  selectedAccountId,
  isDisabled,
  onSelect,
}: AccountChipsProps): ReactElement {
  const { system } = useServices();
  const counts = useUnreadCounts().data;

  const { width } = useWindowDimensions();
  const scrollViewRef = useRef<ScrollView>(null);
  const chipCenters = useRef(new Map<string | undefined, number>());

  // An account that is chosen in the Accounts pane may have its chip off screen.
  useEffect(() => {
    const center = chipCenters.current.get(selectedAccountId) ?? 0;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, center - width / 2) });
  }, [selectedAccountId, width]);

  function selectAccount(accountId: string | null): void {
    system.playHaptic('selection');
    onSelect(accountId);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      testID="account-chips"
      showsHorizontalScrollIndicator={false}
      // iOS scrolls to the top on a status bar tap only if one scroll view asks for it.
      scrollsToTop={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      <Chip
        label="All"
        aria-label="All accounts"
        isSelected={selectedAccountId === undefined}
        disabled={isDisabled}
        onPress={() => selectAccount(null)}
      />
      {accounts.map((account) => {
        const count = counts?.byAccount[account.id]?.inbox ?? 0;
        const isSelected = account.id === selectedAccountId;
        return (
          <Chip
            key={account.id}
            label={account.shortName}
            aria-label={`${account.shortName}, ${count} unread`}
            dotColor={getAccountColor(account)}
            count={count}
            isSelected={isSelected}
            disabled={isDisabled}
            onLayout={({ nativeEvent: { layout } }) =>
              chipCenters.current.set(account.id, layout.x + layout.width / 2)
            }
            onPress={() => selectAccount(isSelected ? null : account.id)}
          />
        );
      })}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 6, paddingHorizontal: spacing.lg },
});
