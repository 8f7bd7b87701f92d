import { Plus, Search, type LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { foldText } from '@/lib/textMatches';
import { spacing } from '@/theme';

import { ListRow } from '../ListRow';
import { ListSection } from '../ListSection';
import { Text } from '../Text';
import { TextField } from '../TextField';
import { MailboxNameForm } from './MailboxNameForm';

export interface MailboxOption {
  name: string;
  /** Where a nested mailbox is, such as "Projects / 2026". */
  location?: string;
  /** Absent if the option stands for a name that each account resolves by itself. */
  mailboxId?: string;
  isChecked?: boolean;
}

interface MailboxPickerProps {
  noun: 'label' | 'folder';
  icon: LucideIcon;
  options: MailboxOption[];
  /** Receives one of `options`, or an option with only the name of a mailbox to create. */
  onPick(option: MailboxOption): void;
}

/** A filterable list of labels or folders, with a row that creates one. */
export function MailboxPicker({ noun, icon, options, onPick }: MailboxPickerProps): ReactElement {
  const [filter, setFilter] = useState('');
  const [isCreating, setIsCreating] = useState(options.length === 0);
  // A sheet that shrank with each typed letter would move the field away from the user.
  const [minHeight, setMinHeight] = useState(0);
  const foldedFilter = foldText(filter.trim());
  const matches = options.filter((option) =>
    foldText(`${option.location ?? ''} ${option.name}`).includes(foldedFilter),
  );

  if (isCreating) {
    return (
      <MailboxNameForm
        noun={noun}
        initialName={filter.trim()}
        onSubmit={(name) => onPick({ name })}
      />
    );
  }
  return (
    <View
      onLayout={(event) => setMinHeight(event.nativeEvent.layout.height)}
      style={[styles.container, filter !== '' && { minHeight }]}
    >
      <TextField
        label={`Filter ${noun}s`}
        isLabelHidden
        placeholder={`Filter ${noun}s`}
        icon={Search}
        value={filter}
        onChangeText={setFilter}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
      {matches.length === 0 && (
        <Text variant="footnote" color="textTertiary" align="center">
          No {noun} matches “{filter.trim()}”
        </Text>
      )}
      <ListSection>
        <ListRow
          title={`New ${noun}`}
          icon={Plus}
          tone="primary"
          onPress={() => setIsCreating(true)}
        />
        {matches.map((option) => (
          <ListRow
            key={option.mailboxId ?? option.name}
            title={option.name}
            subtitle={option.location}
            icon={icon}
            isChecked={option.isChecked}
            role={option.isChecked === undefined ? 'button' : 'checkbox'}
            onPress={() => onPick(option)}
          />
        ))}
      </ListSection>
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.md } });
