import type { AccountError } from './mailTypes';

/**
 * "signIn" and "security" need the user. "connection" is between the phone and the gateway, and
 * "server" is at the account's provider; both clear by themselves.
 */
export type AccountProblemKind = 'signIn' | 'security' | 'connection' | 'server';

export interface AccountProblem {
  kind: AccountProblemKind;
  /** A sentence that names the account. */
  message: string;
  /** A few words, for use under the account's name. */
  status: string;
}

interface FailingAccount {
  shortName: string;
  authType: 'PASSWORD' | 'OAUTH';
  incomingHost: string;
  lastError: AccountError | null;
}

export function getAccountProblem(account: FailingAccount): AccountProblem | null {
  if (account.lastError === null) return null;
  const name = account.shortName;
  const host = account.lastError.host ?? account.incomingHost;

  switch (account.lastError.code) {
    case 'auth_failed':
    case 'oauth_grant_invalid':
      return account.authType === 'OAUTH'
        ? { kind: 'signIn', message: `Sign in to ${name} again`, status: 'Sign in again' }
        : { kind: 'signIn', message: `${name} needs your password`, status: 'Needs your password' };
    case 'tls_certificate_invalid':
      return {
        kind: 'security',
        message: `${name} can’t sync · The certificate of ${host} isn’t trusted`,
        status: 'Certificate isn’t trusted',
      };
    case 'tls_handshake_failed':
    case 'starttls_unavailable':
      return {
        kind: 'security',
        message: `${name} can’t sync · No secure connection to ${host}`,
        status: 'No secure connection',
      };
    case 'gateway_unreachable':
      return { kind: 'connection', message: `${name} can’t connect`, status: 'Can’t connect' };
    case 'rate_limited':
      return { kind: 'server', message: `${name}’s server is busy`, status: 'Server is busy' };
    case 'timeout':
    case 'host_not_found':
    case 'host_unreachable':
      return { kind: 'server', message: `${name} isn’t responding`, status: 'Isn’t responding' };
    default:
      return { kind: 'server', message: `${name} couldn’t sync`, status: 'Couldn’t sync' };
  }
}
