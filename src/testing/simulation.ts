import * as fc from 'fast-check';

import { listMailboxes } from '@/db/mailboxes';
import { messages } from '@/db/schema/messages';
import { flushPendingActions } from '@/sync/actions/flush';
import { markAllRead } from '@/sync/actions/markAllRead';
import * as actions from '@/sync/actions/threadActions';
import type { MailContext } from '@/sync/context';
import { syncAccount } from '@/sync/syncAccount';

import { minutesAgo } from './builders';
import { isInjectedFailure } from './FailingDriver';
import type { ServerKind } from './FakeMailServer';
import { createTestHarness, selectUnified, type TestHarness } from './harness';

const LONGEST_BACKOFF_MS = 60_000;

type ThreadAction = (
  context: MailContext,
  target: actions.ThreadTarget,
) => Promise<actions.Undoable>;

const THREAD_ACTIONS = {
  read: (context, target) => actions.setThreadsSeen(context, target, true),
  unread: (context, target) => actions.setThreadsSeen(context, target, false),
  star: (context, target) => actions.setThreadsStarred(context, target, true),
  unstar: (context, target) => actions.setThreadsStarred(context, target, false),
  label: (context, target) => actions.setThreadsLabelByName(context, target, 'Work', true),
  unlabel: (context, target) => actions.setThreadsLabelByName(context, target, 'Work', false),
  move: (context, target) => actions.moveThreadsByName(context, target, 'Work'),
  spam: (context, target) => actions.setThreadsSpam(context, target, true),
  markAllRead: (context) => markAllRead(context, selectUnified('inbox')),
  archive: actions.archiveThreads,
  trash: actions.trashThreads,
  restore: actions.moveThreadsToInbox,
} satisfies Record<string, ThreadAction>;

const indexes = fc.nat({ max: 5 });

