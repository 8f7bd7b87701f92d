import { fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { State } from 'react-native-gesture-handler';

import { getSettings } from '@/db/settings';
import { updateAccount } from '@/sync/accounts';
import { setThreadsSeen } from '@/sync/actions/threadActions';
import { updateSettings } from '@/sync/settings';
import { createTestHarness } from '@/testing/harness';
import {
  actAndFlush,
  getOpenedRoute,
  getRow,
  press,
  queryRow,
  renderListRoute,
  runRowAction,
  swipe,
  swipeRow,
} from '@/testing/mailList';
import { actionTints } from '@/theme';

import { MailListScreen } from './MailListScreen';

function ListRoute() {
  return <MailListScreen onShowFolders={() => {}} />;
}

async function createInboxes() {
  const harness = createTestHarness();
  const work = await harness.addAccount({ shortName: 'Work' });
  const home = await harness.addAccount({ shortName: 'Home' });
  work.server.addMessage('INBOX', { subject: 'Budget', seen: true, flagged: true });
  work.server.addMessage('INBOX', { subject: 'Roadmap' });
  home.server.addMessage('INBOX', { subject: 'Dinner' });
  await harness.sync();
  return { harness, work, home };
}

async function renderInboxes() {
  const inboxes = await createInboxes();
  await renderListRoute(ListRoute, inboxes.harness);
  return inboxes;
}

describe('accounts', () => {
  it('names the account of each row', async () => {
    await renderInboxes();

    expect(getRow('Roadmap')).toHaveAccessibleName(/In Work/);
    expect(getRow('Dinner')).toHaveAccessibleName(/In Home/);
  });

  it('narrows the list to the account of a chip', async () => {
    await renderInboxes();

    await press('Home, 1 unread');

    expect(queryRow('Dinner')).toBeDefined();
    expect(queryRow('Roadmap')).toBeUndefined();
  });

  it('has no chips or dots with one account', async () => {
    const harness = createTestHarness();
    const { server } = await harness.addAccount();
    server.addMessage('INBOX', { subject: 'Budget' });
    await harness.sync();

    await renderListRoute(ListRoute, harness);

    expect(queryRow('Budget')).toBeDefined();
    expect(screen.queryByTestId('account-chips')).toBeNull();
    expect(screen.queryByTestId('account-dot')).toBeNull();
  });

  it('leaves an excluded account out of the rows and the count', async () => {
    const { harness, home } = await renderInboxes();

    await actAndFlush(() =>
      updateAccount(harness.context, home.account.id, { includeInUnifiedInbox: false }),
    );

    expect(queryRow('Dinner')).toBeUndefined();
    expect(screen.getByText('All inboxes · 1 unread')).toBeOnTheScreen();
  });

  it('composes from the account that the list shows', async () => {
    const { home } = await renderInboxes();
    await press(/^Home, /);

    await press('Compose');

    expect(getOpenedRoute()).toEqual({
      pathname: '/compose',
      params: { accountId: home.account.id },
    });
  });
});

describe('the top bar', () => {
  it('keeps the view when the system cancels a swipe', async () => {
    await renderInboxes();

    await swipe('top-bar-swipe', -120, State.CANCELLED);

    expect(screen.getByRole('tab', { name: 'Inbox' })).toBeSelected();
  });

  it('shows the next view after a tap', async () => {
    await renderInboxes();

    await press(/^Inbox, All inboxes/);

    expect(screen.getByRole('tab', { name: 'Unread' })).toBeSelected();
    expect(queryRow('Budget')).toBeUndefined();
  });

  it('shows the previous view after a swipe right', async () => {
    await renderInboxes();

    await swipe('top-bar-swipe', 100);

    expect(screen.getByRole('tab', { name: 'Starred' })).toBeSelected();
  });

  it('stores the chosen view', async () => {
    const { harness } = await renderInboxes();

    await press('Starred', 'tab');

    expect((await getSettings(harness.context.db)).lastView).toBe('starred');
  });

  it('starts on the stored view', async () => {
    const { harness } = await createInboxes();
    await updateSettings(harness.context, { lastView: 'starred' });

    await renderListRoute(ListRoute, harness);

    expect(screen.getByRole('tab', { name: 'Starred' })).toBeSelected();
  });
});

describe('rows', () => {
  it('collapses a swiped row in the color of its action', async () => {
    await renderInboxes();

    await swipeRow('Dinner', -300);

    expect(screen.getByTestId('closing-tile')).toHaveStyle({
      backgroundColor: actionTints.archive.fill,
    });
  });

  it('opens a conversation', async () => {
    const { harness } = await renderInboxes();

    await actAndFlush(() => fireEvent.press(getRow('Dinner')));

    expect(getOpenedRoute().pathname).toBe(`/thread/${(await harness.getRow('Dinner')).id}`);
  });

  it('toggles read on a long press', async () => {
    await renderInboxes();

    await actAndFlush(() => fireEvent(getRow('Budget'), 'longPress'));

    expect(getRow('Budget')).toHaveAccessibleName(/^Unread/);
  });

  it('renders only the row that is starred', async () => {
    await renderInboxes();
    const subjects = ['Budget', 'Roadmap', 'Dinner'];
    // Each render of a row gives its element a new props object.
    const previousProps = subjects.map((subject) => getRow(subject).props);

    await runRowAction('Roadmap', 'Star');

    const renderedSubjects = subjects.filter(
      (subject, index) => getRow(subject).props !== previousProps[index],
    );
    expect(renderedSubjects).toEqual(['Roadmap']);
  });

  it('draws no picture when avatars are off', async () => {
    const { harness } = await renderInboxes();

    await actAndFlush(() => updateSettings(harness.context, { showAvatars: false }));

    expect(
      within(getRow('Dinner')).queryByTestId(/^avatar-/, { includeHiddenElements: true }),
    ).toBeNull();
  });
});

describe('a thread that is opened from Unread', () => {
  async function openUnreadThread() {
    const { harness } = await renderInboxes();
    await press('Unread', 'tab');
    const { threadIds } = await harness.getRow('Dinner');
    await actAndFlush(() => fireEvent.press(getRow('Dinner')));
    await actAndFlush(() => setThreadsSeen(harness.context, { threadIds }, true));
    await actAndFlush(() => router.back());
  }

  it('stays in the list', async () => {
    await openUnreadThread();

    expect(getRow('Dinner')).not.toHaveAccessibleName(/^Unread/);
  });

  it('goes after a refresh', async () => {
    await openUnreadThread();

    await actAndFlush(() => fireEvent(screen.getByTestId('list-title'), 'accessibilityAction'));

    expect(queryRow('Dinner')).toBeUndefined();
  });

  it('goes when the view is left', async () => {
    await openUnreadThread();

    await press('Inbox', 'tab');
    await press('Unread', 'tab');

    expect(queryRow('Dinner')).toBeUndefined();
  });
});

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
