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

import { createInboxes, ListRoute, renderInboxes } from './testing/renderInboxes';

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
