import { fireEvent, screen } from '@testing-library/react-native';
import { useLocalSearchParams } from 'expo-router';
import { Text } from 'react-native';

import { createTestHarness } from '@/testing/harness';
import { renderRoutes } from '@/testing/renderRoutes';

import { buildProvider } from '../testing/buildProvider';
import { ProviderPickerScreen } from './ProviderPickerScreen';

function FormRoute() {
  return <Text>Form for {useLocalSearchParams().kindId}</Text>;
}

function renderPicker(harness = createTestHarness()) {
  harness.gateway.on('GET /providers', () => ({ providers: [buildProvider()] }));
  renderRoutes(
    { index: ProviderPickerScreen, 'add-account/[kindId]': FormRoute },
    { harness, initialUrl: '/' },
  );
}

it('opens the form of the pressed provider', async () => {
  renderPicker();

  fireEvent.press(await screen.findByRole('button', { name: 'Example' }));

  expect(await screen.findByText('Form for example')).toBeOnTheScreen();
});

it('loads the providers again on Retry', async () => {
  const harness = createTestHarness();
  harness.gateway.failNext('GET /providers', 'lostRequest');
  renderPicker(harness);

  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByRole('button', { name: 'Example' })).toBeOnTheScreen();
});
