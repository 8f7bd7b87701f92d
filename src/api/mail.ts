import type { AuthorizationHeaders } from './authorization';
import { readData, type GatewayClient } from './client';
import type { Schemas, ServerAction, ServerActionResult, SyncResponse } from './types';

export function requestLoginTest(
  gateway: GatewayClient,
  headers: AuthorizationHeaders,
  steps: Schemas['LoginTestRequest']['steps'],
): Promise<Schemas['LoginTestResponse']> {
  return readData(gateway.POST('/mail/test-login', { headers, body: { steps } }));
}

export function requestSync(
  gateway: GatewayClient,
  headers: AuthorizationHeaders,
  body: Schemas['SyncRequest'],
): Promise<SyncResponse> {
  return readData(gateway.POST('/mail/sync', { headers, body }));
}

export async function requestActions(
  gateway: GatewayClient,
  headers: AuthorizationHeaders,
  actions: ServerAction[],
): Promise<ServerActionResult[]> {
  const response = await readData(gateway.POST('/mail/actions', { headers, body: { actions } }));
  return response.results;
}

export function requestSearch(
  gateway: GatewayClient,
  headers: AuthorizationHeaders,
  body: Schemas['SearchRequest'],
): Promise<Schemas['SearchResponse']> {
  return readData(gateway.POST('/mail/search', { headers, body }));
}
