import { setThreadsSpam, trashThreads } from '@/sync/actions/threadActions';
import { minutesAgo } from '@/testing/builders';
import { createTestHarness, type TestHarness } from '@/testing/harness';

import { findSenderFacts, listThreadsWithPerson } from './senders';

const maya = { name: 'Maya Lindqvist', email: 'maya@harbor.test' };
const jonas = { name: 'Jonas Weber', email: 'jonas@harbor.test' };

let harness: TestHarness;

beforeEach(() => {
  harness = createTestHarness();
});

describe('listThreadsWithPerson', () => {
  async function listSubjects(limit = 4) {
    await harness.sync();
    const threads = await listThreadsWithPerson(harness.context.db, 'Maya@Harbor.test', limit);
    return threads.map((thread) => thread.subject);
  }

  it('returns the newest threads across accounts', async () => {
    const [work, personal] = [await harness.addAccount(), await harness.addAccount()];
    work.server.addMessage('INBOX', { sender: maya, subject: 'Old', date: minutesAgo(30) });
    personal.server.addMessage('INBOX', { sender: maya, subject: 'Middle', date: minutesAgo(20) });
    work.server.addMessage('INBOX', { sender: maya, subject: 'New', date: minutesAgo(10) });

    expect(await listSubjects(2)).toEqual(['New', 'Middle']);
  });

  it('includes mail that the person received', async () => {
    const { server } = await harness.addAccount();
    server.addMessage('INBOX', { sender: jonas, cc: [maya], subject: 'Copied' });

    expect(await listSubjects()).toEqual(['Copied']);
  });

  it('matches the whole address', async () => {
    const { server } = await harness.addAccount();
    server.addMessage('INBOX', { sender: jonas, to: [{ name: null, email: `a${maya.email}` }] });

    expect(await listSubjects()).toEqual([]);
  });

  it('leaves out forged mail', async () => {
    const { server } = await harness.addAccount();
    server.addMessage('INBOX', { sender: maya, dmarc: 'fail' });

    expect(await listSubjects()).toEqual([]);
  });

  it('leaves out deleted mail', async () => {
    const { server } = await harness.addAccount();
    server.addMessage('INBOX', { sender: maya, subject: 'Deleted' });
    await harness.sync();

    await trashThreads(harness.context, await harness.getRow('Deleted'));

    expect(await listSubjects()).toEqual([]);
  });

  it('lists a message that reached two accounts once', async () => {
    const message = { sender: maya, subject: 'Both', messageIdHeader: 'a@b', date: minutesAgo(5) };
    (await harness.addAccount()).server.addMessage('INBOX', message);
    (await harness.addAccount()).server.addMessage('INBOX', message);

    expect(await listSubjects()).toEqual(['Both']);
  });
});

describe('findSenderFacts', () => {
  async function storePassingMessage() {
    const { server } = await harness.addAccount();
    server.addMessage('INBOX', { sender: maya, subject: 'Hello', dmarc: 'pass' });
    await harness.sync();
    return harness.getRow('Hello');
  }

  it('reports a message that was moved to Spam', async () => {
    const row = await storePassingMessage();
    await setThreadsSpam(harness.context, row, true);

    const facts = await findSenderFacts(harness.context.db, row.latestMessageId, maya.email);

    expect(facts).toEqual({ dmarc: 'pass', isSpam: true, bimiSelector: null });
  });

  it('does not lend the result of a message to another address', async () => {
    const row = await storePassingMessage();

    expect(await findSenderFacts(harness.context.db, row.latestMessageId, jonas.email)).toBeNull();
  });
});
