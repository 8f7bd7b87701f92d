import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router, useRoute } from 'expo-router';
import { Text } from 'react-native';

import type { MessageSummary } from '@/api/types';
import { ComposeHarness } from '@/testing/ComposeHarness';
import { renderRoutes } from '@/testing/renderRoutes';

import { parseComposeParams, type ComposeParams } from '../composeParams';
import { ComposeScreen } from '../ComposeScreen';
import { OutboxScreen } from '../outbox/OutboxScreen';

function ComposeRoute() {
  const request = parseComposeParams(useRoute().params ?? {});
  return (
    <ComposeScreen request={request} onClose={router.back} onCloseAfterArchive={router.back} />
  );
}

export async function createHarness(inboxMessages: Partial<MessageSummary>[] = []) {
  const harness = new ComposeHarness();
  const { account, server } = await harness.addAccount({ shortName: 'Work', signature: 'Sam' });
  inboxMessages.forEach((message) => server.addMessage('INBOX', message));
  await harness.sync();
  const messageId = (await harness.listRows())[0]?.latestMessageId;
  return { harness, account, server, messageId };
}

/** Advances the clock and lets queries notify their components, which takes a second tick. */
export async function advanceClock(harness: ComposeHarness, durationMs = 0) {
  await act(() => harness.clock.advance(durationMs));
  await act(() => harness.clock.advance(0));
}

export async function renderScreen(
  harness: ComposeHarness,
  pathname: string,
  params: ComposeParams = {},
) {
  renderRoutes(
    {
      index: () => <Text>Mail list</Text>,
      compose: ComposeRoute,
      outbox: () => <OutboxScreen onBack={router.back} />,
    },
    { harness, initialUrl: '/' },
  );
  act(() => router.push({ pathname, params }));
  await advanceClock(harness);
  await advanceClock(harness);
}

export async function pressControl(
  harness: ComposeHarness,
  name: string | RegExp,
  role = 'button',
) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceClock(harness);
}

export async function typeText(harness: ComposeHarness, label: string, text: string) {
  const input = await screen.findByLabelText(label);
  fireEvent(input, 'focus');
  fireEvent.changeText(input, text);
  await advanceClock(harness);
}

export function listChipLabels(field: 'to' | 'cc' | 'bcc') {
  const container = screen.queryByTestId(`recipients-${field}`);
  const chips = container ? within(container).queryAllByTestId('recipient-chip') : [];
  return chips.map((chip) => chip.props.accessibilityLabel);
}
