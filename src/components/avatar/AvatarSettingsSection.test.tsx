import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { updateSettings } from '@/sync/settings';
import { AvatarHarness } from '@/testing/AvatarHarness';
import { renderWithProviders } from '@/testing/render';

import { AvatarSettingsSection } from './AvatarSettingsSection';

let harness: AvatarHarness;

beforeEach(() => {
  harness = new AvatarHarness();
});

async function renderSection() {
  renderWithProviders(<AvatarSettingsSection />, { harness: await harness.launch() });
  await act(() => harness.clock.advance(1000));
}

function queryLogoSwitch() {
  return screen.queryByRole('switch', { name: 'Company logos' });
}

it('hides the dependent rows when avatars are turned off', async () => {
  await renderSection();

  fireEvent.press(screen.getByRole('switch', { name: 'Show avatars' }));

  await waitFor(() => expect(queryLogoSwitch()).not.toBeOnTheScreen());
  expect(screen.queryByText('Contact photos')).toBeNull();
});

it('turns company logos off', async () => {
  await renderSection();

  fireEvent.press(screen.getByRole('switch', { name: 'Company logos' }));

  await waitFor(() => expect(queryLogoSwitch()).not.toBeChecked());
});

it('hides company logos when the gateway has no roots', async () => {
  harness.gateway.on('GET /logos/status', () => ({ isEnabled: false }));

  await renderSection();

  await waitFor(() => expect(queryLogoSwitch()).not.toBeOnTheScreen());
});

it('asks the gateway nothing while company logos are off', async () => {
  await updateSettings(harness.context, { showCompanyLogos: false });

  await renderSection();

  expect(harness.gateway.requests).toEqual([]);
});

it('asks for access to the contacts the first time', async () => {
  await renderSection();

  fireEvent.press(screen.getByRole('button', { name: 'Contact photos, Set up' }));

  expect(await screen.findByRole('button', { name: 'Contact photos, Allowed' })).toBeOnTheScreen();
});

it.each([
  ['granted', 'Allowed'],
  ['limited', 'Limited'],
  ['denied', 'Not allowed'],
] as const)('links to the system settings when access is %s', async (permission, label) => {
  harness.permission = permission;
  const openAppSettings = jest.spyOn(harness.services.system, 'openAppSettings');
  await renderSection();

  fireEvent.press(screen.getByRole('button', { name: `Contact photos, ${label}` }));
  fireEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));

  await waitFor(() => expect(openAppSettings).toHaveBeenCalled());
});
