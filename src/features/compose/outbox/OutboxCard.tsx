import { CircleAlert, CircleQuestionMark, Clock, Trash2 } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { DraftPreview } from '@/components/DraftPreview';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import type { DraftSummary } from '@/db/schema/drafts';
import { useIsOnline } from '@/hooks/useSyncStatus';
import { radius, spacing, useTheme } from '@/theme';

import { describeSendStatus, isOutcomeUnknown } from './sendStatus';
import { useOutboxActions } from './useOutboxActions';

function getStatusAppearance(draft: DraftSummary) {
  if (isOutcomeUnknown(draft)) return { tone: 'warning', icon: CircleQuestionMark } as const;
  if (draft.state === 'FAILED') return { tone: 'danger', icon: CircleAlert } as const;
  return { tone: 'info', icon: Clock } as const;
}

export function OutboxCard({ draft }: { draft: DraftSummary }): ReactElement {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const actions = useOutboxActions(draft);
  const isUnknown = isOutcomeUnknown(draft);
  const canRetry = !isUnknown && (draft.state === 'FAILED' || (isOnline && draft.attemptCount > 0));

  return (
    <View testID="outbox-card" style={[styles.card, { borderColor: colors.separator }]}>
      <DraftPreview draft={draft} />
      <Banner {...getStatusAppearance(draft)} message={describeSendStatus(draft, isOnline)} />
      {draft.state === 'FAILED' && draft.error?.serverReply && (
        <Text variant="caption" color="textSecondary" numberOfLines={4} selectable>
          It replied: {draft.error.serverReply}
        </Text>
      )}
      {isUnknown && (
        <View style={styles.actions}>
          <Button label="Send again" size="small" onPress={actions.resend} style={styles.action} />
          <Button
            label="It arrived"
            size="small"
            variant="tinted"
            onPress={actions.markSent}
            style={styles.action}
          />
        </View>
      )}
      {draft.state !== 'SENDING' && (
        <View style={styles.actions}>
          {canRetry && (
            <Button label="Retry" size="small" onPress={actions.retry} style={styles.action} />
          )}
          <Button
            label="Edit"
            size="small"
            variant="secondary"
            onPress={actions.edit}
            style={styles.action}
          />
          <IconButton icon={Trash2} label="Delete" onPress={actions.discard} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: 14,
    borderWidth: 1,
    borderRadius: radius.card,
    borderCurve: 'continuous',
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
