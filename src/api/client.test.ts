import { FakeClock } from '@/testing/FakeClock';
import { createTestHarness } from '@/testing/harness';

import { createGatewayClient, readData, REQUEST_TIMEOUT_MS } from './client';

function requestProviders(fetch: typeof globalThis.fetch, clock = new FakeClock()) {
  const gateway = createGatewayClient({ gatewayUrl: 'https://gateway.test', fetch, clock });
  return readData(gateway.GET('/providers'));
}

it("throws the gateway's code and host", async () => {
  const body = { code: 'tls_certificate_invalid', message: 'Expired', host: 'imap.x.test' };

  const request = requestProviders(async () => new Response(JSON.stringify(body), { status: 424 }));

  await expect(request).rejects.toMatchObject(body);
});

it.each([
  ["a proxy's error page", async () => new Response('<h1>Bad gateway</h1>', { status: 502 })],
  ["a captive portal's page", async () => new Response('<h1>Sign in to Wi-Fi</h1>')],
  ['a failed connection', () => Promise.reject(new TypeError('Network request failed'))],
])('reports %s as gateway_unreachable', async (_, fetch) => {
  await expect(requestProviders(fetch)).rejects.toMatchObject({ code: 'gateway_unreachable' });
});

it("reports a proxy's body limit as size_limit_exceeded", async () => {
  const request = requestProviders(async () => new Response('<h1>Too large</h1>', { status: 413 }));

  await expect(request).rejects.toMatchObject({ code: 'size_limit_exceeded' });
});

it('gives up after 30 seconds', async () => {
  const clock = new FakeClock();
  const hang: typeof fetch = (_, init) =>
    new Promise((_resolve, reject) => init?.signal?.addEventListener('abort', reject));
  const outcome = requestProviders(hang, clock).catch((error: unknown) => error);

  await clock.advance(REQUEST_TIMEOUT_MS);

  expect(await outcome).toMatchObject({ code: 'gateway_unreachable' });
});

it('sends non-ASCII account settings in the Authorization header', async () => {
  const harness = createTestHarness();
  await harness.addAccount({ username: 'søren?>🔑' });

  await harness.sync();

  expect(harness.gateway.requests[0]?.account?.username).toBe('søren?>🔑');
});
