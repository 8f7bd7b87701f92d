import { AuthRequest } from 'expo-auth-session';

import { oauthPrompt } from './oauth';

jest.mock('expo-auth-session', () => ({ AuthRequest: jest.fn() }));

function authorizeWithResult(result: object) {
  (AuthRequest as unknown as jest.Mock).mockImplementation(() => ({
    codeVerifier: 'verifier',
    promptAsync: async () => result,
  }));
  return oauthPrompt.authorize({
    authorizationEndpoint: 'https://login.example.test/authorize',
    clientId: 'client',
    redirectUri: 'braid:/redirect',
    scopes: [],
    extraParameters: {},
  });
}

it('returns the code with its PKCE verifier', async () => {
  expect(await authorizeWithResult({ type: 'success', params: { code: 'code' } })).toEqual({
    code: 'code',
    codeVerifier: 'verifier',
  });
});

it.each([{ type: 'cancel' }, { type: 'error', error: { code: 'access_denied' } }])(
  'treats %j as cancellation',
  async (result) => {
    expect(await authorizeWithResult(result)).toBeNull();
  },
);

it('rejects a response whose state does not match', async () => {
  const result = { type: 'error', error: { code: 'state_mismatch' } };

  await expect(authorizeWithResult(result)).rejects.toThrow('state_mismatch');
});
