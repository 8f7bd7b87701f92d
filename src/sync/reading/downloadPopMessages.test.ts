import type { MessageSummary } from '@/api/types';
import { messageBodies } from '@/db/schema/messages';
import { ReadingHarness, buildAttachmentInfo } from '@/testing/ReadingHarness';

import { downloadPopMessages } from './downloadPopMessages';

const ROUTE = 'GET /mail/message';

async function setUpAccount(summaries: Partial<MessageSummary>[]) {
  const harness = new ReadingHarness();
  const { account, server, threadId } = await harness.addThread(summaries, 'pop');
  return {
    harness,
    server,
    downloadAll: () => downloadPopMessages(harness.context, account.id),
    countBodies: () => harness.context.db.$count(messageBodies),
    getFilePath: async () => (await harness.listMessages(threadId))[0]?.attachments[0]?.localPath,
  };
}

it('downloads every body', async () => {
  const { downloadAll, countBodies } = await setUpAccount([{}, {}]);

  await downloadAll();

  expect(await countBodies()).toBe(2);
});

it('stores the files of a small message outside the cache, from the same response', async () => {
  const { harness, downloadAll, getFilePath } = await setUpAccount([{}]);
  harness.respondWithBody({ attachments: [{ ...buildAttachmentInfo(), contentBase64: 'AAAA' }] });

  await downloadAll();

  expect(await getFilePath()).toMatch(/^accounts\//);
  expect(harness.download).not.toHaveBeenCalled();
});

it('resumes with a file whose download failed', async () => {
  const { harness, downloadAll, getFilePath } = await setUpAccount([{ sizeBytes: 20_000_000 }]);
  harness.respondWithBody({ attachments: [{ ...buildAttachmentInfo(), contentBase64: null }] });
  harness.download.mockRejectedValueOnce(new TypeError('Network request failed'));
  await downloadAll();

  await downloadAll();

  expect(await getFilePath()).toMatch(/Deck\.pdf$/);
});

it('continues after a message that is past a limit', async () => {
  const { harness, downloadAll, countBodies } = await setUpAccount([{}, {}]);
  harness.gateway.failNext(ROUTE, 'size_limit_exceeded');

  await downloadAll();

  expect(await countBodies()).toBe(1);
});

it('stops when the server is unreachable', async () => {
  const { harness, downloadAll } = await setUpAccount([{}, {}]);
  harness.gateway.failNext(ROUTE, 'host_unreachable');

  await downloadAll();

  expect(harness.gateway.listRequests(ROUTE)).toHaveLength(1);
});

it('does not ask for a message that the server has dropped', async () => {
  const { harness, server, downloadAll } = await setUpAccount([{}]);
  server.removeMessage('INBOX', server.listMessages('INBOX')[0]!);
  await harness.sync();

  await downloadAll();

  expect(harness.gateway.listRequests(ROUTE)).toEqual([]);
});
