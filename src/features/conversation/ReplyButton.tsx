import { ReplyAll } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SpringPressable } from '@/components/SpringPressable';
import { Text } from '@/components/Text';
import { useServices } from '@/services/ServicesProvider';
import { applyOpacity, maxFontScale, MIN_TOUCH_SIZE, radius, spacing, useTheme } from '@/theme';

interface ReplyButtonProps {
  canReplyAll: boolean;
  onReply(mode: 'reply' | 'replyAll'): void;
}

/** Reply, with a switch beside it that turns it into Reply all. */
export function ReplyButton({ canReplyAll, onReply }: ReplyButtonProps): ReactElement {
  const { colors, shadows } = useTheme();
  const { system } = useServices();
  const [prefersReplyAll, setPrefersReplyAll] = useState(false);
  const isReplyAll = canReplyAll && prefersReplyAll;
  const label = isReplyAll ? 'Reply all' : 'Reply';

  function toggleReplyAll(): void {
    system.playHaptic('selection');
    setPrefersReplyAll(!isReplyAll);
  }

  return (
    <View style={[styles.pill, { backgroundColor: colors.primary, boxShadow: shadows.primary }]}>
      <SpringPressable
        aria-label={label}
        onPress={() => onReply(isReplyAll ? 'replyAll' : 'reply')}
        style={styles.button}
      >
        <Text
          variant="subhead"
          weight="heavy"
          color="onPrimary"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={maxFontScale.control}
          style={canReplyAll && styles.labelBesideSwitch}
        >
          {label}
        </Text>
      </SpringPressable>
      {canReplyAll && (
        <SpringPressable
          role="switch"
          aria-label="Reply all"
          aria-checked={isReplyAll}
          onPress={toggleReplyAll}
          style={styles.switch}
        >
          <View
            style={[
              styles.knob,
              { backgroundColor: applyOpacity(colors.onPrimary, isReplyAll ? 1 : 0.18) },
            ]}
          >
            <ReplyAll size={18} color={isReplyAll ? colors.primary : colors.onPrimary} />
          </View>
        </SpringPressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: { flex: 1, flexDirection: 'row', borderRadius: radius.full },
  button: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  labelBesideSwitch: { paddingLeft: 10 },
  switch: { width: MIN_TOUCH_SIZE + 2, justifyContent: 'center', paddingLeft: spacing.xs },
  knob: {
    width: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
});
