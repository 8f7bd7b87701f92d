import { screen } from '@testing-library/react-native';

import { UNDO_SEND_WINDOW_MS } from '@/sync/outbox/outboxCommands';

import {
  advanceClock,
  createHarness,
  listChipLabels,
  pressControl,
  renderScreen,
  typeText,
} from './testing/renderCompose';

const createAddress = (localPart: string) => ({ name: null, email: `${localPart}@example.test` });
const original = {
  subject: 'Lunch',
  snippet: 'Noon?',
  sender: createAddress('maya'),
  to: [createAddress('sam'), createAddress('jonas')],
  cc: [createAddress('hana')],
};
const pdf = {
  partId: '2',
  filename: 'Menu.pdf',
  mimeType: 'application/pdf',
  sizeBytes: 9,
  isInline: false,
};

async function renderReply(mode = 'reply') {
  const { harness, messageId } = await createHarness([original]);
  await renderScreen(harness, '/compose', { mode, messageId });
  return harness;
}

describe('a reply', () => {
  it('adds the other recipients with Reply all', async () => {
    const harness = await renderReply();

    await pressControl(harness, 'Reply all', 'switch');

    expect(listChipLabels('to')).toEqual(['maya@example.test', 'jonas@example.test']);
    expect(listChipLabels('cc')).toEqual(['hana@example.test']);
  });

  it('keeps a typed recipient through both switches, even one from the original', async () => {
    const harness = await renderReply();
    await typeText(harness, 'To', 'jonas@example.test,');

    await pressControl(harness, 'Reply all', 'switch');
    await pressControl(harness, 'Reply all', 'switch');

    expect(listChipLabels('to')).toEqual(['maya@example.test', 'jonas@example.test']);
    expect(listChipLabels('cc')).toEqual([]);
  });

  it('is sent without the quote once that is removed', async () => {
    const harness = await renderReply();
    await pressControl(harness, 'Quoted text');
    await pressControl(harness, 'Remove quote');

    await pressControl(harness, 'Send');
    await advanceClock(harness, UNDO_SEND_WINDOW_MS);

    expect(harness.deliveries).toMatchObject([{ bodyText: 'Sam' }]);
  });

  async function renderReplyWithoutBody() {
    const { harness, messageId } = await createHarness([original]);
    harness.gateway.failNext('GET /mail/message', 'lostRequest');
    await renderScreen(harness, '/compose', { mode: 'reply', messageId });
    return harness;
  }

  it('warns when the original does not download', async () => {
    await renderReplyWithoutBody();

    expect(screen.getByText('Only the start of the original is quoted')).toBeOnTheScreen();
  });

  it('marks a quoted snippet as shortened for the recipient', async () => {
    const harness = await renderReplyWithoutBody();

    await pressControl(harness, 'Send');
    await advanceClock(harness, UNDO_SEND_WINDOW_MS);

    expect(harness.deliveries[0]?.bodyText).toMatch(/> Noon\? \[…\]$/);
  });

  it('quotes the whole original after a second download', async () => {
    const harness = await renderReplyWithoutBody();

    await pressControl(harness, 'Try again');
    await pressControl(harness, 'Send');
    await advanceClock(harness, UNDO_SEND_WINDOW_MS);

    expect(harness.deliveries[0]?.bodyText).toMatch(/wrote:\n> [^…]+$/);
  });

  it('offers only Bcc when Cc is shown', async () => {
    await renderReply('replyAll');

    expect(screen.getByRole('button', { name: 'Show Bcc' })).toBeOnTheScreen();
  });

  it('asks where to archive before queueing, if the account has no Archive', async () => {
    const { harness, server, messageId } = await createHarness([original]);
    server.mailboxes.delete('Archive');
    await harness.sync();
    await renderScreen(harness, '/compose', { mode: 'reply', messageId });

    await pressControl(harness, 'Send & Archive');

    expect(screen.getByText('Work has no Archive folder')).toBeOnTheScreen();
    expect(await harness.listDrafts()).toEqual([]);
  });
});

describe('a forward', () => {
  async function renderForward(failingRoute?: string) {
    const { harness, messageId } = await createHarness([{ ...original, attachments: [pdf] }]);
    harness.gateway.on('GET /mail/attachment', () => '%PDF');
    if (failingRoute) harness.gateway.failNext(failingRoute, 'lostRequest');
    await renderScreen(harness, '/compose', { mode: 'forward', messageId });
    return harness;
  }

  it('is not queued while an attachment is missing', async () => {
    const harness = await renderForward('GET /mail/attachment');
    await typeText(harness, 'To', 'leo@example.test');

    await pressControl(harness, 'Send');

    expect(screen.getByText('Couldn’t download 1 attachment')).toBeOnTheScreen();
    expect(await harness.listDrafts()).toEqual([]);
  });

  it('carries the attachment after a second download', async () => {
    const harness = await renderForward('GET /mail/attachment');
    await typeText(harness, 'To', 'leo@example.test');

    await pressControl(harness, 'Try again');
    await pressControl(harness, 'Send');
    await advanceClock(harness, UNDO_SEND_WINDOW_MS);

    expect(harness.deliveries).toMatchObject([
      { subject: 'Fwd: Lunch', attachments: [{ filename: 'Menu.pdf' }] },
    ]);
  });

  it('does not count the download as an edit', async () => {
    const harness = await renderForward();

    await pressControl(harness, 'Close');

    expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
  });

  it('offers to try again when the body does not download', async () => {
    const harness = await renderForward('GET /mail/message');

    await pressControl(harness, 'Try again');
    await advanceClock(harness);

    expect(await screen.findByLabelText('Subject')).toHaveDisplayValue('Fwd: Lunch');
  });
});
