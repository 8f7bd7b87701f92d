import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createTestHarness } from '@/testing/harness';
import { renderRoutes } from '@/testing/renderRoutes';

import { WelcomeScreen } from './WelcomeScreen';

it('leads to the provider picker', async () => {
  renderRoutes(
    { index: WelcomeScreen, 'add-account': () => <Text>Providers</Text> },
    { harness: createTestHarness(), initialUrl: '/' },
  );

  fireEvent.press(await screen.findByRole('button', { name: 'Add account' }));

  expect(await screen.findByText('Providers')).toBeOnTheScreen();
});
