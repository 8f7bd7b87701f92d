import type { Services } from '@/services/types';

import type { AuthorizationHeaders } from './authorization';
import { runTransfer } from './transfer';
import type { Schemas } from './types';

export type OutgoingMessage = Schemas['OutgoingMessage'];

export interface UploadFile {
  path: string;
  sizeBytes: number;
}

type UploadServices = Pick<Services, 'gatewayUrl' | 'files' | 'clock'>;

/** The slowest expected rate, in bytes per millisecond, from the gateway to the mail server. */
const MIN_RELAY_RATE = 250;

async function postForm<Response>(
  services: UploadServices,
  route: string,
  headers: AuthorizationHeaders,
  request: object,
  files: UploadFile[],
): Promise<Response> {
  const totalBytes = files.reduce((total, file) => total + file.sizeBytes, 0);
  const form = {
    fields: { request: JSON.stringify(request) },
    files: files.map(({ path }) => ({ fieldName: 'attachments', path })),
  };
  const url = services.gatewayUrl + route;
  const body = await runTransfer(
    services.clock,
    (options) => services.files.upload(form, { ...options, url, headers: { ...headers } }),
    {
      // After the upload the gateway relays the files, and that progress is not reported.
      getExtraTimeoutMs: (transferredBytes) =>
        transferredBytes >= totalBytes ? totalBytes / MIN_RELAY_RATE : 0,
    },
  );
  return JSON.parse(body) as Response;
}

export function requestSend(
  services: UploadServices,
  headers: AuthorizationHeaders,
  request: Schemas['SendRequest'],
  files: UploadFile[],
): Promise<Schemas['SendResponse']> {
  return postForm(services, '/mail/send', headers, request, files);
}

export function requestAppend(
  services: UploadServices,
  headers: AuthorizationHeaders,
  request: Schemas['AppendRequest'],
  files: UploadFile[],
): Promise<Schemas['AppendResponse']> {
  return postForm(services, '/mail/append', headers, request, files);
}
