import { REQUEST_TIMEOUT_MS } from '@/api/client';
import { flushPromises } from '@/testing/FakeClock';
import type { ServerKind } from '@/testing/FakeMailServer';
import { ReadingHarness, buildAttachmentInfo } from '@/testing/ReadingHarness';

import { ATTACHMENT_CACHE_BYTES, removeOrphanedFiles } from './attachmentFiles';
import { downloadAttachment } from './downloadAttachment';

async function setUpAttachments(kind: ServerKind = 'imap') {
  const harness = new ReadingHarness();
  const attachments = ['2', '3', '4'].map((partId) => buildAttachmentInfo({ partId }));
  const { threadId, server } = await harness.addThread([{ attachments }], kind);
  const [message] = await harness.listMessages(threadId);

  async function download(index: number): Promise<string> {
    await harness.clock.advance(1);
    return downloadAttachment(harness.context, message!.attachments[index]!.id);
  }

  return { harness, server, download, files: harness.services.files };
}

/** Makes two files fit the cache, and three exceed it. */
function inflateFileSizes({ services: { files } }: ReadingHarness): void {
  const { getSize } = files;
  files.getSize = async (path) =>
    (await getSize(path)) === null ? null : ATTACHMENT_CACHE_BYTES / 2;
}

it('downloads a file once', async () => {
  const { harness, download } = await setUpAttachments();

  await download(0);
  await download(0);

  expect(harness.download).toHaveBeenCalledTimes(1);
});

it('downloads a file again after the system evicts it', async () => {
  const { files, download } = await setUpAttachments();
  await files.remove(await download(0));

  expect(await files.getSize(await download(0))).not.toBeNull();
});

it('gives two attachments of the same name their own paths', async () => {
  const { download } = await setUpAttachments();

  expect(await download(0)).not.toBe(await download(1));
});

it('evicts the least recently used file when the cache is full', async () => {
  const { harness, files, download } = await setUpAttachments();
  inflateFileSizes(harness);
  const paths = [await download(0), await download(1)];
  await download(0);

  await download(2);

  expect(await Promise.all(paths.map(files.getSize))).toEqual([expect.any(Number), null]);
});

it('never evicts a POP file', async () => {
  const { harness, files, download } = await setUpAttachments('pop');
  inflateFileSizes(harness);

  const paths = [await download(0), await download(1), await download(2)];

  expect(await Promise.all(paths.map(files.getSize))).not.toContain(null);
});

it('removes the file of a message that is gone', async () => {
  const { harness, server, files, download } = await setUpAttachments();
  const path = await download(0);
  server.removeMessage('INBOX', server.listMessages('INBOX')[0]!);
  await harness.sync();

  await removeOrphanedFiles(harness.context);

  expect(await files.getSize(path)).toBeNull();
});

it('rejects with the code of an error response', async () => {
  const { harness, download } = await setUpAttachments();
  const body = JSON.stringify({ code: 'message_not_found', message: 'No such UID.' });
  harness.download.mockResolvedValue({ status: 404, body });

  await expect(download(0)).rejects.toMatchObject({ code: 'message_not_found' });
});

it('gives up on a download that makes no progress', async () => {
  const { harness, download } = await setUpAttachments();
  harness.download.mockImplementation(
    (_path, { signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject)),
  );
  const failure = download(0).catch((error: unknown) => error);
  await flushPromises();
  await flushPromises();

  await harness.clock.advance(2 * REQUEST_TIMEOUT_MS);

  expect(await failure).toMatchObject({ code: 'gateway_unreachable' });
});