export const userSteps = fc.oneof(
  {
    weight: 6,
    arbitrary: fc.record({
      type: fc.constant('act' as const),
      action: fc.constantFrom(...(Object.keys(THREAD_ACTIONS) as (keyof typeof THREAD_ACTIONS)[])),
      view: fc.constantFrom(...(['inbox', 'inbox', 'starred', 'archive', 'trash'] as const)),
      index: indexes,
    }),
  },
  {
    weight: 6,
    arbitrary: fc.record({
      type: fc.constantFrom(
        ...(['undo', 'flush', 'sync', 'syncEveryMailbox', 'toggleOnline', 'restart'] as const),
      ),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({
      type: fc.constant('fault' as const),
      route: fc.constantFrom('POST /mail/actions', 'POST /mail/sync'),
      fault: fc.constantFrom(...(['lostRequest', 'lostResponse', 'timeout'] as const)),
    }),
  },
  fc.record({ type: fc.constant('changeUidValidity' as const), index: indexes }),
  fc.record({ type: fc.constant('failWrite' as const), writeCount: fc.nat({ max: 20 }) }),
);

export const imapClientSteps = fc.record({
  type: fc.constantFrom(...(['deliver', 'toggleSeen', 'toggleFlag', 'refile'] as const)),
  index: indexes,
  destination: fc.constantFrom('INBOX', 'Work', 'Trash'),
});

export const popClientSteps = fc.record({
  type: fc.constantFrom(...(['deliver', 'remove'] as const)),
  index: indexes,
});

type ValueOf<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Step = ValueOf<typeof userSteps | typeof imapClientSteps | typeof popClientSteps>;

export interface SimulationOptions {
  kind: ServerKind;
  reportsDestinationUids?: boolean;
  hasCondstore?: boolean;
  deleteFromServer?: boolean;
}

export interface MessageDescription {
  header: string | null;
  paths: (string | undefined)[];
  seen: boolean;
  flagged: boolean;
}

export interface Simulation {
  harness: TestHarness;
  runStep(step: Step): Promise<void>;
  /** Ends every fault, sends the queue and syncs every mailbox. */
  runUntilIdle(): Promise<void>;
  describeServer(): MessageDescription[];
  describePhone(): Promise<MessageDescription[]>;
}

/** One synced account with four messages, on which a property test runs its steps. */
export async function createSimulation({
  kind,
  reportsDestinationUids = true,
  hasCondstore = false,
  deleteFromServer = false,
}: SimulationOptions): Promise<Simulation> {
  const harness = createTestHarness();
  const { account, server } = await harness.addAccount({ kind, deleteFromServer });
  server.reportsDestinationUids = reportsDestinationUids;
  server.hasCondstore = hasCondstore;
  if (kind !== 'pop') server.addMailbox('Work');
  const deliveredHeaders: string[] = [];
  let lastUndoable: actions.Undoable | undefined;

  function deliverMessage(inReplyTo: string | null): void {
    const messageIdHeader = `${deliveredHeaders.length}@x.test`;
    const date = minutesAgo(100 - deliveredHeaders.length);
    server.addMessage('INBOX', { messageIdHeader, inReplyTo, date });
    deliveredHeaders.push(messageIdHeader);
  }

  function listServerCopies() {
    return [...server.mailboxes.keys()].flatMap((path) =>
      server.listMessages(path).map((message) => ({ path, message })),
    );
  }

  async function syncEveryMailbox(): Promise<void> {
    const mailboxIds = (await listMailboxes(harness.context.db)).map((mailbox) => mailbox.id);
    await syncAccount(harness.context, account.id, { mailboxIds });
  }

  async function applyStep(step: Step): Promise<void> {
    const copies = listServerCopies();
    const copy = 'index' in step ? copies[step.index % copies.length] : undefined;
    switch (step.type) {
      case 'act': {
        const rows = await harness.listRows(step.view);
        const threadIds = rows[step.index % rows.length]?.threadIds ?? [];
        const target = { threadIds, source: selectUnified(step.view) };
        lastUndoable = await THREAD_ACTIONS[step.action](harness.context, target);
        return;
      }
      case 'undo':
        await lastUndoable?.undo();
        lastUndoable = undefined;
        return;
      case 'flush':
        await harness.clock.advance(LONGEST_BACKOFF_MS);
        return flushPendingActions(harness.context, account.id);
      case 'sync':
        return harness.sync();
      case 'syncEveryMailbox':
        return syncEveryMailbox();
      case 'toggleOnline':
        return harness.isOnline.setValue(!harness.isOnline.getValue());
      case 'restart':
        lastUndoable = undefined;
        return harness.restart();
      case 'fault':
        return harness.gateway.failNext(step.route, step.fault);
      case 'changeUidValidity':
        if (kind !== 'pop') server.changeUidValidity(copy?.path ?? 'INBOX');
        return;
      case 'failWrite':
        return harness.database.failWriteAfter(step.writeCount);
      case 'remove':
        if (copy) server.removeMessage(copy.path, copy.message);
        return;
      case 'deliver':
        return deliverMessage(deliveredHeaders[step.index] ?? null);
      case 'toggleSeen':
        if (copy) copy.message.seen = !copy.message.seen;
        return;
      case 'toggleFlag':
        if (copy) copy.message.flagged = !copy.message.flagged;
        return;
      case 'refile':
        if (copy && copy.path !== step.destination) {
          server.moveMessage(copy.message, copy.path, step.destination);
        }
    }
  }

  async function runStep(step: Step): Promise<void> {
    try {
      await applyStep(step);
    } catch (error) {
      if (!isInjectedFailure(error)) throw error;
    }
  }

  async function runUntilIdle(): Promise<void> {
    harness.gateway.clearFaults();
    harness.database.clearFault();
    harness.isOnline.setValue(true);
    await runStep({ type: 'flush' });
    await syncEveryMailbox();
  }

  /** Where copies disagree, the Inbox copy decides. */
  function describeServer() {
    return deliveredHeaders.map((header) => {
      const copies = listServerCopies().filter(({ message }) => message.messageIdHeader === header);
      const inboxCopies = copies.filter(({ path }) => path === 'INBOX');
      const deciding = (inboxCopies.length > 0 ? inboxCopies : copies).map((c) => c.message);
      return {
        header,
        paths: [...new Set(copies.map(({ path }) => path))].sort(),
        seen: deciding.every((message) => message.seen),
        flagged: deciding.some((message) => message.flagged),
      };
    });
  }

  async function describePhone() {
    const { db } = harness.context;
    const pathById = new Map((await listMailboxes(db)).map(({ id, path }) => [id, path]));
    const rows = await db.select().from(messages).orderBy(messages.date);
    return rows.map(({ messageIdHeader, mailboxIds, seen, flagged }) => ({
      header: messageIdHeader,
      paths: mailboxIds.map((id) => pathById.get(id)).sort(),
      seen,
      flagged,
    }));
  }

  for (const inReplyTo of [null, null, '0@x.test', null]) deliverMessage(inReplyTo);
  await harness.sync();
  return { harness, runStep, runUntilIdle, describeServer, describePhone };
}
