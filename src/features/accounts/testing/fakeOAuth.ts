import type { TestHarness } from '@/testing/harness';

/** Makes the sign-in prompt succeed, and the gateway issue `accessToken` for `email`. */
export function allowOAuthSignIn(harness: TestHarness, email: string, accessToken: string): void {
  harness.services.oauth.authorize = async () => ({ code: 'code', codeVerifier: 'verifier' });
  harness.gateway.on('POST /oauth/exchange', () => ({
    accessToken,
    refreshToken: 'refresh',
    expiresInSeconds: 3600,
    email,
  }));
}
