import { AuthRequest } from 'expo-auth-session';

import type { OAuthPrompt } from '@/services/types';

const CLOSE_POLL_INTERVAL_MS = 250;

/** Resolves to null if the user denies access or closes `popup`. */
function waitForAuthorizationCode(popup: Window): Promise<string | null> {
  return new Promise((resolve) => {
    const closePoll = setInterval(() => popup.closed && finishPrompt(null), CLOSE_POLL_INTERVAL_MS);

    function handleMessage(event: MessageEvent<{ code: string | null }>): void {
      if (event.source === popup) finishPrompt(event.data.code);
    }

    function finishPrompt(code: string | null): void {
      clearInterval(closePoll);
      window.removeEventListener('message', handleMessage);
      popup.close();
      resolve(code);
    }

    window.addEventListener('message', handleMessage);
  });
}

/**
 * Signs in at the fixture authorization server. A browser cannot receive a redirect to the app's
 * URL scheme, so the popup posts the code to its opener (`response_mode=web_message`).
 */
export const popupOAuthPrompt: OAuthPrompt = {
  async authorize({ authorizationEndpoint, clientId, redirectUri, scopes, extraParameters }) {
    const request = new AuthRequest({
      clientId,
      redirectUri,
      scopes,
      extraParams: { ...extraParameters, response_mode: 'web_message' },
    });
    const url = await request.makeAuthUrlAsync({ authorizationEndpoint });
    const popup = window.open(url, 'oauth', 'width=390,height=600');
    if (!popup) throw new Error('The browser blocked the sign-in popup');
    const code = await waitForAuthorizationCode(popup);
    return code && request.codeVerifier ? { code, codeVerifier: request.codeVerifier } : null;
  },
};
