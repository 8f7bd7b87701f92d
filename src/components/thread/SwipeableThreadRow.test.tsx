import { fireEvent, screen } from '@testing-library/react-native';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { useThreadList } from '@/hooks/useThreadList';
import type { MailView } from '@/lib/mailTypes';
import type { FakeMailServer } from '@/testing/FakeMailServer';
import { createTestHarness, selectUnified } from '@/testing/harness';
import {
  actAndFlush,
  getRow,
  getRowGestureTestId,
  press,
  queryRow,
  runRowAction,
  swipeRow,
} from '@/testing/mailList';
import { renderWithProviders } from '@/testing/render';

import { SwipeableThreadRow } from './SwipeableThreadRow';
import { ThreadListProvider } from './ThreadListProvider';

interface ListOptions {
  view?: MailView;
  highlightTerms?: string[];
  prepareServer?(server: FakeMailServer): void;
}

async function renderList({ view = 'inbox', highlightTerms, prepareServer }: ListOptions = {}) {
  const harness = createTestHarness();
  const { server } = await harness.addAccount({ shortName: 'Work' });
  server.addMailbox('Receipts');
  server.addMailbox('Travel');
  server.addMessage('INBOX', { subject: 'Budget' });
  prepareServer?.(server);
  await harness.sync();

  const selector = selectUnified(view);
  const onOpen = jest.fn();
  function List() {
    return (
      <ThreadListProvider source={selector} onOpen={onOpen}>
        {useThreadList(selector).rows.map((item) => (
          <SwipeableThreadRow key={item.id} item={item} highlightTerms={highlightTerms} />
        ))}
      </ThreadListProvider>
    );
  }
  renderWithProviders(<List />, { harness });
  await actAndFlush();

  return {
    onOpen,
    listServerSubjects: async (path: string) => {
      await actAndFlush(harness.sync);
      return server.listSubjects(path);
    },
  };
}

describe('swipes', () => {
  it.each([
    ['right', 120, ['Star', 'Label']],
    ['left', -120, ['Archive', 'Delete']],
  ])('a swipe %s reveals its actions', async (_direction, distance, labels) => {
    await renderList();

    await swipeRow('Budget', distance);

    for (const name of labels) expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  it('a full swipe archives', async () => {
    const { listServerSubjects } = await renderList();

    await swipeRow('Budget', -300);

    expect(await listServerSubjects('Archive')).toEqual(['Budget']);
  });

  it('a full swipe in Sent deletes nothing', async () => {
    await renderList({
      view: 'sent',
      prepareServer: (server) => server.addMessage('Sent', { subject: 'Estimate' }),
    });

    await swipeRow('Estimate', -380);

    expect(queryRow('Estimate')).toBeDefined();
  });

  it('keeps its gesture when the row renders again', async () => {
    await renderList();
    const { handlers } = getByGestureTestId(getRowGestureTestId('Budget'));

    await runRowAction('Budget', 'Star');

    expect(getByGestureTestId(getRowGestureTestId('Budget')).handlers).toBe(handlers);
  });

  it('a press on an open row does not open the conversation', async () => {
    const { onOpen } = await renderList();
    await swipeRow('Budget', -120);

    await actAndFlush(() => fireEvent.press(getRow('Budget')));

    expect(onOpen).not.toHaveBeenCalled();
  });
});

describe('archiving', () => {
  const removeArchive = (server: FakeMailServer) => void server.mailboxes.delete('Archive');

  it('can be undone', async () => {
    await renderList();
    await runRowAction('Budget', 'Archive');

    await press('Undo');

    expect(queryRow('Budget')).toBeDefined();
  });

  it.each([
    ['Create “Archive”', 'Archive'],
    ['Travel', 'Travel'],
  ])('without an Archive folder follows the choice %s', async (choice, path) => {
    const { listServerSubjects } = await renderList({ prepareServer: removeArchive });
    await runRowAction('Budget', 'Archive');

    await press(choice);

    expect(await listServerSubjects(path)).toEqual(['Budget']);
  });

  it('keeps the row if the user chooses no folder', async () => {
    await renderList({ prepareServer: removeArchive });
    await runRowAction('Budget', 'Archive');

    await press('Cancel');

    expect(queryRow('Budget')).toBeDefined();
  });
});

describe('in Trash', () => {
  const TRASH: ListOptions = {
    view: 'trash',
    prepareServer: (server) => server.addMessage('Trash', { subject: 'Offer' }),
  };

  it.each([
    ['Delete forever', []],
    ['Cancel', ['Offer']],
  ])('Delete follows the answer %s', async (answer, expectedSubjects) => {
    const { listServerSubjects } = await renderList(TRASH);
    await runRowAction('Offer', 'Delete');

    await press(answer);

    expect(await listServerSubjects('Trash')).toEqual(expectedSubjects);
  });

  it('a row can return to the Inbox', async () => {
    const { listServerSubjects } = await renderList(TRASH);

    await runRowAction('Offer', 'To Inbox');

    expect(await listServerSubjects('INBOX')).toContain('Offer');
  });
});

describe('the label sheet', () => {
  it('filters the labels', async () => {
    await renderList();
    await runRowAction('Budget', 'Label');

    fireEvent.changeText(screen.getByLabelText('Filter labels'), ' REC');

    expect(screen.getAllByRole('checkbox')).toEqual([screen.getByLabelText('Receipts')]);
  });

  it('adds a label, which the row then shows', async () => {
    await renderList();
    await runRowAction('Budget', 'Label');

    await press('Receipts', 'checkbox');

    expect(getRow('Budget')).toHaveTextContent(/Receipts/);
  });

  it('removes a label that is checked', async () => {
    await renderList();
    await runRowAction('Budget', 'Label');
    await press('Receipts', 'checkbox');
    await runRowAction('Budget', 'Label');

    await press('Receipts', 'checkbox');

    expect(getRow('Budget')).not.toHaveTextContent(/Receipts/);
  });

  it('creates a label from the text of the filter', async () => {
    const { listServerSubjects } = await renderList();
    await runRowAction('Budget', 'Label');
    fireEvent.changeText(screen.getByLabelText('Filter labels'), ' Tax  2026 ');

    await press('New label');
    await press('Create label');

    expect(await listServerSubjects('Tax 2026')).toEqual(['Budget']);
  });

  it.each(['', 'a/b', 'inbox'])('refuses the name "%s"', async (name) => {
    await renderList();
    await runRowAction('Budget', 'Label');
    await press('New label');
    fireEvent.changeText(screen.getByLabelText('Label name'), name);

    await press('Create label');

    expect(screen.getByRole('alert')).toBeOnTheScreen();
  });
});

it('moves a thread to a folder', async () => {
  const { listServerSubjects } = await renderList();
  await runRowAction('Budget', 'Move to folder');

  await press('Travel');

  expect(await listServerSubjects('Travel')).toEqual(['Budget']);
  expect(queryRow('Budget')).toBeUndefined();
});

it('highlights the matches of a search', async () => {
  await renderList({ highlightTerms: ['bud'] });

  expect(screen.getByTestId('search-match')).toHaveTextContent('Bud');
});
