import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';

import { requiresSignIn } from '@/api/errors';
import type { ProviderInfo } from '@/api/providers';
import { useToast } from '@/components/overlay/ToastProvider';
import { Text } from '@/components/Text';
import type { Account } from '@/db/schema/accounts';
import { useMailContext } from '@/hooks/useMailContext';
import { updateAccount } from '@/sync/accounts';
import { getUsableCredential, type Credential } from '@/sync/credentials';
import { signInWithOAuth } from '@/sync/oauth';

import { AccountFormLayout } from '../form/AccountFormLayout';
import { toServerSettings, type AccountValues, type InputRules } from '../form/accountValues';
import { PasswordField } from '../form/PasswordField';
import { isRelatedHost, normalizeServerInput } from '../form/serverInput';
import { ServerSettingsFields } from '../form/ServerSettingsFields';
import { useAccountForm } from '../form/useAccountForm';
import { useDiscardConfirmation } from '../form/useDiscardConfirmation';
import { useLoginTest } from '../form/useLoginTest';
import { useProviders } from '../useProviders';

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

/** The stored password may go only to the saved hosts, and not newly unencrypted. */
function canReuseStoredPassword(values: AccountValues, savedValues: AccountValues): boolean {
  return (['incoming', 'outgoing'] as const).every((name) => {
    const { host, security } = normalizeServerInput('IMAP', values[name]);
    const saved = savedValues[name];
    return host === saved.host && (security !== 'NONE' || saved.security === 'NONE');
  });
}

/** Edits the password and the servers. Nothing is saved until both logins succeed. */
export function SignInSettingsScreen({ account }: { account: Account }): ReactElement {
  const context = useMailContext();
  const showToast = useToast();
  const loginTest = useLoginTest();
  const providers = useProviders();
  const [defaultValues] = useState(() => toAccountValues(account));
  const [wasSignedOut] = useState(() => requiresSignIn(account.lastError?.code));
  const [isSaved, setIsSaved] = useState(false);
  const isOAuth = account.authType === 'OAUTH';
  const isCredentialRejected = loginTest.state?.failure?.cause === 'credential';
  const needsSignIn = wasSignedOut || isCredentialRejected;
  const savedHosts = [account.incomingHost, account.outgoingHost];

  /** The account's provider no longer applies once the incoming host leaves its domain. */
  function getProviderId({ incoming }: AccountValues): string | null {
    const { host } = normalizeServerInput(account.protocol, incoming);
    return isRelatedHost(host, savedHosts) ? account.providerId : null;
  }

  function findProvider(values: AccountValues): ProviderInfo | null {
    return providers.data?.find(({ id }) => id === getProviderId(values)) ?? null;
  }

  function getRules(values: AccountValues): InputRules {
    const needsPassword = !isOAuth && !canReuseStoredPassword(values, defaultValues);
    return {
      protocol: account.protocol,
      isAppPassword: findProvider(values)?.passwordKind === 'APP_PASSWORD',
      missingPasswordMessage: needsPassword ? 'Enter your password for the changed server.' : null,
      oauthHosts: isOAuth ? savedHosts : null,
      existingEmails: [],
    };
  }

  async function signInAgain(username: string): Promise<Credential | null> {
    const { data } = await providers.refetch({ throwOnError: true });
    const config = data?.find(({ id }) => id === account.providerId)?.oauth;
    if (!config) throw new Error(`The provider ${account.providerId} has no OAuth configuration.`);
    return signInWithOAuth(context, config, username);
  }

  async function testAndSave(values: AccountValues): Promise<void> {
    const settings = toServerSettings(values, account.protocol, account.authType);
    const keepsCredential = isOAuth
      ? !needsSignIn && settings.username === account.username
      : values.password === '';

    async function getCredential(): Promise<Credential | null> {
      if (keepsCredential) return getUsableCredential(context, account);
      return isOAuth ? signInAgain(settings.username) : { secret: values.password };
    }

    const login = await loginTest.run({ settings, provider: findProvider(values), getCredential });
    if (!login) return;
    const { capabilities, credential } = login;
    const changes = { ...settings, capabilities, providerId: getProviderId(values) };
    await updateAccount(context, account.id, changes, keepsCredential ? undefined : credential);
    showToast({ message: `${account.shortName} is connected` });
    setIsSaved(true);
  }

  const form = useAccountForm({ defaultValues, getRules, onSubmit: testAndSave });
  const keepsStoredPassword = !needsSignIn && canReuseStoredPassword(form.values, defaultValues);

  useDiscardConfirmation(form.isDirty && !isSaved);
  useEffect(() => {
    if (isSaved) router.back();
  }, [isSaved]);

  return (
    <AccountFormLayout
      title="Sign-in"
      loginState={loginTest.state}
      submitLabel={isOAuth && needsSignIn ? 'Sign in again' : 'Test and save'}
      isBusy={form.isSubmitting}
      onSubmit={form.submit}
      serverSettings={<ServerSettingsFields form={form} protocol={account.protocol} />}
    >
      <Text variant="subhead" color="textSecondary">
        Braid tests both logins for {account.email} before it saves a change.
      </Text>
      {!isOAuth && (
        <PasswordField
          form={form}
          provider={findProvider(form.values)}
          placeholder={keepsStoredPassword ? 'Unchanged' : undefined}
          isRejected={isCredentialRejected}
        />
      )}
    </AccountFormLayout>
  );
}
