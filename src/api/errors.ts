import type { components } from './schema';

export type ErrorResponse = components['schemas']['ErrorResponse'];

/** The gateway's codes, and `gateway_unreachable` for a request that got no answer from it. */
export type GatewayErrorCode = ErrorResponse['code'] | 'gateway_unreachable';

const HTTP_CONTENT_TOO_LARGE = 413;

export class GatewayError extends Error {
  readonly code: GatewayErrorCode;
  readonly host: string | null;
  readonly refusedRecipients: string[];

  constructor(
    details: Partial<Omit<ErrorResponse, 'code'>> & { code: GatewayErrorCode; message: string },
    options?: ErrorOptions,
  ) {
    super(details.message, options);
    this.name = 'GatewayError';
    this.code = details.code;
    this.host = details.host ?? null;
    this.refusedRecipients = details.refusedRecipients ?? [];
  }
}

/** True if no request can succeed until the user enters a password or signs in again. */
export function requiresSignIn(code: string | undefined): boolean {
  return code === 'auth_failed' || code === 'oauth_grant_invalid';
}

function isErrorResponse(body: unknown): body is ErrorResponse {
  return typeof body === 'object' && body !== null && 'code' in body && 'message' in body;
}

function parseJsonOrNull(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** Converts a non-2xx response. A body without a code comes from a proxy, not the gateway. */
export function parseErrorResponse(status: number, bodyText: string): GatewayError {
  const body = parseJsonOrNull(bodyText);
  if (isErrorResponse(body)) return new GatewayError(body);
  return new GatewayError({
    code: status === HTTP_CONTENT_TOO_LARGE ? 'size_limit_exceeded' : 'gateway_unreachable',
    message: `HTTP status ${status} without an error code.`,
  });
}
