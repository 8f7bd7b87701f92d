import { act, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import type { Schemas } from '@/api/types';
import type { Services } from '@/services/types';
import { buildAttachmentInfo } from '@/testing/ReadingHarness';

import { createHarness, pressControl, renderConversation } from '../testing/renderConversation';

const CHIP_NAME = 'Deck.pdf, PDF, 2 KB';

async function openMessage(
  attachment: Partial<Schemas['AttachmentInfo']> = {},
  services: Partial<Services> = {},
) {
  const harness = createHarness(services);
  const { threadId } = await harness.addThread([
    { attachments: [buildAttachmentInfo(attachment)] },
  ]);
  await renderConversation(harness, threadId);
  return {
    download: harness.download,
    shareFile: jest.spyOn(harness.services.system, 'shareFile'),
  };
}

async function startEndlessDownload() {
  const { download } = await openMessage();
  download.mockImplementation(
    (_path, { signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject)),
  );
  await pressControl(CHIP_NAME);
  return download.mock.calls[0]![1];
}

it('has no chip for an inline image', async () => {
  await openMessage({ isInline: true });

  expect(screen.queryByText('Deck.pdf')).not.toBeOnTheScreen();
});

it('has a chip for an inline photo', async () => {
  await openMessage({ filename: 'Beach.jpg', isInline: true, sizeBytes: 2_000_000 });

  expect(screen.getByText('Beach.jpg')).toBeOnTheScreen();
});

it('shows the progress of a download', async () => {
  const { onProgress } = await startEndlessDownload();

  act(() => onProgress(1024));

  expect(screen.getByText('50% of 2 KB')).toBeOnTheScreen();
});

it('aborts the download on a second press', async () => {
  const { signal } = await startEndlessDownload();

  await pressControl('Cancel download of Deck.pdf');

  expect(signal.aborted).toBe(true);
});

it('reports no failure for a cancelled download', async () => {
  await startEndlessDownload();

  await pressControl('Cancel download of Deck.pdf');

  expect(screen.queryByText('Couldn’t load this file')).not.toBeOnTheScreen();
});

it('reports a failed download', async () => {
  const { download } = await openMessage();
  download.mockRejectedValue(new TypeError('Network request failed'));

  await pressControl(CHIP_NAME);

  expect(await screen.findByText('Couldn’t load this file')).toBeOnTheScreen();
});

it('previews a PDF', async () => {
  await openMessage({}, { DocumentView: ({ uri }) => <Text>Preview of {uri}</Text> });

  await pressControl(CHIP_NAME);

  expect(await screen.findByText(/^Preview of file:.*Deck\.pdf$/)).toBeOnTheScreen();
});

it('shares a PDF where the platform has no preview', async () => {
  const { shareFile } = await openMessage();

  await pressControl(CHIP_NAME);

  expect(shareFile).toHaveBeenCalledWith(expect.stringMatching(/Deck\.pdf$/), 'application/pdf');
});

it('shares an image from the viewer', async () => {
  const { shareFile } = await openMessage({ filename: 'Beach.png', mimeType: 'image/png' });
  await pressControl(/^Beach\.png/);

  await pressControl('Share');

  expect(shareFile).toHaveBeenCalledWith(expect.stringMatching(/Beach\.png$/), 'image/png');
});
