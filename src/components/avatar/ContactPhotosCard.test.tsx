import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getSettings } from '@/db/settings';
import { updateSettings } from '@/sync/settings';
import { AvatarHarness } from '@/testing/AvatarHarness';
import { renderWithProviders } from '@/testing/render';

import { ContactPhotosCard } from './ContactPhotosCard';

let harness: AvatarHarness;

beforeEach(() => {
  harness = new AvatarHarness();
});

async function renderCard() {
  renderWithProviders(<ContactPhotosCard />, { harness: await harness.launch() });
  await act(() => harness.clock.advance(1000));
}

function queryCard() {
  return screen.queryByTestId('contact-photos-card');
}

it.each(['granted', 'limited', 'denied'] as const)(
  'goes away after the prompt is answered with %s',
  async (promptResult) => {
    harness.promptResult = promptResult;
    await renderCard();

    fireEvent.press(screen.getByRole('button', { name: 'Use contact photos' }));

    await waitFor(() => expect(queryCard()).not.toBeOnTheScreen());
    expect(harness.permission).toBe(promptResult);
  },
);

it('stores its dismissal', async () => {
  await renderCard();

  fireEvent.press(screen.getByRole('button', { name: 'Not now' }));

  await waitFor(() => expect(queryCard()).not.toBeOnTheScreen());
  expect(await getSettings(harness.context.db)).toMatchObject({ isContactsCardDismissed: true });
});

it('does not appear while avatars are off', async () => {
  await updateSettings(harness.context, { showAvatars: false });

  await renderCard();

  expect(queryCard()).toBeNull();
});
