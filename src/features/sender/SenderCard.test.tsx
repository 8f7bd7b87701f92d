import { act, fireEvent, screen } from '@testing-library/react-native';

import type { SenderProps } from '@/components/avatar/Avatar';
import { choosePhoto } from '@/sync/avatars/chosenPhotos';
import { updateSettings } from '@/sync/settings';
import { AvatarHarness, buildLogoResult } from '@/testing/AvatarHarness';
import { flushPromises } from '@/testing/FakeClock';
import { renderWithProviders } from '@/testing/render';

import { SenderCard } from './SenderCard';

const maya = { name: 'Maya Lindqvist', email: 'maya@harbor.test' };
const fernbank = { name: 'Fernbank', email: 'hello@fernbank.test' };

let harness: AvatarHarness;
let onNavigate: jest.Mock;

beforeEach(async () => {
  harness = new AvatarHarness();
  harness.permission = 'granted';
  harness.contacts = [{ emails: [maya.email], photoUri: 'file:///maya.png' }];
  harness.cachedLogos = [buildLogoResult('fernbank.test')];
  await harness.launch();
  onNavigate = jest.fn();
});

async function renderCard(sender: SenderProps = { address: maya }) {
  renderWithProviders(<SenderCard {...sender} onNavigate={onNavigate} />, { harness });
  await act(() => harness.clock.advance(1000));
}

async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  fireEvent.press(button);
  await act(flushPromises);
}

it.each<[string, SenderProps]>([
  ['Photo from your contacts', { address: maya }],
  ['Verified logo of fernbank.test', { address: fernbank, dmarc: 'pass' }],
  ['No photo yet · Tap the picture to add one', { address: fernbank }],
  ['No picture for an unconfirmed sender', { address: maya, dmarc: 'fail' }],
])('says "%s"', async (expectedText, sender) => {
  await renderCard(sender);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('shows a nameless address once, as the heading', async () => {
  await renderCard({ address: { email: maya.email } });

  expect(screen.getByText(maya.email)).toBe(screen.getByRole('heading', { name: maya.email }));
});

it('sets a photo', async () => {
  await renderCard();

  await pressButton('Choose photo');

  expect(await screen.findByText('Photo you chose')).toBeOnTheScreen();
});

it('returns to the contact photo when the chosen one is removed', async () => {
  await choosePhoto(harness.context, maya.email);
  await renderCard();

  await pressButton('Change photo');
  await pressButton('Remove photo');

  expect(await screen.findByText('Photo from your contacts')).toBeOnTheScreen();
});

it('says so when a photo cannot be saved', async () => {
  harness.services.files.importFile = () => Promise.reject(new Error('The disk is full.'));
  await renderCard();

  await pressButton('Choose photo');

  expect(await screen.findByText('Couldn’t change the photo. Try again.')).toBeOnTheScreen();
});

it('offers no photo for a forged sender', async () => {
  await renderCard({ address: maya, dmarc: 'fail' });

  expect(screen.queryByRole('button', { name: 'Choose photo' })).toBeNull();
});

it('lists no conversations for a forged sender', async () => {
  await renderCard({ address: maya, dmarc: 'fail' });

  expect(screen.queryByText('Recent conversations')).not.toBeOnTheScreen();
});

it('offers no photo while avatars are off', async () => {
  await updateSettings(harness.context, { showAvatars: false });

  await renderCard();

  expect(screen.queryByRole('button', { name: 'Choose photo' })).toBeNull();
});

it.each([
  ['Write', { pathname: '/compose', params: { to: maya.email, toName: maya.name } }],
  ['All mail', { pathname: '/search', params: { query: `from:${maya.email}` } }],
])('navigates from "%s"', async (label, expectedDestination) => {
  await renderCard();

  await pressButton(label);

  expect(onNavigate).toHaveBeenCalledWith(expectedDestination);
});

it('copies the address', async () => {
  const copyText = jest.spyOn(harness.services.system, 'copyText');
  await renderCard();

  await pressButton('Copy address');

  await screen.findByText('Address copied');
  expect(copyText).toHaveBeenCalledWith(maya.email);
});

it('opens a recent conversation, whose label names its account', async () => {
  await harness.addAccount({ shortName: 'Work' });
  const { server } = await harness.addAccount({ shortName: 'Personal' });
  server.addMessage('INBOX', { sender: maya, subject: 'Climbing' });
  await harness.sync();
  const { id: threadId } = await harness.getRow('Climbing');
  await renderCard();

  await pressButton(/^Climbing, .*, Personal$/);

  expect(onNavigate).toHaveBeenCalledWith({ pathname: '/thread/[threadId]', params: { threadId } });
});

it('says what to do when there is no conversation', async () => {
  await renderCard();

  expect(await screen.findByText(/Tap Write to start one/)).toBeOnTheScreen();
});
