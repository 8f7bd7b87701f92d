import { AuthRequest } from 'expo-auth-session';

import type { OAuthPrompt } from '../types';

export const oauthPrompt: OAuthPrompt = {
  async authorize({ authorizationEndpoint, clientId, redirectUri, scopes, extraParameters }) {
    const request = new AuthRequest({
      clientId,
      redirectUri,
      scopes,
      extraParams: extraParameters,
      usePKCE: true,
    });
    const result = await request.promptAsync({ authorizationEndpoint });

    if (result.type === 'error' && result.error?.code !== 'access_denied') {
      throw new Error(`Authorization failed with error ${result.error?.code}`);
    }
    if (result.type !== 'success') return null;

    const { code } = result.params;
    if (!code || !request.codeVerifier) throw new Error('The authorization response has no code');
    return { code, codeVerifier: request.codeVerifier };
  },
};
