import { useStore } from '@tanstack/react-form';
import { ChevronsUpDown } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AccountDot } from '@/components/AccountDot';
import { useDialogs } from '@/components/overlay/DialogProvider';
import { SpringPressable } from '@/components/SpringPressable';
import { Text } from '@/components/Text';
import { useAccounts } from '@/hooks/useAccounts';
import { isSameEmail } from '@/lib/addresses';
import { switchSignature } from '@/lib/compose/identities';
import { getAccountColor, spacing, useTheme } from '@/theme';

import { FIELD_HEIGHT, FieldRow } from './FieldRow';
import type { ComposeForm } from './useComposeForm';
import { useIdentities } from './useIdentities';

export function FromField({ form }: { form: ComposeForm }): ReactElement {
  const { colors } = useTheme();
  const dialogs = useDialogs();
  const accounts = useAccounts().data ?? [];
  const identities = useIdentities().data ?? [];
  const accountId = useStore(form.store, (state) => state.values.accountId);
  const sender = useStore(form.store, (state) => state.values.sender);
  const currentAccount = accounts.find((account) => account.id === accountId);

  async function chooseSender(): Promise<void> {
    const options = accounts.flatMap((account) =>
      identities
        .filter((identity) => identity.accountId === account.id)
        .map((identity) => ({ account, identity })),
    );
    const chosen = await dialogs.choose({
      title: 'Send from',
      choices: options.map((option) => ({
        value: option,
        label: option.identity.email,
        detail: [option.identity.name, option.account.shortName].filter(Boolean).join(' · '),
        leading: <AccountDot color={getAccountColor(option.account)} />,
      })),
      selectedValue: options.find(
        ({ account, identity }) =>
          account.id === accountId && isSameEmail(identity.email, sender.email),
      ),
    });
    if (!chosen) return;
    form.setFieldValue('accountId', chosen.account.id);
    form.setFieldValue('sender', { name: chosen.identity.name, email: chosen.identity.email });
    form.setFieldValue('signature', (signature) =>
      switchSignature(signature, currentAccount?.signature ?? '', chosen.account.signature),
    );
  }

  return (
    <FieldRow label="From">
      <SpringPressable
        aria-label={[`From ${sender.email}`, currentAccount?.shortName].filter(Boolean).join(', ')}
        pressedScale={0.98}
        onPress={chooseSender}
        style={styles.button}
      >
        {currentAccount && <AccountDot color={getAccountColor(currentAccount)} />}
        <Text
          variant="subhead"
          weight="bold"
          numberOfLines={1}
          ellipsizeMode="middle"
          style={styles.address}
        >
          {sender.email}
        </Text>
        <ChevronsUpDown size={17} color={colors.textTertiary} />
      </SpringPressable>
    </FieldRow>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: FIELD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  address: { flex: 1 },
});
