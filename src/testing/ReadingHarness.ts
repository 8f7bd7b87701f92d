import type { MessageBodyResponse } from '@/api/messages';
import type { MessageSummary, Schemas } from '@/api/types';
import { getThreadDetail, type ThreadMessage } from '@/db/threads';
import type { FileService, Services } from '@/services/types';

import type { ServerKind } from './FakeMailServer';
import { createFakeFileService } from './fakeServices';
import { TestHarness, type TestAccount } from './harness';

export function buildAttachmentInfo(
  overrides: Partial<Schemas['AttachmentInfo']> = {},
): Schemas['AttachmentInfo'] {
  return {
    partId: '2',
    filename: 'Deck.pdf',
    mimeType: 'application/pdf',
    sizeBytes: 2048,
    isInline: false,
    ...overrides,
  };
}

/** A harness with one thread, whose attachment downloads succeed unless a test says otherwise. */
export class ReadingHarness extends TestHarness {
  readonly download: jest.MockedFunction<FileService['download']>;

  constructor(services: Partial<Services> = {}) {
    const files = createFakeFileService();
    const download = jest.fn<
      ReturnType<FileService['download']>,
      Parameters<FileService['download']>
    >(async (path) => {
      await files.writeBase64(path, 'AAAA');
      return { status: 200, body: '' };
    });
    super({ services: { files: { ...files, download }, ...services } });
    this.download = download;
  }

  /** Adds an account whose Inbox holds `summaries` as one thread, and syncs it. */
  async addThread(
    summaries: Partial<MessageSummary>[],
    kind: ServerKind = 'imap',
  ): Promise<TestAccount & { threadId: string }> {
    const { account, server } = await this.addAccount({ kind });
    summaries.forEach((summary, index) =>
      server.addMessage('INBOX', {
        subject: 'Trip plans',
        messageIdHeader: `${index}@example.test`,
        inReplyTo: index === 0 ? null : `${index - 1}@example.test`,
        ...summary,
      }),
    );
    await this.sync();
    return { account, server, threadId: (await this.getRow('Trip plans')).id };
  }

  async listMessages(threadId: string): Promise<ThreadMessage[]> {
    return (await getThreadDetail(this.context.db, threadId))?.messages ?? [];
  }

  respondWithBody(overrides: Partial<MessageBodyResponse>): void {
    this.gateway.on('GET /mail/message', () => ({
      bodyHtml: null,
      bodyText: 'Hello',
      snippet: 'Hello',
      hasRemoteContent: false,
      attachments: null,
      ...overrides,
    }));
  }
}
