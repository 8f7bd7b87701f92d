import { screen } from '@testing-library/react-native';

import { daysAgo } from '@/testing/builders';
import { createTestHarness } from '@/testing/harness';
import { actAndFlush, getOpenedRoute, press, queryRow, renderListRoute } from '@/testing/mailList';

import { MailListScreen } from './MailListScreen';

function ListRoute() {
  return <MailListScreen onShowFolders={() => {}} />;
}

async function createAccounts() {
  const harness = createTestHarness();
  const work = await harness.addAccount({ shortName: 'Work' });
  const home = await harness.addAccount({ shortName: 'Home' });
  return { harness, work, home };
}

describe('a list without rows', () => {
  it('shows skeleton rows until the first sync', async () => {
    const { harness } = await createAccounts();

    await renderListRoute(ListRoute, harness);

    expect(screen.getByRole('progressbar', { name: 'Loading messages' })).toBeOnTheScreen();
  });

  it('says that the user is caught up', async () => {
    const { harness } = await createAccounts();
    await harness.sync();

    await renderListRoute(ListRoute, harness);

    expect(screen.getByText('No messages')).toBeOnTheScreen();
    expect(screen.getByText('You’re all caught up in 2 accounts.')).toBeOnTheScreen();
  });

  it('does not claim an empty inbox before any sync has succeeded', async () => {
    const { harness } = await createAccounts();
    harness.isOnline.setValue(false);

    await renderListRoute(ListRoute, harness);

    expect(screen.getByText(/as soon as Braid can connect/)).toBeOnTheScreen();
  });

  it('loads mail older than the first sync on request', async () => {
    const { harness, work } = await createAccounts();
    work.server.addMessage('INBOX', { subject: 'Contract', date: daysAgo(90), seen: true });
    await harness.sync();
    await renderListRoute(ListRoute, harness);

    await press('Load older mail');

    expect(queryRow('Contract')).toBeDefined();
  });
});

it('shows the progress of a first sync', async () => {
  const { harness, work } = await createAccounts();
  await renderListRoute(ListRoute, harness);

  await actAndFlush(() =>
    harness.context.syncProgress.setState({
      [work.account.id]: { storedCount: 50, totalCount: 200 },
    }),
  );

  expect(screen.getByRole('progressbar', { name: 'Getting mail for Work…' })).toHaveTextContent(
    /50 of 200/,
  );
});

describe('banners', () => {
  async function renderSyncedAccounts() {
    const accounts = await createAccounts();
    accounts.home.server.addMessage('INBOX', { subject: 'Dinner' });
    await accounts.harness.sync();
    await renderListRoute(ListRoute, accounts.harness);
    return accounts;
  }

  it('gives the time of the last sync while offline', async () => {
    const { harness } = await renderSyncedAccounts();

    await actAndFlush(() => harness.isOnline.setValue(false));

    expect(screen.getByText(/^You’re offline · Last synced \d/)).toBeOnTheScreen();
  });

  it('gives the time of the last sync when every account times out', async () => {
    const { harness, work, home } = await renderSyncedAccounts();
    work.server.failure = 'timeout';
    home.server.failure = 'timeout';

    await actAndFlush(harness.sync);

    expect(screen.getByText(/^Can’t connect · Last synced \d/)).toBeOnTheScreen();
  });

  it('names the one account that fails and keeps the others’ mail', async () => {
    const { harness, work } = await renderSyncedAccounts();
    work.server.failure = 'timeout';

    await actAndFlush(harness.sync);

    expect(screen.getByText('Work isn’t responding')).toBeOnTheScreen();
    expect(queryRow('Dinner')).toBeDefined();
  });

  it('clears after a successful retry', async () => {
    const { harness, work } = await renderSyncedAccounts();
    work.server.failure = 'timeout';
    await actAndFlush(harness.sync);
    work.server.failure = null;

    await press('Retry');

    expect(screen.queryByText('Work isn’t responding')).toBeNull();
  });

  it('opens the account whose sign-in failed', async () => {
    const { harness, work } = await renderSyncedAccounts();
    work.server.failure = 'auth_failed';
    await actAndFlush(harness.sync);

    await press('Fix');

    expect(getOpenedRoute().pathname).toBe(`/settings/account/${work.account.id}`);
  });

  it('names the host of an untrusted certificate', async () => {
    const { harness, work } = await renderSyncedAccounts();
    work.server.failure = 'tls_certificate_invalid';

    await actAndFlush(harness.sync);

    expect(screen.getByText(/certificate of mail\.example\.test/)).toBeOnTheScreen();
  });
});

it('reports a reverted action in a toast', async () => {
  const { harness, work } = await createAccounts();
  await renderListRoute(ListRoute, harness);

  await actAndFlush(() =>
    harness.context.revertNotices.emit({
      accountId: work.account.id,
      kind: 'MOVE',
      messageCount: 2,
    }),
  );

  expect(
    screen.getByText('Couldn’t move 2 messages in Work. The change was undone.'),
  ).toBeOnTheScreen();
});
