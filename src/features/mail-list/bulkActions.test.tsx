import { fireEvent, screen } from '@testing-library/react-native';

import { updateSettings } from '@/sync/settings';
import { createTestHarness } from '@/testing/harness';
import { actAndFlush, getRow, press, renderListRoute } from '@/testing/mailList';

import { ListRoute, renderInboxes } from './testing/renderInboxes';

describe('multi-select', () => {
  async function selectAcrossAccounts() {
    const inboxes = await renderInboxes();
    await actAndFlush(() => fireEvent.press(screen.getByLabelText('Select Roadmap')));
    await actAndFlush(() => fireEvent.press(getRow('Dinner')));
    return inboxes;
  }

  it('counts the selected rows', async () => {
    await selectAcrossAccounts();

    expect(screen.getByText('2 selected')).toBeOnTheScreen();
  });

  it('applies an action in each account and ends', async () => {
    const { harness } = await selectAcrossAccounts();

    await press('Delete');

    expect(await harness.listSubjects('trash')).toEqual(['Dinner', 'Roadmap']);
    expect(screen.getByRole('button', { name: 'Compose' })).toBeOnTheScreen();
  });

  it('offers the other actions in a sheet', async () => {
    const { harness } = await selectAcrossAccounts();

    await press('More actions');
    await press('Move to Spam');

    expect(await harness.listSubjects('spam')).toEqual(['Dinner', 'Roadmap']);
  });

  it('keeps the selection when a sheet is dismissed', async () => {
    await selectAcrossAccounts();

    await press('Label');
    await press('Dismiss');

    expect(screen.getByText('2 selected')).toBeOnTheScreen();
  });

  it('starts from a button when avatars are off', async () => {
    const { harness } = await renderInboxes();
    await actAndFlush(() => updateSettings(harness.context, { showAvatars: false }));

    await press('Select');
    await press('Select all');

    expect(screen.getByText('3 selected')).toBeOnTheScreen();
  });
});

describe('Mark all as read', () => {
  async function renderUnreadThreads(count: number) {
    const harness = createTestHarness();
    const { server } = await harness.addAccount();
    for (let index = 0; index < count; index += 1) server.addMessage('INBOX');
    await harness.sync();
    await renderListRoute(ListRoute, harness);
    return harness;
  }

  it('acts at once on 50 threads', async () => {
    const harness = await renderUnreadThreads(50);

    await press('Mark all as read');

    expect(await harness.listRows('unread')).toEqual([]);
  });

  it('changes nothing if the confirmation for 51 threads is cancelled', async () => {
    const harness = await renderUnreadThreads(51);

    await press('Mark all as read');
    await press('Cancel');

    expect(await harness.listRows('unread')).toHaveLength(51);
  });

  it('can be undone', async () => {
    const harness = await renderUnreadThreads(2);
    await press('Mark all as read');

    await press('Undo');

    expect(await harness.listRows('unread')).toHaveLength(2);
  });
});
