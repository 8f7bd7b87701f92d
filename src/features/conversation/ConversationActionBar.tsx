import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { getFloatingStyle } from '@/components/controlAppearance';
import { IconButton } from '@/components/IconButton';
import { useBottomBarInset } from '@/components/Screen';
import type { ThreadMessage } from '@/db/threads';
import { actionTints, applyOpacity, radius, spacing, useTheme } from '@/theme';

import { ACTION_BAR_HEIGHT } from './layout';
import { hasOtherRecipients } from './messageAddresses';
import { ReplyButton } from './ReplyButton';
import type { ConversationActions } from './useConversationActions';
import { useOwnAddresses } from './useOwnAddresses';

interface ConversationActionBarProps {
  message: ThreadMessage;
  actions: ConversationActions;
}

export function ConversationActionBar({
  message,
  actions,
}: ConversationActionBarProps): ReactElement {
  const theme = useTheme();
  const { background } = theme.colors;
  const bottomInset = useBottomBarInset();
  const canReplyAll = hasOtherRecipients(message, useOwnAddresses());

  return (
    <View
      style={[styles.bar, { height: ACTION_BAR_HEIGHT + bottomInset, paddingBottom: bottomInset }]}
    >
      <LinearGradient
        colors={[applyOpacity(background, 0), applyOpacity(background, 0.92)]}
        locations={[0.4, 0.85]}
        style={StyleSheet.absoluteFill}
      />
      <View style={[styles.tools, getFloatingStyle(theme)]}>
        {actions.barActions.map(({ label, icon, isActive, run }) => (
          <IconButton
            key={label}
            variant="plain"
            icon={icon}
            label={label}
            iconColor={isActive ? actionTints.star.fill : undefined}
            isIconFilled={isActive}
            onPress={run}
          />
        ))}
      </View>
      {message.isDraft ? (
        <Button
          label="Edit draft"
          size="small"
          onPress={actions.editDraft}
          style={styles.editButton}
        />
      ) : (
        <ReplyButton canReplyAll={canReplyAll} onReply={actions.openComposer} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  tools: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 2,
    borderRadius: radius.full,
  },
  editButton: { flex: 1 },
});
