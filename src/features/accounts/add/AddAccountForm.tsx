import { useNavigation } from 'expo-router';
import { CloudOff, Info } from 'lucide-react-native';
import { useEffect, useState, type ReactElement } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { TextField } from '@/components/TextField';
import { removeDuplicates } from '@/lib/collections';

import { AccountFormLayout } from '../form/AccountFormLayout';
import {
  describeMissingOAuthClient,
  getSignInName,
  getUsableOAuthConfig,
} from '../form/oauthSignIn';
import { PasswordField } from '../form/PasswordField';
import { ServerSettingsFields } from '../form/ServerSettingsFields';
import { useDiscardConfirmation } from '../form/useDiscardConfirmation';
import type { AccountKind } from './accountKind';
import { OAuthUnavailableScreen } from './OAuthUnavailableScreen';
import { ServerDisclosure } from './ServerDisclosure';
import { useAddAccount, type AddAccountController } from './useAddAccount';

const DISCOVERY_SUMMARIES = {
  idle: 'Braid looks them up from your address.',
  loading: 'Looking for your servers…',
  failed: 'You can enter them yourself.',
  done: 'None found. Your provider’s help pages list them.',
};

function summarizeServers({ form, discovery }: AddAccountController): string {
  const hosts = [form.values.incoming.host, form.values.outgoing.host].filter(Boolean);
  return removeDuplicates(hosts).join(' · ') || DISCOVERY_SUMMARIES[discovery.status];
}

function getSubmitLabel(controller: AddAccountController): string | null {
  const { signInMethod, provider, isAwaitingServers } = controller;
  if (signInMethod === 'unavailable') return null;
  if (isAwaitingServers) return 'Finding servers…';
  return signInMethod === 'oauth' && provider
    ? `Sign in with ${getSignInName(provider)}`
    : 'Sign in';
}

export function AddAccountForm({ kind }: { kind: AccountKind }): ReactElement {
  const controller = useAddAccount(kind);
  const { form, provider, signInMethod, loginState, discovery, isAwaitingServers, isAdded } =
    controller;
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(kind.provider === null);

  const hasServerProblem =
    loginState?.failure?.cause === 'server' ||
    Object.keys(form.errors).some((path) => /^(incoming|outgoing)\./.test(path));
  if (hasServerProblem && !isExpanded) setIsExpanded(true);

  useDiscardConfirmation(form.isDirty && !isAdded);
  useEffect(() => {
    if (isAdded) navigation.dispatch({ type: 'RESET', payload: { routes: [{ name: 'index' }] } });
  }, [isAdded, navigation]);

  if (kind.provider && signInMethod === 'unavailable') {
    return <OAuthUnavailableScreen provider={kind.provider} />;
  }

  const serverSettings = (
    <>
      {discovery.status === 'failed' && form.values.incoming.host === '' && (
        <Banner
          tone="warning"
          icon={CloudOff}
          message="Can’t look up your servers right now."
          action={{ label: 'Retry', onPress: discovery.retry }}
        />
      )}
      <ServerDisclosure
        summary={summarizeServers(controller)}
        isExpanded={isExpanded}
        onToggle={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <ServerSettingsFields form={form} protocol={kind.protocol} />}
    </>
  );

  return (
    <AccountFormLayout
      title={`Add ${kind.provider?.name ?? kind.protocol}`}
      loginState={loginState}
      submitLabel={getSubmitLabel(controller)}
      isBusy={form.isSubmitting || isAwaitingServers}
      onSubmit={form.submit}
      serverSettings={serverSettings}
    >
      <TextField
        ref={form.registerField('displayName')}
        label="Your name"
        value={form.values.displayName}
        error={form.errors.displayName}
        maxLength={200}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={(displayName) => form.setValue('displayName', displayName)}
        onSubmitEditing={() => form.focusField('email')}
      />
      <TextField
        ref={form.registerField('email')}
        label="Email"
        value={form.values.email}
        error={form.errors.email}
        placeholder={`you@${kind.provider?.domains[0] ?? 'example.com'}`}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType={signInMethod === 'oauth' ? 'go' : 'next'}
        onChangeText={(email) => form.setValue('email', email)}
        onSubmitEditing={signInMethod === 'oauth' ? form.submit : () => form.focusField('password')}
      />
      {signInMethod === 'password' && (
        <PasswordField
          form={form}
          provider={provider}
          isRejected={loginState?.failure?.cause === 'credential'}
        />
      )}
      {signInMethod === 'unavailable' && provider && (
        <Banner tone="warning" icon={Info} message={describeMissingOAuthClient(provider)} />
      )}
      {provider?.passwordKind && getUsableOAuthConfig(provider) && (
        <Button
          variant="secondary"
          size="small"
          label={
            signInMethod === 'oauth'
              ? `Use ${provider.passwordKind === 'APP_PASSWORD' ? 'an app' : 'a'} password instead`
              : `Use ${getSignInName(provider)} sign-in instead`
          }
          disabled={form.isSubmitting}
          onPress={controller.toggleSignInMethod}
        />
      )}
    </AccountFormLayout>
  );
}
