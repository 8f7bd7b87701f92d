import { router, useNavigation } from 'expo-router';
import { Info } from 'lucide-react-native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { TextField } from '@/components/TextField';

import { AccountFormLayout } from '../form/AccountFormLayout';
import { getEmailDomain } from '../form/accountValues';
import { LoginSteps } from '../form/LoginSteps';
import { getSignInName, getUsableOAuthConfig } from '../form/oauthSignIn';
import { PasswordField } from '../form/PasswordField';
import { ServerSettingsFields } from '../form/ServerSettingsFields';
import { useDiscardConfirmation } from '../form/useDiscardConfirmation';
import type { AccountKind } from './accountKind';
import { ServerDisclosure } from './ServerDisclosure';
import { useAddAccount, type AddAccountController } from './useAddAccount';

function summarizeServers({ form, isDiscovering }: AddAccountController): string {
  const { incoming, outgoing, email } = form.values;
  const hosts = [...new Set([incoming.host, outgoing.host].filter(Boolean))];
  if (hosts.length > 0) return hosts.join(' · ');
  if (isDiscovering) return 'Looking for your servers…';
  return getEmailDomain(email)
    ? 'None found. Your provider’s help pages list them.'
    : 'Braid looks them up from your address.';
}

function getSubmitLabel({ signInMethod, provider }: AddAccountController): string | null {
  if (signInMethod === 'unavailable') return null;
  return signInMethod === 'oauth' && provider
    ? `Sign in with ${getSignInName(provider)}`
    : 'Sign in';
}

export function AddAccountForm({ kind }: { kind: AccountKind }): ReactElement {
  const controller = useAddAccount(kind);
  const { form, provider, signInMethod, loginState, isAdded } = controller;
  const navigation = useNavigation();
  const emailRef = useRef<TextInput>(null);
  const passwordRef = useRef<TextInput>(null);
  const [isExpanded, setIsExpanded] = useState(kind.provider === null);

  const hasServerProblem =
    loginState?.failure?.cause === 'server' ||
    Object.keys(form.errors).some((path) => /^(incoming|outgoing)\./.test(path));
  if (hasServerProblem && !isExpanded) setIsExpanded(true);

  useDiscardConfirmation(form.isDirty && !isAdded);
  useEffect(() => {
    if (isAdded) navigation.dispatch({ type: 'RESET', payload: { routes: [{ name: 'index' }] } });
  }, [isAdded, navigation]);

  return (
    <AccountFormLayout
      title={`Add ${kind.provider?.name ?? kind.protocol}`}
      form={form}
      loginState={loginState}
      submitLabel={getSubmitLabel(controller)}
      onBack={router.back}
    >
      <TextField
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
        onSubmitEditing={() => emailRef.current?.focus()}
      />
      <TextField
        ref={emailRef}
        label="Email"
        value={form.values.email}
        error={form.errors.email}
        placeholder={`you@${kind.provider?.domains[0] ?? 'example.com'}`}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="next"
        onChangeText={(email) => form.setValue('email', email)}
        onSubmitEditing={() => passwordRef.current?.focus()}
      />
      {signInMethod === 'password' && (
        <PasswordField
          ref={passwordRef}
          form={form}
          provider={provider}
          isRejected={loginState?.failure?.cause === 'credential'}
        />
      )}
      {signInMethod === 'unavailable' && provider && (
        <Banner
          tone="warning"
          icon={Info}
          message={`${provider.name} only works through ${getSignInName(provider)} sign-in, which this copy of Braid isn’t set up for. Ask whoever runs it to add a ${getSignInName(provider)} client ID.`}
        />
      )}
      {loginState && <LoginSteps state={loginState} />}
      <ServerDisclosure
        summary={summarizeServers(controller)}
        isExpanded={isExpanded}
        onToggle={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && <ServerSettingsFields form={form} protocol={kind.protocol} />}
      {provider?.passwordKind && getUsableOAuthConfig(provider) && (
        <Button
          variant="secondary"
          size="small"
          label={
            signInMethod === 'oauth'
              ? 'Use an app password instead'
              : `Use ${getSignInName(provider)} sign-in instead`
          }
          onPress={() => controller.setPrefersPassword(signInMethod === 'oauth')}
        />
      )}
    </AccountFormLayout>
  );
}
