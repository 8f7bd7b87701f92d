import { act, screen } from '@testing-library/react-native';

import { saveAlias, setDefaultSender } from '@/sync/aliases';
import { AUTOSAVE_DELAY_MS } from '@/sync/drafts/autosaver';
import { saveDraft } from '@/sync/drafts/draftCommands';
import { queueDraft, UNDO_SEND_WINDOW_MS } from '@/sync/outbox/outboxCommands';

import {
  advanceClock,
  createHarness,
  listChipLabels,
  pressControl,
  renderScreen,
  typeText,
} from './testing/renderCompose';

const MAILTO = 'mailto:maya@example.test?subject=Plan';

async function renderNewMessage(params = {}) {
  const { harness } = await createHarness();
  await renderScreen(harness, '/compose', params);
  return harness;
}

describe('From', () => {
  it("starts with the current account's default sender", async () => {
    const { harness } = await createHarness();
    const { account } = await harness.addAccount({ shortName: 'Home' });
    await saveAlias(harness.context, {
      id: 'a',
      accountId: account.id,
      name: 'S',
      email: 'hi@home.test',
    });
    await setDefaultSender(harness.context, account.id, 'a');

    await renderScreen(harness, '/compose', { accountId: account.id });

    expect(screen.getByRole('button', { name: 'From hi@home.test, Home' })).toBeOnTheScreen();
  });

  it('changes the signature with the account', async () => {
    const { harness } = await createHarness();
    await harness.addAccount({ email: 'sam@home.test', signature: 'Love, Sam' });
    await renderScreen(harness, '/compose');

    await pressControl(harness, /^From/);
    await pressControl(harness, /sam@home.test/, 'radio');

    expect(screen.getByLabelText('Signature')).toHaveDisplayValue('Love, Sam');
  });
});

it("addresses the sender card's person", async () => {
  await renderNewMessage({ to: 'maya@example.test', toName: 'Maya' });

  expect(listChipLabels('to')).toEqual(['Maya <maya@example.test>']);
});

describe('Send', () => {
  it('closes at once and delivers after the undo window', async () => {
    const harness = await renderNewMessage({ mailto: MAILTO });
    await typeText(harness, 'Message', 'Hello');

    await pressControl(harness, 'Send');
    expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
    await advanceClock(harness, UNDO_SEND_WINDOW_MS);

    expect(harness.deliveries).toMatchObject([{ subject: 'Plan', bodyText: 'Hello\n\nSam' }]);
  });

  it('reopens the message on Undo', async () => {
    const harness = await renderNewMessage({ mailto: MAILTO });
    await pressControl(harness, 'Send');

    await pressControl(harness, 'Undo');
    await advanceClock(harness, UNDO_SEND_WINDOW_MS);

    expect(await screen.findByLabelText('Subject')).toHaveDisplayValue('Plan');
    expect(harness.deliveries).toEqual([]);
  });

  it('needs a recipient', async () => {
    const harness = await renderNewMessage();

    await pressControl(harness, 'Send');

    expect(screen.getByText('Add at least one recipient.')).toBeOnTheScreen();
  });

  it('clears the error once a recipient is typed', async () => {
    const harness = await renderNewMessage();
    await pressControl(harness, 'Send');

    await typeText(harness, 'To', 'maya@example.test');

    expect(screen.queryByText('Add at least one recipient.')).not.toBeOnTheScreen();
  });

  it('refuses an invalid address beside a valid one', async () => {
    const harness = await renderNewMessage({ mailto: MAILTO });
    await typeText(harness, 'To', 'jonas');

    await pressControl(harness, 'Send');

    expect(screen.getByText('“jonas” isn’t an email address.')).toBeOnTheScreen();
  });

  it('asks about an empty subject only once', async () => {
    const harness = await renderNewMessage({ to: 'maya@example.test' });
    await pressControl(harness, 'Send');
    await pressControl(harness, 'Keep editing');

    await pressControl(harness, 'Send');

    expect(await harness.listDrafts()).toMatchObject([{ state: 'QUEUED' }]);
  });

  it('has no Send & Archive on a new message', async () => {
    await renderNewMessage();

    expect(screen.queryByRole('button', { name: 'Send & Archive' })).not.toBeOnTheScreen();
  });
});

describe('saving', () => {
  it('stores what is typed, including an unfinished recipient', async () => {
    const harness = await renderNewMessage();
    await typeText(harness, 'Message', 'Hello');
    await typeText(harness, 'To', 'maya@exa');

    await advanceClock(harness, AUTOSAVE_DELAY_MS);

    expect(await harness.listDrafts()).toMatchObject([
      { body: 'Hello', to: [{ email: 'maya@exa' }] },
    ]);
  });

  it('stores the draft at once when the user leaves the app', async () => {
    const harness = await renderNewMessage();
    await typeText(harness, 'Message', 'Hello');

    await act(async () => harness.isForeground.setValue(false));
    await advanceClock(harness);

    expect(await harness.listDrafts()).toMatchObject([{ body: 'Hello' }]);
  });
});

describe('Close', () => {
  it('leaves nothing behind for an untouched message', async () => {
    const harness = await renderNewMessage({ mailto: MAILTO });

    await pressControl(harness, 'Close');

    expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
    expect(await harness.listDrafts()).toEqual([]);
  });

  it.each([
    ['Save draft', [{ body: 'Hello', saveState: 'UPLOADED' }]],
    ['Discard draft', []],
  ])('follows the choice "%s"', async (choice, expectedDrafts) => {
    const harness = await renderNewMessage();
    await typeText(harness, 'Message', 'Hello');

    await pressControl(harness, 'Close');
    await pressControl(harness, choice);
    await advanceClock(harness, AUTOSAVE_DELAY_MS);

    expect(await harness.listDrafts()).toMatchObject(expectedDrafts);
  });

  it('does not ask about a saved draft that was only read', async () => {
    const { harness } = await createHarness();
    const draft = await harness.writeDraft();
    await saveDraft(harness.context, draft.id);
    await renderScreen(harness, '/compose', { draftId: draft.id });

    await pressControl(harness, 'Close');

    expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
    expect(await harness.listDrafts()).toHaveLength(1);
  });
});

it("warns that editing another client's draft removes its formatting", async () => {
  const { harness, server } = await createHarness();
  server.addMessage('Drafts', { subject: 'Notes' });
  harness.gateway.on('GET /mail/message', () => ({
    bodyHtml: '<b>Hi</b>',
    bodyText: 'Hi',
    snippet: 'Hi',
    hasRemoteContent: false,
    attachments: null,
  }));
  await harness.sync();
  const { latestMessageId } = await harness.getRow('Notes', 'drafts');

  await renderScreen(harness, '/compose', { serverDraftMessageId: latestMessageId });

  expect(screen.getByText('Editing here removes this draft’s formatting')).toBeOnTheScreen();
});

it('does not edit a message that is in the outbox', async () => {
  const { harness } = await createHarness();
  const draft = await harness.writeDraft();
  await queueDraft(harness.context, draft.id);

  await renderScreen(harness, '/compose', { draftId: draft.id });

  expect(screen.getByText('It’s in your Outbox')).toBeOnTheScreen();
});

it('says so when the draft no longer exists', async () => {
  await renderNewMessage({ draftId: 'deleted' });

  expect(screen.getByText('This message is gone')).toBeOnTheScreen();
});
