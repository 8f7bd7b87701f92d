import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { imageService } from './images';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: {},
}));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  UIImagePickerPreferredAssetRepresentationMode: {},
}));

async function getResizeCalls(width: number, height: number) {
  const image = { width, height, release() {}, saveAsync: async () => ({ uri: 'file:///out' }) };
  const context = { resize: jest.fn(), release() {}, renderAsync: async () => image };
  (ImageManipulator.manipulate as jest.Mock).mockReturnValue(context);
  await imageService.encodeImage('file:///in', { format: 'jpeg', quality: 1, maxDimension: 100 });
  return context.resize.mock.calls;
}

it('limits the longer side of an image', async () => {
  expect(await getResizeCalls(200, 400)).toEqual([[{ height: 100 }]]);
});

it('does not enlarge a small image', async () => {
  expect(await getResizeCalls(50, 80)).toEqual([]);
});

it('returns no images when the picker is cancelled', async () => {
  (launchImageLibraryAsync as jest.Mock).mockResolvedValue({ canceled: true, assets: null });

  expect(await imageService.pickImages()).toEqual([]);
});
