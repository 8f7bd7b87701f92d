import { Paperclip, Star } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { useAvatar } from '@/hooks/useAvatar';
import { getSenderFacts } from '@/lib/avatars/resolveAvatar';
import { formatListDate } from '@/lib/formatDate';
import type { ThreadListItem } from '@/lib/mailTypes';
import { formatSubject } from '@/lib/text';
import { actionTints, maxFontScale, radius, spacing, useTheme } from '@/theme';

import { AccountDot } from '../AccountDot';
import { ROW_AVATAR_SIZE } from '../avatar/Avatar';
import { ThreadAvatar } from '../avatar/ThreadAvatar';
import { VerifiedMark } from '../avatar/VerifiedMark';
import { Badge } from '../Badge';
import { SpringPressable, type SpringPressableProps } from '../SpringPressable';
import { Text } from '../Text';
import { HighlightedText } from './HighlightedText';
import { LabelChips } from './LabelChips';
import { SelectionMark } from './SelectionMark';
import {
  describeThread,
  formatParticipants,
  formatSnippet,
  getDisplayedParticipants,
} from './threadText';

export interface AccountTag {
  id: string;
  name: string;
  color: string;
}

export interface ThreadRowProps extends Omit<SpringPressableProps, 'children' | 'style'> {
  item: ThreadListItem;
  /** The accounts to mark with a dot. Empty when the user has only one. */
  accountTags: AccountTag[];
  nowMs: number;
  showsAvatar: boolean;
  highlightTerms?: readonly string[];
  /** The label that the list itself shows, which each row would only repeat. */
  hiddenLabelId?: string;
  /** Undefined outside multi-select. */
  isSelected?: boolean;
  onAvatarPress?(): void;
}

const CHECKBOX_SIZE = 24;
const HORIZONTAL_PADDING = 20;
const VERTICAL_PADDING = 11;
const TEXT_HEIGHT = 60;
/** A touch that becomes a scroll within this time never shows as a press. */
const PRESS_DELAY_MS = 60;
const LONG_PRESS_DELAY_MS = 380;

const UNKNOWN_SENDER = { name: null, email: '', dmarc: 'none', isSpam: false } as const;
const SENDER_NOTES: Partial<Record<string, string>> = {
  logo: 'Verified sender',
  forged: 'Sender may be forged',
};

export function getThreadRowHeight(fontScale: number): number {
  return TEXT_HEIGHT * Math.min(fontScale, maxFontScale.content) + 2 * VERTICAL_PADDING;
}

