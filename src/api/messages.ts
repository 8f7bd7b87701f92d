import { createQuerySerializer } from 'openapi-fetch';

import type { Services, TransferOptions } from '@/services/types';

import type { AuthorizationHeaders } from './authorization';
import { readData, type GatewayClient } from './client';
import type { paths } from './schema';
import { runTransfer } from './transfer';
import type { Schemas } from './types';

export type MessageBodyResponse = Schemas['MessageBody'];
export type AttachedMessage = Schemas['AttachedMessage'];
export type DownloadOptions = Partial<Pick<TransferOptions, 'signal' | 'onProgress'>>;

type MessageQuery = paths['/mail/message']['get']['parameters']['query'];
type AttachmentQuery = paths['/mail/attachment']['get']['parameters']['query'];

const serializeQuery = createQuerySerializer<AttachmentQuery>();

export function requestMessageBody(
  gateway: GatewayClient,
  headers: AuthorizationHeaders,
  query: MessageQuery,
): Promise<MessageBodyResponse> {
  return readData(gateway.GET('/mail/message', { headers, params: { query } }));
}

export function requestAttachedMessage(
  gateway: GatewayClient,
  headers: AuthorizationHeaders,
  query: AttachmentQuery,
): Promise<AttachedMessage> {
  return readData(gateway.GET('/mail/attached-message', { headers, params: { query } }));
}

/** Streams an attachment to `path`. */
export async function requestAttachment(
  { gatewayUrl, files, clock }: Pick<Services, 'gatewayUrl' | 'files' | 'clock'>,
  headers: AuthorizationHeaders,
  query: AttachmentQuery,
  path: string,
  options: DownloadOptions,
): Promise<void> {
  const url = `${gatewayUrl}/mail/attachment?${serializeQuery(query)}`;
  await runTransfer(
    clock,
    (transfer) => files.download(path, { ...transfer, url, headers: { ...headers } }),
    options,
  );
}
