import { screen } from '@testing-library/react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useListChoiceStore } from '@/hooks/useListSelection';
import { MAX_SERVER_SEARCH_TERMS, SERVER_PAGE_SIZE } from '@/sync/search/serverSearch';
import { daysAgo } from '@/testing/builders';
import { createTestHarness } from '@/testing/harness';
import { actAndFlush, getOpenedRoute, getRow, press, queryRow } from '@/testing/mailList';

import { renderSearch, typeQuery } from './testing/renderSearch';

const SEARCH_ROUTE = 'POST /mail/search';
const SEARCH_SERVER = /^Search server/;

/** No sync has stored either message, because Archive syncs only when it is opened. */
async function createArchivedMail() {
  const harness = createTestHarness();
  const work = await harness.addAccount({ shortName: 'Work' });
  const personal = await harness.addAccount({ shortName: 'Personal' });
  work.server.addMessage('Archive', { subject: 'Contract', snippet: 'lease', date: daysAgo(365) });
  personal.server.addMessage('Archive', { subject: 'Flat', snippet: 'lease', date: daysAgo(400) });
  await renderSearch(harness, { initialInput: 'lease' });
  return { harness, work, personal };
}

function getServerCard() {
  return screen.getByRole('button', { name: SEARCH_SERVER });
}

describe('Search server', () => {
  it('sends nothing until it is pressed', async () => {
    const { harness } = await createArchivedMail();

    expect(harness.gateway.listRequests(SEARCH_ROUTE)).toEqual([]);
  });

  it('shows the matches of every account', async () => {
    await createArchivedMail();

    await press(SEARCH_SERVER);

    expect(screen.getByText('On this phone and the server · 2')).toBeOnTheScreen();
    expect(screen.getByText('That’s every match in Inbox and Archive.')).toBeOnTheScreen();
  });

  it('floats above the open keyboard, however few the results', async () => {
    const keyboardStateMock = jest.mocked(useKeyboardState);
    const harness = createTestHarness();
    const { server } = await harness.addAccount();
    server.addMessage('INBOX', { subject: 'Lease' });

    await keyboardStateMock.withImplementation(
      () => true,
      () => renderSearch(harness, { initialInput: 'lease' }),
    );

    expect(screen.getByTestId('floating-server-card')).toContainElement(getServerCard());
  });

  it('sends the parsed terms and the filters', async () => {
    const { harness } = await createArchivedMail();
    await typeQuery('from:inês to:sam subject:"new flat" 会議');
    await press('Files');

    await press(SEARCH_SERVER);

    expect(harness.gateway.listRequests(SEARCH_ROUTE)[0]?.body).toMatchObject({
      criteria: {
        sender: ['inês'],
        recipient: ['sam'],
        subject: ['new flat'],
        text: ['会議'],
        hasAttachment: true,
      },
    });
  });

  it('searches the folder that the list shows', async () => {
    const harness = createTestHarness();
    const { account, server } = await harness.addAccount();
    server.addMailbox('Receipts');
    await renderSearch(harness, { initialAccountId: account.id });
    const { id: mailboxId } = await harness.getMailbox(account.id, 'Receipts');
    await actAndFlush(() => useListChoiceStore.setState({ accountId: account.id, mailboxId }));
    await typeQuery('lease');

    await press(SEARCH_SERVER);

    expect(harness.gateway.listRequests(SEARCH_ROUTE)).toMatchObject([
      { body: { mailbox: 'Receipts' } },
    ]);
  });

  it('also searches Sent for a recipient', async () => {
    const { work } = await createArchivedMail();
    const to = [{ name: 'Jonas', email: 'jonas@example.test' }];
    work.server.addMessage('Sent', { subject: 'Offer', to, date: daysAgo(365) });
    await typeQuery('to:jonas');

    await press(SEARCH_SERVER);

    expect(getRow('Offer')).toBeOnTheScreen();
  });

  it('keeps its matches when the user types a trailing space', async () => {
    await createArchivedMail();
    await press(SEARCH_SERVER);

    await typeQuery('lease ');

    expect(screen.getByText('On this phone and the server · 2')).toBeOnTheScreen();
  });

  it('shows a match that the index cannot find', async () => {
    await createArchivedMail();
    await typeQuery('ntrac');

    await press(SEARCH_SERVER);

    expect(getRow('Contract')).toBeOnTheScreen();
  });

  it('shows one row for copies that share a Message-ID', async () => {
    const { work } = await createArchivedMail();
    const original = work.server.addMessage('Archive', { subject: 'Minutes' });
    work.server.addMessage('INBOX', { ...original, sizeBytes: original.sizeBytes + 100 });
    await typeQuery('minutes');

    await press(SEARCH_SERVER);

    expect(screen.getAllByTestId('thread-row')).toHaveLength(1);
  });

  it('shows one account’s matches while another is still searching', async () => {
    const { harness, work } = await createArchivedMail();
    work.server.failure = 'hang';

    await press(SEARCH_SERVER);

    expect(getRow('Flat')).toBeOnTheScreen();
    expect(screen.getByText('Waiting for Work.')).toBeOnTheScreen();
    expect(harness.gateway.listRequests(SEARCH_ROUTE)).toHaveLength(4);
  });

  it('keeps its matches through a sync', async () => {
    const { harness, work } = await createArchivedMail();
    await press(SEARCH_SERVER);

    work.server.addMessage('INBOX');
    await actAndFlush(harness.sync);

    expect(screen.getByText('On this phone and the server · 2')).toBeOnTheScreen();
  });

  it('ignores the response to an earlier query', async () => {
    const { harness, work } = await createArchivedMail();
    work.server.addMessage('INBOX', { subject: 'Renewal', snippet: 'lease' });
    const releaseResponse = harness.gateway.holdNextResponse(SEARCH_ROUTE);
    await press(SEARCH_SERVER);
    await typeQuery('invoice');

    await actAndFlush(releaseResponse);

    expect(queryRow('Renewal')).toBeUndefined();
    expect(getServerCard()).toBeEnabled();
  });

  it('requests the next page from where the last one ended', async () => {
    const { harness, work } = await createArchivedMail();
    for (let index = 0; index < SERVER_PAGE_SIZE; index += 1) {
      work.server.addMessage('Archive', { snippet: 'lease' });
    }
    await press(SEARCH_SERVER);

    await press(/^Search further back/);

    expect(harness.gateway.listRequests(SEARCH_ROUTE).slice(4)).toMatchObject([
      { body: { mailbox: 'Archive', beforeUid: 2 } },
    ]);
  });

  it('says so when the servers have no match either', async () => {
    await createArchivedMail();
    await typeQuery('zanzibar');

    await press(SEARCH_SERVER);

    expect(screen.getByText('Check the spelling, or try fewer words.')).toBeOnTheScreen();
  });
});

