import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  type ImagePickerAsset,
  type ImagePickerOptions,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import type { ImageService, PickedImage } from '../types';

function toPickedImage(asset: ImagePickerAsset): PickedImage {
  return {
    uri: asset.uri,
    filename: asset.fileName ?? null,
    mimeType: asset.mimeType ?? null,
    width: asset.width,
    height: asset.height,
  };
}

async function launchPicker(options: ImagePickerOptions): Promise<PickedImage[]> {
  const result = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    ...options,
  });
  return result.assets?.map(toPickedImage) ?? [];
}

export const imageService: ImageService = {
  pickImages: () => launchPicker({ allowsMultipleSelection: true, orderedSelection: true }),

  async pickSquareImage() {
    const [image] = await launchPicker({ allowsEditing: true, aspect: [1, 1] });
    return image ?? null;
  },

  async encodeImage(uri, { format, quality, maxDimension = Infinity }) {
    const context = ImageManipulator.manipulate(uri);
    let image = await context.renderAsync();
    try {
      if (Math.max(image.width, image.height) > maxDimension) {
        const original = image;
        context.resize(
          original.width >= original.height ? { width: maxDimension } : { height: maxDimension },
        );
        image = await context.renderAsync();
        original.release();
      }
      const result = await image.saveAsync({
        format: format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG,
        compress: quality,
      });
      return result.uri;
    } finally {
      // A decoded photo takes tens of megabytes, so it is not left to the garbage collector.
      image.release();
      context.release();
    }
  },
};
