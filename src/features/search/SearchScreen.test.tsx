import { fireEvent, screen } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';

import { INDEX_BATCH_SIZE } from '@/db/search/searchIndex';
import { setThreadsSeen } from '@/sync/actions/threadActions';
import { createTestHarness } from '@/testing/harness';
import {
  actAndFlush,
  getOpenedRoute,
  getRow,
  press,
  queryRow,
  runRowAction,
} from '@/testing/mailList';

import { getSearchField, renderSearch, typeQuery } from './testing/renderSearch';
import { INDEXING_REFETCH_INTERVAL_MS } from './useSearchResults';

async function createMail() {
  const harness = createTestHarness();
  const work = await harness.addAccount({ shortName: 'Work' });
  const personal = await harness.addAccount({ shortName: 'Personal' });
  const officeMessage = work.server.addMessage('INBOX', { subject: 'Lisbon office', seen: true });
  personal.server.addMessage('INBOX', {
    subject: 'Lisbon photos',
    sender: { name: 'Inês Carvalho', email: 'ines@example.test' },
  });
  return { harness, work, personal, officeMessage };
}

async function submitAndClear(input: string) {
  await typeQuery(input);
  await actAndFlush(() => fireEvent(getSearchField(), 'submitEditing'));
  await press('Clear search');
}

describe('results', () => {
  it('appear while the user types, with the match highlighted', async () => {
    await renderSearch((await createMail()).harness);

    await typeQuery('pho');

    expect(screen.getByText('On this phone · 1')).toBeOnTheScreen();
    expect(screen.getByTestId('search-match')).toHaveTextContent('pho');
  });

  it('appear for the query that opened the screen', async () => {
    await renderSearch((await createMail()).harness, { initialInput: 'from:ines@example.test' });

    expect(screen.getByTestId('thread-row')).toHaveTextContent(/Lisbon photos/);
  });

  it('start in the account of the list', async () => {
    const { harness, work } = await createMail();
    await renderSearch(harness, { initialAccountId: work.account.id });

    await typeQuery('lisbon');

    expect(screen.getByTestId('thread-row')).toHaveTextContent(/Lisbon office/);
  });

  it('follow the account that the user chooses', async () => {
    await renderSearch((await createMail()).harness, { initialInput: 'lisbon' });

    await press('Search in All accounts');
    await press(/^Personal/, 'radio');

    expect(screen.getByTestId('thread-row')).toHaveTextContent(/Lisbon photos/);
  });

  it('narrow to unread mail', async () => {
    await renderSearch((await createMail()).harness, { initialInput: 'lisbon' });

    await press('Unread');

    expect(screen.getByTestId('thread-row')).toHaveTextContent(/Lisbon photos/);
  });

  it('keep an opened message under the Unread chip', async () => {
    const { harness } = await createMail();
    await renderSearch(harness, { initialInput: 'photos' });
    await press('Unread');
    await press(/Lisbon photos/);

    const { threadIds } = await harness.getRow('Lisbon photos');
    await actAndFlush(() => setThreadsSeen(harness.context, { threadIds }, true));

    expect(screen.getByTestId('thread-row', { includeHiddenElements: true })).toBeTruthy();
  });

  it('open the conversation at the matching message', async () => {
    const { harness, work, officeMessage } = await createMail();
    await harness.sync();
    const { id: threadId, latestMessageId: messageId } = await harness.getRow('Lisbon office');
    work.server.addMessage('INBOX', { inReplyTo: officeMessage.messageIdHeader });
    await renderSearch(harness, { initialInput: 'office' });

    await press(/Lisbon office/);

    expect(getOpenedRoute()).toEqual({ pathname: `/thread/${threadId}`, params: { messageId } });
  });

  it('open a draft in Compose', async () => {
    const { harness, work } = await createMail();
    work.server.addMessage('Drafts', { subject: 'Unfinished' });
    await renderSearch(harness, { initialInput: 'unfinished' });

    await press(/Unfinished/);

    expect(getOpenedRoute().pathname).toBe('/compose');
  });

  it('grow by a page at the end of the list', async () => {
    const { harness, work } = await createMail();
    for (let index = 0; index < 60; index += 1) work.server.addMessage('INBOX');
    await renderSearch(harness, { initialInput: 'subject' });
    expect(screen.getByText('On this phone · 50+')).toBeOnTheScreen();

    await actAndFlush(() => fireEvent(screen.getByTestId('search-results'), 'endReached'));

    expect(screen.getByText('On this phone · 60')).toBeOnTheScreen();
  });

  it('lose a row that the user deletes', async () => {
    await renderSearch((await createMail()).harness, { initialInput: 'from:maya' });

    await runRowAction('Lisbon office', 'Delete');

    expect(queryRow('Lisbon office')).toBeUndefined();
  });

  it('return when the user clears the filters that hid them', async () => {
    await renderSearch((await createMail()).harness, { initialInput: 'from:maya' });
    await press('Starred');
    expect(screen.getByText('No results')).toBeOnTheScreen();

    await press('Clear filters');

    expect(getRow('Lisbon office')).toBeOnTheScreen();
  });

  it('are replaced by an error when the index cannot be read', async () => {
    const { harness } = await createMail();
    await renderSearch(harness);
    await harness.context.db.run(sql`drop table message_search`);

    await typeQuery('lisbon');

    expect(screen.getByText('Couldn’t search')).toBeOnTheScreen();
  });
});

