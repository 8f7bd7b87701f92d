import { readData, type GatewayClient } from './client';
import type { Schemas } from './types';

export type ProviderInfo = Schemas['ProviderInfo'];
export type Discovery = Schemas['DiscoveryResponse'];

export async function requestProviders(gateway: GatewayClient): Promise<ProviderInfo[]> {
  const response = await readData(gateway.GET('/providers'));
  return response.providers;
}

export function requestDiscovery(gateway: GatewayClient, domain: string): Promise<Discovery> {
  return readData(gateway.GET('/discovery/{domain}', { params: { path: { domain } } }));
}
