import { isMailtoUrl } from './compose/mailto';

const OAUTH_REDIRECT_PATTERN = /^(?:msauth\.|[^:]+:\/+oauthredirect\b)/i;

/** Returns the route for a URL that the system opened the app with, or null to stay in place. */
export function getRouteForSystemUrl(url: string): string | null {
  if (isMailtoUrl(url)) return `/compose?mailto=${encodeURIComponent(url)}`;
  // On Android the redirect also arrives here. expo-auth-session is the one that consumes it.
  return OAUTH_REDIRECT_PATTERN.test(url) ? null : url;
}
