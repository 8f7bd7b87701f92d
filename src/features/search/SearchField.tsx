import { CircleX, Search } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Input, type InputProps } from '@/components/TextField';
import { fontFamilies, maxFontScale, MIN_TOUCH_SIZE, radius, spacing, useTheme } from '@/theme';

export const MAX_INPUT_LENGTH = 300;

interface SearchFieldProps extends InputProps {
  value: string;
  onClear(): void;
}

export function SearchField({ onClear, ...props }: SearchFieldProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.field, { backgroundColor: colors.surface }]}>
      <Search size={18} color={colors.textTertiary} />
      <Input
        role="searchbox"
        aria-label="Search mail"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        enterKeyHint="search"
        enablesReturnKeyAutomatically
        maxLength={MAX_INPUT_LENGTH}
        maxFontSizeMultiplier={maxFontScale.control}
        {...props}
        style={styles.input}
      />
      {props.value !== '' && (
        <IconButton
          icon={CircleX}
          label="Clear search"
          variant="plain"
          iconColor={colors.textTertiary}
          onPress={() => onClear()}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    borderRadius: radius.full,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.sm,
    fontFamily: fontFamilies.bold,
  },
});
