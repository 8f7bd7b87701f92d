import { useEffect, useEffectEvent, useState } from 'react';

import type { ProviderInfo } from '@/api/providers';
import { useAccounts } from '@/hooks/useAccounts';
import { useMailContext } from '@/hooks/useMailContext';
import { useDiscovery } from '@/hooks/useProviders';
import { addAccount } from '@/sync/accounts';
import type { Credential } from '@/sync/credentials';
import { signInWithOAuth } from '@/sync/oauth';

import {
  getEmailDomain,
  normalizeEmail,
  toServerSettings,
  type AccountValues,
} from '../form/accountValues';
import { getUsableOAuthConfig } from '../form/oauthSignIn';
import { useAccountForm, type AccountForm } from '../form/useAccountForm';
import { useLoginTest, type LoginTestState } from '../form/useLoginTest';
import { resolveProvider, suggestServerValues, type AccountKind } from './accountKind';

const DISCOVERY_DELAY_MS = 400;

export interface AddAccountController {
  form: AccountForm;
  provider: ProviderInfo | null;
  /** "unavailable": the provider accepts only OAuth, and the gateway has no client id for it. */
  signInMethod: 'oauth' | 'password' | 'unavailable';
  loginState: LoginTestState | null;
  isDiscovering: boolean;
  isAdded: boolean;
  setPrefersPassword(prefersPassword: boolean): void;
}

export function useAddAccount(kind: AccountKind): AddAccountController {
  const context = useMailContext();
  const accounts = useAccounts().data ?? [];
  const loginTest = useLoginTest();
  const [domain, setDomain] = useState<string | null>(null);
  const [prefersPassword, setPrefersPassword] = useState(false);
  const [hasEditedServers, setHasEditedServers] = useState(false);
  const [addedAccountId, setAddedAccountId] = useState<string | null>(null);
  const [defaultValues] = useState<AccountValues>({
    displayName: accounts[0]?.displayName ?? '',
    email: '',
    password: '',
    ...suggestServerValues(kind, ''),
  });

  const discovery = useDiscovery(domain);
  // Servers that the user typed for "Other" are not the discovered provider's.
  const provider = resolveProvider(kind, hasEditedServers ? undefined : discovery.data);
  const oauthConfig = prefersPassword ? null : getUsableOAuthConfig(provider);
  const passwordMethod = provider?.passwordKind === null ? 'unavailable' : 'password';

  async function getCredential({ email, password }: AccountValues): Promise<Credential | null> {
    return oauthConfig ? signInWithOAuth(context, oauthConfig, email) : { secret: password };
  }

  async function testAndAddAccount(values: AccountValues): Promise<void> {
    const settings = toServerSettings(values, kind.protocol, oauthConfig ? 'OAUTH' : 'PASSWORD');
    const login = await loginTest.run({
      settings,
      provider,
      getCredential: () => getCredential(values),
    });
    if (!login) return;
    const { capabilities, credential } = login;
    const { displayName, email } = values;
    const account = { ...settings, displayName, email, capabilities, providerId: provider?.id };
    const { id } = await addAccount(context, account, credential);
    context.services.system.playHaptic('success');
    setAddedAccountId(id);
  }

  const form = useAccountForm({
    defaultValues,
    rules: {
      protocol: kind.protocol,
      isAppPassword: provider?.passwordKind === 'APP_PASSWORD',
      isPasswordRequired: !oauthConfig,
      existingEmails: accounts
        .filter(({ id }) => id !== addedAccountId)
        .map(({ email }) => email.toLowerCase()),
    },
    onSubmit: testAndAddAccount,
  });

  const email = normalizeEmail(form.values.email);
  const typedDomain = getEmailDomain(email);
  const { clock } = context.services;
  useEffect(
    () => clock.schedule(() => setDomain(typedDomain), DISCOVERY_DELAY_MS),
    [clock, typedDomain],
  );

  // Until the typed domain is looked up, no earlier domain's servers may stay in the form.
  const currentDiscovery = typedDomain === domain ? discovery.data : undefined;
  const applySuggestedServers = useEffectEvent(() => {
    if (hasEditedServers) return;
    const { incoming, outgoing, username } = suggestServerValues(kind, email, currentDiscovery);
    form.setValue('incoming', incoming);
    form.setValue('outgoing', outgoing);
    form.setValue('username', username);
  });
  useEffect(() => applySuggestedServers(), [currentDiscovery, email]);

  const setValue: AccountForm['setValue'] = (name, value) => {
    const isServerField = name === 'incoming' || name === 'outgoing' || name === 'username';
    const isChanged = JSON.stringify(value) !== JSON.stringify(form.values[name]);
    if (isServerField && isChanged) setHasEditedServers(true);
    form.setValue(name, value);
  };

  return {
    form: { ...form, setValue },
    provider,
    signInMethod: oauthConfig ? 'oauth' : passwordMethod,
    loginState: loginTest.state,
    isDiscovering: typedDomain !== null && (typedDomain !== domain || discovery.isFetching),
    // The mail list's route exists only once the accounts query holds an account.
    isAdded: accounts.some(({ id }) => id === addedAccountId),
    setPrefersPassword,
  };
}
