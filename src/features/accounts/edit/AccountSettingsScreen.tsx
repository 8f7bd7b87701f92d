import { router } from 'expo-router';
import { AtSign, CloudOff, Inbox, KeyRound, ShieldAlert, Trash2, Zap } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AccountPictureEditor } from '@/components/avatar/AccountPictureEditor';
import { Banner } from '@/components/Banner';
import { ListRow, SwitchRow } from '@/components/ListRow';
import { ListSection } from '@/components/ListSection';
import { CHANGE_FAILURE_TOAST } from '@/components/overlay/commonToasts';
import { useToast } from '@/components/overlay/ToastProvider';
import { Screen, ScreenHeader, ScreenScrollView } from '@/components/Screen';
import { Text } from '@/components/Text';
import type { Account } from '@/db/schema/accounts';
import { useMailContext } from '@/hooks/useMailContext';
import { getAccountProblem } from '@/lib/accountProblems';
import { updateAccount, type AccountChanges } from '@/sync/accounts';
import { spacing } from '@/theme';

import { AutosaveTextField } from './AutosaveTextField';
import { ColorPicker } from './ColorPicker';
import { useDeleteAccount } from './useDeleteAccount';

function openSignInSettings(accountId: string): void {
  router.push({ pathname: '/settings/sign-in/[accountId]', params: { accountId } });
}

function ConnectionProblem({ account }: { account: Account }): ReactElement | null {
  const problem = getAccountProblem(account);
  if (problem?.kind !== 'signIn' && problem?.kind !== 'security') return null;

  const signInLabel = account.authType === 'OAUTH' ? 'Sign in again' : 'Enter password';
  const isSignedOut = problem.kind === 'signIn';
  return (
    <Banner
      tone="danger"
      icon={isSignedOut ? KeyRound : ShieldAlert}
      message={isSignedOut ? 'You’re signed out' : problem.message}
      action={{
        label: isSignedOut ? signInLabel : 'Edit servers',
        onPress: () => openSignInSettings(account.id),
      }}
    />
  );
}

export function AccountSettingsScreen({ account }: { account: Account }): ReactElement {
  const context = useMailContext();
  const showToast = useToast();
  const confirmDeletion = useDeleteAccount(account);
  const accountId = account.id;

  function saveChanges(changes: AccountChanges): void {
    updateAccount(context, accountId, changes).catch(() => showToast(CHANGE_FAILURE_TOAST));
  }

  return (
    <Screen>
      <ScreenHeader title={account.shortName} onBack={router.back} />
      <ScreenScrollView>
        <ConnectionProblem account={account} />
        <View style={styles.identity}>
          <AccountPictureEditor account={account} />
          <Text variant="subhead" color="textSecondary" align="center" selectable>
            {account.email}
          </Text>
        </View>
        <AutosaveTextField
          label="Short name"
          savedValue={account.shortName}
          requiredMessage="Enter a name, like Work."
          maxLength={24}
          onSave={(shortName) => saveChanges({ shortName })}
        />
        <ColorPicker
          colorIndex={account.colorIndex}
          onChange={(colorIndex) => saveChanges({ colorIndex })}
        />
        <ListSection title="Mail">
          <SwitchRow
            title="Show in All inboxes"
            icon={Inbox}
            hue="blue"
            isOn={account.includeInUnifiedInbox}
            onChange={(includeInUnifiedInbox) => saveChanges({ includeInUnifiedInbox })}
          />
          {account.capabilities.hasPriority && (
            <SwitchRow
              title="Use priority inbox"
              icon={Zap}
              hue="yellow"
              isOn={account.priorityEnabled}
              onChange={(priorityEnabled) => saveChanges({ priorityEnabled })}
            />
          )}
          {account.protocol === 'POP' && (
            <SwitchRow
              title="Delete from server"
              subtitle="When you delete a message here"
              icon={CloudOff}
              hue="red"
              isOn={account.deleteFromServer}
              onChange={(deleteFromServer) => saveChanges({ deleteFromServer })}
            />
          )}
          <ListRow
            title="Aliases"
            icon={AtSign}
            hue="purple"
            hasChevron
            onPress={() =>
              router.push({ pathname: '/settings/aliases/[accountId]', params: { accountId } })
            }
          />
          <ListRow
            title={account.authType === 'OAUTH' ? 'Servers' : 'Password and servers'}
            icon={KeyRound}
            hue="green"
            value={account.protocol}
            onPress={() => openSignInSettings(accountId)}
          />
        </ListSection>
        <AutosaveTextField
          label="Your name"
          savedValue={account.displayName}
          requiredMessage="Enter the name that people see on your mail."
          maxLength={200}
          autoComplete="name"
          autoCapitalize="words"
          onSave={(displayName) => saveChanges({ displayName })}
        />
        <AutosaveTextField
          label="Signature"
          savedValue={account.signature}
          placeholder="Added below what you write"
          multiline
          onSave={(signature) => saveChanges({ signature })}
        />
        <ListSection>
          <ListRow title="Delete account" icon={Trash2} tone="danger" onPress={confirmDeletion} />
        </ListSection>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { gap: spacing.sm },
});
