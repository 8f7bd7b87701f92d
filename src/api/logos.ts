import type { Services, Unsubscribe } from '@/services/types';

import { readData, type GatewayClient } from './client';
import type { Schemas } from './types';

export type LogoResult = Schemas['LogoResult'];

export const MAX_DOMAINS_PER_REQUEST = 50;

export function requestLogoStatus(gateway: GatewayClient): Promise<Schemas['LogoStatusResponse']> {
  return readData(gateway.GET('/logos/status'));
}

export function requestLogos(
  gateway: GatewayClient,
  domains: string[],
): Promise<Schemas['LogoResponse']> {
  return readData(gateway.POST('/logos/lookup', { body: { domains } }));
}

/** The gateway closes the socket after the last result, or early if it cannot finish. */
export function watchLogos(
  services: Pick<Services, 'gatewayUrl' | 'createWebSocket'>,
  domains: string[],
  listener: { onResult(result: LogoResult): void; onClose(): void },
): Unsubscribe {
  const socket = services.createWebSocket(
    `${services.gatewayUrl.replace(/^http/, 'ws')}/logos/updates`,
  );
  const request: Schemas['LogoRequest'] = { domains };
  socket.onopen = () => socket.send(JSON.stringify(request));
  socket.onmessage = (event) => listener.onResult(JSON.parse(event.data));
  socket.onclose = () => listener.onClose();
  return () => socket.close();
}
