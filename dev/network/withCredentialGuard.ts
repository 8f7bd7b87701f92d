import type { MailAccount } from '@/api/authorization';
import type { Services } from '@/services/types';

import { withRequestCheck } from './withRequestCheck';

const PROTECTED_URL_PATTERN = /^(https:|http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?\/)/i;
const OAUTH_URL_PATTERN = /\/oauth\/(exchange|refresh)$/;

const REFUSAL_MESSAGE =
  "A real account's credential is sent over plain HTTP only to loopback. " +
  'Set EXPO_PUBLIC_GATEWAY_URL to an https:// address; see docs/development.md.';

function isFixtureLogin(authorization: string): boolean {
  const base64 = authorization.replace('Bearer ', '').replaceAll('-', '+').replaceAll('_', '/');
  const { incoming, outgoing }: MailAccount = JSON.parse(atob(base64));
  return [incoming, outgoing].every(({ host }) => /\.test$/i.test(host));
}

function hasRealCredential(url: string, headers: Headers, body: unknown): boolean {
  if (OAUTH_URL_PATTERN.test(url)) return JSON.parse(String(body)).serverId !== 'fixture';
  const authorization = headers.get('Authorization');
  return authorization !== null && !isFixtureLogin(authorization);
}

/** A phone reaches the dev gateway over plain HTTP, where others on the network can listen. */
export function withCredentialGuard(services: Services, reportRefusal = console.error): Services {
  return withRequestCheck(services, (url, headers, body) => {
    if (PROTECTED_URL_PATTERN.test(url) || !hasRealCredential(url, headers, body)) return;
    // The app shows any failed request as a connection error, so the reason is reported here.
    reportRefusal(REFUSAL_MESSAGE);
    throw new Error(REFUSAL_MESSAGE);
  });
}
