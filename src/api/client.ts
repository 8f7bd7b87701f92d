import createClient, { type Client } from 'openapi-fetch';

import type { Services } from '@/services/types';

import { GatewayError, parseErrorResponse } from './errors';
import type { paths } from './schema';

export const REQUEST_TIMEOUT_MS = 30_000;

/** Every request either returns 2xx data or throws a `GatewayError`. */
export type GatewayClient = Client<paths>;

type NetworkServices = Pick<Services, 'gatewayUrl' | 'fetch' | 'clock'>;

async function fetchText(
  { fetch, clock }: NetworkServices,
  request: Request,
): Promise<{ status: number; text: string }> {
  const controller = new AbortController();
  const cancelTimeout = clock.schedule(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(request.url, {
      method: request.method,
      headers: Object.fromEntries(request.headers.entries()),
      body: request.method === 'GET' ? undefined : await request.text(),
      signal: controller.signal,
    });
    return { status: response.status, text: await response.text() };
  } catch (cause) {
    const message = controller.signal.aborted
      ? `No response from the gateway within ${REQUEST_TIMEOUT_MS} ms.`
      : 'The connection to the gateway failed.';
    throw new GatewayError({ code: 'gateway_unreachable', message }, { cause });
  } finally {
    cancelTimeout();
  }
}

export function createGatewayClient(services: NetworkServices): GatewayClient {
  return createClient<paths>({
    baseUrl: services.gatewayUrl,
    fetch: async (request) => {
      const { status, text } = await fetchText(services, request);
      if (status < 200 || status >= 300) throw parseErrorResponse(status, text);
      return new Response(text);
    },
  });
}

/** Returns the JSON body of a `GatewayClient` request. */
export async function readData<Data>(request: Promise<{ data?: Data }>): Promise<Data> {
  const { data } = await request.catch((cause: unknown) => {
    // A captive portal answers with status 200 and a web page.
    if (cause instanceof GatewayError) throw cause;
    const message = 'The response is not JSON.';
    throw new GatewayError({ code: 'gateway_unreachable', message }, { cause });
  });
  if (data === undefined) {
    throw new GatewayError({ code: 'gateway_unreachable', message: 'The response has no body.' });
  }
  return data;
}
