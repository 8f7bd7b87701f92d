import type { Schemas } from './types';

export type MailAccount = Schemas['MailAccount'];

export type AuthorizationHeaders = { Authorization: string };

export function createAuthorizationHeaders(account: MailAccount): AuthorizationHeaders {
  const bytes = new TextEncoder().encode(JSON.stringify(account));
  const base64 = btoa(String.fromCharCode(...bytes));
  const base64Url = base64.replaceAll('+', '-').replaceAll('/', '_');
  return { Authorization: `Bearer ${base64Url}` };
}
