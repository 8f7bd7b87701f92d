import { GatewayError, type GatewayErrorCode } from '@/api/errors';
import type { ProviderInfo } from '@/api/providers';
import type { ServerSettings } from '@/sync/credentials';
import { OAuthIdentityMismatchError } from '@/sync/oauth';

export type LoginStep = 'incoming' | 'outgoing';

interface LoginAttempt {
  step: LoginStep;
  settings: ServerSettings;
  provider: ProviderInfo | null;
  hasOuterWhitespaceInPassword: boolean;
}

export interface LoginFailure {
  message: string;
  /** The part of the form that the user has to correct. */
  cause: 'credential' | 'server' | 'other';
}

const GATEWAY_MESSAGES: Partial<Record<GatewayErrorCode, string>> = {
  rate_limited: 'There have been too many tries. Wait a few minutes, then try again.',
  gateway_unreachable: 'Braid can’t connect. Check your internet connection and try again.',
  service_unavailable: 'Braid’s service is busy right now. Try again in a moment.',
  oauth_not_configured: 'This copy of Braid isn’t set up for this sign-in. Ask whoever runs it.',
};

/** Describes an error of the OAuth sign-in or the keystore, before any mail server is involved. */
export function describeCredentialFailure(error: unknown, settings: ServerSettings): LoginFailure {
  if (error instanceof OAuthIdentityMismatchError) {
    const message = `You signed in as ${error.signedInEmail}. Try again and choose ${settings.username}. If they’re the same account, enter ${error.signedInEmail} as the username in the server settings.`;
    return { cause: 'credential', message };
  }
  const gatewayMessage = error instanceof GatewayError && GATEWAY_MESSAGES[error.code];
  if (gatewayMessage) return { cause: 'other', message: gatewayMessage };
  const message =
    settings.authType === 'OAUTH'
      ? 'The sign-in didn’t go through. Try signing in again.'
      : 'Your password isn’t on this phone. Enter it again.';
  return { cause: 'credential', message };
}

function describeRejectedLogin(attempt: LoginAttempt, host: string): string {
  const { step, settings, provider } = attempt;
  if (step === 'outgoing') {
    return `${host} didn’t accept this login for sending. Check the server, or ask your provider to turn on SMTP.`;
  }
  if (settings.authType === 'OAUTH') {
    return `You signed in, but ${host} didn’t let Braid in. Check that ${settings.protocol} is turned on for ${settings.username}.`;
  }
  if (attempt.hasOuterWhitespaceInPassword) {
    return 'Your password starts or ends with a space. Remove it if it was pasted by mistake.';
  }
  const protocolAdvice = provider?.requiresEnablingImap
    ? ` ${settings.protocol} also has to be turned on in ${provider.name}’s settings.`
    : '';
  return provider?.passwordKind === 'APP_PASSWORD'
    ? `${provider.name} needs an app password. Your usual one won’t work here.${protocolAdvice}`
    : `${host} didn’t accept that username and password.${protocolAdvice}`;
}

export function describeLoginFailure(code: GatewayErrorCode, attempt: LoginAttempt): LoginFailure {
  const { settings, step } = attempt;
  const host = step === 'incoming' ? settings.incomingHost : settings.outgoingHost;
  const port = step === 'incoming' ? settings.incomingPort : settings.outgoingPort;

  const serverMessages: Partial<Record<GatewayErrorCode, string>> = {
    host_not_found: `There’s no server called ${host}. Check its spelling.`,
    host_not_allowed: `${host} is on a private network, which Braid can’t reach.`,
    host_unreachable: `${host} refused the connection on port ${port}. Check the port.`,
    timeout: `${host} didn’t answer in time. Check the port and security type, or try later.`,
    tls_certificate_invalid: `The certificate of ${host} can’t be trusted, so your password wasn’t sent. Check the server’s name with your provider.`,
    tls_handshake_failed: `${host} doesn’t offer this kind of encryption on port ${port}. Try another security type.`,
    starttls_unavailable: `${host} doesn’t offer STARTTLS on port ${port}, so your password wasn’t sent. Try SSL/TLS.`,
    operation_unsupported: `${host} doesn’t take this kind of login. Try another security type, or ask your provider to turn it on.`,
    invalid_request: 'One of these settings isn’t valid. Check the servers and your username.',
  };

  if (code === 'auth_failed') {
    const cause = step === 'incoming' ? 'credential' : 'server';
    return { cause, message: describeRejectedLogin(attempt, host) };
  }
  const serverMessage = serverMessages[code];
  if (serverMessage) return { cause: 'server', message: serverMessage };
  return {
    cause: 'other',
    message: GATEWAY_MESSAGES[code] ?? `${host} had a problem. Try again in a moment.`,
  };
}
