import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';

import { requiresSignIn } from '@/api/errors';
import { useToast } from '@/components/overlay/ToastProvider';
import { Text } from '@/components/Text';
import type { Account } from '@/db/schema/accounts';
import { useMailContext } from '@/hooks/useMailContext';
import { useProviders } from '@/hooks/useProviders';
import { updateAccount } from '@/sync/accounts';
import { getUsableCredential, type Credential } from '@/sync/credentials';
import { signInWithOAuth } from '@/sync/oauth';

import { AccountFormLayout } from '../form/AccountFormLayout';
import { toServerSettings, type AccountValues } from '../form/accountValues';
import { LoginSteps } from '../form/LoginSteps';
import { PasswordField } from '../form/PasswordField';
import { ServerSettingsFields } from '../form/ServerSettingsFields';
import { useAccountForm } from '../form/useAccountForm';
import { useDiscardConfirmation } from '../form/useDiscardConfirmation';
import { useLoginTest } from '../form/useLoginTest';

function toAccountValues(account: Account): AccountValues {
  return {
    displayName: account.displayName,
    email: account.email,
    password: '',
    username: account.username === account.email ? '' : account.username,
    incoming: {
      host: account.incomingHost,
      port: String(account.incomingPort),
      security: account.incomingSecurity,
    },
    outgoing: {
      host: account.outgoingHost,
      port: String(account.outgoingPort),
      security: account.outgoingSecurity,
    },
  };
}

/** Edits the password and the servers. Nothing is saved until both logins succeed. */
export function SignInSettingsScreen({ account }: { account: Account }): ReactElement {
  const context = useMailContext();
  const showToast = useToast();
  const loginTest = useLoginTest();
  const providers = useProviders();
  const [defaultValues] = useState(() => toAccountValues(account));
  const [needsSignIn] = useState(() => requiresSignIn(account.lastError?.code));
  const [isSaved, setIsSaved] = useState(false);
  const isOAuth = account.authType === 'OAUTH';
  const provider = providers.data?.find(({ id }) => id === account.providerId) ?? null;

  async function getNewCredential(password: string): Promise<Credential | null> {
    if (!isOAuth) return { secret: password };
    const { data } = await providers.refetch({ throwOnError: true });
    const config = data?.find(({ id }) => id === account.providerId)?.oauth;
    if (!config) throw new Error(`The provider ${account.providerId} has no OAuth configuration.`);
    return signInWithOAuth(context, config, account.email);
  }

  async function testAndSave(values: AccountValues): Promise<void> {
    const settings = toServerSettings(values, account.protocol, account.authType);
    const keepsCredential = isOAuth ? !needsSignIn : values.password === '';
    const login = await loginTest.run({
      settings,
      provider,
      getCredential: () =>
        keepsCredential ? getUsableCredential(context, account) : getNewCredential(values.password),
    });
    if (!login) return;
    const changes = { ...settings, capabilities: login.capabilities };
    await updateAccount(
      context,
      account.id,
      changes,
      keepsCredential ? undefined : login.credential,
    );
    showToast({ message: `${account.shortName} is connected` });
    setIsSaved(true);
  }

  const form = useAccountForm({
    defaultValues,
    rules: {
      protocol: account.protocol,
      isAppPassword: provider?.passwordKind === 'APP_PASSWORD',
      isPasswordRequired: false,
      existingEmails: [],
    },
    onSubmit: testAndSave,
  });

  useDiscardConfirmation(form.isDirty && !isSaved);
  useEffect(() => {
    if (isSaved) router.back();
  }, [isSaved]);

  return (
    <AccountFormLayout
      title="Sign-in"
      form={form}
      loginState={loginTest.state}
      submitLabel={isOAuth && needsSignIn ? 'Sign in again' : 'Test and save'}
      onBack={router.back}
    >
      <Text variant="subhead" color="textSecondary">
        Braid tests both logins for {account.email} before it saves a change.
      </Text>
      {!isOAuth && (
        <PasswordField
          form={form}
          provider={provider}
          placeholder={needsSignIn ? undefined : 'Unchanged'}
          isRejected={loginTest.state?.failure?.cause === 'credential'}
        />
      )}
      {loginTest.state && <LoginSteps state={loginTest.state} />}
      <ServerSettingsFields form={form} protocol={account.protocol} />
    </AccountFormLayout>
  );
}
