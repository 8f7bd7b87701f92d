import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import type { MessageSummary } from '@/api/types';
import { setThreadsSpam } from '@/sync/actions/threadActions';
import { actAndFlush } from '@/testing/mailList';

import {
  createHarness,
  findRouteParameters,
  pressControl,
  renderConversation,
} from './testing/renderConversation';

const JONAS = { name: 'Jonas Weber', email: 'jonas@example.test' };

async function openThread(summaries: Partial<MessageSummary>[]) {
  const harness = createHarness();
  const { threadId, server } = await harness.addThread(summaries);
  await renderConversation(harness, threadId);
  return { harness, server, messages: await harness.listMessages(threadId) };
}

function findPosition(position: string) {
  return screen.findByRole('button', { name: `Message ${position}` });
}

it('opens at the first unread message', async () => {
  await openThread([{ seen: true }, {}, {}]);

  expect(await findPosition('2 of 3')).toBeOnTheScreen();
});

it('opens a read thread at the newest message', async () => {
  await openThread([{ seen: true }, { seen: true }]);

  expect(await findPosition('2 of 2')).toBeOnTheScreen();
});

it('opens at the message that the route names', async () => {
  const harness = createHarness();
  const { threadId } = await harness.addThread([{ seen: true }, {}]);
  const [first] = await harness.listMessages(threadId);

  await renderConversation(harness, `${threadId}?messageId=${first?.id}`);

  expect(await findPosition('1 of 2')).toBeOnTheScreen();
});

it('marks the thread read', async () => {
  const { harness } = await openThread([{}, {}]);

  expect(await harness.listRows()).toMatchObject([{ unreadCount: 0 }]);
});

it('still shows in the navigator which messages were new', async () => {
  await openThread([{ seen: true }, { sender: JONAS }]);

  await pressControl('Message 2 of 2');

  expect(screen.getAllByRole('radio', { name: /, New,/ })).toEqual([
    screen.getByRole('radio', { name: /^Jonas Weber/ }),
  ]);
});

it('moves on with the hint that names the next sender', async () => {
  await openThread([{}, { sender: JONAS }]);

  await pressControl('Next message, Jonas’s reply');

  expect(await findPosition('2 of 2')).toBeOnTheScreen();
});

it('stays on its message when a reply arrives', async () => {
  const { harness, server } = await openThread([{}]);

  server.addMessage('INBOX', { inReplyTo: '0@example.test' });
  await act(harness.sync);
  await actAndFlush();

  expect(await findPosition('1 of 2')).toBeOnTheScreen();
});

it('prefetches only the neighbouring bodies', async () => {
  const { harness } = await openThread([{}, {}, {}]);

  expect(harness.gateway.listRequests('GET /mail/message')).toHaveLength(2);
});

it('expands the header to every address', async () => {
  await openThread([{ replyTo: [JONAS] }]);

  await pressControl(/^Details/);

  expect(screen.getByText('jonas@example.test')).toBeOnTheScreen();
});

it('warns of a forged sender', async () => {
  await openThread([{ dmarc: 'fail' }]);

  expect(screen.getByText('This message may be forged')).toBeOnTheScreen();
});

it('replies to all once the switch is on', async () => {
  const { messages } = await openThread([{ cc: [JONAS] }]);

  await pressControl('Reply all', 'switch');
  await pressControl('Reply all');

  expect(await findRouteParameters()).toEqual({ mode: 'replyAll', messageId: messages[0]?.id });
});

it('has no Reply all switch when nobody else takes part', async () => {
  await openThread([{}]);

  expect(screen.queryByRole('switch')).not.toBeOnTheScreen();
});

it('forwards the displayed message', async () => {
  const { messages } = await openThread([{}, {}]);

  await pressControl('Forward');

  expect(await findRouteParameters()).toEqual({ mode: 'forward', messageId: messages[0]?.id });
});

it('stars the thread', async () => {
  await openThread([{}]);

  await pressControl('Star');

  expect(await screen.findByRole('button', { name: 'Unstar' })).toBeOnTheScreen();
});

it('returns to the list after Archive', async () => {
  await openThread([{}]);

  await pressControl('Archive');

  expect(screen.queryByText('Trip plans')).not.toBeOnTheScreen();
});

it('offers Not spam for a message in Spam', async () => {
  const harness = createHarness();
  const { threadId } = await harness.addThread([{}]);
  await setThreadsSpam(harness.context, { threadIds: [threadId] }, true);
  await renderConversation(harness, threadId);

  await pressControl('More actions');

  expect(screen.getByRole('button', { name: 'Not spam' })).toBeOnTheScreen();
});

it('offers Forward in the menu on a narrow phone', async () => {
  const window = Dimensions.get('window');
  Dimensions.set({ window: { ...window, width: 320 } });
  await openThread([{}]);

  await pressControl('More actions');

  expect(screen.getByRole('button', { name: 'Forward' })).toBeOnTheScreen();
  act(() => Dimensions.set({ window }));
});

it('says so when the thread no longer exists', async () => {
  await renderConversation(createHarness(), 'unknown');

  expect(await screen.findByText('This conversation is gone')).toBeOnTheScreen();
});
