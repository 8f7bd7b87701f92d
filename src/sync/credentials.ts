import { createAuthorizationHeaders, type AuthorizationHeaders } from '@/api/authorization';
import { GatewayError } from '@/api/errors';
import { getAccount } from '@/db/accounts';
import type { Account } from '@/db/schema/accounts';

import type { MailContext } from './context';

export interface Credential {
  /** The password or the OAuth access token. */
  secret: string;
  refreshToken?: string;
  expiresAt?: number;
}

export type ServerSettings = Pick<
  Account,
  | 'protocol'
  | 'incomingHost'
  | 'incomingPort'
  | 'incomingSecurity'
  | 'outgoingHost'
  | 'outgoingPort'
  | 'outgoingSecurity'
  | 'username'
  | 'authType'
>;

export function buildAuthorizationHeaders(
  settings: ServerSettings,
  secret: string,
): AuthorizationHeaders {
  return createAuthorizationHeaders({
    protocol: settings.protocol,
    incoming: {
      host: settings.incomingHost,
      port: settings.incomingPort,
      security: settings.incomingSecurity,
    },
    outgoing: {
      host: settings.outgoingHost,
      port: settings.outgoingPort,
      security: settings.outgoingSecurity,
    },
    username: settings.username,
    authType: settings.authType,
    secret,
  });
}

export async function readCredential(context: MailContext, account: Account): Promise<Credential> {
  const json = await context.services.credentials.getItem(account.credentialRef);
  if (json === null) {
    // A backup restores the database to a new phone without the keystore.
    throw new GatewayError({
      code: 'auth_failed',
      message: `The keystore has no entry for account ${account.id}.`,
    });
  }
  return JSON.parse(json) as Credential;
}

export function writeCredential(
  context: MailContext,
  credentialRef: string,
  credential: Credential,
): Promise<void> {
  return context.services.credentials.setItem(credentialRef, JSON.stringify(credential));
}

/** Runs `request` with the account's credential. Every mail request goes through here. */
export async function withAuthorization<Result>(
  context: MailContext,
  accountId: string,
  request: (headers: AuthorizationHeaders) => Promise<Result>,
): Promise<Result> {
  const account = await getAccount(context.db, accountId);
  const credential = await readCredential(context, account);
  return request(buildAuthorizationHeaders(account, credential.secret));
}
