import { Paperclip, type LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { AccountDot } from '@/components/AccountDot';
import { Chip } from '@/components/Chip';
import { useDialogs } from '@/components/overlay/DialogProvider';
import type { Account } from '@/db/schema/accounts';
import type { SearchFilters } from '@/lib/search/query';
import { useServices } from '@/services/ServicesProvider';
import { runInBackground } from '@/sync/context';
import { getAccountColor, spacing } from '@/theme';

interface FilterChipsProps {
  accounts: Account[];
  /** Null for all accounts. */
  accountId: string | null;
  filters: SearchFilters;
  onAccountChange(accountId: string | null): void;
  onFiltersChange(filters: SearchFilters): void;
}

const FILTER_CHIPS: { name: keyof SearchFilters; label: string; icon?: LucideIcon }[] = [
  { name: 'unread', label: 'Unread' },
  { name: 'flagged', label: 'Starred' },
  { name: 'hasAttachment', label: 'Files', icon: Paperclip },
];

const ALL_ACCOUNTS = { value: 'all', label: 'All accounts' };

export function FilterChips({
  accounts,
  accountId,
  filters,
  onAccountChange,
  onFiltersChange,
}: FilterChipsProps): ReactElement {
  const { system } = useServices();
  const dialogs = useDialogs();
  const account = accounts.find(({ id }) => id === accountId);
  const scopeLabel = account?.shortName ?? ALL_ACCOUNTS.label;

  async function chooseAccount(): Promise<void> {
    const value = await dialogs.choose({
      title: 'Search in',
      selectedValue: accountId ?? ALL_ACCOUNTS.value,
      choices: [
        ALL_ACCOUNTS,
        ...accounts.map((each) => ({
          value: each.id,
          label: each.shortName,
          detail: each.email,
          leading: <AccountDot color={getAccountColor(each)} />,
        })),
      ],
    });
    if (value !== null) onAccountChange(value === ALL_ACCOUNTS.value ? null : value);
  }

  function toggleFilter(name: keyof SearchFilters): void {
    system.playHaptic('selection');
    onFiltersChange({ ...filters, [name]: !filters[name] });
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      scrollsToTop={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {accounts.length > 1 && (
        <Chip
          label={scopeLabel}
          aria-label={`Search in ${scopeLabel}`}
          dotColor={account && getAccountColor(account)}
          isSelected
          onPress={() => runInBackground(chooseAccount())}
        />
      )}
      {FILTER_CHIPS.map(({ name, label, icon }) => (
        <Chip
          key={name}
          label={label}
          icon={icon}
          isSelected={filters[name]}
          onPress={() => toggleFilter(name)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 6, paddingHorizontal: spacing.lg },
});
