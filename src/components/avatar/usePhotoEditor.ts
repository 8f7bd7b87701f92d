import { ImagePlus, Trash2 } from 'lucide-react-native';

import { useAvatarState } from '@/hooks/useAvatar';
import { useMailContext } from '@/hooks/useMailContext';
import { getPhotoKey } from '@/lib/avatars/resolveAvatar';
import { choosePhoto, removePhoto } from '@/sync/avatars/chosenPhotos';

import { useDialogs } from '../overlay/DialogProvider';
import { useToast } from '../overlay/ToastProvider';

interface PhotoEditor {
  label: string;
  /** Opens the picker, or offers to replace or remove an existing photo. Never rejects. */
  editPhoto(): Promise<void>;
}

export function usePhotoEditor(email: string): PhotoEditor {
  const context = useMailContext();
  const dialogs = useDialogs();
  const showToast = useToast();
  const hasChosenPhoto = useAvatarState((state) => state.chosenPhotos.has(getPhotoKey(email)));

  function askForAction() {
    return dialogs.choose({
      title: 'Change photo',
      choices: [
        { value: 'choose', label: 'Choose another photo', icon: ImagePlus },
        { value: 'remove', label: 'Remove photo', icon: Trash2, isDestructive: true },
      ],
    });
  }

  async function editPhoto() {
    const action = hasChosenPhoto ? await askForAction() : 'choose';
    try {
      if (action === 'choose') await choosePhoto(context, email);
      if (action === 'remove') await removePhoto(context, email);
    } catch {
      showToast({ message: 'Couldn’t change the photo. Try again.', isError: true });
    }
  }

  return { label: hasChosenPhoto ? 'Change photo' : 'Choose photo', editPhoto };
}
