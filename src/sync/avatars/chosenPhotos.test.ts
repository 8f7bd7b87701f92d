import { AvatarHarness } from '@/testing/AvatarHarness';

import { deleteAccount } from '../accounts';
import { choosePhoto, removePhoto } from './chosenPhotos';

const EMAIL = 'maya@harbor.test';

let harness: AvatarHarness;

beforeEach(async () => {
  harness = await new AvatarHarness().launch();
});

it('stores the downscaled photo', async () => {
  await choosePhoto(harness.context, EMAIL);

  expect([...harness.fileContents.values()].map(String)).toEqual(['320.jpeg']);
});

it('finds the photo after an update moves the container', async () => {
  await choosePhoto(harness.context, 'Maya@Harbor.test');
  harness.services.files.getUri = (path) => `file:///moved/${path}`;

  await harness.launch();

  const [path] = harness.fileContents.keys();
  expect(harness.getState().chosenPhotos.get(EMAIL)).toBe(`file:///moved/${path}`);
});

it('replaces the previous file with one of another name', async () => {
  await choosePhoto(harness.context, EMAIL);
  const [previousPath] = harness.fileContents.keys();

  await choosePhoto(harness.context, EMAIL);

  expect([...harness.fileContents.keys()]).toEqual([expect.not.stringMatching(`${previousPath}`)]);
});

it('keeps the photo when the picker is cancelled', async () => {
  await choosePhoto(harness.context, EMAIL);
  const expectedPhotos = harness.getState().chosenPhotos;
  harness.pickedImage = null;

  await choosePhoto(harness.context, EMAIL);

  expect(harness.getState().chosenPhotos).toEqual(expectedPhotos);
});

it('removes the photo and its file', async () => {
  await choosePhoto(harness.context, EMAIL);

  await removePhoto(harness.context, EMAIL);

  expect(harness.getState().chosenPhotos.size).toBe(0);
  expect(harness.fileContents.size).toBe(0);
});

it('removes the picture of a deleted account', async () => {
  const { account } = await harness.addAccount();
  await choosePhoto(harness.context, account.email);

  await deleteAccount(harness.context, account.id);

  expect(harness.fileContents.size).toBe(0);
});
