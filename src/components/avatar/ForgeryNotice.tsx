import { ShieldAlert } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getEmailDomain } from '@/lib/addresses';
import { radius, spacing, useTheme } from '@/theme';

import { Text } from '../Text';
import type { SenderProps } from './Avatar';

/** Says why a message shows the warning picture. Renders nothing for any other message. */
export function ForgeryNotice({ address, dmarc }: SenderProps): ReactElement | null {
  const { colors } = useTheme();
  if (dmarc !== 'fail') return null;

  const domain = getEmailDomain(address.email) || 'the sender it names';
  return (
    <View accessible role="alert" style={[styles.notice, { backgroundColor: colors.warningTint }]}>
      <ShieldAlert size={20} color={colors.warningText} />
      <View style={styles.text}>
        <Text variant="subhead" weight="heavy" color="warningText">
          This message may be forged
        </Text>
        <Text variant="footnote" weight="semibold" color="warningText">
          Your mail provider couldn’t confirm that it came from {domain}. Be careful with its links
          and attachments.
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radius.input,
    borderCurve: 'continuous',
  },
  text: { flex: 1, gap: 2 },
});
