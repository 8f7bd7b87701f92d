import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/avatar/Avatar';
import { ListRow } from '@/components/ListRow';
import type { Address } from '@/lib/mailTypes';
import { spacing, useTheme } from '@/theme';

export const SUGGESTION_HEIGHT = 54;

interface SuggestionListProps {
  suggestions: Address[];
  onSelect(recipient: Address): void;
}

export function SuggestionList({
  suggestions,
  onSelect,
}: SuggestionListProps): ReactElement | null {
  const { colors } = useTheme();
  if (suggestions.length === 0) return null;

  return (
    <View
      role="group"
      aria-label="Suggestions"
      style={[styles.list, { borderColor: colors.separator }]}
    >
      {suggestions.map((suggestion) => (
        <ListRow
          key={suggestion.email}
          testID="contact-suggestion"
          title={suggestion.name ?? suggestion.email}
          subtitle={suggestion.name ? suggestion.email : undefined}
          leading={<Avatar address={suggestion} size={38} />}
          onPress={() => onSelect(suggestion)}
          style={styles.row}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingVertical: spacing.xs, borderBottomWidth: 1 },
  row: { minHeight: SUGGESTION_HEIGHT, paddingHorizontal: 0, paddingVertical: spacing.sm },
});
