import type { MailAccount } from '@/api/authorization';
import { GatewayError, type ErrorResponse } from '@/api/errors';
import type { Schemas } from '@/api/types';

import {
  handleActions,
  handleMessage,
  handleSearch,
  handleSync,
  toErrorResponse,
} from './fakeMailRoutes';
import type { FakeMailServer } from './FakeMailServer';

export interface FakeRequest {
  /** The method and the path, such as "POST /mail/sync". */
  route: string;
  query: Record<string, string>;
  body: unknown;
  account: MailAccount | null;
}

/** Returns the JSON body, or throws a `GatewayError` for an error response. */
export type RouteHandler = (request: FakeRequest) => unknown;

/** An error response, or a connection that breaks before or after the request takes effect. */
export type Fault = ErrorResponse['code'] | 'lostRequest' | 'lostResponse';

function decodeAccount(authorization: string | null): MailAccount | null {
  if (authorization === null) return null;
  const json = Buffer.from(authorization.replace('Bearer ', ''), 'base64url').toString();
  return JSON.parse(json) as MailAccount;
}

function rejectOnAbort(signal: AbortSignal | null | undefined): Promise<never> {
  return new Promise((_, reject) => {
    signal?.addEventListener('abort', () => reject(new Error('The request was aborted.')));
  });
}

/** The gateway's HTTP API in memory, behind a `fetch` function. */
export class FakeGateway {
  readonly requests: FakeRequest[] = [];
  /** By username. */
  readonly servers = new Map<string, FakeMailServer>();
  private readonly handlers = new Map<string, RouteHandler>();
  private readonly faults: { route: string; fault: Fault }[] = [];

  constructor() {
    this.on('POST /mail/sync', (request) =>
      handleSync(this.logIn(request), request.body as Schemas['SyncRequest']),
    );
    this.on('POST /mail/actions', (request) =>
      handleActions(this.logIn(request), request.body as Schemas['ActionsRequest']),
    );
    this.on('POST /mail/search', (request) =>
      handleSearch(this.logIn(request), request.body as Schemas['SearchRequest']),
    );
    this.on('GET /mail/message', (request) => handleMessage(this.logIn(request), request.query));
    this.on('POST /mail/test-login', (request) => this.testLogin(request));
  }

  on(route: string, handler: RouteHandler): void {
    this.handlers.set(route, handler);
  }

  /** Applies `fault` to the next request to `route` that has no earlier fault. */
  failNext(route: string, fault: Fault): void {
    this.faults.push({ route, fault });
  }

  clearFaults(): void {
    this.faults.length = 0;
  }

  /** Runs the next request to `route`, and delays its response until the result is called. */
  holdNextResponse(route: string): () => void {
    const handler = this.getHandler(route);
    let release = (): void => {};
    const released = new Promise<void>((resolve) => (release = resolve));
    this.on(route, async (request) => {
      this.on(route, handler);
      const response = await handler(request);
      await released;
      return response;
    });
    return release;
  }

  listRequests(route: string): FakeRequest[] {
    return this.requests.filter((request) => request.route === route);
  }

  fetch: typeof globalThis.fetch = (input, init) =>
    Promise.race([this.respond(new URL(String(input)), init), rejectOnAbort(init?.signal)]);

  private async respond(url: URL, init: RequestInit = {}): Promise<Response> {
    const request: FakeRequest = {
      route: `${init.method ?? 'GET'} ${url.pathname}`,
      query: Object.fromEntries(url.searchParams),
      body: init.body ? JSON.parse(String(init.body)) : undefined,
      account: decodeAccount(new Headers(init.headers).get('Authorization')),
    };
    this.requests.push(request);
    if (this.findServer(request)?.failure === 'hang') return rejectOnAbort(init.signal);

    const faultIndex = this.faults.findIndex(({ route }) => route === request.route);
    const fault = faultIndex === -1 ? undefined : this.faults.splice(faultIndex, 1)[0]?.fault;
    if (fault === 'lostRequest') throw new TypeError('Network request failed');
    try {
      if (fault && fault !== 'lostResponse')
        throw new GatewayError({ code: fault, message: fault });
      const body = await this.getHandler(request.route)(request);
      if (fault === 'lostResponse') throw new TypeError('Network request failed');
      return new Response(JSON.stringify(body));
    } catch (error) {
      return new Response(JSON.stringify(toErrorResponse(error)), { status: 424 });
    }
  }

  private getHandler(route: string): RouteHandler {
    const handler = this.handlers.get(route);
    if (!handler) throw new Error(`FakeGateway has no handler for ${route}.`);
    return handler;
  }

  private findServer({ account }: FakeRequest): FakeMailServer | undefined {
    return this.servers.get(account?.username ?? '');
  }

  private logIn(request: FakeRequest): FakeMailServer {
    const server = this.findServer(request);
    const host = request.account?.incoming.host;
    if (server?.failure && server.failure !== 'hang') {
      throw new GatewayError({ code: server.failure, message: server.failure, host });
    }
    if (server && server.password === request.account?.secret) return server;
    throw new GatewayError({ code: 'auth_failed', message: 'The login was refused.' });
  }

  private testLogin(request: FakeRequest): Schemas['LoginTestResponse'] {
    try {
      return { failedStep: null, error: null, capabilities: this.logIn(request).capabilities };
    } catch (error) {
      const [failedStep = null] = (request.body as Schemas['LoginTestRequest']).steps;
      return { failedStep, error: toErrorResponse(error), capabilities: null };
    }
  }
}