describe('a search during an indexing backlog', () => {
  async function searchForQueuedMessage() {
    const { harness, work } = await createMail();
    await renderSearch(harness);
    for (let index = 0; index < INDEX_BATCH_SIZE; index += 1) work.server.addMessage('INBOX');
    await actAndFlush(harness.sync);
    work.server.addMessage('INBOX', { subject: 'Zanzibar' });
    await actAndFlush(harness.sync);
    await typeQuery('zanzibar');
    return harness;
  }

  it('says that results may follow', async () => {
    await searchForQueuedMessage();

    expect(screen.getByText('No results yet')).toBeOnTheScreen();
  });

  it('shows the message once it is indexed', async () => {
    const { clock } = await searchForQueuedMessage();

    await actAndFlush(() => clock.advance(INDEXING_REFETCH_INTERVAL_MS));

    expect(screen.getByTestId('thread-row')).toHaveTextContent(/Zanzibar/);
  });
});

describe('suggestions', () => {
  it('search the mail of a frequent sender', async () => {
    await renderSearch((await createMail()).harness);

    await press('Mail from Inês Carvalho');

    expect(getSearchField()).toHaveDisplayValue('from:ines@example.test');
  });

  it('prefill an operator', async () => {
    await renderSearch((await createMail()).harness);

    await press(/^Subject/);

    expect(getSearchField()).toHaveDisplayValue('subject:');
  });

  it('repeat a recent search', async () => {
    await renderSearch((await createMail()).harness);
    await submitAndClear('office');

    await press('office');

    expect(screen.getByText('On this phone · 1')).toBeOnTheScreen();
  });

  it('omit a query that was only typed', async () => {
    await renderSearch((await createMail()).harness);

    await typeQuery('office');
    await press('Clear search');

    expect(screen.queryByText('Recent')).toBeNull();
  });

  it('lose one recent search', async () => {
    await renderSearch((await createMail()).harness);
    await submitAndClear('office');
    await submitAndClear('photos');

    await press('Remove office');

    expect(screen.getAllByRole('button', { name: /^Remove/ })).toHaveLength(1);
  });

  it('lose every recent search', async () => {
    await renderSearch((await createMail()).harness);
    await submitAndClear('office');

    await press('Clear recent searches');

    expect(screen.queryByText('Recent')).toBeNull();
  });
});