describe('a failed server search', () => {
  it('names the account and hides no other match', async () => {
    const { work } = await createArchivedMail();
    work.server.failure = 'timeout';

    await press(SEARCH_SERVER);

    expect(screen.getByText('Couldn’t search Work')).toBeOnTheScreen();
    expect(getRow('Flat')).toBeOnTheScreen();
  });

  it('succeeds on Retry', async () => {
    const { work } = await createArchivedMail();
    work.server.failure = 'timeout';
    await press(SEARCH_SERVER);
    work.server.failure = null;

    await press('Retry');

    expect(getRow('Contract')).toBeOnTheScreen();
  });

  it('explains a refused charset', async () => {
    const { work } = await createArchivedMail();
    work.server.failure = 'search_charset_unsupported';

    await press(SEARCH_SERVER);

    expect(screen.getByText(/^Work’s server can’t search for accents/)).toBeOnTheScreen();
  });

  it('leads to sign-in after a refused password', async () => {
    const { work } = await createArchivedMail();
    work.server.password = 'changed';
    await press(SEARCH_SERVER);

    await press('Sign in');

    expect(getOpenedRoute().pathname).toBe(`/settings/sign-in/${work.account.id}`);
  });
});

describe('the Search server row', () => {
  it('is disabled for a POP account', async () => {
    const harness = createTestHarness();
    await harness.addAccount({ kind: 'pop', shortName: 'Studio' });

    await renderSearch(harness, { initialInput: 'lease' });

    expect(getServerCard()).toBeDisabled();
    expect(getServerCard()).toHaveTextContent(/Studio uses POP, which can’t be searched/);
  });

  it('names a POP account that it skips', async () => {
    const harness = createTestHarness();
    await harness.addAccount({ shortName: 'Work' });
    await harness.addAccount({ kind: 'pop', shortName: 'Studio' });

    await renderSearch(harness, { initialInput: 'lease' });

    expect(getServerCard()).toHaveTextContent(/Older mail in Work\. Studio uses POP/);
  });

  it('is disabled offline', async () => {
    const { harness } = await createArchivedMail();

    await actAndFlush(() => harness.isOnline.setValue(false));

    expect(getServerCard()).toBeDisabled();
    expect(getServerCard()).toHaveTextContent(/You’re offline/);
  });

  it('is disabled for more terms than the gateway accepts', async () => {
    await createArchivedMail();

    await typeQuery('a '.repeat(MAX_SERVER_SEARCH_TERMS + 1));

    expect(getServerCard()).toBeDisabled();
  });
});
