import type { OAuthConfig } from '@/api/oauth';
import type { ProviderInfo } from '@/api/providers';

const OAUTH_SERVER_NAMES: Record<string, string> = { google: 'Google', microsoft: 'Microsoft' };

/** Returns null if the provider has no OAuth, or the gateway has no client id for it. */
export function getUsableOAuthConfig(provider: ProviderInfo | null): OAuthConfig | null {
  return provider?.oauth?.clientId ? provider.oauth : null;
}

/** The company whose page the user signs in on. */
export function getSignInName(provider: ProviderInfo): string {
  return OAUTH_SERVER_NAMES[provider.oauth?.serverId ?? ''] ?? provider.name;
}

export function describeMissingOAuthClient(provider: ProviderInfo): string {
  const signInName = getSignInName(provider);
  return `${provider.name} only works through ${signInName} sign-in, which this copy of Braid isn’t set up for. Ask whoever runs it to add a ${signInName} client ID.`;
}
