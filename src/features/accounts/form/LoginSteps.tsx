import { Check, X } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ListSection } from '@/components/ListSection';
import { Text } from '@/components/Text';
import { spacing, useTheme } from '@/theme';

import type { LoginTestState } from './useLoginTest';

type StepStatus = 'waiting' | 'running' | 'passed' | 'failed';

const STATUS_ICON_SIZE = 30;

function StatusIcon({ status }: { status: StepStatus }): ReactElement {
  const { colors } = useTheme();
  const appearances = {
    waiting: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.textTertiary },
    running: null,
    passed: { backgroundColor: colors.successTint },
    failed: { backgroundColor: colors.dangerTint },
  } as const;

  return (
    <View role="img" aria-label={status} style={[styles.icon, appearances[status]]}>
      {status === 'running' && <ActivityIndicator color={colors.primaryText} />}
      {status === 'passed' && <Check size={16} strokeWidth={3} color={colors.successText} />}
      {status === 'failed' && <X size={16} strokeWidth={2.5} color={colors.dangerText} />}
    </View>
  );
}

interface StepRowProps {
  title: string;
  status: StepStatus;
  failureMessage?: string;
}

function StepRow({ title, status, failureMessage }: StepRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <StatusIcon status={status} />
      {status === 'failed' ? (
        <View role="alert" accessible style={styles.texts}>
          <Text variant="subhead" weight="heavy" color="dangerText">
            {title} failed
          </Text>
          <Text variant="footnote" color="textSecondary">
            {failureMessage}
          </Text>
        </View>
      ) : (
        <Text
          variant="subhead"
          weight="bold"
          color={status === 'waiting' ? 'textTertiary' : 'textPrimary'}
          style={styles.texts}
        >
          {title}
        </Text>
      )}
    </View>
  );
}

export function LoginSteps({ state }: { state: LoginTestState }): ReactElement {
  const currentStatus = state.failure ? 'failed' : 'running';
  const isIncoming = state.step === 'incoming';
  return (
    <ListSection>
      <StepRow
        title="Incoming login"
        status={isIncoming ? currentStatus : 'passed'}
        failureMessage={state.failure?.message}
      />
      <StepRow
        title="Outgoing login"
        status={isIncoming ? 'waiting' : currentStatus}
        failureMessage={state.failure?.message}
      />
    </ListSection>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  icon: {
    width: STATUS_ICON_SIZE,
    height: STATUS_ICON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: STATUS_ICON_SIZE / 2,
  },
  texts: { flex: 1, gap: 2, paddingTop: 5 },
});
