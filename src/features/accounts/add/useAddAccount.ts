import { evaluate } from '@tanstack/react-form';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import type { ProviderInfo } from '@/api/providers';
import { useAccounts } from '@/hooks/useAccounts';
import { useMailContext } from '@/hooks/useMailContext';
import { addAccount } from '@/sync/accounts';
import { signInWithOAuth } from '@/sync/oauth';

import {
  normalizeEmail,
  parseEmailDomain,
  toServerSettings,
  type AccountValues,
  type InputRules,
} from '../form/accountValues';
import { getUsableOAuthConfig } from '../form/oauthSignIn';
import { useAccountForm, type AccountForm } from '../form/useAccountForm';
import { useLoginTest, type LoginTestState } from '../form/useLoginTest';
import {
  listProviderHosts,
  resolveProvider,
  suggestServerValues,
  usesProviderHosts,
  type AccountKind,
  type ServerValues,
} from './accountKind';
import { useHostConfirmation } from './useHostConfirmation';
import { useServerDiscovery, type ServerDiscovery } from './useServerDiscovery';

const SERVER_NAMES = ['incoming', 'outgoing'] as const;

export interface AddAccountController {
  form: AccountForm;
  provider: ProviderInfo | null;
  /** "unavailable": the provider accepts only OAuth, and the gateway has no client id for it. */
  signInMethod: 'oauth' | 'password' | 'unavailable';
  loginState: LoginTestState | null;
  discovery: ServerDiscovery;
  /** A host is empty and discovery may still fill it, so the form cannot be submitted yet. */
  isAwaitingServers: boolean;
  isAdded: boolean;
  toggleSignInMethod(): void;
}

export function useAddAccount(kind: AccountKind): AddAccountController {
  const context = useMailContext();
  const accounts = useAccounts().data ?? [];
  const loginTest = useLoginTest();
  const confirmHosts = useHostConfirmation();
  const [email, setEmail] = useState('');
  const [prefersPassword, setPrefersPassword] = useState(false);
  const [addedAccountId, setAddedAccountId] = useState<string | null>(null);
  const [defaultValues] = useState<AccountValues>({
    displayName: accounts[0]?.displayName ?? '',
    email: '',
    password: '',
    ...suggestServerValues(kind, ''),
  });
  const appliedSuggestion = useRef<ServerValues>(defaultValues);
  const discovery = useServerDiscovery(parseEmailDomain(email));
  const suggestion = suggestServerValues(kind, email, discovery.result);

  /** A discovered provider applies only while the form holds its hosts. */
  function getSignIn(values: AccountValues) {
    const candidate = resolveProvider(kind, discovery.result);
    const hasProviderHosts = candidate !== null && usesProviderHosts(candidate, values);
    const provider = kind.provider || hasProviderHosts ? candidate : null;
    const oauthConfig =
      prefersPassword && provider?.passwordKind ? null : getUsableOAuthConfig(provider);
    return { provider, oauthConfig, providerId: hasProviderHosts ? candidate.id : null };
  }

  function getRules(values: AccountValues): InputRules {
    const { provider, oauthConfig } = getSignIn(values);
    return {
      protocol: kind.protocol,
      isAppPassword: provider?.passwordKind === 'APP_PASSWORD',
      missingPasswordMessage: oauthConfig ? null : 'Enter your password.',
      oauthHosts: provider && oauthConfig ? listProviderHosts(provider) : null,
      existingEmails: accounts
        .filter(({ id }) => id !== addedAccountId)
        .map((account) => account.email.toLowerCase()),
    };
  }

  async function testAndAddAccount(values: AccountValues): Promise<void> {
    const { provider, oauthConfig, providerId } = getSignIn(values);
    const hosts = SERVER_NAMES.map((name) => values[name].host);
    // DNS is unauthenticated, and the keyboard may have covered the hosts when they were filled in.
    const hasDiscoveredHost =
      !kind.provider && SERVER_NAMES.some((name) => values[name].host === suggestion[name].host);
    if (!oauthConfig && hasDiscoveredHost && !(await confirmHosts(hosts))) return;

    const settings = toServerSettings(values, kind.protocol, oauthConfig ? 'OAUTH' : 'PASSWORD');
    const login = await loginTest.run({
      settings,
      provider,
      getCredential: async () =>
        oauthConfig
          ? signInWithOAuth(context, oauthConfig, settings.username)
          : { secret: values.password },
    });
    if (!login) return;
    const identity = { displayName: values.displayName, email: values.email };
    const { capabilities } = login;
    const priorityEnabled = capabilities.hasPriority;
    const account = { ...settings, ...identity, capabilities, providerId, priorityEnabled };
    const { id } = await addAccount(context, account, login.credential);
    context.services.system.playHaptic('success');
    setAddedAccountId(id);
  }

  const form = useAccountForm({ defaultValues, getRules, onSubmit: testAndAddAccount });

  // The form's rules depend on discovery, so discovery reads a copy of the form's address.
  const typedEmail = normalizeEmail(form.values.email);
  if (typedEmail !== email) setEmail(typedEmail);

  /** Fills each server field that the user has not edited. */
  const applySuggestion = useEffectEvent(() => {
    const previous = appliedSuggestion.current;
    for (const name of SERVER_NAMES) {
      const isEdited = !evaluate(form.values[name], previous[name]);
      const fillsEmptyHost = form.values[name].host === '' && suggestion[name].host !== '';
      if (!isEdited || fillsEmptyHost) form.setValue(name, suggestion[name]);
    }
    if (form.values.username === previous.username) form.setValue('username', suggestion.username);
    appliedSuggestion.current = suggestion;
  });
  useEffect(() => applySuggestion(), [discovery.result, email]);

  const { provider, oauthConfig } = getSignIn(form.values);
  const passwordMethod = provider?.passwordKind === null ? 'unavailable' : 'password';
  const isAwaitingServers =
    discovery.status === 'loading' && SERVER_NAMES.some((name) => form.values[name].host === '');

  return {
    form: isAwaitingServers ? { ...form, submit: () => Keyboard.dismiss() } : form,
    provider,
    signInMethod: oauthConfig ? 'oauth' : passwordMethod,
    loginState: loginTest.state,
    discovery,
    isAwaitingServers,
    // The mail list's route exists only once the accounts query holds an account.
    isAdded: accounts.some(({ id }) => id === addedAccountId),
    toggleSignInMethod() {
      setPrefersPassword(!prefersPassword);
      loginTest.reset();
    },
  };
}
