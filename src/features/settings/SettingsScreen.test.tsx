import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestHarness } from '@/testing/harness';
import { renderWithProviders } from '@/testing/render';

import { SettingsScreen } from './SettingsScreen';

async function renderSettings() {
  const harness = createTestHarness();
  await harness.addAccount({ shortName: 'Work' });
  await harness.addAccount({ shortName: 'Home' });
  renderWithProviders(<SettingsScreen />, { harness });
  await screen.findByText('Home');
}

it('changes the fetch interval', async () => {
  await renderSettings();

  fireEvent.press(screen.getByRole('button', { name: /^Check for mail/ }));
  fireEvent.press(await screen.findByRole('radio', { name: 'Off' }));

  expect(await screen.findByLabelText('Check for mail, Off', { hidden: true })).toBeOnTheScreen();
});

it('turns off the merging of duplicates', async () => {
  await renderSettings();

  fireEvent.press(screen.getByRole('switch', { name: 'Merge duplicates' }));

  await waitFor(() =>
    expect(screen.getByRole('switch', { name: 'Merge duplicates' })).not.toBeChecked(),
  );
});

it('moves an account up', async () => {
  await renderSettings();
  fireEvent.press(screen.getByRole('button', { name: 'Reorder' }));

  fireEvent.press(screen.getByRole('button', { name: 'Move Home up' }));

  await waitFor(() => expect(screen.getAllByText(/^(Work|Home)$/)[0]).toHaveTextContent('Home'));
});
