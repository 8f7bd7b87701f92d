import { createAuthorizationHeaders, type AuthorizationHeaders } from '@/api/authorization';
import { GatewayError } from '@/api/errors';
import { getAccount } from '@/db/accounts';
import type { Account } from '@/db/schema/accounts';

import type { MailContext } from './context';
import { refreshAccessToken, type OAuthGrant } from './oauth';

const TOKEN_EXPIRY_MARGIN_MS = 60_000;

export interface Credential {
  /** The password or the OAuth access token. */
  secret: string;
  oauth?: OAuthGrant;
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

/** Refreshes an access token that is about to expire or equals `rejectedSecret`. */
export function getUsableCredential(
  context: MailContext,
  account: Account,
  rejectedSecret?: string,
): Promise<Credential> {
  // A refresh token may be single-use, so an account runs one refresh at a time.
  return context.runExclusive(account.credentialRef, async () => {
    const credential = await readCredential(context, account);
    if (!credential.oauth) return credential;

    const remainingMs = credential.oauth.accessTokenExpiresAt - context.services.clock.now();
    if (remainingMs > TOKEN_EXPIRY_MARGIN_MS && credential.secret !== rejectedSecret) {
      return credential;
    }
    const refreshedCredential = await refreshAccessToken(context, credential.oauth);

    // The user may have signed in again or deleted the account during the refresh.
    const storedCredential = await readCredential(context, account);
    if (storedCredential.secret !== credential.secret) return storedCredential;
    await writeCredential(context, account.credentialRef, refreshedCredential);
    return refreshedCredential;
  });
}

/**
 * Runs `request` with the account's credential. Every mail request goes through here.
 * If the server rejects an access token, `request` runs once more with a refreshed one.
 */
export async function withAuthorization<Result>(
  context: MailContext,
  accountId: string,
  request: (headers: AuthorizationHeaders) => Promise<Result>,
): Promise<Result> {
  const account = await getAccount(context.db, accountId);
  const credential = await getUsableCredential(context, account);
  try {
    return await request(buildAuthorizationHeaders(account, credential.secret));
  } catch (error) {
    const isLoginRejected = error instanceof GatewayError && error.code === 'auth_failed';
    if (!isLoginRejected || !credential.oauth) throw error;
    const { secret } = await getUsableCredential(context, account, credential.secret);
    return request(buildAuthorizationHeaders(account, secret));
  }
}
