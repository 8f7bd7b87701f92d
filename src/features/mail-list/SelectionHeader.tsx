import { X } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { ScreenHeader } from '@/components/Screen';
import { Text } from '@/components/Text';
import type { ThreadListItem } from '@/lib/mailTypes';
import { spacing } from '@/theme';

import type { MultiSelect } from './useMultiSelect';

interface SelectionHeaderProps {
  multiSelect: MultiSelect;
  rows: ThreadListItem[];
}

export function SelectionHeader({ multiSelect, rows }: SelectionHeaderProps): ReactElement {
  const selectedCount = multiSelect.selectedItems.length;
  const isAllSelected = selectedCount > 0 && selectedCount === rows.length;

  return (
    <ScreenHeader
      trailing={
        <Button
          label={isAllSelected ? 'Select none' : 'Select all'}
          variant="tinted"
          size="small"
          onPress={() => multiSelect.select(isAllSelected ? [] : rows)}
        />
      }
    >
      <View style={styles.content}>
        <IconButton icon={X} label="Cancel selection" onPress={multiSelect.exit} />
        <Text
          variant="heading"
          role="heading"
          aria-live="polite"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.title}
        >
          {selectedCount} selected
        </Text>
      </View>
    </ScreenHeader>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
