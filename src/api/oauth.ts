import { readData, type GatewayClient } from './client';
import type { Schemas } from './types';

export type OAuthConfig = Schemas['OAuthConfig'];
export type OAuthTokens = Schemas['OAuthTokens'];

export function requestCodeExchange(
  gateway: GatewayClient,
  body: Schemas['OAuthExchangeRequest'],
): Promise<OAuthTokens> {
  return readData(gateway.POST('/oauth/exchange', { body }));
}

export function requestTokenRefresh(
  gateway: GatewayClient,
  body: Schemas['OAuthRefreshRequest'],
): Promise<OAuthTokens> {
  return readData(gateway.POST('/oauth/refresh', { body }));
}