export function ThreadRow({
  item,
  accountTags,
  nowMs,
  showsAvatar,
  highlightTerms,
  hiddenLabelId,
  isSelected,
  onAvatarPress,
  ...pressableProps
}: ThreadRowProps): ReactElement {
  const { colors } = useTheme();
  const people = getDisplayedParticipants(item);
  const firstPerson = people[0] ?? UNKNOWN_SENDER;
  const avatarKind = useAvatar(firstPerson).kind;
  const isUnread = item.unreadCount > 0;
  const isSelecting = isSelected !== undefined;
  const dateText = formatListDate(item.date, nowMs);

  return (
    <View>
      {isSelected && <View style={[styles.selection, { backgroundColor: colors.primaryTint }]} />}
      <SpringPressable
        testID="thread-row"
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        aria-label={describeThread(item, {
          dateText,
          accountNames: accountTags.map((tag) => tag.name),
          senderNote: SENDER_NOTES[avatarKind],
        })}
        pressedScale={0.98}
        unstable_pressDelay={PRESS_DELAY_MS}
        delayLongPress={LONG_PRESS_DELAY_MS}
        {...pressableProps}
        style={styles.row}
      >
        {isUnread && <View style={[styles.unreadBar, { backgroundColor: colors.primary }]} />}
        {showsAvatar && isSelected && <SelectionMark isSelected size={ROW_AVATAR_SIZE} />}
        {showsAvatar && !isSelected && <ThreadAvatar people={item.participants} />}
        {!showsAvatar && isSelecting && (
          <View style={styles.checkbox}>
            <SelectionMark isSelected={isSelected} size={CHECKBOX_SIZE} />
          </View>
        )}
        <View style={styles.lines}>
          <View style={styles.line}>
            <HighlightedText
              terms={highlightTerms}
              weight={isUnread ? 'heavy' : 'semibold'}
              style={styles.participants}
            >
              {formatParticipants(item)}
            </HighlightedText>
            {people.length === 1 && (
              <VerifiedMark address={firstPerson} {...getSenderFacts(firstPerson)} />
            )}
            {item.messageCount > 1 && <Badge label={item.messageCount} />}
            <Text
              variant="caption"
              weight={isUnread ? 'heavy' : 'semibold'}
              color={isUnread ? 'primaryText' : 'textTertiary'}
              maxFontSizeMultiplier={maxFontScale.control}
              style={styles.date}
            >
              {dateText}
            </Text>
            {accountTags.length > 0 && (
              <View style={styles.dots}>
                {/* An index as the key lets a recycled row reuse its views. */}
                {accountTags.map((tag, index) => (
                  <AccountDot key={index} color={tag.color} />
                ))}
              </View>
            )}
          </View>
          <View style={styles.line}>
            <HighlightedText
              terms={highlightTerms}
              variant="subhead"
              weight={isUnread ? 'bold' : 'medium'}
              color={isUnread ? 'textPrimary' : 'textSecondary'}
              style={styles.fill}
            >
              {formatSubject(item.subject)}
            </HighlightedText>
            {item.hasAttachment && <Paperclip size={14} color={colors.textTertiary} />}
            {item.isStarred && (
              <Star size={15} color={actionTints.star.fill} fill={actionTints.star.fill} />
            )}
          </View>
          <View style={styles.line}>
            <HighlightedText
              terms={highlightTerms}
              variant="footnote"
              color="textTertiary"
              style={styles.fill}
            >
              {formatSnippet(item)}
            </HighlightedText>
            <LabelChips labels={item.labels.filter((label) => label.mailboxId !== hiddenLabelId)} />
          </View>
        </View>
      </SpringPressable>
      {showsAvatar && onAvatarPress && !isSelecting && (
        // Screen readers skip this target and use the row's Select action.
        <Pressable
          accessible={false}
          role="checkbox"
          aria-checked={false}
          aria-label={`Select ${formatSubject(item.subject)}`}
          delayLongPress={LONG_PRESS_DELAY_MS}
          onPress={onAvatarPress}
          onLongPress={pressableProps.onLongPress}
          style={styles.avatarTarget}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingLeft: HORIZONTAL_PADDING,
    paddingRight: spacing.lg,
    paddingVertical: VERTICAL_PADDING,
  },
  selection: {
    position: 'absolute',
    top: 2,
    bottom: 2,
    left: spacing.xs,
    right: spacing.xs,
    borderRadius: radius.card,
  },
  unreadBar: {
    position: 'absolute',
    top: VERTICAL_PADDING + (ROW_AVATAR_SIZE - 18) / 2,
    left: spacing.sm,
    width: 5,
    height: 18,
    borderRadius: radius.full,
  },
  checkbox: { height: ROW_AVATAR_SIZE, justifyContent: 'center' },
  avatarTarget: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: HORIZONTAL_PADDING + ROW_AVATAR_SIZE + spacing.xs,
  },
  lines: { flex: 1 },
  line: { minHeight: TEXT_HEIGHT / 3, flexDirection: 'row', alignItems: 'center', gap: 5 },
  participants: { flexShrink: 1, lineHeight: TEXT_HEIGHT / 3 },
  date: { flexShrink: 0, marginLeft: 'auto', paddingLeft: spacing.xs },
  dots: { flexDirection: 'row', gap: 2 },
  fill: { flex: 1 },
});
