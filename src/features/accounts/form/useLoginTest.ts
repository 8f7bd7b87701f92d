import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { GatewayError } from '@/api/errors';
import { requestLoginTest } from '@/api/mail';
import type { ProviderInfo } from '@/api/providers';
import { useMailContext } from '@/hooks/useMailContext';
import type { Capabilities } from '@/lib/mailTypes';
import type { MailContext } from '@/sync/context';
import {
  buildAuthorizationHeaders,
  type Credential,
  type ServerSettings,
} from '@/sync/credentials';

import {
  describeCredentialFailure,
  describeLoginFailure,
  type LoginFailure,
  type LoginStep,
} from './loginFailure';

export interface LoginTestState {
  /** The step that is running or, with `failure`, the one that failed. */
  step: LoginStep;
  failure: LoginFailure | null;
}

interface LoginTestOptions {
  settings: ServerSettings;
  provider: ProviderInfo | null;
  /** Returns null if the user cancels a sign-in. */
  getCredential(): Promise<Credential | null>;
}

interface LoginTest {
  state: LoginTestState | null;
  /** Returns null if a step fails, the user cancels, or the screen closes meanwhile. */
  run(
    options: LoginTestOptions,
  ): Promise<{ credential: Credential; capabilities: Capabilities } | null>;
  reset(): void;
}

async function runLoginStep(
  context: MailContext,
  settings: ServerSettings,
  { secret }: Credential,
  step: LoginStep,
): Promise<Capabilities | null> {
  const headers = buildAuthorizationHeaders(settings, secret);
  const response = await requestLoginTest(context.gateway, headers, [step]);
  if (response.error) throw new GatewayError(response.error);
  return response.capabilities;
}

/** Tests the incoming login, then the outgoing one, and reports the progress. */
export function useLoginTest(): LoginTest {
  const context = useMailContext();
  const [state, setState] = useState<LoginTestState | null>(null);
  const isMounted = useRef(true);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  function reportFailure(step: LoginStep, failure: LoginFailure): void {
    setState({ step, failure });
    context.services.system.playHaptic('warning');
    // VoiceOver does not announce a view with the alert role by itself.
    AccessibilityInfo.announceForAccessibility(failure.message);
  }

  const run: LoginTest['run'] = async ({ settings, provider, getCredential }) => {
    let step: LoginStep = 'incoming';
    let credential: Credential | null = null;
    setState({ step, failure: null });
    try {
      credential = await getCredential();
      if (!credential) {
        setState(null);
        return null;
      }
      const capabilities = await runLoginStep(context, settings, credential, step);
      if (!capabilities) throw new Error('The incoming login response has no capabilities.');

      step = 'outgoing';
      setState({ step, failure: null });
      await runLoginStep(context, settings, credential, step);
      setState(null);
      return isMounted.current ? { credential, capabilities } : null;
    } catch (error) {
      if (!credential) {
        reportFailure(step, describeCredentialFailure(error, settings));
      } else if (error instanceof GatewayError) {
        const hasOuterWhitespaceInPassword = credential.secret !== credential.secret.trim();
        const attempt = { step, settings, provider, hasOuterWhitespaceInPassword };
        reportFailure(step, describeLoginFailure(error.code, attempt));
      } else {
        setState(null);
        throw error;
      }
      return null;
    }
  };

  return { state, run, reset: () => setState(null) };
}
