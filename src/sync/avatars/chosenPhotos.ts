import { listChosenPhotos, replaceChosenPhoto } from '@/db/avatars/chosenPhotos';
import { getPhotoKey } from '@/lib/avatars/resolveAvatar';

import type { MailContext } from '../context';
import { getAvatarStore } from './avatarStore';

/** Covers the sender card's picture at three pixels a point. */
const MAX_PHOTO_DIMENSION = 320;
const PHOTO_QUALITY = 0.85;

export async function loadChosenPhotos(context: MailContext): Promise<void> {
  const { files } = context.services;
  const photos = await listChosenPhotos(context.db);
  getAvatarStore(context).setState({
    chosenPhotos: new Map(photos.map(({ email, path }) => [email, files.getUri(path)])),
  });
}

/** Opens the picker with its crop step. A cancelled picker changes nothing. */
export async function choosePhoto(context: MailContext, email: string): Promise<void> {
  const { images, files, createUuid } = context.services;
  const image = await images.pickSquareImage();
  if (image === null) return;

  const downscaledUri = await images.encodeImage(image.uri, {
    format: 'jpeg',
    quality: PHOTO_QUALITY,
    maxDimension: MAX_PHOTO_DIMENSION,
  });
  // A new name for each photo, because image caches key on the URI.
  const path = `photos/${createUuid()}.jpg`;
  await files.importFile(downscaledUri, path);
  await setPhotoPath(context, email, path);
}

export function removePhoto(context: MailContext, email: string): Promise<void> {
  return setPhotoPath(context, email, null);
}

async function setPhotoPath(context: MailContext, email: string, path: string | null) {
  const previousPath = await context.db.transaction((tx) =>
    replaceChosenPhoto(tx, getPhotoKey(email), path),
  );
  await loadChosenPhotos(context);
  if (previousPath !== null) await context.services.files.remove(previousPath);
}
