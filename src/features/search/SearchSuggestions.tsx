import { History, Quote, Send, Type, UserRound, X } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { ScreenScrollView } from '@/components/Screen';
import { spacing, useTheme } from '@/theme';

import { FrequentSenders } from './FrequentSenders';
import { useFrequentSenders } from './useFrequentSenders';
import { useRecentSearchCommands, useRecentSearches } from './useRecentSearches';

interface SearchSuggestionsProps {
  /** Receives a complete query. */
  onSearch(input: string): void;
  /** Receives the start of a query, for the user to complete. */
  onPrefill(input: string): void;
}

const OPERATORS = [
  { title: 'Sender', input: 'from:', example: 'from:maya', icon: UserRound, hue: 'blue' },
  { title: 'Recipient', input: 'to:', example: 'to:jonas', icon: Send, hue: 'green' },
  { title: 'Subject', input: 'subject:', example: 'subject:trip', icon: Type, hue: 'purple' },
  { title: 'Exact phrase', input: '“', example: '“see you”', icon: Quote, hue: 'orange' },
] as const;

export function SearchSuggestions({
  onSearch,
  onPrefill,
}: SearchSuggestionsProps): ReactElement | null {
  const { colors } = useTheme();
  const senders = useFrequentSenders();
  const recentSearches = useRecentSearches();
  const recentCommands = useRecentSearchCommands();
  if (!senders || !recentSearches) return null;

  return (
    <ScreenScrollView keyboardDismissMode="on-drag">
      {senders.length > 0 && (
        <FrequentSenders senders={senders} onSelect={({ email }) => onSearch(`from:${email}`)} />
      )}
      {recentSearches.length > 0 && (
        <ListSection title="Recent">
          {recentSearches.map((input) => (
            <View key={input} style={styles.recentSearch}>
              <ListRow
                title={input}
                icon={History}
                onPress={() => onSearch(input)}
                style={styles.recentSearchRow}
              />
              <IconButton
                icon={X}
                label={`Remove ${input}`}
                variant="plain"
                iconColor={colors.textTertiary}
                onPress={() => recentCommands.remove(input)}
              />
            </View>
          ))}
          <ListRow title="Clear recent searches" tone="primary" onPress={recentCommands.clear} />
        </ListSection>
      )}
      <ListSection title="Search by">
        {OPERATORS.map(({ input, example, ...rowProps }) => (
          <ListRow
            key={input}
            {...rowProps}
            value={example}
            hasChevron={false}
            onPress={() => onPrefill(input)}
          />
        ))}
      </ListSection>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  recentSearch: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  recentSearchRow: { flex: 1, paddingRight: 0 },
});
