import { screen } from '@testing-library/react-native';

import {
  advanceClock,
  createHarness,
  pressControl,
  renderScreen,
  typeText,
} from './testing/renderCompose';

const MEGABYTE = 1024 * 1024;
const IMPORT_DURATION_MS = 2000;

async function renderCompose() {
  const { harness } = await createHarness();
  await renderScreen(harness, '/compose', { mailto: 'mailto:maya@example.test?subject=Photos' });
  return harness;
}

async function renderWithPhotos(...sizesInMegabytes: number[]) {
  const harness = await renderCompose();
  sizesInMegabytes.forEach((size, index) => harness.pickPhoto(`${index}.jpg`, size * MEGABYTE));
  await pressControl(harness, 'Attach photos');
  return harness;
}

it('shows each photo with its size', async () => {
  await renderWithPhotos(1, 2);

  expect(screen.getByLabelText('0.jpg, 1 MB')).toBeOnTheScreen();
  expect(screen.getByLabelText('1.jpg, 2 MB')).toBeOnTheScreen();
});

it('removes one photo', async () => {
  const harness = await renderWithPhotos(1, 2);

  await pressControl(harness, 'Remove 0.jpg');

  expect(screen.getByTestId('attachment-chip')).toHaveTextContent('2 MB');
});

it('attaches a HEIC photo as JPEG', async () => {
  const harness = await renderCompose();
  harness.pickPhoto('IMG_1.HEIC', MEGABYTE, 'image/heic');

  await pressControl(harness, 'Attach photos');

  expect(harness.encodeRequests).toMatchObject([{ format: 'jpeg' }]);
  expect(screen.getByLabelText('IMG_1.jpg, 1 MB')).toBeOnTheScreen();
});

it('keeps the other photos when one cannot be read', async () => {
  const harness = await renderCompose();
  jest.spyOn(harness.services.images, 'encodeImage').mockRejectedValueOnce(new Error('Corrupt'));
  harness.pickPhoto('Corrupt.jpg', MEGABYTE);
  harness.pickPhoto('Intact.jpg', MEGABYTE);

  await pressControl(harness, 'Attach photos');

  expect(screen.getByText('Couldn’t add 1 photo.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Intact.jpg, 1 MB')).toBeOnTheScreen();
});

it('stores the draft before the picker opens', async () => {
  const harness = await renderCompose();
  harness.services.images.pickImages = () => new Promise(() => {});
  await typeText(harness, 'Message', 'Last words');

  await pressControl(harness, 'Attach photos');

  expect(await harness.listDrafts()).toMatchObject([{ body: 'Last words' }]);
});

it('saves a draft with the photos that were still being imported', async () => {
  const harness = await renderCompose();
  const { clock, services } = harness;
  const { pickImages } = services.images;
  services.images.pickImages = () =>
    new Promise((resolve) => clock.schedule(() => resolve(pickImages()), IMPORT_DURATION_MS));
  harness.pickPhoto('Slow.jpg', MEGABYTE);
  await pressControl(harness, 'Attach photos');

  await pressControl(harness, 'Close');
  await pressControl(harness, 'Save draft');
  await advanceClock(harness, IMPORT_DURATION_MS);

  expect(await harness.listDrafts()).toMatchObject([{ attachments: [{ filename: 'Slow.jpg' }] }]);
});

it('warns above 10 MB', async () => {
  await renderWithPhotos(6, 5);

  expect(screen.getByText('11 MB may be too large for some inboxes')).toBeOnTheScreen();
});

it('refuses to send above 25 MB', async () => {
  const harness = await renderWithPhotos(13, 13);

  await pressControl(harness, 'Send');

  expect(screen.getByText('26 MB is over the 25 MB limit')).toBeOnTheScreen();
  expect(await harness.listDrafts()).not.toMatchObject([{ state: 'QUEUED' }]);
});

it('sends smaller copies', async () => {
  const harness = await renderWithPhotos(13, 13);

  await pressControl(harness, 'Make smaller');
  await pressControl(harness, 'Send');

  const reduced = { sizeBytes: 300 * 1024 };
  expect(await harness.listDrafts()).toMatchObject([
    { state: 'QUEUED', attachments: [reduced, reduced] },
  ]);
});
