import { fireEvent, screen } from '@testing-library/react-native';
import { Button, Text } from 'react-native';

import { useListSelection } from '@/hooks/useListSelection';
import { deleteAccount } from '@/sync/accounts';
import { createTestHarness } from '@/testing/harness';
import { actAndFlush, getOpenedRoute, press, renderListRoute, swipe } from '@/testing/mailList';

import { PaneLayout } from './PaneLayout';

function FakeListPane({ onShowFolders }: { onShowFolders(): void }) {
  const { selector, account } = useListSelection();
  return (
    <>
      <Text testID="list">{`${account?.shortName ?? 'All'} ${selector.view}`}</Text>
      <Button title="Folders" onPress={onShowFolders} />
    </>
  );
}

async function renderPanes() {
  const harness = createTestHarness();
  const work = await harness.addAccount({
    shortName: 'Work',
    kind: 'gmail',
    priorityEnabled: true,
  });
  const home = await harness.addAccount({ shortName: 'Home' });
  work.server.addMessage('INBOX');
  home.server.addMessage('INBOX');
  home.server.addMessage('Drafts', { seen: true });
  home.server.addMailbox('Bills');
  home.server.addMessage('Bills');
  await harness.sync();
  await renderListRoute(() => <PaneLayout ListPane={FakeListPane} />, harness);
  return { harness, work, home };
}

async function openAccount(name: string) {
  await press('Folders');
  await press('Accounts');
  await press(new RegExp(`^${name}, `));
}

function queryButton(name: string | RegExp) {
  return screen.queryByRole('button', { name });
}

describe('moving between panes', () => {
  it('reveals only Folders after one swipe, however long', async () => {
    await renderPanes();

    await swipe('pane-swipe', 2000);

    expect(queryButton('Sent')).toBeOnTheScreen();
    expect(queryButton('Settings')).toBeNull();
  });

  it('reveals Accounts after a second swipe', async () => {
    await renderPanes();
    await swipe('pane-swipe', 500);

    await swipe('pane-swipe', 2000);

    expect(queryButton('Settings')).toBeOnTheScreen();
  });

  it('stays on the list after a short swipe', async () => {
    await renderPanes();

    await swipe('pane-swipe', 40);

    expect(queryButton('Sent')).toBeNull();
  });

  it('returns to the list from its visible strip', async () => {
    await renderPanes();
    await press('Folders');

    await press('Back to messages');

    expect(screen.getByTestId('list')).toBeOnTheScreen();
  });
});

describe('Folders', () => {
  it('shows the chosen view in the list', async () => {
    await renderPanes();
    await press('Folders');

    await press('Trash');

    expect(screen.getByTestId('list')).toHaveTextContent('All trash');
  });

  it.each(['Inbox, 2 unread', 'Drafts, 1 saved', 'Priority'])(
    'lists "%s" for All inboxes',
    async (name) => {
      await renderPanes();

      await press('Folders');

      expect(queryButton(name)).toBeOnTheScreen();
    },
  );

  it('omits Priority for an account without it', async () => {
    await renderPanes();
    await openAccount('Home');

    await press('Folders');

    expect(queryButton('Priority')).toBeNull();
  });

  it('opens one of the account’s folders', async () => {
    await renderPanes();
    await openAccount('Home');
    await press('Folders');

    await press('Bills, 1 unread');

    expect(screen.getByTestId('list')).toHaveTextContent('Home mailbox');
  });

  it('creates a folder', async () => {
    await renderPanes();
    await openAccount('Home');
    await press('Folders');
    await press('New folder');
    fireEvent.changeText(screen.getByLabelText('Folder name'), 'Garden');

    await press('Create folder');

    expect(queryButton('Garden')).toBeOnTheScreen();
  });
});

describe('Accounts', () => {
  it('shows the inbox of the chosen account', async () => {
    await renderPanes();

    await openAccount('Work');

    expect(screen.getByTestId('list')).toHaveTextContent('Work inbox');
  });

  it('says which account needs a password', async () => {
    const { harness, home } = await renderPanes();
    home.server.failure = 'auth_failed';
    await press('Folders');
    await press('Accounts');

    await actAndFlush(harness.sync);

    expect(queryButton(/^Home, Needs your password/)).toBeOnTheScreen();
  });

  it('leaves an account that is deleted', async () => {
    const { harness, home } = await renderPanes();
    await openAccount('Home');

    await actAndFlush(() => deleteAccount(harness.context, home.account.id));

    expect(screen.getByTestId('list')).toHaveTextContent('Work inbox');
  });

  it.each([
    ['Add account', '/add-account'],
    ['Settings', '/settings'],
  ])('opens %s', async (name, pathname) => {
    await renderPanes();
    await press('Folders');
    await press('Accounts');

    await press(name);

    expect(getOpenedRoute().pathname).toBe(pathname);
  });
});
