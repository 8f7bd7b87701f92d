import * as fc from 'fast-check';

import { deleteAccount } from '@/sync/accounts';
import { archiveThreads, setThreadsSeen } from '@/sync/actions/threadActions';
import { minutesAgo } from '@/testing/builders';
import { createTestHarness } from '@/testing/harness';

import { getUnreadCounts } from './unreadCounts';

const SHARED_MESSAGES = [1, 2].map((number) => ({
  messageIdHeader: `shared-${number}@x.test`,
  subject: `Shared ${number}`,
  date: minutesAgo(number),
}));

/** Three accounts that each hold the two shared messages and one of their own. */
async function setUp() {
  const harness = createTestHarness();
  const accountIds: string[] = [];
  for (let index = 0; index < 3; index += 1) {
    const { account, server } = await harness.addAccount();
    for (const fields of [...SHARED_MESSAGES, {}]) server.addMessage('INBOX', fields);
    accountIds.push(account.id);
  }
  await harness.sync();
  return { harness, context: harness.context, accountIds };
}

it("drops a deleted account's threads from the counts and keeps their duplicates", async () => {
  const { context, accountIds } = await setUp();

  await deleteAccount(context, accountIds[0] ?? '');

  expect((await getUnreadCounts(context.db)).unified.inbox).toBe(4);
});

it('matches the unread rows of All inboxes after actions on single copies', async () => {
  const steps = fc.record({
    threadIndex: fc.nat({ max: 8 }),
    action: fc.constantFrom('read', 'unread', 'archive'),
  });
  const property = fc.asyncProperty(fc.array(steps), async (stepList) => {
    const { harness, context } = await setUp();
    const allThreadIds = (await harness.listRows()).flatMap((row) => row.threadIds);

    for (const { threadIndex, action } of stepList) {
      const target = { threadIds: allThreadIds.slice(threadIndex, threadIndex + 1) };
      if (action === 'archive') await archiveThreads(context, target);
      else await setThreadsSeen(context, target, action === 'read');
    }

    const { unified } = await getUnreadCounts(context.db);
    expect(unified.inbox ?? 0).toBe((await harness.listRows('unread')).length);
  });
  await fc.assert(property, { seed: 1, numRuns: 10 });
}, 60_000);
