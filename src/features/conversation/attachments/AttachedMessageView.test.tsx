import { screen } from '@testing-library/react-native';

import type { AttachedMessage } from '@/api/messages';
import type { Fault } from '@/testing/FakeGateway';
import { buildAttachmentInfo } from '@/testing/ReadingHarness';

import { createHarness, pressControl, renderConversation } from '../testing/renderConversation';

const ROUTE = 'GET /mail/attached-message';
const REMOTE_POLICY = /img-src data: https:/;
const MESSAGE: AttachedMessage = {
  subject: 'Booking',
  sender: { name: 'Ann', email: 'ann@example.test' },
  to: [],
  cc: [],
  date: null,
  body: {
    bodyHtml: '<img src="https://a.test/">',
    bodyText: null,
    snippet: '',
    hasRemoteContent: true,
    attachments: [],
  },
};

async function openAttachedMessage(fault?: Fault) {
  const harness = createHarness();
  const attachment = buildAttachmentInfo({ filename: '', mimeType: 'message/rfc822' });
  const { threadId } = await harness.addThread([{ attachments: [attachment] }]);
  harness.gateway.on(ROUTE, () => MESSAGE);
  if (fault) harness.gateway.failNext(ROUTE, fault);
  await renderConversation(harness, threadId);
  await pressControl(/^Message\.eml/);
}

it('shows the sender with the address', async () => {
  await openAttachedMessage();

  expect(await screen.findByText('Ann <ann@example.test>')).toBeOnTheScreen();
});

it('blocks remote content at first', async () => {
  await openAttachedMessage();
  await screen.findByText('Booking');

  expect(screen.getByTestId('document')).not.toHaveTextContent(REMOTE_POLICY);
});

it('allows remote content after Load images', async () => {
  await openAttachedMessage();

  await pressControl('Load images');

  expect(screen.getByTestId('document')).toHaveTextContent(REMOTE_POLICY);
});

it('shows the message after Retry', async () => {
  await openAttachedMessage('timeout');

  await pressControl('Retry');

  expect(await screen.findByText('Booking')).toBeOnTheScreen();
});
