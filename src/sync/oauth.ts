import { GatewayError } from '@/api/errors';
import {
  requestCodeExchange,
  requestTokenRefresh,
  type OAuthConfig,
  type OAuthTokens,
} from '@/api/oauth';

import type { MailContext } from './context';

// app.config.ts registers the schemes of these URIs. Microsoft prescribes its own format.
const DEFAULT_REDIRECT_URI = 'app.braid.mail:/oauthredirect';
const MICROSOFT_REDIRECT_URI = 'msauth.app.braid.mail://auth';

export interface OAuthGrant {
  serverId: string;
  refreshToken: string | null;
  accessTokenExpiresAt: number;
}

interface OAuthCredential {
  secret: string;
  oauth: OAuthGrant;
}

/** The user signed in on the provider's page as someone other than the account's user. */
export class OAuthIdentityMismatchError extends Error {
  constructor(readonly signedInEmail: string) {
    super("The ID token's email claim differs from the account's username.");
    this.name = 'OAuthIdentityMismatchError';
  }
}

function toCredential(
  context: MailContext,
  serverId: string,
  tokens: OAuthTokens,
): OAuthCredential {
  return {
    secret: tokens.accessToken,
    oauth: {
      serverId,
      refreshToken: tokens.refreshToken,
      accessTokenExpiresAt: context.services.clock.now() + tokens.expiresInSeconds * 1000,
    },
  };
}

/** Shows the provider's sign-in page for `username`. Returns null if the user cancels. */
export async function signInWithOAuth(
  context: MailContext,
  config: OAuthConfig,
  username: string,
): Promise<OAuthCredential | null> {
  const { serverId, clientId } = config;
  if (clientId === null) {
    throw new GatewayError({
      code: 'oauth_not_configured',
      message: `The gateway has no client id for the OAuth server ${serverId}.`,
    });
  }
  const redirectUri = serverId === 'microsoft' ? MICROSOFT_REDIRECT_URI : DEFAULT_REDIRECT_URI;
  const authorization = await context.services.oauth.authorize({
    authorizationEndpoint: config.authorizationEndpoint,
    clientId,
    redirectUri,
    scopes: config.scopes,
    extraParameters: { ...config.authorizationParams, login_hint: username },
  });
  if (!authorization) return null;

  const tokens = await requestCodeExchange(context.gateway, {
    serverId,
    redirectUri,
    ...authorization,
  });
  // A server may select the mailbox by the token alone, which would sync another person's mail.
  if (tokens.email && tokens.email.toLowerCase() !== username.toLowerCase()) {
    throw new OAuthIdentityMismatchError(tokens.email);
  }
  return toCredential(context, serverId, tokens);
}

export async function refreshAccessToken(
  context: MailContext,
  { serverId, refreshToken }: OAuthGrant,
): Promise<OAuthCredential> {
  if (refreshToken === null) {
    throw new GatewayError({
      code: 'oauth_grant_invalid',
      message: `The OAuth server ${serverId} issued no refresh token.`,
    });
  }
  const tokens = await requestTokenRefresh(context.gateway, { serverId, refreshToken });
  return toCredential(context, serverId, tokens);
}
