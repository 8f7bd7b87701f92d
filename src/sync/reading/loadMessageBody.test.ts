import { ReadingHarness, buildAttachmentInfo } from '@/testing/ReadingHarness';

import { loadMessageBody } from './loadMessageBody';

async function setUpMessage(...parameters: Parameters<ReadingHarness['addThread']>) {
  const harness = new ReadingHarness();
  const { threadId } = await harness.addThread(...parameters);
  const [message] = await harness.listMessages(threadId);
  return { harness, threadId, loadBody: () => loadMessageBody(harness.context, message!.id) };
}

it('keeps the body across a restart', async () => {
  const { harness, loadBody } = await setUpMessage([{ snippet: 'Hello' }]);
  await loadBody();
  harness.restart();
  harness.gateway.failNext('GET /mail/message', 'lostRequest');

  expect(await loadBody()).toMatchObject({ bodyText: 'Hello' });
});

it('makes one request for concurrent loads', async () => {
  const { harness, loadBody } = await setUpMessage([{}]);

  await Promise.all([loadBody(), loadBody()]);

  expect(harness.gateway.listRequests('GET /mail/message')).toHaveLength(1);
});

it('asks an IMAP server for the body parts alone', async () => {
  const { harness, loadBody } = await setUpMessage([{ bodyRef: 'parts' }]);

  await loadBody();

  expect(harness.gateway.listRequests('GET /mail/message')[0]?.query).toMatchObject({
    bodyRef: 'parts',
    includeAttachmentContent: 'false',
  });
});

it('completes the row of a POP message', async () => {
  const { harness, loadBody } = await setUpMessage([{ snippet: '' }], 'pop');
  harness.respondWithBody({ attachments: [{ ...buildAttachmentInfo(), contentBase64: 'AAAA' }] });

  await loadBody();

  expect(await harness.listRows()).toMatchObject([{ snippet: 'Hello', hasAttachment: true }]);
});

it('keeps the id of an attachment that the summary already listed', async () => {
  const info = buildAttachmentInfo();
  const { harness, threadId, loadBody } = await setUpMessage([{ attachments: [info] }], 'pop');
  const [before] = await harness.listMessages(threadId);
  harness.respondWithBody({ attachments: [{ ...info, contentBase64: null }] });

  await loadBody();

  const [after] = await harness.listMessages(threadId);
  expect(after?.attachments).toEqual(before?.attachments);
});
