import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/avatar/Avatar';
import { Chip } from '@/components/Chip';
import { SectionLabel } from '@/components/SectionLabel';
import { SpringPressable } from '@/components/SpringPressable';
import { Text } from '@/components/Text';
import { useSettings } from '@/hooks/useSettings';
import { getNameWords } from '@/lib/avatars/initials';
import type { Address } from '@/lib/mailTypes';
import { maxFontScale, spacing } from '@/theme';

interface FrequentSendersProps {
  senders: Address[];
  onSelect(sender: Address): void;
}

const AVATAR_SIZE = 56;
const COLUMN_WIDTH = 68;

export function FrequentSenders({ senders, onSelect }: FrequentSendersProps): ReactElement {
  const { showAvatars } = useSettings();

  function renderSender(sender: Address): ReactElement {
    const fullName = sender.name ?? sender.email;
    const buttonProps = { 'aria-label': `Mail from ${fullName}`, onPress: () => onSelect(sender) };
    if (!showAvatars) return <Chip key={sender.email} label={fullName} {...buttonProps} />;
    return (
      <SpringPressable key={sender.email} {...buttonProps} style={styles.sender}>
        <Avatar address={sender} size={AVATAR_SIZE} />
        <Text
          variant="caption"
          weight="bold"
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScale.control}
        >
          {getNameWords(sender)[0] ?? fullName}
        </Text>
      </SpringPressable>
    );
  }

  return (
    <View style={styles.section}>
      <SectionLabel>People</SectionLabel>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        scrollsToTop={false}
        style={styles.scrollView}
        contentContainerStyle={styles.senders}
      >
        {senders.map(renderSender)}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  scrollView: { marginHorizontal: -spacing.lg },
  senders: { gap: spacing.xs, paddingHorizontal: spacing.lg },
  sender: { width: COLUMN_WIDTH, alignItems: 'center', gap: spacing.xs },
});
