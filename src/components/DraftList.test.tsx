import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Text } from 'react-native';

import { ComposeHarness } from '@/testing/ComposeHarness';
import { renderRoutes } from '@/testing/renderRoutes';

import { DraftList } from './DraftList';

it('opens one editor for a double tap, so that the draft cannot be sent from a second', async () => {
  const harness = new ComposeHarness();
  await harness.addAccount();
  await harness.writeDraft();
  renderRoutes(
    { index: () => <DraftList accountId={null} />, compose: () => <Text>Editor</Text> },
    { harness, initialUrl: '/' },
  );
  const row = await screen.findByRole('button', { name: /^Draft\./ });

  fireEvent.press(row);
  fireEvent.press(row);
  act(() => router.back());
  await act(() => harness.clock.advance(0));

  expect(screen.queryByText('Editor')).not.toBeOnTheScreen();
});
