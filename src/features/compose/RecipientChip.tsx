import { CircleAlert } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/avatar/Avatar';
import { SpringPressable } from '@/components/SpringPressable';
import { Text } from '@/components/Text';
import { isValidEmail } from '@/lib/addresses';
import { getNameWords } from '@/lib/avatars/initials';
import { formatRecipient } from '@/lib/compose/recipients';
import type { Address } from '@/lib/mailTypes';
import { maxFontScale, MIN_TOUCH_SIZE, radius, spacing, useTheme } from '@/theme';

interface RecipientChipProps {
  recipient: Address;
  /** Shows only the given name, so that more chips fit on a line. */
  isCompact: boolean;
  onPress(): void;
}

function getChipText(recipient: Address, isCompact: boolean): string {
  if (!recipient.name || !isValidEmail(recipient.email)) return recipient.email;
  return (isCompact && getNameWords(recipient)[0]) || recipient.name;
}

export function RecipientChip({ recipient, isCompact, onPress }: RecipientChipProps): ReactElement {
  const { colors } = useTheme();
  const isValid = isValidEmail(recipient.email);

  return (
    <SpringPressable
      testID="recipient-chip"
      aria-label={isValid ? formatRecipient(recipient) : `${recipient.email}, invalid address`}
      onPress={onPress}
      style={styles.target}
    >
      <View
        style={[styles.chip, { backgroundColor: isValid ? colors.surface : colors.dangerTint }]}
      >
        {isValid ? (
          <Avatar address={recipient} size={26} />
        ) : (
          <CircleAlert size={17} color={colors.dangerText} style={styles.icon} />
        )}
        <Text
          variant="footnote"
          weight="bold"
          color={isValid ? 'textPrimary' : 'dangerText'}
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScale.control}
          style={styles.text}
        >
          {getChipText(recipient, isCompact)}
        </Text>
      </View>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.full,
  },
  icon: { marginLeft: 5 },
  text: { flexShrink: 1, paddingLeft: 7, paddingRight: spacing.sm },
});
