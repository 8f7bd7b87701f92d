import { useRouter } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SpringPressable } from '@/components/SpringPressable';
import { Text } from '@/components/Text';
import type { Message } from '@/db/schema/messages';
import { formatDateTime } from '@/lib/formatDate';
import type { Address } from '@/lib/mailTypes';
import { MIN_TOUCH_SIZE, radius, spacing, useTheme } from '@/theme';

import { getSender } from './messageAddresses';

function DetailRow({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      <View style={[styles.value, styles.label]}>
        <Text variant="caption" color="textTertiary">
          {label}
        </Text>
      </View>
      <View style={styles.values}>{children}</View>
    </View>
  );
}

function AddressLink({
  address,
  messageId,
}: {
  address: Address;
  /** Passed for every field, because a forged message can repeat its sender in any of them. */
  messageId: string;
}): ReactElement {
  const router = useRouter();
  const { name, email } = address;
  const params = { email, name: name ?? undefined, messageId };
  return (
    <SpringPressable
      aria-label={name ? `${name}, ${email}` : email}
      pressedScale={0.98}
      onPress={() => router.push({ pathname: '/sender', params })}
      style={styles.value}
    >
      {name !== null && (
        <Text variant="footnote" weight="bold">
          {name}
        </Text>
      )}
      <Text variant={name ? 'caption' : 'footnote'} weight="semibold" color="primaryText">
        {email}
      </Text>
    </SpringPressable>
  );
}

/** Every address of the message, each of which opens its sender card, and the full date. */
export function MessageDetails({ message }: { message: Message }): ReactElement {
  const { colors } = useTheme();
  const addressFields = Object.entries({
    'Reply to': message.replyTo,
    To: message.to,
    Cc: message.cc,
    Bcc: message.bcc,
  }).filter(([, addresses]) => addresses.length > 0);

  return (
    <View style={[styles.card, { backgroundColor: colors.surface }]}>
      {message.senderEmail !== '' && (
        <DetailRow label="From">
          <AddressLink address={getSender(message)} messageId={message.id} />
        </DetailRow>
      )}
      {addressFields.map(([label, addresses]) => (
        <DetailRow key={label} label={label}>
          {addresses.map((address, index) => (
            <AddressLink key={index} address={address} messageId={message.id} />
          ))}
        </DetailRow>
      ))}
      <DetailRow label="Date">
        <View style={styles.value}>
          <Text variant="footnote" weight="semibold" selectable>
            {formatDateTime(message.date)}
          </Text>
        </View>
      </DetailRow>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: radius.input,
    borderCurve: 'continuous',
  },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  label: { minWidth: 54 },
  values: { flex: 1 },
  value: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingVertical: spacing.xs },
});
