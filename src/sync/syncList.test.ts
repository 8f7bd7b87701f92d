import { getUnreadCounts } from '@/db/unreadCounts';
import { daysAgo } from '@/testing/builders';
import { createTestHarness, selectUnified } from '@/testing/harness';

import { storeServerSummaries } from './storeMessages';
import { loadOlderThreads, syncOpenedList } from './syncList';

const INBOX = selectUnified('inbox');

async function setUp() {
  const harness = createTestHarness();
  return { harness, context: harness.context, ...(await harness.addAccount()) };
}

/** The busy account has one message a day from day 31 to day 150; the quiet one has one at 120.5. */
async function setUpBusyAndQuiet() {
  const fixture = await setUp();
  const quiet = await fixture.harness.addAccount();
  for (let day = 150; day > 30; day -= 1) {
    fixture.server.addMessage('INBOX', { subject: `Day ${day}`, date: daysAgo(day) });
  }
  quiet.server.addMessage('INBOX', { subject: 'Quiet', date: daysAgo(120.5) });
  await fixture.harness.sync();
  return fixture;
}

describe('loading older mail', () => {
  it('reaches an inbox that has nothing in the last 30 days', async () => {
    const { harness, context, server } = await setUp();
    server.addMessage('INBOX', { subject: 'Old', date: daysAgo(400) });
    await harness.sync();

    await loadOlderThreads(context, INBOX);

    expect(await harness.listSubjects()).toEqual(['Old']);
  });

  it("holds back the quiet account's old mail until the busy one is loaded that far", async () => {
    const { harness, context } = await setUpBusyAndQuiet();

    await loadOlderThreads(context, INBOX);

    expect((await harness.listSubjects()).at(-1)).toBe('Day 80');
  });

  it("shows the quiet account's mail in order once the busy one reaches it", async () => {
    const { harness, context } = await setUpBusyAndQuiet();

    await loadOlderThreads(context, INBOX);
    await loadOlderThreads(context, INBOX);

    expect((await harness.listSubjects()).slice(89, 92)).toEqual(['Day 120', 'Quiet', 'Day 121']);
  });

  it('does not wait for an account that fails', async () => {
    const { harness, context, server } = await setUpBusyAndQuiet();
    server.failure = 'host_unreachable';

    await loadOlderThreads(context, INBOX);

    expect(await harness.listSubjects()).toEqual(['Quiet']);
  });

  it('rejects when no account can be reached', async () => {
    const { harness, context, server } = await setUp();
    server.addMessage('INBOX', { date: daysAgo(400) });
    await harness.sync();
    server.failure = 'timeout';

    await expect(loadOlderThreads(context, INBOX)).rejects.toMatchObject({ code: 'timeout' });
  });

  it('keeps the loaded range across a later sync', async () => {
    const { harness, context } = await setUpBusyAndQuiet();
    await loadOlderThreads(context, INBOX);

    await harness.sync();

    expect(await harness.listRows()).toHaveLength(50);
  });

  it('keeps the unread count as mail moves from the server to the phone', async () => {
    const { context } = await setUpBusyAndQuiet();

    await loadOlderThreads(context, INBOX);

    expect((await getUnreadCounts(context.db)).unified.inbox).toBe(121);
  });

  it('shows no gap after a search stores an old message', async () => {
    const { harness, context, account, server } = await setUpBusyAndQuiet();
    const inbox = await harness.getMailbox(account.id, 'INBOX');
    const oldest = server.listMessages('INBOX').slice(0, 1);
    const found = oldest.map((message) => server.describeMessage(1, message));

    await storeServerSummaries(context, inbox.id, server.getMailbox('INBOX').uidValidity, found);

    expect(await harness.listRows()).toEqual([]);
  });
});

describe('opening a list', () => {
  it('syncs its mailbox', async () => {
    const { harness, context, server } = await setUp();
    server.addMessage('Archive', { subject: 'Filed' });
    await harness.sync();

    await syncOpenedList(context, selectUnified('archive'));

    expect(await harness.listSubjects('archive')).toEqual(['Filed']);
  });

  it('sends no request for the Inbox', async () => {
    const { harness, context } = await setUp();

    await syncOpenedList(context, INBOX);

    expect(harness.gateway.requests).toEqual([]);
  });

  it('finds old unread mail for Unread', async () => {
    const { harness, context, server } = await setUp();
    server.addMessage('INBOX', { subject: 'Unread', date: daysAgo(400) });
    server.addMessage('INBOX', { subject: 'Read', date: daysAgo(300), seen: true });
    await harness.sync();

    await syncOpenedList(context, selectUnified('unread'));

    expect(await harness.listSubjects('unread')).toEqual(['Unread']);
  });

  it('finds old archived mail for Starred', async () => {
    const { harness, context, server } = await setUp();
    server.addMessage('Archive', { subject: 'Starred', date: daysAgo(400), flagged: true });
    await harness.sync();

    await syncOpenedList(context, selectUnified('starred'));

    expect(await harness.listSubjects('starred')).toEqual(['Starred']);
  });

  it('pages through the old unread mail', async () => {
    const { harness, context } = await setUpBusyAndQuiet();
    await syncOpenedList(context, selectUnified('unread'));

    await loadOlderThreads(context, selectUnified('unread'));

    expect(await harness.listRows('unread')).toHaveLength(121);
  });
});
