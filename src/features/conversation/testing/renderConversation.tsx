import { act, fireEvent, screen } from '@testing-library/react-native';
import { router, useLocalSearchParams } from 'expo-router';
import { Text } from 'react-native';

import type { HtmlViewProps, Services } from '@/services/types';
import { actAndFlush } from '@/testing/mailList';
import { ReadingHarness } from '@/testing/ReadingHarness';
import { renderRoutes } from '@/testing/renderRoutes';

import { AttachmentScreen } from '../attachments/AttachmentScreen';
import type { DocumentEvent } from '../body/documentScript';
import { ConversationScreen } from '../ConversationScreen';

/** Shows the document's source, and forwards the `message` events that a test fires. */
function FakeHtmlView({ html, onMessage }: HtmlViewProps) {
  return (
    <Text testID="document" {...{ onMessage }}>
      {html}
    </Text>
  );
}

function ThreadRoute() {
  return <ConversationScreen {...useLocalSearchParams<{ threadId: string }>()} />;
}

function AttachmentRoute() {
  return <AttachmentScreen {...useLocalSearchParams<{ attachmentId: string }>()} />;
}

function ParametersRoute() {
  return <Text testID="parameters">{JSON.stringify(useLocalSearchParams())}</Text>;
}

export function createHarness(services: Partial<Services> = {}): ReadingHarness {
  return new ReadingHarness({ HtmlView: FakeHtmlView, ...services });
}

export async function renderConversation(harness: ReadingHarness, path: string): Promise<void> {
  renderRoutes(
    {
      index: () => <Text>Mail list</Text>,
      'thread/[threadId]': ThreadRoute,
      attachment: AttachmentRoute,
      compose: ParametersRoute,
      sender: ParametersRoute,
    },
    { harness, initialUrl: '/' },
  );
  act(() => router.push(`/thread/${path}`));
  await screen.findByRole('button', { name: 'Back' });
  await actAndFlush();
}

export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await actAndFlush();
}

export async function postDocumentEvent(event: DocumentEvent): Promise<void> {
  const document = await screen.findByTestId('document', { includeHiddenElements: true });
  fireEvent(document, 'message', JSON.stringify(event));
  await actAndFlush();
}

export async function findRouteParameters(): Promise<unknown> {
  return JSON.parse((await screen.findByTestId('parameters')).props.children);
}
